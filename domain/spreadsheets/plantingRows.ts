import { z } from "zod";

import { memoize } from "@/domain/collections/memoize";
import { addDays, getEarlierDate, toLocalInstant } from "@/domain/dates/localDate";
import { isHarvestDateAssumed } from "@/domain/learnedTimings/daysToHarvest";
import { createPlanting } from "@/domain/plantings/createPlanting";
import { notesSchema, type Planting, plantingSchema, trayLabelSchema } from "@/domain/plantings/planting";
import { findLiveRecord } from "@/domain/records/record";
import type { CellReader } from "@/domain/spreadsheets/cellReader";
import { createCropMatcher, getCropKey } from "@/domain/spreadsheets/cropMatching";
import { applyPreference } from "@/domain/spreadsheets/exportRows";
import { createImportId } from "@/domain/spreadsheets/importId";
import {
  type ImportChoices,
  type ImportContext,
  type ImportedRow,
  RowError,
  type RowNote,
  type UnknownCrop,
} from "@/domain/spreadsheets/importTypes";
import { applyRowOutcome } from "@/domain/spreadsheets/plantingOutcome";
import {
  haveExportedValues,
  type PlantingValues,
  readPlantingValues,
} from "@/domain/spreadsheets/plantingValues";
import type { TableRow } from "@/domain/spreadsheets/table";
import { detectWeightBases } from "@/domain/spreadsheets/weightBasis";
import type { Variety } from "@/domain/varieties/variety";
import { getRecipe, type VarietyPreference } from "@/domain/varieties/varietyPreference";

const textSchema = z.compile(z.object({ trayLabel: trayLabelSchema, notes: notesSchema }));

type Identity = Pick<Planting, "varietyId" | "plantDate" | "trayCount" | "trayLabel">;

/** Leaves out the notes and the outcome, which growers fill in after a first import. */
function getIdentityKey({ varietyId, plantDate, trayCount, trayLabel }: Identity): string {
  return `${varietyId}|${plantDate}|${trayCount}|${trayLabel}`;
}

function incrementCount(counts: Map<string, number>, key: string): number {
  const count = (counts.get(key) ?? 0) + 1;
  counts.set(key, count);
  return count;
}

/** Returns a reader that must see the rows in order. It adds the crops that match no variety to `unknownCrops`. */
export function createPlantingRowReader(
  reader: CellReader,
  choices: ImportChoices,
  context: ImportContext,
  unknownCrops: Map<string, UnknownCrop>,
): (row: TableRow) => ImportedRow {
  const matchCrop = memoize(createCropMatcher(context.varieties));
  const varietiesById = new Map(context.varieties.map((variety) => [variety.id, variety]));
  const exportedIds = new Set<string>();
  const fileCounts = new Map<string, number>();
  const storedCounts = new Map<string, number>();
  for (const planting of context.plantings.values()) {
    if (!planting.deleted) incrementCount(storedCounts, getIdentityKey(planting));
  }

  function assertNotStored(id: string): void {
    if (findLiveRecord(context.plantings, id)) throw new RowError({ reason: "alreadyPresent" });
  }

  function findVariety(name: string): Variety | undefined {
    return matchCrop(name) ?? varietiesById.get(choices.varietyIdsByCrop.get(getCropKey(name)) ?? "");
  }

  function countUnknownCrop(name: string): void {
    const key = getCropKey(name);
    const crop = unknownCrops.get(key) ?? { key, name, rowCount: 0 };
    unknownCrops.set(key, { ...crop, rowCount: crop.rowCount + 1 });
  }

  function findPreference({ id }: Variety): VarietyPreference | undefined {
    return findLiveRecord(context.varietyPreferences, id);
  }

  const findTypicalWeights = memoize((name: string) => {
    const variety = findVariety(name);
    if (variety === undefined) return undefined;
    const { seedingRateGPer1020, typicalYieldGPer1020 } = applyPreference(variety, findPreference(variety));
    return {
      seedGrams: seedingRateGPer1020 * context.trayAreaRatio,
      yieldGrams: typicalYieldGPer1020 && typicalYieldGPer1020 * context.trayAreaRatio,
    };
  });
  const weightBases = detectWeightBases(reader, (name, field) => findTypicalWeights(name)?.[field]);
  // A tip follows `createdAt` by an hour, so a day before today sends none.
  const getCreatedAt = memoize((plantDate: string) =>
    toLocalInstant(getEarlierDate(plantDate, addDays(context.today, -1)), "12:00"),
  );

  /** Undefined for a row that was not exported, or that is a copy of an earlier row. */
  function readExportedPlanting(row: TableRow): Planting | undefined {
    const details = reader.readDetails(row);
    if (details === undefined) return undefined;
    const text = { trayLabel: reader.readRawText(row, "trayLabel"), notes: reader.readRawText(row, "notes") };
    const planting = plantingSchema.safeParse({ ...details, ...text, deleted: false }).data;
    if (planting === undefined || exportedIds.has(planting.id)) return undefined;
    exportedIds.add(planting.id);
    return planting;
  }

  function buildPlanting(
    row: TableRow,
    variety: Variety,
    values: PlantingValues,
    exportedId?: string,
  ): ImportedRow {
    const { plantDate, trayCount = 1 } = values;
    const { trayLabel, notes } = reader.validateValue(row, textSchema, {
      trayLabel: reader.readText(row, "trayLabel"),
      notes: reader.readText(row, "notes"),
    });
    const key = getIdentityKey({ varietyId: variety.id, plantDate, trayCount, trayLabel });
    const occurrence = incrementCount(fileCounts, key);
    if (occurrence <= (storedCounts.get(key) ?? 0)) throw new RowError({ reason: "alreadyPresent" });
    const id = exportedId ?? createImportId(`${key}|${occurrence}`);
    assertNotStored(id);

    const { trayAreaRatio, today } = context;
    const recipe = getRecipe(variety, findPreference(variety), trayAreaRatio);
    recipe.seedGramsPerTray = values.seedGramsPerTray ?? recipe.seedGramsPerTray;
    const { planting, note } = applyRowOutcome(
      createPlanting(
        { id, variety, recipe, plantDate, trayCount, trayAreaRatio, trayLabel, notes },
        getCreatedAt(plantDate),
      ),
      values,
      today,
      choices.closesPastPlantings,
    );
    const rowNotes: RowNote[] = note === undefined ? [] : [note];
    if (values.trayCount === undefined) rowNotes.push("assumedOneTray");
    return { planting, notes: rowNotes, writes: { plantings: [planting] } };
  }

  return (row) => {
    const exported = readExportedPlanting(row);
    if (exported !== undefined) {
      assertNotStored(exported.id);
      const hasSameName = reader.readRawText(row, "name") === exported.varietySnapshot.name;
      if (hasSameName && haveExportedValues(readPlantingValues(reader, row, weightBases), exported)) {
        return { planting: exported, notes: [], writes: { plantings: [exported] } };
      }
    }
    const name = reader.readName(row);
    if (name === "") throw new RowError({ reason: "missingValue", field: "name" });
    if (matchCrop(name) === undefined) countUnknownCrop(name);
    const variety = findVariety(name);
    const values = readPlantingValues(reader, row, weightBases);
    if (variety === undefined) throw new RowError({ reason: "unknownCrop", field: "name", cell: name });
    if (exported && values.harvestedOn && isHarvestDateAssumed(exported, values.harvestedOn))
      values.isHarvestDateRecorded = false;
    return buildPlanting(row, variety, values, exported?.id);
  };
}
