import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInputProps } from "react-native";

import { AppTextInput } from "@/components/common/AppTextInput";
import { getPillClass } from "@/components/common/Field";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { useAppearance } from "@/components/theme/useAppearance";

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Pick<TextInputProps, "autoFocus" | "onSubmitEditing"> {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation("common");
  const { isLargeText } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={`gap-3 pl-4 pr-1 ${getPillClass({ isFocused })}`}>
      <Icon name="magnify" color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? t("search") : label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onFocus={() => {
          setIsFocused(true);
        }}
        onBlur={() => {
          setIsFocused(false);
        }}
        {...inputProps}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          variant="plain"
          label={t("clearSearch")}
          onPress={() => {
            onChangeText("");
          }}
        />
      )}
    </View>
  );
}
