import isDeepEqual from "fast-deep-equal";

import { addDays, compareDates, countDaysBetween, type LocalDate } from "@/domain/dates/localDate";
import type { PlantingEdit } from "@/domain/plantings/editPlantingForm";
import type { Planting } from "@/domain/plantings/planting";
import { isUnsown } from "@/domain/plantings/status";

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
        isUnsown(planting, today),
    )
    .sort((first, second) => compareDates(first.plantDate, second.plantDate));
}

/**
 * Applies to `planting` the difference between `anchor` and `edit`: the same shift in days, and each
 * other field that changed. Returns `planting` itself when no value changes.
 */
export function applySeriesEdit(planting: Planting, anchor: PlantingEdit, edit: PlantingEdit): Planting {
  const getValue = <Name extends keyof PlantingEdit>(name: Name): PlantingEdit[Name] =>
    (isDeepEqual(edit[name], anchor[name]) ? planting : edit)[name];
  const values: PlantingEdit = {
    plantDate: addDays(planting.plantDate, countDaysBetween(anchor.plantDate, edit.plantDate)),
    trayCount: getValue("trayCount"),
    trayLabel: getValue("trayLabel"),
    notes: getValue("notes"),
    seedGramsPerTray: getValue("seedGramsPerTray"),
    seedLot: getValue("seedLot"),
  };
  const names = Object.keys(values) as (keyof PlantingEdit)[];
  return names.every((name) => values[name] === planting[name]) ? planting : { ...planting, ...values };
}
