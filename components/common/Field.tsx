import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { useAnnouncement } from "@/components/common/useAnnouncement";
import { useAppearance } from "@/components/theme/useAppearance";

export interface FieldProps {
  label: string;
  hint?: string;
  /** Translated text. It replaces `hint`. */
  error?: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  className?: string;
}

/** Returns the classes of the gray pill that every input shares. */
export function getPillClass({
  hasError = false,
  isFocused = false,
}: {
  hasError?: boolean;
  isFocused?: boolean;
}): string {
  const validBorderClass = isFocused ? "border-accent" : "border-control-border";
  return `min-h-[50px] flex-row items-center rounded-[25px] border bg-surface-muted ${hasError ? "border-danger" : validBorderClass}`;
}

export function Field({
  label,
  hint,
  error,
  isLabelHidden = false,
  className = "",
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && <AppText weight="semibold">{label}</AppText>}
      {children}
      {error ? (
        <View className="flex-row items-center gap-1.5 px-1">
          <Icon name="alert-circle-outline" size={16} color="danger" />
          <AppText role="alert" variant="caption" color="danger" className="flex-1">
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted" className="px-1">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const MIN_FIELD_WIDTH = 150;

/** Puts fields side by side in equal columns, and stacks them when they do not fit. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { widthScale } = useAppearance();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          className="shrink grow"
          style={{ flexBasis: MIN_FIELD_WIDTH * widthScale }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}
