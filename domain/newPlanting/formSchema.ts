import { z } from "zod";

import { type LocalDate, localDateSchema } from "@/domain/dates/localDate";
import {
  getFirstPlantDate,
  getPresoakChoice,
  getRequestedPlantDate,
  isReadyByTooSoon,
  type NewPlantingValues,
  parseSeedGrams,
} from "@/domain/newPlanting/formValues";
import type { WeightUnit } from "@/domain/numbers/weight";
import {
  isPlantDateInRange,
  notesSchema,
  trayCountSchema,
  trayLabelSchema,
} from "@/domain/plantings/planting";
import { findRepeatError } from "@/domain/series/repeatRule";
import { checkTimingOrder, timingsShape } from "@/domain/varieties/variety";

interface FormIssue {
  path: PropertyKey[];
  message: string;
}

const fieldsSchema = z.object({
  varietyId: z.string().min(1, { error: "varietyRequired" }),
  date: localDateSchema,
  trayCount: trayCountSchema,
  trayLabel: trayLabelSchema,
  notes: notesSchema,
  timings: z.object(timingsShape).check(checkTimingOrder),
});

function listScheduleIssues(values: NewPlantingValues, today: LocalDate): FormIssue[] {
  const issues: FormIssue[] = [];
  if (isReadyByTooSoon(values, today)) {
    issues.push({ path: ["date"], message: "newPlanting:errors.readyByTooSoon" });
  } else if (!isPlantDateInRange(getRequestedPlantDate(values), today)) {
    issues.push({ path: ["date"], message: "plantDateRange" });
  }
  if (values.timings.presoakHours > 0 && getPresoakChoice(values, today) === null) {
    issues.push({ path: ["presoakChoice"], message: "newPlanting:errors.presoakChoiceRequired" });
  }
  const repeatError =
    values.isRepeated && findRepeatError(getFirstPlantDate(values, today), values.repeat, today);
  if (repeatError) {
    issues.push({ path: ["repeat", repeatError.field], message: `newPlanting:errors.${repeatError.code}` });
  }
  return issues;
}

/** Runs every rule on the raw values, so that an invalid field hides no other field's error. */
export function createNewPlantingSchema(
  today: LocalDate,
  weightUnit: WeightUnit,
): z.ZodType<NewPlantingValues, NewPlantingValues> {
  return z.custom<NewPlantingValues>().check(({ value, issues }) => {
    const seedIssues = parseSeedGrams(value, weightUnit).error?.issues ?? [];
    const formIssues: FormIssue[] = [
      ...(fieldsSchema.safeParse(value).error?.issues ?? []),
      ...seedIssues.map(({ message }) => ({ path: ["seedPerTray"], message })),
      ...listScheduleIssues(value, today),
    ];
    for (const { path, message } of formIssues) issues.push({ code: "custom", input: value, path, message });
  });
}
