import { compareDates, getWeekStart, type LocalDate } from "@/domain/dates/localDate";
import { LABELS_PER_SHEET } from "@/domain/labels/labelStock";
import { sumBy } from "@/domain/numbers/arithmetic";
import { countRemainingTrays } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";

export const MAX_LABEL_COUNT = 20 * LABELS_PER_SHEET;

export const LABEL_MODES = ["tray", "planting"] as const;
export type LabelMode = (typeof LABEL_MODES)[number];

export interface TrayLabel {
  planting: Planting;
  trayCount: number;
  /** From 1 to `trayCount`. Undefined on a label for the whole planting. */
  trayNumber?: number;
}

/** The trays that are still on the rack, or all trays of a finished planting. */
function countTraysToLabel(planting: Planting): number {
  return countRemainingTrays(planting) || planting.trayCount;
}

export function countLabels(plantings: readonly Planting[], mode: LabelMode): number {
  return mode === "planting" ? plantings.length : sumBy(plantings, countTraysToLabel);
}

/** Returns none beyond MAX_LABEL_COUNT, so that a print never omits some trays unnoticed. */
export function listLabels(plantings: readonly Planting[], mode: LabelMode): TrayLabel[] {
  if (countLabels(plantings, mode) > MAX_LABEL_COUNT) return [];
  return plantings.flatMap((planting) => {
    const trayCount = countTraysToLabel(planting);
    return mode === "planting" || trayCount === 1
      ? [{ planting, trayCount }]
      : Array.from({ length: trayCount }, (_, index) => ({ planting, trayCount, trayNumber: index + 1 }));
  });
}

export function listSowingsOfWeek(
  plantings: readonly Planting[],
  today: LocalDate,
  firstWeekday: number,
): Planting[] {
  const weekStart = getWeekStart(today, firstWeekday);
  return plantings.filter((planting) => getWeekStart(planting.plantDate, firstWeekday) === weekStart);
}

/** The plantings from this week on come first, then the earlier ones. Each group is in sowing order. */
export function sortForLabeling(
  plantings: readonly Planting[],
  today: LocalDate,
  firstWeekday: number,
): Planting[] {
  const weekStart = getWeekStart(today, firstWeekday);
  return [...plantings].sort(
    (first, second) =>
      Number(first.plantDate < weekStart) - Number(second.plantDate < weekStart) ||
      compareDates(first.plantDate, second.plantDate) ||
      first.varietySnapshot.name.localeCompare(second.varietySnapshot.name),
  );
}
