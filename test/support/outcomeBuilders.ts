import type { Harvest, Loss, LossReason } from "@/domain/plantings/planting";

export function buildHarvest(date: string, trayCount: number, grams?: number, isSecondCut = false): Harvest {
  return { id: `harvest-${date}`, date, trayCount, grams, isSecondCut };
}

export function buildLoss(date: string, trayCount: number, reason: LossReason = "mold"): Loss {
  return { id: `loss-${date}`, date, trayCount, reason };
}
