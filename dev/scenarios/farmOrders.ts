import { FALLBACK_YIELD_GRAMS, HARVEST_DELAY_DAYS, pickRackLabel } from "@/dev/scenarios/farmPlantings";
import type { Random } from "@/dev/scenarios/random";
import { createSamplePlanting, getBundledVariety } from "@/dev/scenarios/samplePlanting";
import { memoize } from "@/domain/collections/memoize";
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekStart,
  type LocalDate,
  toLocalInstant,
} from "@/domain/dates/localDate";
import type { Blend } from "@/domain/orders/blend";
import type { Order, OrderLine } from "@/domain/orders/order";
import { addHarvest, addLoss, isFinished } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import { getStage } from "@/domain/plantings/status";
import { calculateMeasuredYield } from "@/domain/plantings/yieldStatistics";
import type { UserRecordLists } from "@/domain/records/collections";
import { reallocate } from "@/domain/sowingPlan/allocations";
import { createCrop } from "@/domain/sowingPlan/crop";
import type { Requirement } from "@/domain/sowingPlan/requirement";
import { createSowingPlan, type PlanInput } from "@/domain/sowingPlan/sowingPlan";
import { createSupply } from "@/domain/sowingPlan/supply";

const [MONDAY, WEDNESDAY, FRIDAY, SATURDAY] = [1, 3, 5, 6];
const HISTORY_DAY_COUNT = 3 * DAYS_PER_WEEK;
/** Sowings up to this many days ahead are already plantings. The rest are left for the sowing plan. */
const CREATED_DAY_COUNT = 2;
const FALLBACK_YIELD = { gramsPer1020: FALLBACK_YIELD_GRAMS, plantingCount: 3 };

const BLEND_PARTS: Record<string, [name: string, percents: Record<string, number>]> = {
  "blend-house": ["House mix", { broccoli: 40, kale: 30, "cabbage-red": 30 }],
  "blend-spicy": ["Spicy mix", { radish: 50, mustard: 30, arugula: 20 }],
};

/** An amount below 50 is a number of whole trays, and any other is grams. */
const STANDING_ORDERS: [string, number, Order["frequency"], Record<string, number>][] = [
  ["Harbor Bistro", WEDNESDAY, "weekly", { pea: 1000, radish: 600, "blend-house": 1000 }],
  ["Juniper Kitchen", WEDNESDAY, "weekly", { sunflower: 1500, "blend-spicy": 900 }],
  ["Noodle Bar 88", WEDNESDAY, "weekly", { pea: 6, radish: 500 }],
  ["Corner Grocer", MONDAY, "weekly", { sunflower: 1500, broccoli: 1400, pea: 1400 }],
  ["Green Press Juicery", MONDAY, "weekly", { kale: 800, sunflower: 3 }],
  ["Lakeside Catering", MONDAY, "biweekly", { "blend-spicy": 1200 }],
  ["The Copper Pot", FRIDAY, "weekly", { "blend-house": 1200, arugula: 400 }],
  ["Taqueria del Sol", FRIDAY, "weekly", { radish: 1200, "cabbage-red": 400 }],
  ["Mill Street Cafe", FRIDAY, "weekly", { sunflower: 1200, pea: 800 }],
  ["Old Town Hotel", FRIDAY, "weekly", { "blend-spicy": 1000, pea: 700 }],
  ["Riverside Food Co-op", SATURDAY, "biweekly", { broccoli: 1000, sunflower: 1000 }],
  [
    "Saturday market",
    SATURDAY,
    "weekly",
    { pea: 3000, sunflower: 3500, radish: 2500, "blend-house": 3000, mustard: 900 },
  ],
];

function createBlends(updatedAt: string): Blend[] {
  return Object.entries(BLEND_PARTS).map(([id, [name, percents]]) => ({
    id,
    name,
    parts: Object.entries(percents).map(([varietyId, percent]) => ({ varietyId, percent })),
    updatedAt,
    deleted: false,
  }));
}

function createOrders(startDate: LocalDate, updatedAt: string): Order[] {
  return STANDING_ORDERS.map(([customerName, weekday, frequency, amounts], index) => ({
    id: `order-${index + 1}`,
    customerName,
    lines: Object.entries(amounts).map(([productId, amount]): OrderLine => ({
      productKind: productId in BLEND_PARTS ? "blend" : "variety",
      productId,
      unit: amount < 50 ? "trays" : "grams",
      amount,
    })),
    firstDeliveryDate: getWeekStart(startDate, weekday),
    frequency,
    isPaused: false,
    skippedDates: [],
    notes: index === 0 ? "Back door, before 10. Pack in 250 g boxes." : "",
    updatedAt,
    deleted: false,
  }));
}

function createCropGetter(history: readonly Planting[]): PlanInput["getCrop"] {
  return memoize((varietyId: string) => {
    if (varietyId in BLEND_PARTS) return undefined;
    const measured = calculateMeasuredYield(history.filter((planting) => planting.varietyId === varietyId));
    const measuredYield = { ...FALLBACK_YIELD, gramsPer1020: (measured ?? FALLBACK_YIELD).gramsPer1020 };
    return createCrop(getBundledVariety(varietyId), undefined, measuredYield, 1);
  });
}

/** Returns the allocated planting for `requirement`, harvested if its delivery is past. */
function createOrderPlantings(
  requirement: Requirement,
  input: PlanInput,
  today: LocalDate,
  random: Random,
): Planting[] {
  const { crop, deliveryDate, requiredTrayCount: trayCount } = requirement;
  // A past delivery is cut on its date, so a harvest delay means an earlier sowing.
  const delayDays = deliveryDate < today ? (HARVEST_DELAY_DAYS[crop.variety.id] ?? 0) : 0;
  const plantDate = addDays(requirement.plantDate, -delayDays);
  const trayLabel = pickRackLabel(random);
  const fields = { id: random.nextId(), varietyId: crop.variety.id, plantDate, trayCount, trayLabel };
  const addedSupplies = [createSupply(createSamplePlanting(fields, today), crop, requirement.marginFactor)];
  const { plantings } = reallocate([{ requirement, addedSupplies }], input);
  if (deliveryDate >= today) return plantings;
  const grams = Math.round(
    trayCount * (crop.planningYield?.gramsPerTray ?? 0) * (0.95 + 0.1 * random.nextFraction()),
  );
  const harvest = { id: random.nextId(), date: deliveryDate, trayCount, grams, isSecondCut: false };
  return plantings.map((planting) => addHarvest(planting, harvest));
}

/** Loses two trays of one growing planting, so that the plan has a shortfall to show. */
function addMoldLoss(plantings: Planting[], today: LocalDate, random: Random): Planting[] {
  const affected = plantings.findLast(
    ({ plantDate, trayCount }) => plantDate < addDays(today, -3) && trayCount > 3,
  );
  const loss = { id: random.nextId(), date: addDays(today, -1), trayCount: 2, reason: "mold" } as const;
  return plantings.map((planting) =>
    planting === affected && planting.harvests.length === 0 ? addLoss(planting, loss) : planting,
  );
}

/** Returns two open plantings of each stage, and the last planned one. */
function pickHandSownPlantings(plantings: readonly Planting[], today: LocalDate): Planting[] {
  const open = plantings.filter((planting) => !isFinished(planting));
  return open.filter((planting, index) => {
    const stage = getStage(planting, today);
    const earlierCount = open.slice(0, index).filter((other) => getStage(other, today) === stage).length;
    return earlierCount < 2 || index === open.length - 1;
  });
}

/** Adds standing orders, and replaces most recent plantings with as many that were sown for those orders. */
export function addFarmOrders(records: UserRecordLists, today: LocalDate, random: Random): UserRecordLists {
  const { plantings = [] } = records;
  const startDate = addDays(today, -HISTORY_DAY_COUNT);
  const updatedAt = toLocalInstant(startDate, "00:00").toISOString();
  const blends = createBlends(updatedAt);
  const orders = createOrders(startDate, updatedAt);
  const input: PlanInput = {
    today: addDays(today, -2 * DAYS_PER_WEEK),
    ordersById: new Map(orders.map((order) => [order.id, order])),
    blendsById: new Map(blends.map((blend) => [blend.id, blend])),
    plantings: [],
    getCrop: createCropGetter(plantings),
    safetyMarginPercent: 10,
  };
  const orderPlantings = createSowingPlan(input)
    .requirements.filter(({ plantDate }) => plantDate <= addDays(today, CREATED_DAY_COUNT))
    .flatMap((requirement) => createOrderPlantings(requirement, input, today, random));

  const handSown = pickHandSownPlantings(plantings, today);
  const historyCount = Math.max(plantings.length - orderPlantings.length - handSown.length, 0);
  const history = plantings.filter((planting) => !handSown.includes(planting)).slice(0, historyCount);
  const farmPlantings = [...history, ...handSown, ...addMoldLoss(orderPlantings, today, random)];
  return { ...records, plantings: farmPlantings.slice(-plantings.length), orders, blends };
}
