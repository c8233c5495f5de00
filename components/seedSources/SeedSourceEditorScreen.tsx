import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useMemo, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Field, FieldRow } from "@/components/common/Field";
import { FormTextField } from "@/components/common/FormTextField";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { SelectField } from "@/components/common/SelectField";
import { SwitchRow } from "@/components/common/SwitchRow";
import { useLeaveConfirmation } from "@/components/common/useLeaveConfirmation";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import type { ScreenProps } from "@/components/navigation/routes";
import {
  type SeedSourceFields,
  seedSourceFormSchema,
  toSeedSourceFormValues,
} from "@/domain/seeds/seedSourceForm";
import { selectHasSourcePlantings } from "@/store/seeds/lotTraceSelectors";
import { selectSeedSourceById } from "@/store/seeds/seedSourceSelectors";
import { saveSeedSource } from "@/store/seeds/seedThunks";
import { selectVarieties, selectVarietyById } from "@/store/varieties/varietySelectors";

function VarietySelectField({
  value,
  onChange,
}: {
  value: string;
  onChange: (varietyId: string) => void;
}): ReactElement {
  const { t } = useTranslation("seedSources");
  const varieties = useAppSelector(selectVarieties);
  const options = useMemo(
    () =>
      varieties
        .map(({ id, name }) => ({ value: id, label: name }))
        .sort((first, second) => first.label.localeCompare(second.label)),
    [varieties],
  );
  return (
    <SelectField
      label={t("editor.variety")}
      options={[{ value: "", label: t("anyVariety") }, ...options]}
      placeholder={t("unknownVariety")}
      value={value}
      onChange={onChange}
    />
  );
}

export default function SeedSourceEditorScreen({
  navigation,
  route,
}: ScreenProps<"SeedSourceEditor">): ReactElement {
  const { t } = useTranslation(["seedSources", "common"]);
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { createId } = useServices();
  const isNew = route.params?.seedSourceId === undefined;
  const [seedSourceId] = useState(() => route.params?.seedSourceId ?? createId());
  const source = useAppSelector((state) => selectSeedSourceById(state, seedSourceId));
  // Moving a lot to another variety would return the seed of its plantings to the stock.
  const lockedVariety = useAppSelector((state) =>
    source?.varietyId !== undefined && selectHasSourcePlantings(state, seedSourceId)
      ? selectVarietyById(state, source.varietyId)
      : undefined,
  );
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toSeedSourceFormValues(source ?? route.params),
    resolver: zodResolver(seedSourceFormSchema),
  });
  const { field: varietyId } = useController({ control, name: "varietyId" });
  const { field: isAffiliate } = useController({ control, name: "isAffiliate" });
  const { leaveDialog, allowLeave } = useLeaveConfirmation(formState.isDirty);

  function saveSource(fields: SeedSourceFields): void {
    if (!navigation.isFocused()) return;
    const receipt = dispatch(saveSeedSource(seedSourceId, fields));
    allowLeave();
    if (isNew) navigation.replace("SeedSourceDetail", { seedSourceId });
    else navigation.goBack();
    showUndoToast(t("editor.saved"), receipt);
  }

  return (
    <Screen
      header={<Header title={t(isNew ? "editor.newTitle" : "editor.editTitle")} />}
      footer={<Button label={t("editor.save")} onPress={() => void handleSubmit(saveSource)()} />}
    >
      <FormTextField
        control={control}
        name="supplierName"
        label={t("editor.supplierName")}
        autoCapitalize="words"
      />
      {lockedVariety ? (
        <Field label={t("editor.variety")} hint={t("editor.varietyLocked")}>
          <AppText className="px-1">{lockedVariety.name}</AppText>
        </Field>
      ) : (
        <VarietySelectField value={varietyId.value} onChange={varietyId.onChange} />
      )}
      <FormTextField
        control={control}
        name="url"
        label={t("editor.link")}
        placeholder={t("editor.linkPlaceholder")}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="pricePerUnit"
          label={t("editor.price")}
          placeholder={t("common:optional")}
          keyboardType="decimal-pad"
        />
        <FormTextField
          control={control}
          name="unit"
          label={t("editor.unit")}
          placeholder={t("editor.unitPlaceholder")}
          autoCapitalize="none"
        />
      </FieldRow>
      <Card padding="rows" className="mt-1">
        <SwitchRow
          title={t("editor.affiliate")}
          subtitle={t("editor.affiliateHint")}
          isChecked={isAffiliate.value}
          onChange={isAffiliate.onChange}
        />
      </Card>
      {leaveDialog}
    </Screen>
  );
}
