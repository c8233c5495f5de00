import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/common/Button";
import type { ChoiceProps } from "@/components/common/choice";
import { Field, getPillClass, type FieldProps } from "@/components/common/Field";
import { PressableField } from "@/components/common/PressableField";
import { Sheet } from "@/components/common/Sheet";
import { useAppearance } from "@/components/theme/useAppearance";
import { useTextStyle } from "@/components/theme/useTextStyle";

interface SelectFieldProps<Value> extends FieldProps, ChoiceProps<Value> {
  /** Shown while `value` matches no option. */
  placeholder?: string;
}

const PLACEHOLDER_VALUE = "__placeholder__";

/** A short choice in the system's picker: a wheel in a sheet on iOS, a dropdown elsewhere. */
export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation("common");
  const { colors } = useAppearance();
  const { fontFamily = "System", fontSize, color } = useTextStyle("body");
  const { fontScale } = useWindowDimensions();
  const wheelStyle = useTextStyle("title", { weight: "regular" });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const placeholderLabel = placeholder ?? t("choose");
  const items = selectedOption
    ? options
    : [{ value: PLACEHOLDER_VALUE, label: placeholderLabel }, ...options];
  const isWheel = Platform.OS === "ios";
  // Android's items inherit neither the font nor the colors of the picker, and apply fontScale themselves.
  // An item's `fontFamily` prop would replace the font of its style, and it finds only system fonts.
  const dropdownStyle = {
    fontFamily,
    fontSize: fontSize / fontScale,
    color,
    backgroundColor: colors.surfaceMuted,
  };

  const picker = (
    <Picker
      accessibilityLabel={fieldProps.label}
      mode="dropdown"
      selectedValue={String(selectedOption?.value ?? PLACEHOLDER_VALUE)}
      onValueChange={(itemValue) => {
        const option = options.find((candidate) => String(candidate.value) === itemValue);
        if (option) onChange(option.value);
      }}
      dropdownIconColor={color}
      itemStyle={wheelStyle}
      style={isWheel ? undefined : { ...dropdownStyle, flex: 1, minWidth: 0, minHeight: 48, borderWidth: 0 }}
    >
      {items.map((item) => (
        <Picker.Item
          key={item.value}
          value={String(item.value)}
          label={item.label}
          color={color}
          style={isWheel ? undefined : dropdownStyle}
        />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <Field {...fieldProps}>
        <View className={`overflow-hidden px-3 ${getPillClass({ hasError: Boolean(fieldProps.error) })}`}>
          {picker}
        </View>
      </Field>
    );
  }

  const closeSheet = (): void => {
    setIsOpen(false);
  };
  return (
    <>
      <PressableField
        {...fieldProps}
        value={selectedOption?.label ?? null}
        placeholder={placeholderLabel}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <Sheet
        isOpen={isOpen}
        title={fieldProps.label}
        onClose={closeSheet}
        footer={<Button label={t("done")} onPress={closeSheet} />}
      >
        {picker}
      </Sheet>
    </>
  );
}
