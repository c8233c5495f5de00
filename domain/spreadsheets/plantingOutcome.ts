import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
} from "@/domain/dates/localDate";
import { clamp } from "@/domain/numbers/arithmetic";
import { type Harvest, type LossReason, MAX_OFFSET_DAYS, type Planting } from "@/domain/plantings/planting";
import { getSchedule } from "@/domain/plantings/schedule";
import { checkPastEvents } from "@/domain/plantings/scheduleEdits";
import type { RowNote } from "@/domain/spreadsheets/importTypes";

/** What a row says became of its trays. */
export interface RowOutcome {
  status: "open" | "harvested" | "discarded" | undefined;
  lossReason: LossReason;
  harvestedOn: LocalDate | undefined;
  /** False when `harvestedOn` is absent or comes from a plan. */
  isHarvestDateRecorded: boolean;
  yieldGrams: number | undefined;
}

const STATUS_PATTERNS = [
  ["discarded", /^(?:discard|fail|lost|loss|dump|toss|compost|cancel|dead|died|mou?ld)/i],
  ["harvested", /^(?:harvested|cut|done|complete|finished|sold|delivered|yes$)/i],
  ["open", /^(?:plan|(?:pre-?)?soak|sown|germ|stack|blackout|grow|active|ready|harvestReady|no$)/i],
] as const;

export function parseStatus(text: string): Pick<RowOutcome, "status" | "lossReason"> {
  return {
    status: STATUS_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0],
    lossReason: /mou?ld/i.test(text) ? "mold" : "other",
  };
}

interface OutcomeResult {
  planting: Planting;
  note?: RowNote;
}

function createOutcome(
  { id, trayCount }: Planting,
  date: LocalDate,
): Pick<Harvest, "id" | "date" | "trayCount"> {
  return { id: `${id}-outcome`, date, trayCount };
}

function recordHarvest(
  planting: Planting,
  fields: Pick<Harvest, "date" | "grams" | "assumedDate">,
): Planting {
  const harvest = { ...createOutcome(planting, fields.date), ...fields, isSecondCut: false };
  return { ...checkPastEvents(planting, fields.date), harvests: [harvest] };
}

function moveHarvestWindow(planting: Planting, startDate: LocalDate): Planting {
  const dayCount = countDaysBetween(getSchedule(planting).dates.harvestStart, startDate);
  const offsetDays = clamp(dayCount, -MAX_OFFSET_DAYS, MAX_OFFSET_DAYS);
  return { ...planting, eventOffsetDays: { harvestStart: offsetDays, harvestEnd: offsetDays } };
}

/** Records `outcome` on a new planting. The steps that lie in the past become done, so none is overdue. */
export function applyRowOutcome(
  planting: Planting,
  { status, lossReason, harvestedOn, isHarvestDateRecorded, yieldGrams }: RowOutcome,
  today: LocalDate,
  closesPastPlantings: boolean,
): OutcomeResult {
  const { plantDate, varietySnapshot } = planting;
  const latestDate = getLaterDate(plantDate, today);
  const date = harvestedOn ?? getEarlierDate(addDays(plantDate, varietySnapshot.harvestMinDays), latestDate);

  if (status === "discarded" && yieldGrams === undefined) {
    const loss = { ...createOutcome(planting, getEarlierDate(date, latestDate)), reason: lossReason };
    return { planting: { ...checkPastEvents(planting, loss.date), losses: [loss] } };
  }
  const harvest = { date, grams: yieldGrams };
  const assumedHarvest = { ...harvest, assumedDate: date };
  const hasHarvestValue = isHarvestDateRecorded || yieldGrams !== undefined;
  if (status !== "open" && date <= today && (hasHarvestValue || status === "harvested")) {
    return isHarvestDateRecorded
      ? { planting: recordHarvest(planting, harvest) }
      : { planting: recordHarvest(planting, assumedHarvest), note: "assumedHarvestDate" };
  }

  const planned = harvestedOn === undefined ? planting : moveHarvestWindow(planting, harvestedOn);
  const isPast = getSchedule(planned).dates.harvestEnd < today;
  if (isPast && closesPastPlantings)
    return { planting: recordHarvest(planned, assumedHarvest), note: "assumedHarvest" };
  const openNote = hasHarvestValue ? "plannedHarvest" : undefined;
  return { planting: checkPastEvents(planned, today), note: isPast ? "overdue" : openNote };
}
