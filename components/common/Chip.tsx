import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/common/AppText";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit for a chip that acts as a button. */
  isSelected?: boolean;
  /** Defaults to "checkbox" with `isSelected`, otherwise to "button". Pass "radio" for one choice of several. */
  role?: "button" | "checkbox" | "radio";
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? "button" : "checkbox",
  accessibilityLabel,
}: ChipProps): ReactElement {
  const color = isSelected ? "onButton" : "text";
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-60"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center rounded-3xl border px-3.5 py-1 ${isSelected ? "border-button bg-button" : "border-control-border bg-surface-muted"}`}
      >
        <AppText variant="caption" weight="semibold" color={color} className="shrink">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
