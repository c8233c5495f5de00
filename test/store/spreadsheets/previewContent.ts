import { createDefaultChoices } from "@/domain/spreadsheets/importPlan";
import { confirmImport, previewImport, readTable } from "@/store/spreadsheets/importThunks";
import { createTestStore } from "@/test/support/createTestStore";

/** `content` is text or bytes. Without `store`, the app is empty and today is 2026-09-01. */
export async function previewContent(content, { store, ...choices } = {}) {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  const table = await readTable({
    name: "sheet.csv",
    byteCount: bytes.length,
    readBytes: () => Promise.resolve(bytes),
  });
  const { dispatch } = store ?? (await createTestStore()).store;
  const preview = await dispatch(previewImport(table, { ...createDefaultChoices(table), ...choices }));
  return {
    ...preview,
    records: preview.addedRows.map((row) => row.planting ?? row.variety),
    reasons: preview.skippedRows.map((row) => row.reason),
  };
}

export async function importContent(store, content) {
  return store.dispatch(confirmImport(await previewContent(content, { store })));
}
