import { getBundledVariety } from "@/dev/scenarios/samplePlanting";
import { createInitialValues, type NewPlantingValues, toRecipeValues } from "@/domain/newPlanting/formValues";
import type { Timings } from "@/domain/varieties/variety";
import { getRecipe } from "@/domain/varieties/varietyPreference";

export const TODAY = "2026-09-01";

export type ValueOverrides = Partial<Omit<NewPlantingValues, "timings" | "repeat">> & {
  timings?: Partial<Timings>;
  repeat?: Partial<NewPlantingValues["repeat"]>;
};

/** The form as it opens for radish (stack 3, blackout 2, harvest 8–12, 25 g). `repeat` turns Repeat on. */
export function buildValues({ timings, repeat, ...overrides }: ValueOverrides = {}): NewPlantingValues {
  const recipeValues = toRecipeValues(getRecipe(getBundledVariety("radish"), undefined, 1), "g");
  const values = createInitialValues(
    { ...recipeValues, varietyId: "radish", presoakChoice: null, seedLot: null },
    {},
    TODAY,
  );
  return {
    ...values,
    timings: { ...values.timings, ...timings },
    isRepeated: repeat !== undefined,
    repeat: { ...values.repeat, ...repeat },
    ...overrides,
  };
}
