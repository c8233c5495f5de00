import { compareDates, getEarlierDate, getLaterDate, type LocalDate } from "@/domain/dates/localDate";
import {
  countCutTrays,
  addHarvest,
  addLoss,
  countRemainingTrays,
  isFinished,
  listFirstCuts,
  removeHarvestOrLoss,
  reopenPlanting,
} from "@/domain/plantings/harvests";
import type { Harvest, Loss, Planting } from "@/domain/plantings/planting";

/** What became of some of a planting's trays. */
export type Outcome = Harvest | Loss;

export function isLoss(outcome: Outcome): outcome is Loss {
  return "reason" in outcome;
}

export type OutcomeKind = "harvest" | "secondCut" | "loss";

export function getOutcomeKind(outcome: Outcome): OutcomeKind {
  if (isLoss(outcome)) return "loss";
  return outcome.isSecondCut ? "secondCut" : "harvest";
}

/** Returns the harvests and losses, oldest first. */
export function listOutcomes(planting: Planting): Outcome[] {
  return [...planting.harvests, ...planting.losses].sort((first, second) =>
    compareDates(first.date, second.date),
  );
}

export function countCutOrLostTrays(planting: Planting): number {
  return planting.trayCount - countRemainingTrays(planting);
}

/** Returns how many trays the largest second cut has beyond those of the first cuts. */
function countMissingFirstCutTrays(planting: Planting): number {
  const trayCounts = planting.harvests.map((harvest) => (harvest.isSecondCut ? harvest.trayCount : 0));
  return Math.max(0, Math.max(0, ...trayCounts) - countCutTrays(planting));
}

/** A first cut cannot be removed while a second cut depends on its trays. */
export function canRemoveOutcome(planting: Planting, outcomeId: string): boolean {
  return (
    countMissingFirstCutTrays(removeHarvestOrLoss(planting, outcomeId)) <= countMissingFirstCutTrays(planting)
  );
}

export function canReopenPlanting(planting: Planting): boolean {
  return isFinished(planting) && countMissingFirstCutTrays(reopenPlanting(planting)) === 0;
}

export function canRecordHarvest(planting: Planting, today: LocalDate): boolean {
  return !isFinished(planting) && planting.plantDate <= today;
}

export interface OutcomeLimits {
  minimumDate: LocalDate;
  maximumDate: LocalDate;
  minimumTrayCount: number;
  maximumTrayCount: number;
}

/** `outcome` is new, or replaces the one with its id. Its own date is always within the limits. */
export function getOutcomeLimits(planting: Planting, outcome: Outcome, today: LocalDate): OutcomeLimits {
  const others = removeHarvestOrLoss(planting, outcome.id);
  const limits = {
    minimumDate: getEarlierDate(planting.plantDate, outcome.date),
    maximumDate: getLaterDate(today, outcome.date),
    minimumTrayCount: 1,
    maximumTrayCount: countRemainingTrays(others),
  };
  if (isLoss(outcome)) return limits;
  if (!outcome.isSecondCut)
    return { ...limits, minimumTrayCount: Math.max(countMissingFirstCutTrays(others), 1) };

  const firstCutDates = listFirstCuts(others).map((harvest) => harvest.date);
  return {
    ...limits,
    minimumDate: firstCutDates.reduce(getEarlierDate, outcome.date),
    maximumTrayCount: countCutTrays(others),
  };
}

/** Adds `outcome`, or replaces the one with its id, so that saving twice records it once. */
export function putOutcome(planting: Planting, outcome: Outcome): Planting {
  const others = removeHarvestOrLoss(planting, outcome.id);
  return isLoss(outcome) ? addLoss(others, outcome) : addHarvest(others, outcome);
}

/** Returns an unweighed cut of every tray that can be cut. */
export function createHarvestDraft(
  planting: Planting,
  fields: Pick<Harvest, "id" | "date" | "isSecondCut">,
): Harvest {
  return {
    ...fields,
    trayCount: fields.isSecondCut ? countCutTrays(planting) : countRemainingTrays(planting),
  };
}

/** Returns a loss of every remaining tray. */
export function createLossDraft(planting: Planting, fields: Pick<Loss, "id" | "date">): Loss {
  return { ...fields, trayCount: countRemainingTrays(planting), reason: "other" };
}

/** Returns the day of the latest first cut or loss, or the planting date when there is none. */
export function getFinishDate(planting: Planting): LocalDate {
  let date = "";
  for (const harvest of planting.harvests)
    if (!harvest.isSecondCut && harvest.date > date) date = harvest.date;
  for (const loss of planting.losses) if (loss.date > date) date = loss.date;
  return date || planting.plantDate;
}
