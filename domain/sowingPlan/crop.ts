import { addDays, type LocalDate } from "@/domain/dates/localDate";
import { calculatePlantDateAfterPresoak } from "@/domain/plantings/presoak";
import type { MeasuredYield } from "@/domain/plantings/yieldStatistics";
import type { Variety } from "@/domain/varieties/variety";
import { getRecipe, type Recipe, type VarietyPreference } from "@/domain/varieties/varietyPreference";

const MIN_OWN_HARVEST_COUNT = 3;

interface PlanningYield {
  source: "own" | "entered" | "handbook";
  gramsPer1020: number;
  /** For the grower's current tray size. */
  gramsPerTray: number;
  harvestCount: number;
}

/** A variety with the days, seed amount and yield that this grower plans with. */
export interface Crop {
  variety: Variety;
  recipe: Recipe;
  trayAreaRatio: number;
  /** Undefined until the grower enters one. */
  planningYield: PlanningYield | undefined;
}

export function createCrop(
  variety: Variety,
  preference: VarietyPreference | undefined,
  measuredYield: MeasuredYield | undefined,
  trayAreaRatio: number,
): Crop {
  const harvestCount = measuredYield?.plantingCount ?? 0;

  function createYield(source: PlanningYield["source"], gramsPer1020?: number): PlanningYield | undefined {
    if (gramsPer1020 === undefined) return undefined;
    return { source, gramsPer1020, gramsPerTray: gramsPer1020 * trayAreaRatio, harvestCount };
  }

  const planningYield =
    harvestCount >= MIN_OWN_HARVEST_COUNT
      ? createYield("own", measuredYield?.gramsPer1020)
      : (createYield("entered", preference?.expectedYieldGPer1020) ??
        createYield("handbook", variety.typicalYieldGPer1020));
  return { variety, recipe: getRecipe(variety, preference, trayAreaRatio), trayAreaRatio, planningYield };
}

/** Returns the first day on which `crop` can be sown, given that its presoak cannot start before today. */
export function getEarliestPlantDate(crop: Crop, today: LocalDate): LocalDate {
  return calculatePlantDateAfterPresoak(today, crop.recipe.timings.presoakHours);
}

export function getEarliestDeliveryDate(crop: Crop, today: LocalDate): LocalDate {
  return addDays(getEarliestPlantDate(crop, today), crop.recipe.timings.harvestMinDays);
}
