import { getEarlierDate, type LocalDate, toLocalInstant } from "@/domain/dates/localDate";
import { createPlanting, type PlantingInput } from "@/domain/plantings/createPlanting";
import type { Planting } from "@/domain/plantings/planting";
import { checkPastEvents } from "@/domain/plantings/scheduleEdits";
import { BUNDLED_VARIETIES } from "@/domain/varieties/bundledVarieties";
import type { Variety } from "@/domain/varieties/variety";
import { getRecipe } from "@/domain/varieties/varietyPreference";

export function getBundledVariety(varietyId: string): Variety {
  const variety = BUNDLED_VARIETIES.find(({ id }) => id === varietyId);
  if (variety === undefined)
    throw new RangeError(`varietyId must name a bundled variety, received ${varietyId}`);
  return variety;
}

type SampleInput = Omit<PlantingInput, "variety" | "recipe" | "trayAreaRatio"> & { varietyId: string };

/** Returns a planting in 1020 trays whose events before `today` are checked. */
export function createSamplePlanting({ varietyId, ...fields }: SampleInput, today: LocalDate): Planting {
  const variety = getBundledVariety(varietyId);
  const input = { ...fields, variety, recipe: getRecipe(variety, undefined, 1), trayAreaRatio: 1 };
  const createdAt = toLocalInstant(getEarlierDate(fields.plantDate, today), "00:00");
  return checkPastEvents(createPlanting(input, createdAt), today);
}
