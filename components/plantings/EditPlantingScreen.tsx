import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Dialog } from "@/components/common/Dialog";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { useLeaveConfirmation } from "@/components/common/useLeaveConfirmation";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { type ScreenProps, useAppNavigation } from "@/components/navigation/routes";
import { EditPlantingFields } from "@/components/plantings/EditPlantingFields";
import { MissingPlanting } from "@/components/plantings/MissingPlanting";
import { PlantingSummary } from "@/components/plantings/PlantingSummary";
import {
  createEditPlantingSchema,
  getEditPlantingValues,
  type PlantingEdit,
} from "@/domain/plantings/editPlantingForm";
import type { Planting } from "@/domain/plantings/planting";
import { selectToday } from "@/store/clock/todaySlice";
import { selectPlantingById } from "@/store/plantings/plantingSelectors";
import { savePlantingEdit } from "@/store/plantings/savePlantingEdit";
import { selectLaterSeriesPlantings } from "@/store/series/seriesSelectors";
import { editSeriesFrom } from "@/store/series/seriesThunks";

function EditPlantingForm({ planting }: { planting: Planting }): ReactElement {
  const { t } = useTranslation(["plantings", "common"]);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { weightUnit } = useFormatters();
  const today = useAppSelector(selectToday);
  const laterCount = useAppSelector((state) => selectLaterSeriesPlantings(state, planting.id).length);
  const [seriesEdit, setSeriesEdit] = useState<PlantingEdit>();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: getEditPlantingValues(planting, weightUnit),
    resolver: zodResolver(createEditPlantingSchema(planting, today, weightUnit)),
  });
  const { leaveDialog, allowLeave } = useLeaveConfirmation(isDirty);

  function closeSeriesDialog(): void {
    setSeriesEdit(undefined);
  }

  function saveEdit(edit: PlantingEdit, createSaveThunk: typeof savePlantingEdit): void {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return;
    closeSeriesDialog();
    allowLeave();
    navigation.goBack();
    if (!isDirty) return;
    const receipt = dispatch(createSaveThunk(planting.id, edit));
    showUndoToast(t("edit.saved", { count: receipt.length }), receipt);
  }

  const submitForm = handleSubmit((edit) => {
    if (isDirty && laterCount > 0) setSeriesEdit(edit);
    else saveEdit(edit, savePlantingEdit);
  });

  return (
    <Screen
      header={<Header title={t("edit.title")} />}
      footer={<Button label={t("edit.save")} onPress={() => void submitForm()} />}
    >
      <Card padding="compact">
        <PlantingSummary planting={planting} />
      </Card>
      <EditPlantingFields control={control} planting={planting} today={today} />
      {leaveDialog}
      {seriesEdit && (
        <Dialog
          isOpen
          icon="repeat"
          title={t("edit.seriesTitle")}
          message={t("seriesMessage", { count: laterCount })}
          onClose={closeSeriesDialog}
          actions={[
            {
              label: t("edit.thisOne"),
              onPress: () => {
                saveEdit(seriesEdit, savePlantingEdit);
              },
            },
            {
              label: t("edit.thisAndLater"),
              variant: "secondary",
              onPress: () => {
                saveEdit(seriesEdit, editSeriesFrom);
              },
            },
            { label: t("common:cancel"), variant: "text", onPress: closeSeriesDialog },
          ]}
        />
      )}
    </Screen>
  );
}

export default function EditPlantingScreen({ route }: ScreenProps<"EditPlanting">): ReactElement {
  const planting = useAppSelector((state) => selectPlantingById(state, route.params.plantingId));
  return planting ? <EditPlantingForm key={planting.id} planting={planting} /> : <MissingPlanting />;
}
