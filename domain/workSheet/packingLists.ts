import { compareDates, type LocalDate } from "@/domain/dates/localDate";
import { isFinished } from "@/domain/plantings/harvests";
import type { Allocation, Planting } from "@/domain/plantings/planting";
import { getSchedule } from "@/domain/plantings/schedule";
import { isInHarvestWindow } from "@/domain/sowingPlan/supply";

export interface PackingLine {
  varietyName: string;
  /** The amount ordered by weight. */
  grams: number;
  /** The amount ordered as whole trays. */
  trayCount: number;
  /** False when the trays are lost, or when the delivery falls outside their harvest window. */
  isAvailable: boolean;
}

export interface PackingList {
  customerName: string;
  deliveryDate: LocalDate;
  lines: PackingLine[];
}

/** One allocation, on a day on which it is packed. */
export interface PackingEntry extends PackingLine, Omit<PackingList, "lines"> {
  date: LocalDate;
}

function isAllocationAvailable(planting: Planting, { deliveryDate }: Allocation): boolean {
  if (planting.harvests.some((harvest) => harvest.date <= deliveryDate)) return true;
  return !isFinished(planting) && isInHarvestWindow(planting, deliveryDate);
}

/** Lists each allocation on its delivery day, and also on the harvest day when that is earlier. */
export function listPackingEntries(planting: Planting): PackingEntry[] {
  const harvestDate = getSchedule(planting).dates.harvestStart;
  return planting.allocations.flatMap((allocation) => {
    const { customerName, deliveryDate, grams, trayCount } = allocation;
    const entry = {
      date: deliveryDate,
      customerName,
      deliveryDate,
      varietyName: planting.varietySnapshot.name,
      grams: trayCount === undefined ? grams : 0,
      trayCount: trayCount ?? 0,
      isAvailable: isAllocationAvailable(planting, allocation),
    };
    return entry.isAvailable && harvestDate < deliveryDate
      ? [entry, { ...entry, date: harvestDate }]
      : [entry];
  });
}

function compareEntries(first: PackingEntry, second: PackingEntry): number {
  return (
    compareDates(first.deliveryDate, second.deliveryDate) ||
    first.customerName.localeCompare(second.customerName) ||
    first.varietyName.localeCompare(second.varietyName) ||
    Number(second.isAvailable) - Number(first.isAvailable)
  );
}

/** Returns one list for each delivery day and customer, with the amounts of each variety added up. */
export function buildPackingLists(entries: readonly PackingEntry[]): PackingList[] {
  const lists: PackingList[] = [];
  for (const entry of [...entries].sort(compareEntries)) {
    const { customerName, deliveryDate, varietyName, grams, trayCount, isAvailable } = entry;
    let list = lists.at(-1);
    if (list?.customerName !== customerName || list.deliveryDate !== deliveryDate) {
      list = { customerName, deliveryDate, lines: [] };
      lists.push(list);
    }
    const line = list.lines.at(-1);
    if (line?.varietyName === varietyName && line.isAvailable === isAvailable) {
      line.grams += grams;
      line.trayCount += trayCount;
    } else {
      list.lines.push({ varietyName, grams, trayCount, isAvailable });
    }
  }
  return lists;
}
