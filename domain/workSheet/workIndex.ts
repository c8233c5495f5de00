import { memoize } from "@/domain/collections/memoize";
import { getMonthStart, type LocalDate } from "@/domain/dates/localDate";
import { isFinished } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import { getSchedule } from "@/domain/plantings/schedule";
import { type Job, listJobs } from "@/domain/workSheet/jobs";
import { listPackingEntries, type PackingEntry } from "@/domain/workSheet/packingLists";

/** What falls on one date, in no particular order. */
interface DayEntries {
  jobs: Job[];
  packingEntries: PackingEntry[];
  germinatingVarietyNames: string[];
}

export type DayLookup = (date: LocalDate) => DayEntries;

export interface WorkIndex {
  openPlantings: readonly Planting[];
  /** The dates on which an open planting has an entry, in no particular order. */
  openDates: LocalDate[];
  getEntries: DayLookup;
  /** The customers who get a packing list even without an allocation, by delivery date. */
  customerNamesByDate: ReadonlyMap<LocalDate, readonly string[]>;
}

type PlantingEntries = Pick<DayEntries, "jobs" | "packingEntries">;

/** Memoized by the identity of `planting`, so that one edit recomputes one planting. */
const getPlantingEntries = memoize(
  (planting: Planting) => ({ jobs: listJobs(planting), packingEntries: listPackingEntries(planting) }),
  new WeakMap<Planting, PlantingEntries>(),
);

function createDayEntries(): DayEntries {
  return { jobs: [], packingEntries: [], germinatingVarietyNames: [] };
}

function indexByDate(plantings: readonly Planting[]): Map<LocalDate, DayEntries> {
  const days = new Map<LocalDate, DayEntries>();
  const getDay = memoize<LocalDate, DayEntries>(createDayEntries, days);

  for (const planting of plantings) {
    const { jobs, packingEntries } = getPlantingEntries(planting);
    for (const job of jobs) getDay(job.date).jobs.push(job);
    for (const entry of packingEntries) getDay(entry.date).packingEntries.push(entry);
    if (isFinished(planting)) continue;
    getDay(getSchedule(planting).germinationDate).germinatingVarietyNames.push(planting.varietySnapshot.name);
  }
  return days;
}

/** Reads stored dates only, because computing a schedule for every finished planting is too slow. */
function filterByMonth(finishedPlantings: readonly Planting[], monthStart: LocalDate): Planting[] {
  const monthEnd = `${monthStart.slice(0, 8)}31`;
  const isInMonth = (date = ""): boolean => date >= monthStart && date <= monthEnd;
  const isHarvestInMonth = ({ date }: { date: LocalDate }): boolean => isInMonth(date);
  const isDeliveryInMonth = ({ deliveryDate }: { deliveryDate: LocalDate }): boolean =>
    isInMonth(deliveryDate);
  return finishedPlantings.filter(
    ({ completedEvents, harvests, allocations }) =>
      isInMonth(completedEvents.presoak) ||
      isInMonth(completedEvents.plant) ||
      isInMonth(completedEvents.unstack) ||
      isInMonth(completedEvents.lightsOn) ||
      harvests.some(isHarvestInMonth) ||
      allocations.some(isDeliveryInMonth),
  );
}

/** Indexes each month of `finishedPlantings` when one of its dates is first requested. */
export function createHistoryLookup(finishedPlantings: readonly Planting[]): DayLookup {
  const indexMonth = memoize((monthStart: LocalDate) =>
    indexByDate(filterByMonth(finishedPlantings, monthStart)),
  );
  return (date) => indexMonth(getMonthStart(date)).get(date) ?? createDayEntries();
}

export function createWorkIndex(
  openPlantings: readonly Planting[],
  getHistory: DayLookup,
  customerNamesByDate: WorkIndex["customerNamesByDate"] = new Map(),
): WorkIndex {
  const openDays = indexByDate(openPlantings);
  function getEntries(date: LocalDate): DayEntries {
    const history = getHistory(date);
    const open = openDays.get(date);
    if (open === undefined) return history;
    return {
      jobs: open.jobs.concat(history.jobs),
      packingEntries: open.packingEntries.concat(history.packingEntries),
      germinatingVarietyNames: open.germinatingVarietyNames,
    };
  }
  return { openPlantings, openDates: [...openDays.keys()], getEntries, customerNamesByDate };
}

/** Indexes any plantings in one step, and skips the deleted ones. */
export function indexPlantings(plantings: readonly Planting[]): WorkIndex {
  const livePlantings = plantings.filter((planting) => !planting.deleted);
  const openPlantings = livePlantings.filter((planting) => !isFinished(planting));
  return createWorkIndex(openPlantings, createHistoryLookup(livePlantings.filter(isFinished)));
}
