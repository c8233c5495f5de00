import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type Control, type FieldErrors, useForm, type UseFormHandleSubmit, useWatch } from "react-hook-form";
import { useStore } from "react-redux";

import { useAppSelector } from "@/components/hooks/useStore";
import type { LocalDate } from "@/domain/dates/localDate";
import { createNewPlantingSchema } from "@/domain/newPlanting/formSchema";
import type { NewPlantingValues } from "@/domain/newPlanting/formValues";
import { selectToday } from "@/store/clock/todaySlice";
import {
  type NewPlantingParams,
  selectInitialValues,
  selectVarietyValues,
} from "@/store/newPlanting/formSelectors";
import { selectSettings } from "@/store/settings/settingsSelectors";
import type { RootState } from "@/store/storeTypes";

/** These show their errors before the first Save. The others would report a choice that is yet to be made. */
const LIVE_VALIDATED_FIELDS = ["timings", "seedPerTray", "repeat"] as const;

export interface NewPlantingForm {
  control: Control<NewPlantingValues>;
  values: NewPlantingValues;
  errors: FieldErrors<NewPlantingValues>;
  isDirty: boolean;
  today: LocalDate;
  changeValues: (changes: Partial<NewPlantingValues>) => void;
  changeVariety: (varietyId: string) => void;
  handleSubmit: UseFormHandleSubmit<NewPlantingValues>;
}

export function useNewPlantingForm(params: NewPlantingParams): NewPlantingForm {
  const store = useStore<RootState>();
  const today = useAppSelector(selectToday);
  const { weightUnit } = useAppSelector(selectSettings);
  const [defaultValues] = useState(() => selectInitialValues(store.getState(), params));
  const {
    control,
    handleSubmit,
    setValues,
    trigger,
    formState: { errors, isDirty, isSubmitted },
  } = useForm({
    defaultValues,
    mode: "onChange",
    resolver: zodResolver(createNewPlantingSchema(today, weightUnit)),
  });
  const values = useWatch({ control, compute: (formValues: NewPlantingValues) => formValues });

  function changeValues(changes: Partial<NewPlantingValues>): void {
    setValues(changes, { shouldDirty: true });
    // The rules span fields, so a change can add or remove an error on another field.
    void trigger(isSubmitted ? undefined : LIVE_VALIDATED_FIELDS);
  }

  function changeVariety(varietyId: string): void {
    if (varietyId !== values.varietyId) changeValues(selectVarietyValues(store.getState(), varietyId));
  }

  return { control, values, errors, isDirty, today, changeValues, changeVariety, handleSubmit };
}
