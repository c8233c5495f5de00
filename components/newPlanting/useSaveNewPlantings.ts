import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/common/useToast";
import { useAppDispatch } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { useAppNavigation } from "@/components/navigation/routes";
import type { NewPlantingForm } from "@/components/newPlanting/useNewPlantingForm";
import type { NewPlantingValues } from "@/domain/newPlanting/formValues";
import { getFirstVisibleDate } from "@/domain/newPlanting/preview";
import { saveNewPlantings } from "@/store/newPlanting/saveNewPlantings";

/** Returns the handler of the Save button. It saves at most once, then returns to the Calendar. */
export function useSaveNewPlantings(form: NewPlantingForm, allowLeave: () => void): () => void {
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
    const [firstPlanting] = plantings;
    allowLeave();
    navigation.popTo("Tabs", {
      screen: "Calendar",
      params: { date: getFirstVisibleDate(firstPlanting, form.today) },
    });
    showUndoToast(t("saved", { count: plantings.length, name: firstPlanting.varietySnapshot.name }), receipt);
  }

  // The invalid field can be outside the visible part of the form.
  function reportInvalidValues(): void {
    showToast({ message: t("notSaved"), tone: "danger" });
  }

  return () => void form.handleSubmit(saveValues, reportInvalidValues)();
}
