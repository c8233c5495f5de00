import { addDays, type LocalDate } from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import { FLOAT_TOLERANCE, roundUp } from "@/domain/numbers/roundUp";
import { getFirstJobDate } from "@/domain/plantings/presoak";
import { drawByPriority } from "@/domain/sowingPlan/allocationPriority";
import { type Crop, getEarliestPlantDate } from "@/domain/sowingPlan/crop";
import type { Demand } from "@/domain/sowingPlan/demand";
import { type Amount, type DeliverySupply, drawFromSupplies } from "@/domain/sowingPlan/supply";

/** One variety for one delivery day: what is ordered, what grows for it, and what is missing. */
export interface Requirement {
  /** "deliveryDate:varietyId", so that ids sort by date. */
  id: string;
  crop: Crop;
  deliveryDate: LocalDate;
  demand: Demand;
  marginFactor: number;
  plantDate: LocalDate;
  /** The day before `plantDate` for a crop with a presoak, otherwise `plantDate`. */
  startDate: LocalDate;
  canSowInTime: boolean;
  /** The demand has grams, and the crop has no yield. The tray counts then cover only the whole trays. */
  needsYield: boolean;
  /** The allocated plantings whose harvest window covers the delivery. */
  supplies: DeliverySupply[];
  /** The allocated plantings whose harvest window no longer covers it. */
  mistimedSupplies: DeliverySupply[];
  /** With the margin, before rounding. */
  exactTrayCount: number;
  requiredTrayCount: number;
  /** What `supplies` leave of `requiredTrayCount`. */
  missingTrayCount: number;
  /** What the customers would go without. It has no margin. */
  shortage: Amount;
}

type RequirementInput = Pick<
  Requirement,
  "crop" | "deliveryDate" | "demand" | "marginFactor" | "supplies" | "mistimedSupplies"
>;

/** Whole trays take no margin, because the margin allows for a low yield. */
function calculateExactTrayCount({ grams, trayCount }: Amount, crop: Crop, marginFactor: number): number {
  return trayCount + (grams * marginFactor) / (crop.planningYield?.gramsPerTray ?? Infinity);
}

export function createRequirement(input: RequirementInput, today: LocalDate): Requirement {
  const { crop, deliveryDate, demand, marginFactor, supplies, mistimedSupplies } = input;
  const { harvestMinDays, presoakHours } = crop.recipe.timings;
  const plantDate = addDays(deliveryDate, -harvestMinDays);
  const exactTrayCount = calculateExactTrayCount(demand, crop, marginFactor);
  const { remainder } = drawFromSupplies(demand, supplies, "safeGramsPerTray");
  return {
    id: `${deliveryDate}:${crop.variety.id}`,
    crop,
    deliveryDate,
    demand,
    marginFactor,
    supplies,
    mistimedSupplies,
    plantDate,
    startDate: getFirstJobDate(plantDate, presoakHours),
    canSowInTime: plantDate >= getEarliestPlantDate(crop, today),
    needsYield: demand.grams > 0 && crop.planningYield === undefined,
    exactTrayCount,
    requiredTrayCount: roundUp(exactTrayCount),
    missingTrayCount: roundUp(calculateExactTrayCount(remainder, crop, marginFactor)),
    shortage: drawByPriority(input, supplies, "gramsPerTray").remainder,
  };
}

export function hasShortage({ shortage }: Requirement): boolean {
  return shortage.grams > FLOAT_TOLERANCE || shortage.trayCount > FLOAT_TOLERANCE;
}

/** Returns the part of the demand that the supplies are expected to give. */
export function calculateCoveredAmount({ demand, shortage }: Requirement): Amount {
  return { grams: demand.grams - shortage.grams, trayCount: demand.trayCount - shortage.trayCount };
}

export function needsSowing(requirement: Requirement): boolean {
  return requirement.canSowInTime && !requirement.needsYield && requirement.missingTrayCount > 0;
}

export function calculateSeedGrams(requirement: Requirement): number {
  return requirement.missingTrayCount * requirement.crop.recipe.seedGramsPerTray;
}

export function countSuppliedTrays(requirement: Requirement): number {
  return sumBy(requirement.supplies, (supply) => supply.trayCount);
}

export type ShortfallCause = "loss" | "mistimed" | "belowDemand" | "notSown";

export function getShortfallCause({ supplies, mistimedSupplies }: Requirement): ShortfallCause {
  if (mistimedSupplies.length > 0) return "mistimed";
  if (supplies.some((supply) => supply.planting.losses.length > 0)) return "loss";
  return supplies.length > 0 ? "belowDemand" : "notSown";
}

/**
 * Whether trays are missing and it is too late to sow them. A drift in the yield that the margin absorbs is
 * not a shortfall; a lost tray is.
 */
export function isShortfall(requirement: Requirement): boolean {
  if (requirement.canSowInTime) return false;
  const isBelowPlan = requirement.missingTrayCount > 0 && getShortfallCause(requirement) === "loss";
  return isBelowPlan || hasShortage(requirement);
}
