import { addDays, type LocalDate } from "@/domain/dates/localDate";
import { getHarvestedOn, getYieldGrams, isFinished } from "@/domain/plantings/harvests";
import { gramsSchema, type Planting, seedGramsSchema, trayCountSchema } from "@/domain/plantings/planting";
import { getStatus } from "@/domain/plantings/status";
import type { CellReader } from "@/domain/spreadsheets/cellReader";
import type { Field } from "@/domain/spreadsheets/columns";
import { formatCell } from "@/domain/spreadsheets/csv";
import { RowError } from "@/domain/spreadsheets/importTypes";
import { parseStatus, type RowOutcome } from "@/domain/spreadsheets/plantingOutcome";
import type { Quantity, Unit } from "@/domain/spreadsheets/quantityCell";
import type { TableRow } from "@/domain/spreadsheets/table";
import { timingsShape } from "@/domain/varieties/variety";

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

/** Returns the row's total from either column. A weight of 0 counts as not weighed. */
function readTotalGrams(
  reader: CellReader,
  row: TableRow,
  [totalField, perTrayField]: [Field, Field],
  trayCount: number,
): number | undefined {
  const total = readAmount(reader, row, totalField, "g");
  const grams = total
    ? total.minimum * (total.isPerTray ? trayCount : 1)
    : (readAmount(reader, row, perTrayField, "g")?.minimum ?? 0) * trayCount;
  return grams === 0 ? undefined : grams;
}

function readHarvestDate(reader: CellReader, row: TableRow, plantDate: LocalDate): LocalDate | undefined {
  const date = reader.readDate(row, "harvestedOn", plantDate);
  if (date !== undefined && date < plantDate) {
    throw new RowError({
      reason: "harvestBeforePlanting",
      field: "harvestedOn",
      cell: reader.readText(row, "harvestedOn"),
    });
  }
  const dayCount = date === undefined ? reader.readQuantity(row, "daysToHarvest", "day")?.minimum : undefined;
  if (dayCount === undefined) return date;
  return addDays(
    plantDate,
    reader.validateValue(row, timingsShape.harvestMinDays, dayCount, "daysToHarvest"),
  );
}

export function readPlantingValues(reader: CellReader, row: TableRow): PlantingValues {
  const plantDate = reader.readDate(row, "plantDate");
  if (plantDate === undefined) throw new RowError({ reason: "missingValue", field: "plantDate" });
  const trayCount = readAmount(reader, row, "trayCount", "tray")?.minimum;
  const divisor = reader.validateValue(row, trayCountSchema, trayCount ?? 1, "trayCount");
  const yieldGrams = readTotalGrams(reader, row, ["yieldGrams", "yieldGramsPerTray"], divisor);
  const seedGrams = readTotalGrams(reader, row, ["totalSeedGrams", "seedGramsPerTray"], divisor);
  return {
    ...parseStatus(reader.readText(row, "status")),
    plantDate,
    trayCount,
    harvestedOn: readHarvestDate(reader, row, plantDate),
    yieldGrams: yieldGrams && reader.validateValue(row, gramsSchema, yieldGrams, "yieldGrams"),
    seedGramsPerTray:
      seedGrams && reader.validateValue(row, seedGramsSchema, seedGrams / divisor, "seedGramsPerTray"),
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
