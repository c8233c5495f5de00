import {
  addDays,
  compareDates,
  DAYS_PER_WEEK,
  type LocalDate,
  toLocalInstant,
} from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import { createPlanting } from "@/domain/plantings/createPlanting";
import { MAX_TRAY_COUNT, type Planting } from "@/domain/plantings/planting";
import { type PlanChanges, reallocate } from "@/domain/sowingPlan/allocations";
import type { Crop } from "@/domain/sowingPlan/crop";
import { calculateSeedGrams, needsSowing, type Requirement } from "@/domain/sowingPlan/requirement";
import { PLAN_WEEK_COUNT, type PlanInput, type SowingPlan } from "@/domain/sowingPlan/sowingPlan";
import { createSupply } from "@/domain/sowingPlan/supply";

export interface PlanWeek {
  startDate: LocalDate;
  endDate: LocalDate;
  /** Every ordered crop that is due to be sown, created or not, by sowing date. */
  requirements: Requirement[];
  /** The requirements that still need trays. */
  sowings: Requirement[];
  plantingCount: number;
  trayCount: number;
  seedGrams: number;
}

function countPlantings(sowing: Requirement): number {
  return Math.ceil(sowing.missingTrayCount / MAX_TRAY_COUNT);
}

/** Week 0 is the seven days from today. A sowing belongs to the week of its first job, the presoak included. */
export function listPlanWeeks({ today, requirements }: SowingPlan): PlanWeek[] {
  return Array.from({ length: PLAN_WEEK_COUNT }, (_, weekIndex) => {
    const startDate = addDays(today, weekIndex * DAYS_PER_WEEK);
    const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
    const dueRequirements = requirements.filter(
      (requirement) =>
        requirement.startDate <= endDate && (weekIndex === 0 || requirement.startDate >= startDate),
    );
    const sowableRequirements = dueRequirements
      .filter((requirement) => requirement.canSowInTime && requirement.demand.portions.length > 0)
      .sort((first, second) => compareDates(first.plantDate, second.plantDate));
    const sowings = sowableRequirements.filter(needsSowing);
    return {
      startDate,
      endDate,
      requirements: sowableRequirements,
      sowings,
      plantingCount: sumBy(sowings, countPlantings),
      trayCount: sumBy(sowings, (sowing) => sowing.missingTrayCount),
      seedGrams: sumBy(sowings, calculateSeedGrams),
    };
  });
}

export function listCropsWithoutYield(weeks: readonly PlanWeek[]): Crop[] {
  const requirements = weeks.flatMap((week) => week.requirements).filter(({ needsYield }) => needsYield);
  return [...new Set(requirements.map(({ crop }) => crop))];
}

interface PlantingFactory {
  now: Date;
  createId: () => string;
}

/** Returns plantings without allocations, each of at most MAX_TRAY_COUNT trays. */
function createSowingPlantings(sowing: Requirement, { now, createId }: PlantingFactory): Planting[] {
  const { variety, recipe, trayAreaRatio } = sowing.crop;
  return Array.from({ length: countPlantings(sowing) }, (_, index) => {
    const trayCount = Math.min(sowing.missingTrayCount - index * MAX_TRAY_COUNT, MAX_TRAY_COUNT);
    const { plantDate } = sowing;
    return createPlanting({ id: createId(), variety, recipe, trayAreaRatio, plantDate, trayCount }, now);
  });
}

/** Returns the plantings that accepting `sowings` would create, for the rack forecast. */
export function createDraftPlantings(sowings: readonly Requirement[]): Planting[] {
  return sowings.flatMap((sowing) =>
    createSowingPlantings(sowing, {
      now: toLocalInstant(sowing.plantDate, "00:00"),
      createId: () => sowing.id,
    }),
  );
}

/** Creates the week's plantings, and shares each delivery between them and its existing plantings. */
export function acceptPlanWeek(week: PlanWeek, input: PlanInput, factory: PlantingFactory): PlanChanges {
  const sowings = week.sowings.map((requirement) => ({
    requirement,
    addedSupplies: createSowingPlantings(requirement, factory).map((planting) =>
      createSupply(planting, requirement.crop, requirement.marginFactor),
    ),
  }));
  return reallocate(sowings, input);
}
