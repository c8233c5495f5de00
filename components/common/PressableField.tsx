import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Field, getPillClass, type FieldProps } from "@/components/common/Field";
import { Icon, type IconName } from "@/components/common/Icon";

interface PressableFieldProps extends FieldProps {
  /** The text in the pill. Null shows `placeholder`. */
  value: string | null;
  placeholder?: string;
  /** Drawn before the text, such as a variety's picture. */
  leading?: ReactNode;
  icon?: IconName;
  onPress: () => void;
}

/** A pill that opens a picker or sheet. Its accessible name is "label, value". */
export function PressableField({
  value,
  placeholder,
  leading,
  icon = "menu-down",
  onPress,
  ...fieldProps
}: PressableFieldProps): ReactElement {
  const { t } = useTranslation("common");
  const text = value ?? placeholder ?? t("choose");
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={t("fieldValue", { label: fieldProps.label, value: text })}
        onPress={onPress}
        className={`gap-3 px-4 py-1.5 active:opacity-70 ${getPillClass({ hasError: Boolean(fieldProps.error) })}`}
      >
        {leading}
        <AppText color={value === null ? "textMuted" : "text"} className="flex-1">
          {text}
        </AppText>
        <Icon name={icon} />
      </Pressable>
    </Field>
  );
}
