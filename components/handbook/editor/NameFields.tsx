import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/common/FormTextField";
import { ScientificNameLookup } from "@/components/handbook/editor/ScientificNameLookup";
import type { VarietyFormSectionProps } from "@/components/handbook/editor/sectionProps";
import { UnsafePlantBanner } from "@/components/varieties/UnsafePlantBanner";

export function NameFields({ form: { control, setValue } }: VarietyFormSectionProps): ReactElement {
  const { t } = useTranslation(["handbook", "common"]);
  const [name, scientificName] = useWatch({ control, name: ["name", "scientificName"] });
  return (
    <>
      <FormTextField control={control} name="name" label={t("field.name")} autoCapitalize="words" />
      <UnsafePlantBanner names={[name, scientificName]} />
      <FormTextField
        control={control}
        name="scientificName"
        label={t("field.scientificName")}
        placeholder={t("common:optional")}
        autoCorrect={false}
      />
      <ScientificNameLookup
        name={name.trim()}
        onChoose={(match) => {
          setValue("scientificName", match.scientificName, { shouldDirty: true, shouldValidate: true });
        }}
      />
    </>
  );
}
