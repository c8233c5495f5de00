import type { CellReader } from "@/domain/spreadsheets/cellReader";
import type { Field } from "@/domain/spreadsheets/columns";
import { CHART_TRAY_SIZES } from "@/domain/spreadsheets/importTypes";
import type { Unit } from "@/domain/spreadsheets/quantityCell";
import type { TableRow } from "@/domain/spreadsheets/table";
import { normalizeText } from "@/domain/text/search";
import type { Difficulty, Timings, Variety } from "@/domain/varieties/variety";

export type Figures = Timings & Pick<Variety, "seedingRateGPer1020" | "difficulty">;

/** What a row gives. `needsPresoak` is a "yes" without hours. */
export interface RowFigures extends Partial<Figures> {
  typicalYieldGPer1020?: number;
  needsPresoak: boolean;
  hasReducedRange: boolean;
}

/** For a crop that the handbook does not know: the figures of a common brassica. */
export const TYPICAL_FIGURES: Figures = {
  presoakHours: 0,
  germinationDays: 3,
  stackDays: 3,
  blackoutDays: 1,
  harvestMinDays: 10,
  harvestMaxDays: 14,
  seedingRateGPer1020: 25,
  difficulty: "medium",
};

const TYPICAL_PRESOAK_HOURS = 8;
const STANDARD_TRAY = /10\W*(?:x\W*)?20/i;
const NEGATIVE_ANSWER = /^(?:n|no|none|false|n\/?a|no soak(?:ing)?|not (?:needed|required)|optional)$/i;
const POSITIVE_ANSWER = /^(?:y|yes|true|x|overnight|required|recommended)$/i;
const DIFFICULTY_PATTERNS: readonly [Difficulty, RegExp][] = [
  ["easy", /^(?:very )?(?:easy|beginner|simple|low)$/i],
  ["medium", /^(?:medium|med|moderate|intermediate|average)$/i],
  ["hard", /^(?:very )?(?:hard|difficult|advanced|expert|challenging|high)$/i],
];

/** Returns the area, in 1020 trays, that the weight in `field` is for. `trayAreaRatio` is the grower's own tray. */
function resolveTrayArea(reader: CellReader, row: TableRow, field: Field, trayAreaRatio: number): number {
  if (trayAreaRatio === 1 || STANDARD_TRAY.test(reader.getHeading(field))) return 1;
  return reader.askChoice("traySize", field, reader.readText(row, field), CHART_TRAY_SIZES) === "own"
    ? trayAreaRatio
    : 1;
}

export function readFigures(reader: CellReader, row: TableRow, trayAreaRatio: number): RowFigures {
  let hasReducedRange = false;

  /** A range of days or hours gives its start, when the grower first checks. A range of weights gives its middle. */
  function readFigure(field: Field, unit: Unit): number | undefined {
    const quantity = reader.readQuantity(row, field, unit);
    if (quantity === undefined) return undefined;
    hasReducedRange ||= quantity.minimum !== quantity.maximum;
    if (unit === "g") {
      const grams = (quantity.minimum + quantity.maximum) / 2;
      return grams === 0 ? undefined : grams / resolveTrayArea(reader, row, field, trayAreaRatio);
    }
    hasReducedRange ||= !Number.isInteger(quantity.minimum);
    return Math.ceil(quantity.minimum);
  }

  function readOptionalStep(field: Field, unit: Unit): number | undefined {
    const text = reader.readRawText(row, field).trim();
    if (NEGATIVE_ANSWER.test(text)) return 0;
    return POSITIVE_ANSWER.test(text) ? undefined : readFigure(field, unit);
  }

  const harvestDays = reader.readQuantity(row, "harvestMinDays", "day");
  const harvestMaxDays = (reader.readQuantity(row, "harvestMaxDays", "day") ?? harvestDays)?.maximum;
  const difficultyText = normalizeText(reader.readText(row, "difficulty").normalize("NFKC"));
  const figures = {
    presoakHours: readOptionalStep("presoakHours", "hour"),
    germinationDays: readFigure("germinationDays", "day"),
    stackDays: readOptionalStep("stackDays", "day"),
    blackoutDays: readOptionalStep("blackoutDays", "day"),
    harvestMinDays: harvestDays && Math.ceil(harvestDays.minimum),
    harvestMaxDays: harvestMaxDays && Math.ceil(harvestMaxDays),
    seedingRateGPer1020: readFigure("seedingRateGPer1020", "g"),
    typicalYieldGPer1020: readFigure("typicalYieldGPer1020", "g"),
    difficulty: DIFFICULTY_PATTERNS.find(([, pattern]) => pattern.test(difficultyText))?.[0],
  };
  return {
    ...figures,
    needsPresoak: POSITIVE_ANSWER.test(reader.readText(row, "presoakHours")),
    hasReducedRange,
  };
}

/** Fills the gaps from `typical`, shortened where needed so that they never contradict the row's own figures. */
export function completeFigures(given: RowFigures, typical: Figures): Figures {
  const givenCoveredDays = (given.stackDays ?? 0) + (given.blackoutDays ?? 0);
  const harvestMinDays =
    given.harvestMinDays ??
    Math.min(Math.max(typical.harvestMinDays, givenCoveredDays), given.harvestMaxDays ?? Infinity);
  // A sheet with one figure for the covered days counts all of them in it.
  const availableDayCount = givenCoveredDays > 0 ? 0 : harvestMinDays;
  const stackDays = given.stackDays ?? Math.min(typical.stackDays, availableDayCount);
  const typicalPresoakHours = typical.presoakHours || (given.needsPresoak ? TYPICAL_PRESOAK_HOURS : 0);
  return {
    presoakHours: given.presoakHours ?? typicalPresoakHours,
    germinationDays: given.germinationDays ?? typical.germinationDays,
    stackDays,
    blackoutDays:
      given.blackoutDays ?? Math.min(typical.blackoutDays, Math.max(availableDayCount - stackDays, 0)),
    harvestMinDays,
    harvestMaxDays: given.harvestMaxDays ?? Math.max(typical.harvestMaxDays, harvestMinDays),
    seedingRateGPer1020: given.seedingRateGPer1020 ?? typical.seedingRateGPer1020,
    difficulty: given.difficulty ?? typical.difficulty,
  };
}
