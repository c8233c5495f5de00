import type { Random } from "@/dev/scenarios/random";
import { groupByVariety } from "@/domain/collections/groupBy";
import { addDays, compareDates, type LocalDate, toLocalInstant } from "@/domain/dates/localDate";
import { roundToDecimals, sumBy } from "@/domain/numbers/arithmetic";
import { getTotalSeedGrams, type Planting, type SeedLot } from "@/domain/plantings/planting";
import type { UserRecordLists } from "@/domain/records/collections";
import { toSeedLot } from "@/domain/seeds/lotBalances";
import type { SeedSource } from "@/domain/seeds/seedSource";
import { createSeedSource } from "@/domain/seeds/seedSourceForm";
import { isSeedTaken } from "@/domain/seeds/seedUse";

const SUPPLIER_NAMES = ["Valley Seed Co-op", "Prairie Organics", "Harbor Farm Supply"];
const LOW_STOCK_VARIETY_IDS = ["sunflower", "broccoli"];
const PLANTINGS_PER_LOT = 50;
const BAG_STEP_GRAMS = 100;
/** Leaves enough for the sowings that orders add to the planned ones. */
const RESERVE_TRAY_COUNT = 400;

interface SampleContext {
  today: LocalDate;
  random: Random;
  /** Filled with the lot of each planting id. */
  seedLots: Map<string, SeedLot>;
}

/** Splits `plantings` from the end, so that the current lot is well used. */
function splitIntoLots(plantings: readonly Planting[]): Planting[][] {
  const groups: Planting[][] = [];
  for (let end = plantings.length; end > 0; end -= PLANTINGS_PER_LOT)
    groups.unshift(plantings.slice(Math.max(end - PLANTINGS_PER_LOT, 0), end));
  return groups;
}

function getReserveGrams(varietyId: string, plantings: readonly Planting[], today: LocalDate): number {
  if (!LOW_STOCK_VARIETY_IDS.includes(varietyId))
    return RESERVE_TRAY_COUNT * (plantings[0]?.seedGramsPerTray ?? 0);
  return sumBy(plantings, (planting) => (isSeedTaken(planting, today) ? 0 : getTotalSeedGrams(planting))) / 2;
}

function createSampleSource(
  varietyId: string,
  plantings: readonly Planting[],
  { today, random, seedLots }: SampleContext,
): SeedSource {
  const pricePerUnit = random.nextInteger(12, 48);
  const fields = {
    varietyId,
    supplierName: random.pickItem(SUPPLIER_NAMES),
    url: `https://example.com/seeds/${varietyId}`,
    isAffiliate: varietyId === "sunflower",
    pricePerUnit,
    unit: "kg",
  };
  const source = createSeedSource(`seeds-${varietyId}`, fields, toLocalInstant(today, "00:00"));
  const groups = splitIntoLots(plantings);
  groups.forEach((group, index) => {
    const isCurrent = index === groups.length - 1;
    const sown = group.filter((planting) => isSeedTaken(planting, today));
    const neededGrams =
      sumBy(sown, getTotalSeedGrams) + (isCurrent ? getReserveGrams(varietyId, group, today) : 0);
    const grams = Math.max(Math.ceil(neededGrams / BAG_STEP_GRAMS), 1) * BAG_STEP_GRAMS;
    const purchase = {
      id: `${varietyId}-lot-${groups.length - index}`,
      date: addDays(sown[0]?.plantDate ?? today, -3),
      grams,
      lotNumber: `${varietyId.slice(0, 2).toUpperCase()}-${random.nextInteger(1000, 9999)}`,
      price: roundToDecimals((grams * pricePerUnit) / 1000, 2),
    };
    source.purchases.push(purchase);
    for (const { id } of group) seedLots.set(id, toSeedLot({ source, purchase }));
    if (isCurrent) return;

    const date = sown.at(-1)?.plantDate ?? today;
    const recordedAt = toLocalInstant(date, "08:00").toISOString();
    source.corrections.push({
      id: random.nextId(),
      purchaseId: purchase.id,
      date,
      recordedAt,
      remainingGrams: 0,
    });
  });
  return source;
}

/** Adds the source "seeds-VARIETY" for each variety. Its current lot is the purchase "VARIETY-lot-1". */
export function addFarmSeedSources(
  records: UserRecordLists,
  today: LocalDate,
  random: Random,
): UserRecordLists {
  const { plantings = [] } = records;
  const context: SampleContext = { today, random, seedLots: new Map() };
  const sorted = [...plantings].sort((first, second) => compareDates(first.plantDate, second.plantDate));
  const seedSources = [...groupByVariety(sorted)].map(([varietyId, varietyPlantings]) =>
    createSampleSource(varietyId, varietyPlantings, context),
  );
  return {
    ...records,
    seedSources,
    plantings: plantings.map((planting) => ({ ...planting, seedLot: context.seedLots.get(planting.id) })),
  };
}
