import { getBundledVariety } from "@/dev/scenarios/samplePlanting";
import { createPlanting } from "@/domain/plantings/createPlanting";
import type { Planting } from "@/domain/plantings/planting";
import type { CustomVariety, Timings } from "@/domain/varieties/variety";
import { getRecipe } from "@/domain/varieties/varietyPreference";

export const TEST_NOW = new Date(2026, 8, 1, 9, 0);

/** One tray of radish (stack 3, blackout 2, harvest 8–12) on 2026-09-01, with nothing checked. */
export function buildPlanting({
  timings,
  ...overrides
}: Partial<Planting> & { timings?: Partial<Timings> } = {}): Planting {
  const variety = getBundledVariety(overrides.varietySnapshot ? "radish" : (overrides.varietyId ?? "radish"));
  const recipe = getRecipe(variety, undefined, 1);
  const planting = createPlanting(
    {
      id: "planting-1",
      variety,
      recipe: { ...recipe, timings: { ...recipe.timings, ...timings } },
      plantDate: "2026-09-01",
      trayCount: 1,
      trayAreaRatio: 1,
    },
    new Date(2026, 7, 1),
  );
  return { ...planting, ...overrides };
}

export function buildCustomVariety(overrides: Partial<CustomVariety> = {}): CustomVariety {
  return {
    ...getBundledVariety("radish"),
    id: "custom-1",
    name: "Garden mix",
    otherNames: [],
    isCustom: true,
    sourceCredit: undefined,
    deleted: false,
    ...overrides,
  };
}
