import type { z } from "zod";

import { memoize } from "@/domain/collections/memoize";
import { addMonths, getDateParts, type LocalDate } from "@/domain/dates/localDate";
import { roundToDecimals } from "@/domain/numbers/arithmetic";
import type { Field } from "@/domain/spreadsheets/columns";
import { unescapeFormula } from "@/domain/spreadsheets/csv";
import { findCommonOrders, listValidOrders, parseDateCell } from "@/domain/spreadsheets/dateCell";
import {
  type ImportChoices,
  type ImportContext,
  type Question,
  RowError,
  WEIGHT_UNIT_OPTIONS,
} from "@/domain/spreadsheets/importTypes";
import {
  DECIMAL_SEPARATORS,
  detectDecimalSeparator,
  findHeadingUnit,
  parseQuantity,
  type Quantity,
  type Unit,
  UNITS,
} from "@/domain/spreadsheets/quantityCell";
import type { Table, TableRow } from "@/domain/spreadsheets/table";
import { parseJson } from "@/domain/text/parseJson";

const NO_VALUE = /^(?:|[-–—?]+|#?n\/?a|n\.a\.?|none|null|nil|nan|tb[acd]|unknown)$/i;
const DATE_FIELDS = ["plantDate", "harvestedOn"] as const;
const WEIGHT_FIELDS = [
  "yieldGrams",
  "yieldGramsPerTray",
  "seedGrams",
  "seedGramsPerTray",
  "totalSeedGrams",
  "seedingRateGPer1020",
  "typicalYieldGPer1020",
] as const;
const YEAR_OFFSETS = [1, 0, -1, -2, -3];
/** These questions are asked for each column. The others are asked once for the file. */
const COLUMN_QUESTION_SUFFIXES: Partial<Record<Question["type"], string>> = {
  weightUnit: "Unit",
  weightBasis: "Basis",
};

function normalizeCell(cell: string): string {
  const text = unescapeFormula(cell).trim();
  return NO_VALUE.test(text) ? "" : text;
}

/**
 * Reads typed values from rows, with the conventions that the whole file or the grower's answers settle.
 * Parsing is memoized, because a sheet repeats the same few names, dates and amounts on thousands of rows.
 */
export class CellReader {
  /** The questions that the cells read so far have raised, by id. */
  readonly questions = new Map<string, Question>();
  readonly table: Table;

  private readonly choices: ImportChoices;
  private readonly context: ImportContext;
  private readonly parseDate;
  private readonly dateOrders;
  private readonly decimalSeparator;
  private readonly parseQuantity;
  private readonly normalizeCell = memoize(normalizeCell);
  private readonly datesByCell = new Map<string, LocalDate>();
  private readonly columnUnits = new Map<Field, Unit | undefined>();

  constructor(table: Table, choices: ImportChoices, context: ImportContext) {
    this.table = table;
    this.choices = choices;
    this.context = context;
    const year = Number(choices.answers.year ?? getDateParts(context.today).year);
    this.parseDate = memoize((cell: string) => parseDateCell(cell, year));
    this.dateOrders = findCommonOrders(this.listDistinctCells(DATE_FIELDS).map(this.parseDate));
    this.decimalSeparator = detectDecimalSeparator(this.listDistinctCells(WEIGHT_FIELDS));
    this.parseQuantity = memoize((cell: string) => parseQuantity(cell, this.decimalSeparator));
  }

  /** Returns the cell exactly as it was exported. */
  readRawText(row: TableRow, field: Field): string {
    const index = this.choices.columns[field];
    return index === undefined ? "" : unescapeFormula(row.cells[index] ?? "");
  }

  /** Returns "" for a placeholder such as "N/A". */
  readText(row: TableRow, field: Field): string {
    const index = this.choices.columns[field];
    return index === undefined ? "" : this.normalizeCell(row.cells[index] ?? "");
  }

  /** Joins a crop and its cultivar as the handbook does: "Radish, Rambo". */
  readName(row: TableRow): string {
    const name = this.readText(row, "name");
    const cultivar = this.readText(row, "cultivar");
    const isComplete = cultivar === "" || cultivar.toLowerCase().includes(name.toLowerCase());
    return (isComplete ? cultivar || name : `${name}, ${cultivar}`).replace(/\s+/g, " ");
  }

  /** Returns the JSON object of an exported row, or undefined when the cell holds none. */
  readDetails(row: TableRow): object | undefined {
    const text = this.readText(row, "details");
    return text.startsWith("{") ? (parseJson(text) as object | undefined) : undefined;
  }

  /** A date without a year falls in the year that starts on `startDate`, when that is given. */
  readDate(row: TableRow, field: Field, startDate?: LocalDate): LocalDate | undefined {
    const cell = this.readText(row, field);
    if (cell === "") return undefined;
    const date = this.datesByCell.get(cell) ?? this.resolveDateOrder(cell, field);
    this.datesByCell.set(cell, date);
    if (this.parseDate(cell).hasYear) return date;
    const { year } = getDateParts(startDate ?? this.context.today);
    if (startDate === undefined) {
      this.askChoice(
        "year",
        field,
        cell,
        YEAR_OFFSETS.map((offset) => String(year + offset)),
      );
      return date;
    }
    const sameYearDate = addMonths(date, (year - getDateParts(date).year) * 12);
    return sameYearDate < startDate ? addMonths(sameYearDate, 12) : sameYearDate;
  }

  /** Converts to `unit`, which a bare duration or count is also taken to be in. */
  readQuantity(row: TableRow, field: Field, unit: Unit): Quantity | undefined {
    const cell = this.readText(row, field);
    if (cell === "") return undefined;
    const quantity = this.resolveDecimalSeparator(cell, field);
    const cellUnit =
      quantity.unit ??
      this.getColumnUnit(field, unit) ??
      this.askChoice("weightUnit", field, cell, WEIGHT_UNIT_OPTIONS) ??
      this.context.weightUnit;
    if (UNITS[cellUnit].dimension !== UNITS[unit].dimension) {
      throw new RowError({ reason: "numberInvalid", field, cell });
    }
    if (cellUnit === unit) return quantity;
    const factor = UNITS[cellUnit].factor / UNITS[unit].factor;
    const minimum = roundToDecimals(quantity.minimum * factor, 6);
    return {
      minimum,
      maximum: roundToDecimals(quantity.maximum * factor, 6),
      unit,
      isPerTray: quantity.isPerTray,
    };
  }

  /** Returns `value` as `schema` parses it, or skips the row. `field` defaults to the one in the issue's path. */
  validateValue<Value>(row: TableRow, schema: z.ZodType<Value>, value: unknown, field?: Field): Value {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    const invalidField = field ?? (issue?.path[0] as Field);
    const cell = this.readText(row, invalidField);
    throw new RowError({ reason: "invalidValue", field: invalidField, cell, validationKey: issue?.message });
  }

  getHeading(field: Field): string {
    return this.table.headings[this.choices.columns[field] ?? -1] ?? "";
  }

  /** Asks a question whose options are plain `values`, and returns the answer if it is one of them. */
  askChoice<Value extends string>(
    type: Question["type"],
    field: Field,
    example: string,
    values: readonly Value[],
  ): Value | undefined {
    const answer = this.askQuestion(
      type,
      field,
      example,
      values.map((value) => ({ value })),
    );
    return values.find((value) => value === answer);
  }

  private listDistinctCells(fields: readonly Field[]): string[] {
    const cells = new Set<string>();
    const matchedFields = fields.filter((field) => this.choices.columns[field] !== undefined);
    for (const field of matchedFields)
      for (const row of this.table.rows) cells.add(this.readText(row, field));
    return [...cells];
  }

  /** Records the question, and returns the grower's answer if there is one. */
  private askQuestion(
    type: Question["type"],
    field: Field,
    example: string,
    options: Question["options"],
  ): string | undefined {
    const idSuffix = COLUMN_QUESTION_SUFFIXES[type];
    const id = idSuffix === undefined ? type : `${field}${idSuffix}`;
    if (!this.questions.has(id))
      this.questions.set(id, { id, type, heading: this.getHeading(field), example, options });
    return this.choices.answers[id];
  }

  private resolveDateOrder(cell: string, field: Field): LocalDate {
    const readings = this.parseDate(cell);
    const options = listValidOrders(readings)
      .filter((order) => this.dateOrders.includes(order))
      .map((order) => ({ value: order, reading: readings.datesByOrder[order] }));
    const firstDate = options[0]?.reading;
    if (firstDate === undefined) throw new RowError({ reason: "dateInvalid", field, cell });
    if (options.every(({ reading }) => reading === firstDate)) return firstDate;

    const answer = this.askQuestion("dateOrder", field, cell, options);
    const date = options.find(({ value }) => value === answer)?.reading;
    if (date !== undefined) return date;
    throw new RowError({ reason: answer === undefined ? "needsAnswer" : "dateInvalid", field, cell });
  }

  private resolveDecimalSeparator(cell: string, field: Field): Quantity {
    const result = this.parseQuantity(cell);
    if (!("error" in result)) return result;
    const readings = DECIMAL_SEPARATORS.flatMap((value) => {
      const quantity = parseQuantity(cell, value);
      return "error" in quantity ? [] : [{ value, quantity }];
    });
    if (readings.length === 0) throw new RowError({ reason: "numberInvalid", field, cell });

    const options = readings.map(({ value, quantity }) => ({ value, reading: String(quantity.minimum) }));
    const answer = this.askQuestion("decimalSeparator", field, cell, options);
    const quantity = readings.find(({ value }) => value === answer)?.quantity;
    if (quantity !== undefined) return quantity;
    throw new RowError({ reason: answer === undefined ? "needsAnswer" : "numberInvalid", field, cell });
  }

  /** Undefined for a weight whose heading names no unit. */
  private getColumnUnit(field: Field, defaultUnit: Unit): Unit | undefined {
    if (!this.columnUnits.has(field)) {
      const { dimension } = UNITS[defaultUnit];
      const headingUnit = findHeadingUnit(this.getHeading(field), defaultUnit);
      this.columnUnits.set(field, headingUnit ?? (dimension === "weight" ? undefined : defaultUnit));
    }
    return this.columnUnits.get(field);
  }
}
