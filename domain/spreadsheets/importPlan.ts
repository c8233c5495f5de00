import type { UserRecordLists } from "@/domain/records/collections";
import { CellReader } from "@/domain/spreadsheets/cellReader";
import {
  detectSheetKind,
  listMissingFields,
  matchColumns,
  type SheetKind,
} from "@/domain/spreadsheets/columns";
import {
  type AddedRow,
  type ImportChoices,
  type ImportContext,
  type ImportPreview,
  type Question,
  RowError,
  type SkippedRow,
  type SkipReason,
  type UnknownCrop,
} from "@/domain/spreadsheets/importTypes";
import { createPlantingRowReader } from "@/domain/spreadsheets/plantingRows";
import { hasText, type Table, type TableRow } from "@/domain/spreadsheets/table";
import { createVarietyRowReader } from "@/domain/spreadsheets/varietyRows";

const EXAMPLE_ROW_COUNT = 100;
const TOTALS_LABEL = /^\s*(?:(?:grand |sub ?)?totals?|sum|average)\b/i;

export function createDefaultChoices(
  table: Table,
  kind: SheetKind = detectSheetKind(table.headings),
): ImportChoices {
  const columns = matchColumns(table.headings, kind);
  return { kind, columns, answers: {}, varietyIdsByCrop: new Map(), closesPastPlantings: true };
}

/** Returns why `row` is part of the sheet's layout rather than a record. */
function findLayoutSkipReason(
  reader: CellReader,
  row: TableRow,
  headings: readonly string[],
): SkipReason | undefined {
  const { cells } = row;
  if (headings.every((heading, index) => heading === (cells[index]?.trim() ?? ""))) return "repeatedHeader";
  // An unquoted delimiter has moved the later cells under the wrong headings.
  if (cells.length > headings.length && cells.slice(headings.length).some(hasText)) return "extraCells";
  if (reader.readText(row, "details") !== "") return undefined;
  const name = reader.readText(row, "name");
  const labels = name === "" ? cells : [name, reader.readText(row, "plantDate")];
  return labels.some((label) => TOTALS_LABEL.test(label)) ? "totalsRow" : undefined;
}

interface ImportPlanner {
  /** Empty while a required column is missing, which would skip every row for the same reason. */
  rows: readonly TableRow[];
  /** Call once for each of `rows`, in order. */
  planRow: (row: TableRow) => AddedRow | SkippedRow;
  buildPreview: (plannedRows: readonly (AddedRow | SkippedRow)[]) => ImportPreview;
}

export function createImportPlanner(
  table: Table,
  choices: ImportChoices,
  context: ImportContext,
): ImportPlanner {
  const missingFields = listMissingFields(choices.columns, choices.kind);
  const reader = new CellReader(table, choices, context);
  const unknownCrops = new Map<string, UnknownCrop>();
  const readRow =
    choices.kind === "plantings"
      ? createPlantingRowReader(reader, choices, context, unknownCrops)
      : createVarietyRowReader(reader, context);

  return {
    rows: missingFields.length > 0 ? [] : table.rows,
    planRow: (row) => {
      const { rowNumber } = row;
      const reason = findLayoutSkipReason(reader, row, table.headings);
      if (reason !== undefined) return { rowNumber, name: reader.readName(row), reason };
      try {
        return { rowNumber, ...readRow(row) };
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        return { rowNumber, name: reader.readName(row), ...error.problem };
      }
    },
    buildPreview: (plannedRows) => ({
      addedRows: plannedRows.filter((row) => "writes" in row),
      skippedRows: plannedRows.filter((row) => "reason" in row),
      questions: [...reader.questions.values()],
      unknownCrops: [...unknownCrops.values()],
      missingFields,
    }),
  };
}

export function listOpenQuestions({ questions }: ImportPreview, { answers }: ImportChoices): Question[] {
  return questions.filter(({ id, options }) => !options.some(({ value }) => value === answers[id]));
}

/** Returns why the import cannot be confirmed yet. */
export function findImportBlocker(
  preview: ImportPreview,
  choices: ImportChoices,
): "missingColumn" | "openQuestion" | "noRows" | undefined {
  if (preview.missingFields.length > 0) return "missingColumn";
  if (listOpenQuestions(preview, choices).length > 0) return "openQuestion";
  return preview.addedRows.length === 0 ? "noRows" : undefined;
}

/** Counts the rows that `closesPastPlantings` applies to. */
export function countPastPlantings({ addedRows }: ImportPreview): number {
  return addedRows.filter(({ notes }) => notes.includes("assumedHarvest") || notes.includes("overdue"))
    .length;
}

export interface UsedColumn {
  index: number;
  heading: string;
  example: string | undefined;
}

/** Leaves out the empty columns that trailing delimiters make. */
export function listUsedColumns({ headings, rows }: Table): UsedColumn[] {
  const firstRows = rows.slice(0, EXAMPLE_ROW_COUNT);
  return headings
    .map((heading, index) => ({
      index,
      heading,
      example: firstRows.map(({ cells }) => cells[index] ?? "").find(hasText),
    }))
    .filter(({ heading, example }) => heading !== "" || example !== undefined);
}

export function collectWrites({ addedRows }: ImportPreview): UserRecordLists {
  return {
    plantings: addedRows.flatMap(({ writes }) => writes.plantings ?? []),
    customVarieties: addedRows.flatMap(({ writes }) => writes.customVarieties ?? []),
    varietyPreferences: addedRows.flatMap(({ writes }) => writes.varietyPreferences ?? []),
  };
}
