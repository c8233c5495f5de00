import { sumBy } from "@/domain/numbers/arithmetic";
import type { LossReason, Planting } from "@/domain/plantings/planting";

export interface LossStatistics {
  lostTrayCount: number;
  /** The trays that were cut or lost. Trays that are still growing have no outcome yet. */
  finishedTrayCount: number;
  /** From 0 to 1. */
  rate: number;
  /** The reason with the most trays comes first. */
  reasons: { reason: LossReason; trayCount: number }[];
  /** The plantings with a first cut or a loss. */
  plantingCount: number;
}

/** Undefined when no tray was cut or lost. */
export function calculateLossStatistics(plantings: readonly Planting[]): LossStatistics | undefined {
  const trayCountsByReason = new Map<LossReason, number>();
  let finishedTrayCount = 0;
  let plantingCount = 0;
  for (const { harvests, losses } of plantings) {
    const previousTrayCount = finishedTrayCount;
    for (const harvest of harvests) if (!harvest.isSecondCut) finishedTrayCount += harvest.trayCount;
    for (const { reason, trayCount } of losses) {
      trayCountsByReason.set(reason, (trayCountsByReason.get(reason) ?? 0) + trayCount);
      finishedTrayCount += trayCount;
    }
    if (finishedTrayCount > previousTrayCount) plantingCount += 1;
  }
  if (plantingCount === 0) return undefined;

  const reasons = [...trayCountsByReason]
    .map(([reason, trayCount]) => ({ reason, trayCount }))
    .sort((first, second) => second.trayCount - first.trayCount);
  const lostTrayCount = sumBy(reasons, (entry) => entry.trayCount);
  return {
    lostTrayCount,
    finishedTrayCount,
    rate: lostTrayCount / finishedTrayCount,
    reasons,
    plantingCount,
  };
}
