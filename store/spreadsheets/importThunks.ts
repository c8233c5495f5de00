import { collectWrites, createImportPlanner } from "@/domain/spreadsheets/importPlan";
import type { ImportChoices, ImportPreview } from "@/domain/spreadsheets/importTypes";
import { MAX_FILE_BYTE_COUNT, parseTable, SpreadsheetError, type Table } from "@/domain/spreadsheets/table";
import type { PickedFile } from "@/services/AppServices";
import { mapInBatches } from "@/store/records/mapInBatches";
import { type ChangeReceipt, saveRecords } from "@/store/records/recordThunks";
import { selectSettings, selectTrayAreaRatio } from "@/store/settings/settingsSelectors";
import type { AppThunk } from "@/store/storeTypes";
import { selectVarieties } from "@/store/varieties/varietySelectors";

/** Rejects with SpreadsheetError. An oversized file is not read. */
export async function readTable(file: PickedFile): Promise<Table> {
  if (file.byteCount > MAX_FILE_BYTE_COUNT) throw new SpreadsheetError("tooLarge");
  return parseTable(await file.readBytes());
}

/** Stores nothing. Reports progress from 0 to 1. */
export function previewImport(
  table: Table,
  choices: ImportChoices,
  onProgress: (progress: number) => void = () => undefined,
): AppThunk<Promise<ImportPreview>> {
  return async (_dispatch, getState) => {
    const state = getState();
    const { rows, planRow, buildPreview } = createImportPlanner(table, choices, {
      plantings: state.plantings,
      varietyPreferences: state.varietyPreferences,
      varieties: selectVarieties(state),
      trayAreaRatio: selectTrayAreaRatio(state),
      weightUnit: selectSettings(state).weightUnit,
      today: state.today,
    });
    return buildPreview(await mapInBatches(rows, planRow, (rowCount) => onProgress(rowCount / rows.length)));
  };
}

/** Pass the receipt to `undoChange` to reverse the import. */
export function confirmImport(preview: ImportPreview): AppThunk<ChangeReceipt> {
  return saveRecords(collectWrites(preview));
}
