import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/common/useToast";
import { useAppDispatch } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { useAppNavigation } from "@/components/navigation/routes";
import type { NewPlantingForm } from "@/components/newPlanting/useNewPlantingForm";
import type { LocalDate } from "@/domain/dates/localDate";
import type { NewPlantingValues } from "@/domain/newPlanting/formValues";
import { formatSentenceName } from "@/i18n/varietyNames";
import { saveNewPlantings } from "@/store/newPlanting/saveNewPlantings";

/** Returns the handler of Save. It saves at most once, then shows the Calendar on `calendarDate` or today. */
export function useSaveNewPlantings(
  form: NewPlantingForm,
  allowLeave: () => void,
  calendarDate: LocalDate | undefined,
): () => void {
  const { t } = useTranslation("newPlanting");
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showUndoToast = useUndoToast();
  const { showToast } = useToast();
  // The button stays pressable during validation and during the closing transition.
  const isSavedRef = useRef(false);

  function saveValues(values: NewPlantingValues): void {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    const { plantings, receipt } = dispatch(saveNewPlantings(values));
    const name = formatSentenceName(plantings[0].varietySnapshot.name);
    allowLeave();
    navigation.popTo("Tabs", {
      screen: "Calendar",
      params: { date: calendarDate },
    });
    showUndoToast(t("saved", { count: plantings.length, name }), receipt);
  }

  // The invalid field can be outside the visible part of the form.
  function reportInvalidValues(): void {
    showToast({ message: t("notSaved"), tone: "danger" });
  }

  return () => void form.handleSubmit(saveValues, reportInvalidValues)();
}
