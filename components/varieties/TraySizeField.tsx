import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import { Field, FieldRow } from "@/components/common/Field";
import { FormTextField } from "@/components/common/FormTextField";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useTraySizeName } from "@/components/varieties/useTraySizeName";
import { TRAY_PRESETS, type TraySize } from "@/domain/settings/traySize";
import {
  LENGTH_UNITS,
  toTraySizeFormValues,
  traySizeFormSchema,
  type TraySizeFormValues,
} from "@/domain/varieties/traySizeForm";
import { selectSettings } from "@/store/settings/settingsSelectors";
import { settingsChanged } from "@/store/settings/settingsSlice";

const TRAY_KINDS = [...TRAY_PRESETS, "custom"] as const;

interface DimensionsFormProps {
  defaultValues: TraySizeFormValues;
  onSave: (traySize: TraySize) => void;
}

function DimensionsForm({ defaultValues, onSave }: DimensionsFormProps): ReactElement {
  const { t } = useTranslation("handbook");
  const { control, handleSubmit } = useForm({ defaultValues, resolver: zodResolver(traySizeFormSchema) });
  const { field: unit } = useController({ control, name: "unit", rules: { deps: ["width", "length"] } });
  return (
    <>
      <FieldRow>
        {(["width", "length"] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`traySize.${name}`)}
            suffix={unit.value}
            keyboardType="decimal-pad"
          />
        ))}
      </FieldRow>
      <SegmentedControl
        label={t("traySize.unitLabel")}
        options={LENGTH_UNITS.map((value) => ({ value, label: t(`traySize.unit.${value}`) }))}
        value={unit.value}
        onChange={unit.onChange}
      />
      <Button label={t("traySize.save")} onPress={() => void handleSubmit(onSave)()} />
    </>
  );
}

/** Reads and writes `settings.traySize`. */
export function TraySizeField(): ReactElement {
  const { t } = useTranslation("handbook");
  const dispatch = useAppDispatch();
  const { traySize, weightUnit } = useAppSelector(selectSettings);
  const traySizeName = useTraySizeName();
  const [isEditingDimensions, setIsEditingDimensions] = useState(false);

  function saveTraySize(size: TraySize): void {
    dispatch(settingsChanged({ traySize: size }));
    setIsEditingDimensions(false);
  }

  return (
    <View className="gap-3">
      <Field
        label={t("traySize.label")}
        hint={isEditingDimensions ? undefined : t(`traySize.hint.${traySize.kind}`, { size: traySizeName })}
      >
        <SegmentedControl
          label={t("traySize.label")}
          options={TRAY_KINDS.map((value) => ({ value, label: t(`traySize.name.${value}`) }))}
          value={isEditingDimensions ? "custom" : traySize.kind}
          onChange={(kind) => {
            if (kind === "custom") setIsEditingDimensions(true);
            else saveTraySize({ kind });
          }}
        />
      </Field>
      {isEditingDimensions && (
        <DimensionsForm
          defaultValues={
            traySize.kind === "custom"
              ? toTraySizeFormValues(traySize)
              : { width: "", length: "", unit: weightUnit === "g" ? "cm" : "in" }
          }
          onSave={saveTraySize}
        />
      )}
    </View>
  );
}
