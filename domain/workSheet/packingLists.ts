import { compareDates, type LocalDate } from "@/domain/dates/localDate";
import { isFinished } from "@/domain/plantings/harvests";
import type { Allocation, Planting } from "@/domain/plantings/planting";
import { getSchedule } from "@/domain/plantings/schedule";
import { isInHarvestWindow } from "@/domain/sowingPlan/supply";

interface PackingLine {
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
  /** The amounts of `entries`, added up by variety. */
  lines: PackingLine[];
  entries: PackingEntry[];
}

/** One allocation, on a day on which it is packed. */
export interface PackingEntry extends PackingLine {
  date: LocalDate;
  customerName: string;
  deliveryDate: LocalDate;
  orderId: string;
  varietyId: string;
}

export function isAllocationAvailable(
  planting: Planting,
  { deliveryDate }: Pick<Allocation, "deliveryDate">,
): boolean {
  if (planting.harvests.some((harvest) => harvest.date <= deliveryDate)) return true;
  return !isFinished(planting) && isInHarvestWindow(planting, deliveryDate);
}

/** Lists each allocation on its delivery day, and also on the harvest day when that is earlier. */
export function listPackingEntries(planting: Planting): PackingEntry[] {
  const harvestDate = getSchedule(planting).dates.harvestStart;
  return planting.allocations.flatMap((allocation) => {
    const { orderId, customerName, deliveryDate, grams, trayCount } = allocation;
    const entry = {
      date: deliveryDate,
      customerName,
      deliveryDate,
      orderId,
      varietyId: planting.varietyId,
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

type Delivery = Pick<PackingList, "customerName" | "deliveryDate">;

function compareDeliveries(first: Delivery, second: Delivery): number {
  return (
    compareDates(first.deliveryDate, second.deliveryDate) ||
    first.customerName.localeCompare(second.customerName)
  );
}

function compareEntries(first: PackingEntry, second: PackingEntry): number {
  return (
    compareDeliveries(first, second) ||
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
      list = { customerName, deliveryDate, lines: [], entries: [] };
      lists.push(list);
    }
    list.entries.push(entry);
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

/** Adds an empty list for each of `customerNames` that has none for `deliveryDate`. */
export function addMissingLists(
  lists: PackingList[],
  customerNames: readonly string[],
  deliveryDate: LocalDate,
): PackingList[] {
  const missingLists = customerNames
    .filter((name) => !lists.some((list) => list.customerName === name && list.deliveryDate === deliveryDate))
    .map((customerName): PackingList => ({ customerName, deliveryDate, lines: [], entries: [] }));
  return missingLists.length === 0 ? lists : lists.concat(missingLists).sort(compareDeliveries);
}
