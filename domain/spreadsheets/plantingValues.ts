import { z } from "zod";

import { addDays, type LocalDate } from "@/domain/dates/localDate";
import { getHarvestedOn, getYieldGrams, isFinished } from "@/domain/plantings/harvests";
import { gramsSchema, type Planting, seedGramsSchema, trayCountSchema } from "@/domain/plantings/planting";
import { getStatus } from "@/domain/plantings/status";
import type { CellReader } from "@/domain/spreadsheets/cellReader";
import type { Field } from "@/domain/spreadsheets/columns";
import { formatCell } from "@/domain/spreadsheets/csv";
import { RowError, WEIGHT_BASES, type WeightBasis } from "@/domain/spreadsheets/importTypes";
import { parseStatus, type RowOutcome } from "@/domain/spreadsheets/plantingOutcome";
import type { Quantity, Unit } from "@/domain/spreadsheets/quantityCell";
import type { TableRow } from "@/domain/spreadsheets/table";
import type { WeightBases } from "@/domain/spreadsheets/weightBasis";
import { timingsShape } from "@/domain/varieties/variety";

// Compiled, because each runs on every row.
const compiledTrayCountSchema = z.compile(trayCountSchema);
const compiledGramsSchema = z.compile(gramsSchema);
const compiledSeedGramsSchema = z.compile(seedGramsSchema);

export interface PlantingValues extends RowOutcome {
  plantDate: LocalDate;
  trayCount: number | undefined;
  seedGramsPerTray: number | undefined;
}

/** A range is no record of what happened, so it skips the row. */
function readAmount(reader: CellReader, row: TableRow, field: Field, unit: Unit): Quantity | undefined {
  const quantity = reader.readQuantity(row, field, unit);
  if (quantity?.minimum === quantity?.maximum) return quantity;
  throw new RowError({ reason: "numberInvalid", field, cell: reader.readText(row, field) });
}

interface RowWeight {
  field: Field;
  /** For all trays of the row. */
  totalGrams: number;
}

function askWeightBasis(reader: CellReader, row: TableRow, field: Field): WeightBasis {
  const cell = reader.readText(row, field);
  const basis = reader.askChoice("weightBasis", field, cell, WEIGHT_BASES);
  if (basis === undefined) throw new RowError({ reason: "needsAnswer", field, cell });
  return basis;
}

/** Reads the first of `columns` that has a weight. A weight of 0 counts as not weighed. */
function readWeight(
  reader: CellReader,
  row: TableRow,
  columns: readonly { field: Field; basis: WeightBasis | undefined }[],
  trayCount: number,
): RowWeight | undefined {
  for (const { field, basis } of columns) {
    const weight = readAmount(reader, row, field, "g");
    if (weight === undefined || weight.minimum === 0) continue;
    const isPerTray =
      trayCount === 1 || weight.isPerTray || (basis ?? askWeightBasis(reader, row, field)) === "perTray";
    return { field, totalGrams: weight.minimum * (isPerTray ? trayCount : 1) };
  }
  return undefined;
}

function readHarvestDate(
  reader: CellReader,
  row: TableRow,
  plantDate: LocalDate,
): Pick<RowOutcome, "harvestedOn" | "isHarvestDateRecorded"> {
  const date = reader.readDate(row, "harvestedOn", plantDate);
  if (date !== undefined && date < plantDate) {
    throw new RowError({
      reason: "harvestBeforePlanting",
      field: "harvestedOn",
      cell: reader.readText(row, "harvestedOn"),
    });
  }
  const dayCount = date === undefined ? reader.readQuantity(row, "daysToHarvest", "day")?.minimum : undefined;
  if (dayCount === undefined) return { harvestedOn: date, isHarvestDateRecorded: date !== undefined };
  const validDayCount = reader.validateValue(row, timingsShape.harvestMinDays, dayCount, "daysToHarvest");
  // A log's "Days to harvest" is usually copied from a seeding chart.
  const isHarvestDateRecorded = /actual/i.test(reader.getHeading("daysToHarvest"));
  return { harvestedOn: addDays(plantDate, validDayCount), isHarvestDateRecorded };
}

export function readPlantingValues(reader: CellReader, row: TableRow, bases: WeightBases): PlantingValues {
  const plantDate = reader.readDate(row, "plantDate");
  if (plantDate === undefined) throw new RowError({ reason: "missingValue", field: "plantDate" });
  const trayCount = readAmount(reader, row, "trayCount", "tray")?.minimum;
  const divisor = reader.validateValue(row, compiledTrayCountSchema, trayCount ?? 1, "trayCount");
  const yieldColumns = [
    { field: "yieldGrams", basis: bases.yieldGrams },
    { field: "yieldGramsPerTray", basis: "perTray" },
  ] as const;
  const seedColumns = [
    { field: "totalSeedGrams", basis: "total" },
    { field: "seedGramsPerTray", basis: "perTray" },
    { field: "seedGrams", basis: bases.seedGrams },
  ] as const;
  const harvest = readWeight(reader, row, yieldColumns, divisor);
  const seed = readWeight(reader, row, seedColumns, divisor);
  return {
    ...parseStatus(reader.readText(row, "status")),
    ...readHarvestDate(reader, row, plantDate),
    plantDate,
    trayCount,
    yieldGrams: harvest && reader.validateValue(row, compiledGramsSchema, harvest.totalGrams, harvest.field),
    seedGramsPerTray:
      seed && reader.validateValue(row, compiledSeedGramsSchema, seed.totalGrams / divisor, seed.field),
  };
}

/** Whether `values` are still the ones that the export wrote for `planting`. */
export function haveExportedValues(values: PlantingValues, planting: Planting): boolean {
  return (
    values.plantDate === planting.plantDate &&
    values.trayCount === planting.trayCount &&
    values.status === (isFinished(planting) ? getStatus(planting, planting.plantDate) : "open") &&
    values.harvestedOn === getHarvestedOn(planting) &&
    formatCell(values.yieldGrams ?? 0) === formatCell(getYieldGrams(planting) ?? 0) &&
    formatCell(values.seedGramsPerTray ?? 0) === formatCell(planting.seedGramsPerTray)
  );
}
