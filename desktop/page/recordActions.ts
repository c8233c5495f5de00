import type { AppContext } from "@/desktop/companion";
import { renderMissingPage } from "@/desktop/page/messagePages";
import { buildUrl } from "@/desktop/page/pageContext";
import { type Html, renderConfirmButton } from "@/desktop/page/parts/elements";
import { type PageResponse, redirectWithNotice } from "@/desktop/page/parts/layout";
import { findPlanting, findSeedSource, saveChange } from "@/desktop/storage/records";
import type { LocalChange } from "@/domain/sync/syncState";
import { i18n } from "@/i18n/i18n";

const PATHS = {
  planting: { list: "/plantings", detail: "/planting" },
  seedSource: { list: "/seed-sources", detail: "/seed-source" },
};

function findRequestedChange(context: AppContext): LocalChange | undefined {
  const { store } = context.var.companion;
  const { kind, id = "" } = context.req.query();
  if (kind === "planting") {
    const record = findPlanting(store, id);
    return record && { kind, record };
  }
  const record = findSeedSource(store, id);
  return record && { kind: "seedSource", record };
}

function saveDeleted(context: AppContext, { kind, record }: LocalChange, deleted: boolean): void {
  if (record.deleted === deleted) return;
  saveChange(context.var.companion, { kind, record: { ...record, deleted } } as LocalChange);
}

export function renderDeleteButton({ kind, record }: LocalChange, title: string, message: string): Html {
  const url = buildUrl("/record/delete", { kind, id: record.id, version: record.updatedAt });
  return renderConfirmButton({ id: "delete", url, label: i18n.t("delete"), title, message });
}

/** Refuses to delete a version that the page has not shown. */
export function deleteRecord(context: AppContext): PageResponse {
  const change = findRequestedChange(context);
  if (change === undefined) return renderMissingPage(context);
  const { kind, record } = change;
  if (!record.deleted && record.updatedAt !== context.req.query("version")) {
    return redirectWithNotice(context, PATHS[kind].detail, "outdated", { id: record.id });
  }
  saveDeleted(context, change, true);
  return redirectWithNotice(context, PATHS[kind].list, "deleted", { kind, id: record.id });
}

export function restoreRecord(context: AppContext): PageResponse {
  const change = findRequestedChange(context);
  if (change === undefined) return renderMissingPage(context);
  saveDeleted(context, change, false);
  return redirectWithNotice(context, PATHS[change.kind].detail, "restored", { id: change.record.id });
}
