import { compareInstants } from "@/domain/dates/compareInstants";
import { compareDates, getLaterDate, type LocalDate } from "@/domain/dates/localDate";
import { countTraysOnDate } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import { getFirstJobDate } from "@/domain/plantings/presoak";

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

  return {
    varietyId: planting.varietyId,
    date,
    // Trays discarded before `date` were never sown.
    grams: countTraysOnDate(planting, date) * planting.seedGramsPerTray,
    plantingId: planting.id,
    purchaseId: planting.seedLot?.purchaseId,
    createdAt: planting.createdAt,
  };
}

/** Seed that needs a presoak must be at hand the day before `plantDate`. */
export function getDemandDate(plantDate: LocalDate, presoakHours: number, today: LocalDate): LocalDate {
  return getLaterDate(getFirstJobDate(plantDate, presoakHours), today);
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
