import { parseDecimal } from "@/domain/numbers/numberInput";
import { GRAMS_PER_KILOGRAM, GRAMS_PER_OUNCE, GRAMS_PER_POUND } from "@/domain/numbers/weight";
import { normalizeHeading } from "@/domain/spreadsheets/columns";

export const DECIMAL_SEPARATORS = [".", ","] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

type Dimension = "weight" | "duration" | "count";

/** `factor` converts to grams, hours or trays. */
export const UNITS = {
  g: { dimension: "weight", factor: 1, pattern: /^(?:g|gms?|grs?|grams?|grammes?)$/ },
  kg: { dimension: "weight", factor: GRAMS_PER_KILOGRAM, pattern: /^(?:kgs?|kilos?|kilograms?)$/ },
  oz: { dimension: "weight", factor: GRAMS_PER_OUNCE, pattern: /^(?:ozs?|ounces?)$/ },
  lb: { dimension: "weight", factor: GRAMS_PER_POUND, pattern: /^(?:lbs?|pounds?)$/ },
  minute: { dimension: "duration", factor: 1 / 60, pattern: /^(?:mins?|minutes?)$/ },
  hour: { dimension: "duration", factor: 1, pattern: /^(?:h|hrs?|hours?)$/ },
  day: { dimension: "duration", factor: 24, pattern: /^(?:d|days?)$/ },
  week: { dimension: "duration", factor: 7 * 24, pattern: /^(?:wks?|weeks?)$/ },
  tray: { dimension: "count", factor: 1, pattern: /^(?:x|trays?|flats?)$/ },
} satisfies Record<string, { dimension: Dimension; factor: number; pattern: RegExp }>;

export type Unit = keyof typeof UNITS;

const UNIT_NAMES = Object.keys(UNITS) as Unit[];

export interface Quantity {
  minimum: number;
  /** Equals `minimum` unless the cell holds a range. */
  maximum: number;
  unit: Unit | undefined;
  isPerTray: boolean;
}

export type QuantityResult = Quantity | { error: "numberInvalid" | "numberAmbiguous" };

const INVALID = { error: "numberInvalid" } as const;
const MAX_QUANTITY_LENGTH = 50;
const EXPONENT_NUMBER = /^\s*\d(?:[.,]\d+)?e[+-]?\d+\s*$/i;
/** The words around the amount in "about 25", "10+ days", "Day 12" and "Yes (8 hrs)". */
const QUALIFIERS = /^(?:~|≈|about|approx\.?|ca\.?|days?|y(?:es)?[ ,:(–-]*) ?|\+(?!\s?\d)|\)$/g;
const PER_TRAY_SUFFIX = / ?(?:\/|per) ?(?:(?:1020|10x20)(?: tray| flat)?|tray|flat)$/;
const RANGE_SEPARATOR = / ?(?:[-‐–—−~]|\bto\b) ?/;
const AMOUNT_AND_UNIT = /^([\d.,'’/ ]*\d\.?) ?(?:([a-z]+)\.?)?$/;
const FRACTION = /^(?:(\d+) )?(\d{1,2})\/([1-9]\d?)$/;
const POUNDS_AND_OUNCES = /^(\d+) ?lbs?\.?,? (\d+(?:[.,]\d{1,2})?) ?oz\.?$/;

function findUnit(word: string): Unit | undefined {
  return UNIT_NAMES.find((unit) => UNITS[unit].pattern.test(word));
}

export function isUnitName(cell: string): boolean {
  return findUnit(normalizeHeading(cell)) !== undefined;
}

/** Returns the unit that `heading` names for a value stored in `targetUnit`, unless it names several. */
export function findHeadingUnit(heading: string, targetUnit: Unit): Unit | undefined {
  // "Min" means minimum in "Min soak", and in any heading for days.
  const words = normalizeHeading(heading)
    .split(" ")
    .filter((word, index) => word !== "min" || (index > 0 && targetUnit === "hour"));
  const { dimension } = UNITS[targetUnit];
  const units = [...new Set(words.map(findUnit))].filter(
    (unit) => unit && UNITS[unit].dimension === dimension,
  );
  return units.length === 1 ? units[0] : undefined;
}

function parseAmount(text: string, decimalSeparator?: DecimalSeparator): ReturnType<typeof parseDecimal> {
  const fraction = FRACTION.exec(text);
  if (fraction) return { value: Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]) };
  const result = parseDecimal(text);
  if ("value" in result || result.error !== "numberAmbiguous" || decimalSeparator === undefined)
    return result;
  return { value: Number(text.replace(/[.,]/, text.includes(decimalSeparator) ? "." : "")) };
}

function parseTerm(
  text: string,
  decimalSeparator?: DecimalSeparator,
): { value: number; unit: Unit | undefined } | Exclude<QuantityResult, Quantity> {
  const [, pounds, ounces] = POUNDS_AND_OUNCES.exec(text) ?? [];
  if (ounces !== undefined)
    return { value: Number(pounds) * 16 + Number(ounces.replace(",", ".")), unit: "oz" };
  const [, amountText, word] = AMOUNT_AND_UNIT.exec(text) ?? [];
  const unit = word === undefined ? undefined : findUnit(word);
  if (amountText === undefined || (word !== undefined && unit === undefined)) return INVALID;
  const amount = parseAmount(amountText, decimalSeparator);
  return "value" in amount ? { value: amount.value, unit } : amount;
}

/** Reads "20,5", "8 oz", "1 1/4 lb", "1 lb 4 oz" or "8 to 12 hrs". `decimalSeparator` settles "1,250". */
export function parseQuantity(cell: string, decimalSeparator?: DecimalSeparator): QuantityResult {
  if (cell.length > MAX_QUANTITY_LENGTH) return INVALID;
  const text = cell
    // NFKC alone would turn "1½" into "11/2", and "10²" into "102".
    .replace(/[¼-¾⅐-⅞²³¹⁰-⁹]/g, " $&")
    .normalize("NFKC")
    .replace(/⁄/g, "/")
    .replace(EXPONENT_NUMBER, (number) => Number(number.replace(",", ".")).toFixed(6))
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase()
    .replace(QUALIFIERS, "");
  const range = text.replace(PER_TRAY_SUFFIX, "");
  const terms = range.split(RANGE_SEPARATOR).map((term) => parseTerm(term, decimalSeparator));
  const [first, last = first] = terms;
  if (first === undefined || last === undefined || terms.length > 2) return INVALID;
  if ("error" in first) return first;
  if ("error" in last) return last;
  if (first.value > last.value || (first.unit !== undefined && first.unit !== last.unit)) return INVALID;
  return { minimum: first.value, maximum: last.value, unit: last.unit, isPerTray: range !== text };
}

const SEPARATOR_EVIDENCE = {
  ".": /\.(?:\d{1,2}|\d{4,})(?!\d)|(?:\b0|\d{4}|,\d{3})\.\d|,\d{3},\d{3}/,
  ",": /,(?:\d{1,2}|\d{4,})(?!\d)|(?:\b0|\d{4}|\.\d{3}),\d|\.\d{3}\.\d{3}/,
};

/** Returns the decimal separator that the unambiguous numbers among `cells` agree on. */
export function detectDecimalSeparator(cells: Iterable<string>): DecimalSeparator | undefined {
  const numericCells = [...cells].filter((cell) => /[.,]/.test(cell) && !("error" in parseQuantity(cell)));
  const separators = DECIMAL_SEPARATORS.filter((separator) =>
    numericCells.some((cell) => SEPARATOR_EVIDENCE[separator].test(cell)),
  );
  return separators.length === 1 ? separators[0] : undefined;
}
