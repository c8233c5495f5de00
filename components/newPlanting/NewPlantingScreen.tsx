import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { DoubleTapGuard } from "@/components/common/DoubleTapGuard";
import { FormTextField } from "@/components/common/FormTextField";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { SwitchRow } from "@/components/common/SwitchRow";
import { useLeaveConfirmation } from "@/components/common/useLeaveConfirmation";
import { useValidationMessage } from "@/components/common/useValidationMessage";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useServices } from "@/components/hooks/useServices";
import { useAppSelector } from "@/components/hooks/useStore";
import { LearnedTimingsBanner } from "@/components/learnedTimings/LearnedTimingsBanner";
import type { ScreenProps } from "@/components/navigation/routes";
import { DateFields } from "@/components/newPlanting/DateFields";
import { PresoakField } from "@/components/newPlanting/PresoakField";
import { ScheduleSection } from "@/components/newPlanting/ScheduleSection";
import { useNewPlantingForm } from "@/components/newPlanting/useNewPlantingForm";
import { useSaveNewPlantings } from "@/components/newPlanting/useSaveNewPlantings";
import { CapacityWarning } from "@/components/rack/CapacityWarning";
import { SeedLotField } from "@/components/seedSources/SeedLotField";
import { VarietyField } from "@/components/varieties/VarietyField";
import { isBackDated } from "@/domain/newPlanting/formValues";
import { buildDraftPlantings } from "@/domain/newPlanting/preview";
import { getRecipe } from "@/domain/varieties/varietyPreference";
import { selectTrayAreaRatio } from "@/store/settings/settingsSelectors";
import { selectVarietyById } from "@/store/varieties/varietySelectors";

export default function NewPlantingScreen({ route }: ScreenProps<"NewPlanting">): ReactElement {
  const { t } = useTranslation(["newPlanting", "common"]);
  const translateError = useValidationMessage();
  const { clock } = useServices();
  const { weightUnit } = useFormatters();
  const form = useNewPlantingForm(route.params ?? {});
  const { control, values, errors, today, changeValues } = form;
  const { leaveDialog, allowLeave } = useLeaveConfirmation(form.isDirty);
  const savePlantings = useSaveNewPlantings(form, allowLeave, route.params?.plantDate);
  const variety = useAppSelector((state) => selectVarietyById(state, values.varietyId));
  const trayAreaRatio = useAppSelector(selectTrayAreaRatio);
  const plantings =
    variety && buildDraftPlantings(values, { variety, trayAreaRatio, weightUnit, now: clock.getNow() });

  return (
    <Screen
      header={<Header title={t("title")} />}
      footer={
        // Save appears where Planting Detail had "Plant again".
        <DoubleTapGuard
          changeKey={route.key}
          isBlockedOnMount={route.params?.templatePlantingId !== undefined}
        >
          <Button label={t("save", { count: plantings?.length ?? 1 })} onPress={savePlantings} />
        </DoubleTapGuard>
      }
    >
      <VarietyField
        label={t("variety")}
        varietyId={values.varietyId}
        isInitiallyOpen={variety === undefined}
        error={translateError(errors.varietyId)}
        onChange={form.changeVariety}
      />
      {variety && (
        <LearnedTimingsBanner
          variety={variety}
          timings={values.timings}
          onApply={(timings) => changeValues({ timings })}
        />
      )}
      <DateFields form={form} />
      {plantings && <CapacityWarning plantings={plantings} />}
      {plantings && values.timings.presoakHours > 0 && <PresoakField form={form} planting={plantings[0]} />}
      {isBackDated(values, today) && (
        <Card padding="rows">
          <SwitchRow
            title={t("pastSteps.title")}
            subtitle={t("pastSteps.subtitle")}
            icon="check-all"
            isChecked={values.checksPastSteps}
            onChange={(checksPastSteps) => changeValues({ checksPastSteps })}
          />
        </Card>
      )}
      <FormTextField
        control={control}
        name="trayLabel"
        label={t("trayLabel")}
        placeholder={t("common:optional")}
      />
      {variety && plantings ? (
        <ScheduleSection
          form={form}
          plantings={plantings}
          handbookRecipe={getRecipe(variety, undefined, trayAreaRatio)}
        />
      ) : (
        <Banner tone="neutral" icon="calendar-clock" message={t("preview.empty")} />
      )}
      <SeedLotField
        varietyId={values.varietyId}
        value={values.seedLot ?? undefined}
        onChange={(seedLot) => changeValues({ seedLot: seedLot ?? null })}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t("notes")}
        placeholder={t("common:optional")}
        multiline
      />
      {leaveDialog}
    </Screen>
  );
}
