import type { Random } from "@/dev/scenarios/random";
import { createSamplePlanting, getBundledVariety } from "@/dev/scenarios/samplePlanting";
import { addDays, DAYS_PER_WEEK, type LocalDate } from "@/domain/dates/localDate";
import { addHarvest, addLoss } from "@/domain/plantings/harvests";
import { LOSS_REASONS, type Planting } from "@/domain/plantings/planting";
import { getSchedule } from "@/domain/plantings/schedule";

export const PLANTINGS_PER_WEEK = 30;

const FARM_VARIETY_IDS = [
  "pea",
  "sunflower",
  "radish",
  "broccoli",
  "kale",
  "arugula",
  "mustard",
  "cabbage-red",
];

const PLANNED_DAY_COUNT = 14;
const LOSS_PROBABILITY = 0.05;
const UNWEIGHED_PROBABILITY = 0.1;
export const FALLBACK_YIELD_GRAMS = 280;

/** Sunflower is harvested this many days late, so that the learned timings have a suggestion. */
export const HARVEST_DELAY_DAYS: Partial<Record<string, number>> = { sunflower: 2 };

export function pickRackLabel(random: Random): string {
  return `Rack ${random.pickItem(["A", "B", "C", "D"])}${random.nextInteger(1, 6)}`;
}

/** Harvests or discards `planting` on a random day, unless that day is still to come. */
function finishPlanting(planting: Planting, today: LocalDate, random: Random): Planting {
  const delayDays = HARVEST_DELAY_DAYS[planting.varietyId] ?? random.pickItem([0, 0, 0, 1]);
  const date = addDays(getSchedule(planting).dates.harvestStart, delayDays);
  if (date >= today) return planting;

  const entry = { id: random.nextId(), date, trayCount: planting.trayCount };
  if (random.nextFraction() < LOSS_PROBABILITY)
    return addLoss(planting, { ...entry, reason: random.pickItem(LOSS_REASONS) });

  const typicalGrams = getBundledVariety(planting.varietyId).typicalYieldGPer1020 ?? FALLBACK_YIELD_GRAMS;
  const grams = Math.round(typicalGrams * planting.trayCount * (0.8 + 0.4 * random.nextFraction()));
  const isWeighed = random.nextFraction() >= UNWEIGHED_PROBABILITY;
  return addHarvest(planting, { ...entry, grams: isWeighed ? grams : undefined, isSecondCut: false });
}

/** Returns `plantingCount` plantings at PLANTINGS_PER_WEEK, oldest first, ending two weeks after `today`. */
export function createFarmPlantings(plantingCount: number, today: LocalDate, random: Random): Planting[] {
  return Array.from({ length: plantingCount }, (_, index) => {
    const daysBeforeEnd = Math.floor(((plantingCount - 1 - index) * DAYS_PER_WEEK) / PLANTINGS_PER_WEEK);
    const planting = createSamplePlanting(
      {
        id: random.nextId(),
        varietyId: random.pickItem(FARM_VARIETY_IDS),
        plantDate: addDays(today, PLANNED_DAY_COUNT - daysBeforeEnd),
        trayCount: random.nextInteger(2, 8),
        trayLabel: pickRackLabel(random),
        notes: random.nextFraction() < 0.1 ? "Coco coir, fan on low." : "",
      },
      today,
    );
    return finishPlanting(planting, today, random);
  });
}
