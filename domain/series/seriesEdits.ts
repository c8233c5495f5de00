import { addDays, compareDates, countDaysBetween, type LocalDate } from "@/domain/dates/localDate";
import { countRemainingTrays } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";

export type SeriesFields = Pick<Planting, "plantDate" | "trayCount" | "trayLabel" | "notes">;

/** A past `plantDate` counts as started, because checking steps is optional. */
function isStarted(planting: Planting, today: LocalDate): boolean {
  return (
    planting.plantDate < today ||
    Object.values<LocalDate | undefined>(planting.completedEvents).some((date) => date !== undefined) ||
    planting.presoakStartedAt !== undefined ||
    countRemainingTrays(planting) < planting.trayCount
  );
}

/** Returns the unstarted plantings that follow `anchor` in its series, ordered by `plantDate`. */
export function listLaterSeriesPlantings(
  plantings: readonly Planting[],
  anchor: Planting,
  today: LocalDate,
): Planting[] {
  if (anchor.seriesId === undefined) return [];
  return plantings
    .filter(
      (planting) =>
        planting.seriesId === anchor.seriesId &&
        planting.plantDate > anchor.plantDate &&
        !isStarted(planting, today),
    )
    .sort((first, second) => compareDates(first.plantDate, second.plantDate));
}

/**
 * Applies to `planting` the difference between `anchor` and `fields`: the same shift in days, and each
 * other field that changed. Returns `planting` itself when no value changes.
 */
export function applySeriesEdit(planting: Planting, anchor: SeriesFields, fields: SeriesFields): Planting {
  const getValue = <Name extends keyof SeriesFields>(name: Name): SeriesFields[Name] =>
    (fields[name] === anchor[name] ? planting : fields)[name];
  const values: SeriesFields = {
    plantDate: addDays(planting.plantDate, countDaysBetween(anchor.plantDate, fields.plantDate)),
    trayCount: getValue("trayCount"),
    trayLabel: getValue("trayLabel"),
    notes: getValue("notes"),
  };
  const names = Object.keys(values) as (keyof SeriesFields)[];
  return names.every((name) => values[name] === planting[name]) ? planting : { ...planting, ...values };
}
