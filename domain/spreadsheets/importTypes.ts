import type { LocalDate } from "@/domain/dates/localDate";
import type { WeightUnit } from "@/domain/numbers/weight";
import type { Planting } from "@/domain/plantings/planting";
import type { UserCollections, UserRecordLists } from "@/domain/records/collections";
import type { ColumnMap, Field, SheetKind } from "@/domain/spreadsheets/columns";
import type { Variety } from "@/domain/varieties/variety";

/** The app's data that an import is compared with. */
export interface ImportContext extends Pick<UserCollections, "plantings" | "varietyPreferences"> {
  varieties: readonly Variety[];
  trayAreaRatio: number;
  weightUnit: WeightUnit;
  today: LocalDate;
}

/** What the grower can change in the preview. */
export interface ImportChoices {
  kind: SheetKind;
  columns: ColumnMap;
  /** The chosen option of each question, by its id. */
  answers: Readonly<Partial<Record<string, string>>>;
  /** The variety chosen for each unknown crop, by the crop's key. */
  varietyIdsByCrop: ReadonlyMap<string, string>;
  /** Whether a planting past its harvest window, with no harvest in the file, is imported as harvested. */
  closesPastPlantings: boolean;
}

export const WEIGHT_UNIT_OPTIONS = ["g", "oz", "lb", "kg"] as const;
export type WeightUnitOption = (typeof WEIGHT_UNIT_OPTIONS)[number];

export const WEIGHT_BASES = ["perTray", "total"] as const;
export type WeightBasis = (typeof WEIGHT_BASES)[number];

/** The tray that a chart's weights are for: a 1020, or the size in the settings. */
export const CHART_TRAY_SIZES = ["standard", "own"] as const;
export type ChartTraySize = (typeof CHART_TRAY_SIZES)[number];

/** Something that the file does not settle. */
export interface Question {
  id: string;
  type: "dateOrder" | "year" | "decimalSeparator" | "weightUnit" | "weightBasis" | "traySize";
  heading: string;
  /** The first cell that raised the question. */
  example: string;
  /** `reading` is the example's value under the option. */
  options: { value: string; reading?: string }[];
}

export interface UnknownCrop {
  key: string;
  name: string;
  rowCount: number;
}

/** What the import supplied or left out for a row. */
export type RowNote =
  | "assumedOneTray"
  | "assumedHarvest"
  | "assumedHarvestDate"
  | "plannedHarvest"
  | "overdue"
  | "estimatedFigures"
  | "rangeReduced"
  | "heavyRate"
  | "handbookVariety";

export type ImportedRow = { notes: RowNote[]; writes: UserRecordLists } & (
  { planting: Planting } | { variety: Variety }
);

export type SkipReason =
  | "missingValue"
  | "dateInvalid"
  | "numberInvalid"
  | "invalidValue"
  | "needsAnswer"
  | "unknownCrop"
  | "harvestBeforePlanting"
  | "alreadyPresent"
  | "duplicateName"
  | "noFigures"
  | "repeatedHeader"
  | "totalsRow"
  | "extraCells";

export interface RowProblem {
  reason: SkipReason;
  field?: Field;
  cell?: string;
  /** For "invalidValue": a key of i18n/en/validation.json. */
  validationKey?: string;
}

/** Ends the reading of one row. The preview lists `problem`. */
export class RowError extends Error {
  readonly problem: RowProblem;

  constructor(problem: RowProblem) {
    super(`The row was skipped: ${problem.reason}`);
    this.problem = problem;
  }
}

export type AddedRow = ImportedRow & { rowNumber: number };
export type SkippedRow = RowProblem & { rowNumber: number; name: string };

export interface ImportPreview {
  addedRows: AddedRow[];
  skippedRows: SkippedRow[];
  /** Includes the answered ones, so that an answer can be changed. */
  questions: Question[];
  /** Includes the mapped ones. */
  unknownCrops: UnknownCrop[];
  missingFields: Field[];
}
