import { compareDates, type LocalDate } from "@/domain/dates/localDate";
import { countDaysToHarvest } from "@/domain/learnedTimings/daysToHarvest";
import { getHarvestedOn, getYieldGrams } from "@/domain/plantings/harvests";
import { getOutcomeKind, isLoss, listOutcomes, type OutcomeKind } from "@/domain/plantings/outcomes";
import type { LossReason, Planting } from "@/domain/plantings/planting";
import { getStatus, type PlantingStatus } from "@/domain/plantings/status";
import type { SeedSource } from "@/domain/seeds/seedSource";
import { type Field, VARIETY_FIELDS } from "@/domain/spreadsheets/columns";
import type { Cell } from "@/domain/spreadsheets/csv";
import type { Variety } from "@/domain/varieties/variety";
import type { VarietyPreference } from "@/domain/varieties/varietyPreference";

export const PLANTING_COLUMNS = [
  "name",
  "plantDate",
  "trayCount",
  "trayLabel",
  "status",
  "harvestedOn",
  "yieldGrams",
  "seedGramsPerTray",
  "lotNumber",
  "notes",
  "details",
] as const;

export const HARVEST_COLUMNS = [
  "outcomeDate",
  "name",
  "outcome",
  "trayCount",
  "grams",
  "lossReason",
  "plantDate",
  "daysToHarvest",
  "trayLabel",
  "lotNumber",
] as const;

export const VARIETY_COLUMNS = [...VARIETY_FIELDS, "details"] as const;

export const SEED_SOURCE_COLUMNS = [
  "supplierName",
  "name",
  "url",
  "isAffiliate",
  "pricePerUnit",
  "unit",
  "purchaseDate",
  "lotNumber",
  "grams",
  "price",
] as const;

export type ExportColumn = (
  typeof PLANTING_COLUMNS | typeof HARVEST_COLUMNS | typeof VARIETY_COLUMNS | typeof SEED_SOURCE_COLUMNS
)[number];

export type ExportRow = Partial<Record<ExportColumn, Cell>>;

/** The grower's word for each stored value. */
export type ValueLabels = Record<PlantingStatus | OutcomeKind | LossReason | "yes" | "no", string>;

export function listPlantingRows(
  plantings: readonly Planting[],
  today: LocalDate,
  labels: ValueLabels,
): ExportRow[] {
  return [...plantings]
    .sort((first, second) => compareDates(first.plantDate, second.plantDate))
    .map((planting) => {
      const { trayLabel, notes, deleted, ...details } = planting;
      return {
        name: planting.varietySnapshot.name,
        plantDate: planting.plantDate,
        trayCount: planting.trayCount,
        trayLabel,
        status: labels[getStatus(planting, today)],
        harvestedOn: getHarvestedOn(planting),
        yieldGrams: getYieldGrams(planting),
        seedGramsPerTray: planting.seedGramsPerTray,
        lotNumber: planting.seedLot?.lotNumber,
        notes,
        details: JSON.stringify(details),
      };
    });
}

/** One row for each cut and each loss. */
export function listHarvestRows(plantings: readonly Planting[], labels: ValueLabels): ExportRow[] {
  return plantings
    .flatMap((planting) =>
      listOutcomes(planting).map((outcome) => ({
        outcomeDate: outcome.date,
        name: planting.varietySnapshot.name,
        outcome: labels[getOutcomeKind(outcome)],
        trayCount: outcome.trayCount,
        ...(isLoss(outcome)
          ? { lossReason: labels[outcome.reason] }
          : { grams: outcome.grams, daysToHarvest: countDaysToHarvest(planting, outcome.date) }),
        plantDate: planting.plantDate,
        trayLabel: planting.trayLabel,
        lotNumber: planting.seedLot?.lotNumber,
      })),
    )
    .sort((first, second) => compareDates(first.outcomeDate, second.outcomeDate));
}

/** Returns `variety` with the figures that the grower plants it by. The rate may exceed a variety's own limit. */
export function applyPreference(variety: Variety, preference: VarietyPreference | undefined): Variety {
  return {
    ...variety,
    ...preference?.timings,
    seedingRateGPer1020: preference?.seedGramsPer1020 ?? variety.seedingRateGPer1020,
    typicalYieldGPer1020: preference?.expectedYieldGPer1020 ?? variety.typicalYieldGPer1020,
  };
}

export function listVarietyCells(variety: Variety): [Field, Cell][] {
  return VARIETY_FIELDS.map((field) => [field, field === "tips" ? variety.tips.join("\n") : variety[field]]);
}

export function createVarietyRow(variety: Variety, preference: VarietyPreference | undefined): ExportRow {
  return {
    ...Object.fromEntries(listVarietyCells(applyPreference(variety, preference))),
    details: variety.isCustom ? JSON.stringify({ variety, preference }) : undefined,
  };
}

/** One row for each purchase, or a single row for a source without any. */
export function listSeedSourceRows(
  source: SeedSource,
  varietyName: string | undefined,
  labels: ValueLabels,
): ExportRow[] {
  const { supplierName, url, isAffiliate, pricePerUnit, unit, purchases } = source;
  // A price per gram needs more than the two decimals that a number cell keeps.
  const row = {
    supplierName,
    name: varietyName,
    url,
    isAffiliate: isAffiliate ? labels.yes : labels.no,
    pricePerUnit: pricePerUnit?.toString(),
    unit,
  };
  if (purchases.length === 0) return [row];
  return purchases.map(({ date, lotNumber, grams, price }) => ({
    ...row,
    purchaseDate: date,
    lotNumber,
    grams,
    price,
  }));
}
