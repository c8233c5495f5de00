import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import type { FieldProps } from "@/components/common/Field";
import type { IconName } from "@/components/common/Icon";
import { PressableField } from "@/components/common/PressableField";
import { Sheet } from "@/components/common/Sheet";
import { useServices } from "@/components/hooks/useServices";
import { useAppearance } from "@/components/theme/useAppearance";
import type { PickerAppearance } from "@/services/AppServices";

interface PickerBindings extends PickerAppearance {
  onChange: (value: string) => void;
  onDismiss: () => void;
}

interface PickerFieldProps extends FieldProps {
  text: string | null;
  placeholder?: string;
  icon: IconName;
  onChange: (value: string) => void;
  /** Called when Done closes an inline picker. */
  onDone?: () => void;
  renderPicker: (bindings: PickerBindings) => ReactElement;
}

/** The part of DateField and TimeField that opens and closes the system's picker. */
export function PickerField({
  text,
  onChange,
  onDone,
  renderPicker,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation("common");
  const { pickers } = useServices();
  const { colors, isDark } = useAppearance();
  const [isOpen, setIsOpen] = useState(false);
  const isInline = pickers.presentation === "inline";
  const closePicker = (): void => {
    setIsOpen(false);
  };

  const picker =
    isOpen &&
    renderPicker({
      colorScheme: isDark ? "dark" : "light",
      accentColor: colors.accent,
      onChange: (value) => {
        if (!isInline) closePicker();
        onChange(value);
      },
      onDismiss: closePicker,
    });

  return (
    <>
      <PressableField
        {...fieldProps}
        value={text}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      {isInline ? (
        <Sheet
          isOpen={isOpen}
          title={fieldProps.label}
          onClose={closePicker}
          footer={
            <Button
              label={t("done")}
              onPress={() => {
                closePicker();
                onDone?.();
              }}
            />
          }
        >
          <View className="items-center">{picker}</View>
        </Sheet>
      ) : (
        picker
      )}
    </>
  );
}
