import Papa from "papaparse";

import { countMatchedColumns, normalizeHeading, SHEET_KINDS } from "@/domain/spreadsheets/columns";
import { isUnitName } from "@/domain/spreadsheets/quantityCell";

export const MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;
const MAX_COLUMN_COUNT = 200;
const HEADER_SEARCH_LENGTH = 20_000;
const HEADER_SEARCH_ROW_COUNT = 20;
const DELIMITERS = [",", ";", "\t", "|"];

/** Zip (.xlsx, .ods, .numbers), PDF, or the NUL bytes that other binary headers contain. */
const BINARY_START = /^(?:PK\p{Cc}|%PDF|.{0,32}\0)/su;
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*[\r\n]/i;

export type FileRefusal = "tooLarge" | "tooManyRows" | "binary" | "noTable" | "brokenQuotes";

export class SpreadsheetError extends Error {
  readonly refusal: FileRefusal;
  readonly rowNumber: number | undefined;

  constructor(refusal: FileRefusal, rowNumber?: number) {
    super(`The spreadsheet was refused: ${refusal}`);
    this.refusal = refusal;
    this.rowNumber = rowNumber;
  }
}

export interface TableRow {
  /** Counted from 1, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  /** With the units of a row of units, where the header has one below it. */
  headings: string[];
  /** The rows below the header that are not empty. */
  rows: TableRow[];
}

/** Excel writes UTF-16 with a byte-order mark, UTF-8, or Windows-1252. */
function decodeText(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return new TextDecoder("utf-16le").decode(bytes);
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return new TextDecoder("utf-16be").decode(bytes);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return new TextDecoder("windows-1252").decode(bytes);
  }
}

export function hasText(cell: string): boolean {
  return cell.trim() !== "";
}

/** Papa Parse leaves the quotes on a cell that has a space before them, as in `a, "b"`. */
function unquoteCell(cell: string): string {
  return cell.startsWith(' "') ? cell.replace(/^ "([^"]*)"\s*$/, "$1") : cell;
}

/** Rows are split at "\n", which leaves the "\r" of a CRLF on an unquoted last cell. */
function normalizeCells(cells: readonly string[]): string[] {
  return cells.map((cell, index) => unquoteCell(index === cells.length - 1 ? cell.replace(/\r$/, "") : cell));
}

interface HeaderCandidate extends TableRow {
  delimiter: string;
  /** "\n" also splits "\r\n", so a file may mix the two. */
  newline: "\n" | "\r";
  score: number;
}

function listHeaderCandidates(text: string, delimiter: string): HeaderCandidate[] {
  const newline = Papa.parse(text, { delimiter, preview: 1 }).meta.linebreak === "\r" ? "\r" : "\n";
  return Papa.parse<string[]>(text, { delimiter, newline })
    .data.map((cells, index) => ({
      cells: cells.map((cell) => unquoteCell(cell).trim()),
      rowNumber: index + 1,
    }))
    .filter(({ cells }) => cells.filter(hasText).length > 1)
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => {
      const headings = row.cells.slice(0, MAX_COLUMN_COUNT);
      const matchCount = Math.max(...SHEET_KINDS.map((kind) => countMatchedColumns(headings, kind)));
      // Where no row has two known headings, the first of the widest rows wins.
      const score = matchCount > 1 ? MAX_COLUMN_COUNT + matchCount : headings.filter(hasText).length;
      return { ...row, delimiter, newline, score };
    });
}

/** Chooses the delimiter and the header row together: the pair that gives the most known headings. */
function findHeader(text: string): HeaderCandidate {
  const declaredDelimiter = SEPARATOR_LINE.exec(text)?.[1];
  const candidates = (declaredDelimiter === undefined ? DELIMITERS : [declaredDelimiter]).flatMap(
    (delimiter) => listHeaderCandidates(text.slice(0, HEADER_SEARCH_LENGTH), delimiter),
  );
  if (candidates.length === 0) throw new SpreadsheetError("noTable");
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
}

function appendUnit(heading: string, unitCell = ""): string {
  return isUnitName(unitCell) ? `${heading} (${normalizeHeading(unitCell)})` : heading;
}

/** Throws SpreadsheetError. Parsing stops at the first row past MAX_ROW_COUNT. */
export function parseTable(bytes: Uint8Array): Table {
  const text = decodeText(bytes);
  if (BINARY_START.test(text)) throw new SpreadsheetError("binary");
  const { delimiter, newline, ...header } = findHeader(text);

  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline,
    step: ({ data: cells, errors }) => {
      rowNumber += 1;
      if (rowNumber <= header.rowNumber || !cells.some(hasText)) return;
      // A stray quote joins the following rows into one cell, which would lose them unnoticed.
      if (errors.length > 0) throw new SpreadsheetError("brokenQuotes", rowNumber);
      if (rows.push({ rowNumber, cells: normalizeCells(cells) }) > MAX_ROW_COUNT)
        throw new SpreadsheetError("tooManyRows");
    },
  });
  const unitCells = rows[0]?.cells.every((cell) => normalizeHeading(cell) === "" || isUnitName(cell))
    ? rows.shift()?.cells
    : undefined;
  if (rows.length === 0) throw new SpreadsheetError("noTable");
  const headings = header.cells
    .slice(0, MAX_COLUMN_COUNT)
    .map((heading, index) => appendUnit(heading, unitCells?.[index]));
  return { headings, rows };
}
