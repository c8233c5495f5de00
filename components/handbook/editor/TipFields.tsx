import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import { FormTextField } from "@/components/common/FormTextField";
import { IconButton } from "@/components/common/IconButton";
import type { VarietyFormSectionProps } from "@/components/handbook/editor/sectionProps";
import { MAX_TIP_COUNT } from "@/domain/varieties/variety";

export function TipFields({ form: { control } }: VarietyFormSectionProps): ReactElement {
  const { t } = useTranslation("handbook");
  const { fields, append, remove } = useFieldArray({ control, name: "tips" });
  return (
    <>
      {fields.map((field, index) => (
        <View key={field.id} className="flex-row items-center gap-1">
          <FormTextField
            control={control}
            name={`tips.${index}.text`}
            label={t("editor.tip", { number: index + 1 })}
            multiline
            className="flex-1"
          />
          <IconButton
            icon="close"
            variant="plain"
            label={t("editor.removeTip", { number: index + 1 })}
            onPress={() => {
              remove(index);
            }}
          />
        </View>
      ))}
      {fields.length < MAX_TIP_COUNT && (
        <Button
          variant="secondary"
          isCompact
          icon="plus"
          className="self-start"
          label={t("editor.addTip")}
          onPress={() => {
            append({ text: "" });
          }}
        />
      )}
    </>
  );
}
