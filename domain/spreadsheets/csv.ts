import Papa from "papaparse";

import { roundToDecimals } from "@/domain/numbers/arithmetic";

export type Cell = string | number | undefined;

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = "\ufeff";

/**
 * Includes whitespace, which can hide a formula, and an apostrophe, so that `unescapeFormula` can tell the
 * user's from the added one.
 */
const ESCAPED_TEXT = /^[=+\-@'\s]/;

/** At most two decimals: "1.125" could be read as 1,125. */
export function formatCell(cell: Cell): string {
  return typeof cell === "number" ? String(roundToDecimals(cell, 2)) : (cell ?? "");
}

export function serializeCsv(rows: readonly (readonly Cell[])[]): string {
  const textRows = rows.map((row) => row.map(formatCell));
  return `${BYTE_ORDER_MARK}${Papa.unparse(textRows, { escapeFormulae: ESCAPED_TEXT })}\r\n`;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && ESCAPED_TEXT.test(text.slice(1)) ? text.slice(1) : text;
}
