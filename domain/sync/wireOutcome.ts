import { getEarlierDate, isLocalDate, type LocalDate } from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import {
  addHarvest,
  addLoss,
  countRemainingTrays,
  getHarvestedOn,
  getYieldGrams,
  isFinished,
  reopenPlanting,
} from "@/domain/plantings/harvests";
import { gramsSchema, type Harvest, type Planting } from "@/domain/plantings/planting";
import type { WirePlanting } from "@/domain/sync/wireFormat";

const YIELD_TOLERANCE_GRAMS = 0.001;
const MAX_ID_PREFIX_LENGTH = 80;

/** Derived from the wire record alone, so that every device creates the same entry. */
function createClosingEntry(
  planting: Planting,
  wire: WirePlanting,
): Pick<Harvest, "id" | "date" | "trayCount"> {
  const updatedOn = wire.updatedAt.slice(0, "YYYY-MM-DD".length);
  return {
    id: `${wire.id.slice(0, MAX_ID_PREFIX_LENGTH)}:${Date.parse(wire.updatedAt)}`,
    date: wire.harvestedOn ?? (isLocalDate(updatedOn) ? updatedOn : wire.plantDate),
    trayCount: countRemainingTrays(planting),
  };
}

function applyStatus(planting: Planting, wire: WirePlanting): Planting {
  if (wire.status === "discarded") {
    const unharvested = planting.harvests.length === 0 ? planting : { ...planting, harvests: [] };
    if (isFinished(unharvested)) return unharvested;
    return addLoss(unharvested, { ...createClosingEntry(unharvested, wire), reason: "other" });
  }
  if (wire.status === "harvested" && isFinished(planting) && planting.harvests.length > 0) return planting;

  let open = planting;
  while (isFinished(open)) open = reopenPlanting(open);
  if (wire.status !== "harvested") return open;
  return addHarvest(open, { ...createClosingEntry(open, wire), isSecondCut: false });
}

function applyHarvestedOn(planting: Planting, harvestedOn: LocalDate | null | undefined): Planting {
  const currentDate = getHarvestedOn(planting);
  if (!harvestedOn || currentDate === undefined || currentDate === harvestedOn) return planting;
  const harvests = planting.harvests.map((harvest) => {
    if (harvest.isSecondCut) return harvest;
    const date = harvest.date === currentDate ? harvestedOn : getEarlierDate(harvest.date, harvestedOn);
    return { ...harvest, date };
  });
  return { ...planting, harvests };
}

/** Divides `yieldGrams` between the cuts by their weights, or by their tray counts when none is weighed. */
function applyYield(planting: Planting, yieldGrams: number): Planting {
  const currentGrams = getYieldGrams(planting) ?? 0;
  if (Math.abs(currentGrams - yieldGrams) < YIELD_TOLERANCE_GRAMS) return planting;
  const getWeight = (harvest: Harvest): number =>
    currentGrams > 0 ? (harvest.grams ?? 0) : harvest.trayCount;
  const totalWeight = sumBy(planting.harvests, getWeight);
  const harvests = planting.harvests.map((harvest) => ({
    ...harvest,
    grams: gramsSchema.safeParse(yieldGrams * (getWeight(harvest) / totalWeight)).data,
  }));
  return { ...planting, harvests };
}

/** Adjusts `harvests` and `losses` to agree with the `status`, `harvestedOn` and `yieldGrams` of `wire`. */
export function applyWireOutcome(planting: Planting, wire: WirePlanting): Planting {
  return applyYield(applyHarvestedOn(applyStatus(planting, wire), wire.harvestedOn), wire.yieldGrams ?? 0);
}
