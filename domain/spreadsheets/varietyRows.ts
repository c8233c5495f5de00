import { z } from "zod";

import { toLocalInstant } from "@/domain/dates/localDate";
import { listChangedTimingFields } from "@/domain/newPlanting/preferenceChanges";
import { parseDecimal } from "@/domain/numbers/numberInput";
import { seedGramsSchema } from "@/domain/plantings/planting";
import { findLiveRecord } from "@/domain/records/record";
import type { CellReader } from "@/domain/spreadsheets/cellReader";
import { createCropMatcher, getCropKey } from "@/domain/spreadsheets/cropMatching";
import { type Cell, formatCell } from "@/domain/spreadsheets/csv";
import { applyPreference, listVarietyCells } from "@/domain/spreadsheets/exportRows";
import { createImportId } from "@/domain/spreadsheets/importId";
import {
  type ImportContext,
  type ImportedRow,
  RowError,
  type RowNote,
} from "@/domain/spreadsheets/importTypes";
import type { TableRow } from "@/domain/spreadsheets/table";
import {
  completeFigures,
  type Figures,
  readFigures,
  type RowFigures,
  TYPICAL_FIGURES,
} from "@/domain/spreadsheets/varietyFigures";
import {
  checkTimingOrder,
  DEFAULT_ILLUSTRATION,
  MAX_SEEDING_RATE_GRAMS,
  pickTimings,
  TIMING_FIELDS,
  timingsShape,
  type Variety,
  varietySchema,
} from "@/domain/varieties/variety";
import { getVarietyNameKey } from "@/domain/varieties/varietyName";
import { type VarietyPreference, varietyPreferenceSchema } from "@/domain/varieties/varietyPreference";

const FIGURE_FIELDS = [...TIMING_FIELDS, "seedingRateGPer1020", "difficulty"] as const;
const figuresSchema = z
  .object({ ...timingsShape, seedingRateGPer1020: seedGramsSchema })
  .check(checkTimingOrder);
const detailsSchema = z.object({ variety: varietySchema, preference: varietyPreferenceSchema.optional() });

/** A spreadsheet program may write a number again in its own locale, such as "32,5" for 32.5. */
function isExportedCell(text: string, cell: Cell): boolean {
  if (typeof cell !== "number") return text === formatCell(cell);
  const number = parseDecimal(text);
  return "value" in number && formatCell(number.value) === formatCell(cell);
}

function createCustomRow(
  variety: Variety,
  preference: VarietyPreference | undefined,
  notes: RowNote[],
): ImportedRow {
  return {
    variety: applyPreference(variety, preference),
    notes,
    writes: {
      customVarieties: [{ ...variety, isCustom: true, deleted: false }],
      varietyPreferences: preference ? [{ ...preference, id: variety.id }] : [],
    },
  };
}

/** Returns a reader that must see the rows in order. */
export function createVarietyRowReader(
  reader: CellReader,
  context: ImportContext,
): (row: TableRow) => ImportedRow {
  const matchCrop = createCropMatcher(context.varieties);
  const storedByNameKey = new Map(
    context.varieties.map((variety) => [getVarietyNameKey(variety.name), variety]),
  );
  const bundledByCropKey = new Map(
    context.varieties
      .filter(({ isCustom }) => !isCustom)
      .map((variety) => [getCropKey(variety.name), variety]),
  );
  const storedIds = new Set(context.varieties.map(({ id }) => id));
  const fileNameKeys = new Set<string>();
  const exportedIds = new Set<string>();
  const updatedAt = toLocalInstant(context.today, "00:00").toISOString();

  /** "Dun pea" and "Pea, Dun" take their typical figures from "Pea". */
  function findRelatedVariety(name: string): Variety | undefined {
    const [crop = name] = name.split(/\s*[,(]| - /);
    return matchCrop(name) ?? matchCrop(crop) ?? matchCrop(crop.slice(crop.lastIndexOf(" ") + 1));
  }

  function validateFigures(row: TableRow, given: RowFigures, typical: Figures): Figures {
    if ([...FIGURE_FIELDS, "typicalYieldGPer1020" as const].every((field) => given[field] === undefined)) {
      throw new RowError({ reason: "noFigures" });
    }
    const figures = completeFigures(given, typical);
    reader.validateValue(row, figuresSchema, figures);
    return figures;
  }

  /** A handbook variety cannot change and its name is taken, so the row becomes the grower's own figures for it. */
  function readPreference(row: TableRow, variety: Variety): ImportedRow {
    const previous = findLiveRecord(context.varietyPreferences, variety.id);
    const current = applyPreference(variety, previous);
    const given = readFigures(reader, row, context.trayAreaRatio);
    const figures = validateFigures(row, given, current);
    const haveTimingsChanged = listChangedTimingFields(figures, current).length > 0;
    const hasRateChanged =
      formatCell(figures.seedingRateGPer1020) !== formatCell(current.seedingRateGPer1020);
    const givenYield = given.typicalYieldGPer1020;
    const hasYieldChanged =
      givenYield !== undefined && formatCell(givenYield) !== formatCell(current.typicalYieldGPer1020);
    if (!haveTimingsChanged && !hasRateChanged && !hasYieldChanged)
      throw new RowError({ reason: "alreadyPresent" });

    const preference = {
      id: variety.id,
      timings: haveTimingsChanged ? pickTimings(figures) : previous?.timings,
      seedGramsPer1020: hasRateChanged ? figures.seedingRateGPer1020 : previous?.seedGramsPer1020,
      expectedYieldGPer1020: hasYieldChanged ? givenYield : previous?.expectedYieldGPer1020,
      updatedAt,
      deleted: false,
    };
    return {
      variety: applyPreference(variety, preference),
      notes: given.hasReducedRange ? ["handbookVariety", "rangeReduced"] : ["handbookVariety"],
      writes: { varietyPreferences: [preference] },
    };
  }

  function readCustomVariety(
    row: TableRow,
    id: string,
    name: string,
    relatedVariety: Variety | undefined,
  ): ImportedRow {
    const given = readFigures(reader, row, context.trayAreaRatio);
    const typical = relatedVariety ?? TYPICAL_FIGURES;
    const figures = validateFigures(row, given, typical);
    const exceedsRateLimit = figures.seedingRateGPer1020 > MAX_SEEDING_RATE_GRAMS;
    const estimatedFields = FIGURE_FIELDS.filter(
      (field) => given[field] === undefined || (exceedsRateLimit && field === "seedingRateGPer1020"),
    );
    const variety = reader.validateValue(row, varietySchema, {
      ...figures,
      id,
      name,
      scientificName: reader.readText(row, "scientificName") || undefined,
      otherNames: [],
      isCustom: true,
      // The variety's own rate has a limit. The preference below carries the real one to every planting.
      seedingRateGPer1020: exceedsRateLimit ? MAX_SEEDING_RATE_GRAMS : figures.seedingRateGPer1020,
      typicalYieldGPer1020: given.typicalYieldGPer1020,
      flavorNotes: reader.readText(row, "flavorNotes"),
      tips: reader
        .readText(row, "tips")
        .split(/\s*\n\s*/)
        .filter(Boolean),
      safetyNote: relatedVariety?.safetyNote,
      illustration: relatedVariety?.illustration ?? DEFAULT_ILLUSTRATION,
      estimatedFields,
      updatedAt,
    });

    const notes: RowNote[] = [];
    if (FIGURE_FIELDS.some((field) => given[field] === undefined)) notes.push("estimatedFigures");
    if (given.hasReducedRange) notes.push("rangeReduced");
    if (!exceedsRateLimit) return createCustomRow(variety, undefined, notes);
    const preference = { id, seedGramsPer1020: figures.seedingRateGPer1020, updatedAt, deleted: false };
    return createCustomRow(variety, preference, [...notes, "heavyRate"]);
  }

  /** Undefined for a row that was not exported, or that is a copy of an earlier row. */
  function readExportedVariety(row: TableRow): z.infer<typeof detailsSchema> | undefined {
    const details = reader.readDetails(row);
    const exported = details && detailsSchema.safeParse(details).data;
    if (exported === undefined || exportedIds.has(exported.variety.id)) return undefined;
    exportedIds.add(exported.variety.id);
    return exported;
  }

  function readRow(
    row: TableRow,
    name: string,
    nameKey: string,
    exported?: z.infer<typeof detailsSchema>,
  ): ImportedRow {
    const stored = storedByNameKey.get(nameKey);
    if (stored?.isCustom === false) return readPreference(row, stored);
    const id = exported?.variety.id ?? createImportId(nameKey);
    if (stored !== undefined || storedIds.has(id)) throw new RowError({ reason: "alreadyPresent" });
    if (exported === undefined) return readCustomVariety(row, id, name, findRelatedVariety(name));

    const { variety, preference } = exported;
    const isUnedited = listVarietyCells(applyPreference(variety, preference)).every(([field, cell]) =>
      isExportedCell(reader.readRawText(row, field), cell),
    );
    return isUnedited ? createCustomRow(variety, preference, []) : readCustomVariety(row, id, name, variety);
  }

  return (row) => {
    const exported = readExportedVariety(row);
    const name = exported ? reader.readRawText(row, "name") : reader.readName(row);
    if (name === "") throw new RowError({ reason: "missingValue", field: "name" });
    // "Peas" and "Rambo radish" are the handbook's "Pea" and "Radish, Rambo", unless a variety has that exact name.
    const hasExactName = exported !== undefined || storedByNameKey.has(getVarietyNameKey(name));
    const bundled = hasExactName ? undefined : bundledByCropKey.get(getCropKey(name));
    const nameKey = getVarietyNameKey(bundled?.name ?? name);
    if (fileNameKeys.has(nameKey)) throw new RowError({ reason: "duplicateName" });
    // A name is claimed even by a skipped row, or a second import would add the row that repeats it.
    fileNameKeys.add(nameKey);
    return readRow(row, name, nameKey, exported);
  };
}
