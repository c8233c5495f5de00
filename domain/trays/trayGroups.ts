import { groupBy } from "@/domain/collections/groupBy";
import { compareDates, type LocalDate } from "@/domain/dates/localDate";
import { getFinishDate } from "@/domain/plantings/outcomes";
import type { Planting } from "@/domain/plantings/planting";
import { getSchedule } from "@/domain/plantings/schedule";
import { getStatus } from "@/domain/plantings/status";
import { compareText } from "@/domain/text/compareText";

export const TRAY_GROUPS = ["growing", "planned", "finished"] as const;
export type TrayGroup = (typeof TRAY_GROUPS)[number];

/** The id breaks ties, so that the order does not depend on the order of storage. */
function sortByDate(plantings: Planting[], getDate: (planting: Planting) => LocalDate): Planting[] {
  return plantings.sort(
    (first, second) => compareDates(getDate(first), getDate(second)) || compareText(first.id, second.id),
  );
}

/** Includes presoaking plantings. The nearest harvest comes first. */
export function listGrowingPlantings(openPlantings: readonly Planting[], today: LocalDate): Planting[] {
  return sortByDate(
    openPlantings.filter((planting) => getStatus(planting, today) !== "planned"),
    (planting) => getSchedule(planting).dates.harvestStart,
  );
}

export function listPlannedPlantings(openPlantings: readonly Planting[], today: LocalDate): Planting[] {
  return sortByDate(
    openPlantings.filter((planting) => getStatus(planting, today) === "planned"),
    (planting) => planting.plantDate,
  );
}

/** The latest finish comes first. Sorts the distinct dates, because a comparator over all history is slow. */
export function sortFinishedPlantings(finishedPlantings: readonly Planting[]): Planting[] {
  const plantingsByDate = groupBy(finishedPlantings, getFinishDate);
  return [...plantingsByDate.keys()]
    .sort()
    .reverse()
    .flatMap((date) => plantingsByDate.get(date) ?? []);
}
