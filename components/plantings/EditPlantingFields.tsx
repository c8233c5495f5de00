import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateField } from "@/components/common/DateField";
import { FieldRow } from "@/components/common/Field";
import { FormTextField } from "@/components/common/FormTextField";
import { Stepper } from "@/components/common/Stepper";
import { useValidationMessage } from "@/components/common/useValidationMessage";
import { useFormatters } from "@/components/hooks/useFormatters";
import { SeedLotField } from "@/components/seedSources/SeedLotField";
import type { LocalDate } from "@/domain/dates/localDate";
import type { EditPlantingValues, PlantingEdit } from "@/domain/plantings/editPlantingForm";
import { countCutOrLostTrays } from "@/domain/plantings/outcomes";
import { getPlantDateRange, MAX_TRAY_COUNT, type Planting } from "@/domain/plantings/planting";

interface EditPlantingFieldsProps {
  control: Control<EditPlantingValues, unknown, PlantingEdit>;
  planting: Planting;
  today: LocalDate;
}

export function EditPlantingFields({ control, planting, today }: EditPlantingFieldsProps): ReactElement {
  const { t } = useTranslation(["plantings", "common"]);
  const { weightUnit } = useFormatters();
  const translateError = useValidationMessage();
  const plantDate = useController({ control, name: "plantDate" });
  const trayCount = useController({ control, name: "trayCount" });
  const seedLot = useController({ control, name: "seedLot" });
  return (
    <>
      <DateField
        label={t("edit.plantDate")}
        hint={t("edit.plantDateHint")}
        value={plantDate.field.value}
        onChange={plantDate.field.onChange}
        error={translateError(plantDate.fieldState.error)}
        {...getPlantDateRange(today)}
      />
      <FieldRow>
        <Stepper
          label={t("edit.trayCount")}
          value={trayCount.field.value}
          onChange={trayCount.field.onChange}
          min={Math.max(countCutOrLostTrays(planting), 1)}
          max={MAX_TRAY_COUNT}
          error={translateError(trayCount.fieldState.error)}
        />
        <FormTextField
          control={control}
          name="seedWeight"
          label={t("edit.seed")}
          suffix={weightUnit}
          keyboardType="decimal-pad"
        />
      </FieldRow>
      <SeedLotField
        varietyId={planting.varietyId}
        value={seedLot.field.value ?? undefined}
        onChange={(lot) => {
          seedLot.field.onChange(lot ?? null);
        }}
      />
      <FormTextField
        control={control}
        name="trayLabel"
        label={t("edit.trayLabel")}
        placeholder={t("common:optional")}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t("edit.notes")}
        placeholder={t("common:optional")}
        multiline
      />
    </>
  );
}
