import { readFile, stat } from "node:fs/promises";
import { parseArgs } from "node:util";

import { createFakeServices } from "@/dev/fakes/createFakeServices";
import { localDateSchema, type LocalDate, toLocalDate, toLocalInstant } from "@/domain/dates/localDate";
import { getHarvestedOn, getYieldGrams } from "@/domain/plantings/harvests";
import { getStatus } from "@/domain/plantings/status";
import { SHEET_KINDS } from "@/domain/spreadsheets/columns";
import { createDefaultChoices, listOpenQuestions } from "@/domain/spreadsheets/importPlan";
import type { AddedRow } from "@/domain/spreadsheets/importTypes";
import { SpreadsheetError } from "@/domain/spreadsheets/table";
import { createAppStore } from "@/store/createAppStore";
import { loadStoredData } from "@/store/persistence/loadStoredData";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { describeMissingFields, describeProblem, describeRefusal } from "@/store/spreadsheets/importText";
import { previewImport, readTable } from "@/store/spreadsheets/importThunks";

const USAGE =
  "Usage: npm run -s import:preview -- FILE [--kind plantings|varieties] [--today YYYY-MM-DD] [--answer ID=OPTION]...";

/** Leaves out the timestamps, which depend on the moment of the import. */
function formatRecord(row: AddedRow, today: LocalDate): object {
  if ("variety" in row) {
    const { updatedAt, illustration, otherNames, ...fields } = row.variety;
    return { ...fields, importNotes: row.notes };
  }
  const { planting } = row;
  const { id, varietyId, plantDate, trayCount, trayLabel, notes, presoakStartedAt, seedGramsPerTray } =
    planting;
  return {
    id,
    varietyId,
    varietyName: planting.varietySnapshot.name,
    plantDate,
    trayCount,
    trayLabel,
    notes,
    presoakStartedAt,
    status: getStatus(planting, today),
    harvestedOn: getHarvestedOn(planting),
    yieldGrams: getYieldGrams(planting),
    seedGramsPerTray,
    importNotes: row.notes,
  };
}

async function printPreview(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      kind: { type: "string" },
      today: { type: "string" },
      answer: { type: "string", multiple: true, default: [] },
    },
  });
  const [path, ...otherPaths] = positionals;
  const kind = SHEET_KINDS.find((name) => name === values.kind);
  const today = localDateSchema.safeParse(values.today ?? toLocalDate(new Date())).data;
  if (path === undefined || otherPaths.length > 0 || kind !== values.kind || today === undefined)
    throw new Error(USAGE);

  const table = await readTable({
    name: path,
    byteCount: (await stat(path)).size,
    readBytes: () => readFile(path),
  });
  const answers = Object.fromEntries(values.answer.map((answer) => answer.split("=", 2) as [string, string]));
  const choices = { ...createDefaultChoices(table, kind), answers };
  const store = createAppStore(createFakeServices({ now: toLocalInstant(today, "12:00") }));
  await store.dispatch(loadStoredData());
  store.dispatch(settingsChanged({ weightUnit: "g" }));
  const preview = await store.dispatch(previewImport(table, choices));
  if (preview.missingFields.length > 0) throw new Error(describeMissingFields(preview.missingFields));

  const output = {
    records: preview.addedRows.map((row) => formatRecord(row, today)),
    skippedRows: preview.skippedRows.map((row) => ({
      row: row.rowNumber,
      code: row.reason,
      reason: describeProblem(row),
    })),
    ambiguities: [
      ...listOpenQuestions(preview, choices),
      ...preview.unknownCrops.map(({ name, rowCount }) => ({ type: "unknownCrop", name, rowCount })),
    ],
  };
  process.stdout.write(`${JSON.stringify(output, null, 2)}\n`);
}

printPreview().catch((error: unknown) => {
  const message = error instanceof Error ? error.message : String(error);
  process.stderr.write(`${error instanceof SpreadsheetError ? describeRefusal(error) : message}\n`);
  process.exitCode = 1;
});
