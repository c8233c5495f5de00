import type { Planting } from "@/domain/plantings/planting";
import type { Variety } from "@/domain/varieties/variety";
import type { Recipe } from "@/domain/varieties/varietyPreference";

export interface PlantingInput
  extends
    Pick<Planting, "id" | "plantDate" | "trayCount" | "trayAreaRatio">,
    Partial<Pick<Planting, "trayLabel" | "notes" | "allocations" | "seriesId" | "seedLot">> {
  variety: Pick<Variety, "id" | "name" | "seedingRateGPer1020">;
  recipe: Recipe;
}

export function createPlanting({ variety, recipe, ...fields }: PlantingInput, now: Date): Planting {
  const createdAt = now.toISOString();
  return {
    ...fields,
    varietyId: variety.id,
    varietySnapshot: {
      name: variety.name,
      ...recipe.timings,
      seedingRateGPer1020: variety.seedingRateGPer1020,
    },
    trayLabel: fields.trayLabel ?? "",
    notes: fields.notes ?? "",
    seedGramsPerTray: recipe.seedGramsPerTray,
    completedEvents: {},
    harvests: [],
    losses: [],
    allocations: fields.allocations ?? [],
    createdAt,
    updatedAt: createdAt,
    deleted: false,
  };
}
