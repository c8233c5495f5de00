import { compareInstants } from "@/domain/dates/compareInstants";
import { addDays, compareDates, getLaterDate, type LocalDate } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";

/** Seed that a future sowing will take. */
export interface SeedDemand {
  varietyId: string;
  date: LocalDate;
  grams: number;
}

/** Seed that a planting has taken. */
export interface SeedUse extends SeedDemand {
  plantingId: string;
  purchaseId: string | undefined;
  createdAt: string;
}

/** Whether the planting's seed has left the bag: it is soaking, checked as sown, or dated up to `today`. */
export function isSeedTaken(planting: Planting, today: LocalDate): boolean {
  return (
    planting.plantDate <= today ||
    planting.presoakStartedAt !== undefined ||
    planting.completedEvents.presoak !== undefined ||
    planting.completedEvents.plant !== undefined
  );
}

export function getSeedUse(planting: Planting): SeedUse {
  const date = planting.presoakStartedAt ?? planting.completedEvents.presoak ?? planting.plantDate;
  // Trays discarded before that date were never sown.
  let sownTrayCount = planting.trayCount;
  for (const loss of planting.losses) if (loss.date < date) sownTrayCount -= loss.trayCount;
  return {
    varietyId: planting.varietyId,
    date,
    grams: Math.max(sownTrayCount, 0) * planting.seedGramsPerTray,
    plantingId: planting.id,
    purchaseId: planting.seedLot?.purchaseId,
    createdAt: planting.createdAt,
  };
}

/** Seed that needs a presoak must be at hand the day before `plantDate`. */
export function getDemandDate(plantDate: LocalDate, presoakHours: number, today: LocalDate): LocalDate {
  return getLaterDate(presoakHours > 0 ? addDays(plantDate, -1) : plantDate, today);
}

export function getPlantingDemand(planting: Planting, today: LocalDate): SeedDemand {
  return {
    varietyId: planting.varietyId,
    date: getDemandDate(planting.plantDate, planting.varietySnapshot.presoakHours, today),
    grams: getSeedUse(planting).grams,
  };
}

export function compareSeedUses(first: SeedUse, second: SeedUse): number {
  return compareDates(first.date, second.date) || compareInstants(first.createdAt, second.createdAt);
}
