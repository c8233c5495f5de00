import type { CellReader } from "@/domain/spreadsheets/cellReader";
import { RowError, type WeightBasis } from "@/domain/spreadsheets/importTypes";
import type { TableRow } from "@/domain/spreadsheets/table";

/** A weight fits a variety when it is within this factor of the variety's own figure. */
const MAX_WEIGHT_RATIO = 2;

/** The columns whose weight may be for one tray or for the whole row. */
type BasisField = "seedGrams" | "yieldGrams";

/** Undefined where the grower has to be asked. */
export type WeightBases = Record<BasisField, WeightBasis | undefined>;

/** Returns the figure for one tray of the variety with `name`. */
type FindTypicalGrams = (name: string, field: BasisField) => number | undefined;

function fitsTypicalGrams(grams: number, typicalGrams: number): boolean {
  return grams >= typicalGrams / MAX_WEIGHT_RATIO && grams <= typicalGrams * MAX_WEIGHT_RATIO;
}

/** Undefined unless exactly one basis fits `typicalGrams`. */
function findRowBasis(
  reader: CellReader,
  row: TableRow,
  field: BasisField,
  typicalGrams: number,
): WeightBasis | undefined {
  try {
    const trayCount = reader.readQuantity(row, "trayCount", "tray")?.minimum ?? 1;
    const weight = trayCount > 1 ? reader.readQuantity(row, field, "g") : undefined;
    if (weight === undefined || weight.isPerTray) return undefined;
    const fitsPerTray = fitsTypicalGrams(weight.minimum, typicalGrams);
    if (fitsPerTray === fitsTypicalGrams(weight.minimum / trayCount, typicalGrams)) return undefined;
    return fitsPerTray ? "perTray" : "total";
  } catch (error) {
    // The preview lists the row when it reads the same cell again.
    if (error instanceof RowError) return undefined;
    throw error;
  }
}

function countRowsByBasis(
  reader: CellReader,
  field: BasisField,
  findTypicalGrams: FindTypicalGrams,
): Record<WeightBasis, number> {
  const rowCounts = { perTray: 0, total: 0 };
  for (const row of reader.table.rows) {
    if (reader.readText(row, field) === "") continue;
    const typicalGrams = findTypicalGrams(reader.readName(row), field);
    const basis = typicalGrams === undefined ? undefined : findRowBasis(reader, row, field, typicalGrams);
    if (basis !== undefined) rowCounts[basis] += 1;
  }
  return rowCounts;
}

/** The rows must all agree. */
function detectSeedBasis(reader: CellReader, findTypicalGrams: FindTypicalGrams): WeightBasis | undefined {
  const { perTray, total } = countRowsByBasis(reader, "seedGrams", findTypicalGrams);
  if (total === 0) return perTray > 0 ? "perTray" : undefined;
  return perTray === 0 ? "total" : undefined;
}

/** A poor harvest of several trays weighs as much as one good tray, so the rows can only raise the question. */
function detectYieldBasis(reader: CellReader, findTypicalGrams: FindTypicalGrams): WeightBasis | undefined {
  if (/total/i.test(reader.getHeading("yieldGrams"))) return "total";
  const { perTray, total } = countRowsByBasis(reader, "yieldGrams", findTypicalGrams);
  return perTray > total ? undefined : "total";
}

export function detectWeightBases(reader: CellReader, findTypicalGrams: FindTypicalGrams): WeightBases {
  return {
    seedGrams: detectSeedBasis(reader, findTypicalGrams),
    yieldGrams: detectYieldBasis(reader, findTypicalGrams),
  };
}
