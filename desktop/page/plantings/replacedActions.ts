import type { AppContext } from "@/desktop/companion";
import { type PageResponse, redirectWithNotice } from "@/desktop/page/parts/layout";
import { listReplacedPlantings, type ReplacedPlanting, saveChange } from "@/desktop/storage/records";
import type { Planting } from "@/domain/plantings/planting";
import { reapplyPlanting } from "@/domain/sync/replacedVersions";

/** Returns undefined after a repeated submit, because the first one has resolved the version. */
function findRequestedVersion(context: AppContext): ReplacedPlanting | undefined {
  const id = context.req.query("id");
  return listReplacedPlantings(context.var.companion.store).find(({ version }) => version.id === id);
}

function redirectToPlanting(
  context: AppContext,
  { id, deleted }: Planting,
  notice: "saved" | "outdated" | "dismissed",
): Response {
  return deleted
    ? redirectWithNotice(context, "/plantings", notice)
    : redirectWithNotice(context, "/planting", notice, { id });
}

/** It can replace other outcomes, so it applies only to the version that the notice described. */
export function applyReplacedVersion(context: AppContext): PageResponse {
  const requested = findRequestedVersion(context);
  if (requested === undefined) return context.redirect("/plantings", 303);
  const { version, replaced, current } = requested;
  if (current.updatedAt !== context.req.query("version")) {
    return redirectToPlanting(context, current, "outdated");
  }
  const record = reapplyPlanting(current, replaced, version);
  // The same write resolves `version`, because `record` has its entries.
  saveChange(context.var.companion, { kind: "planting", record });
  return redirectToPlanting(context, record, "saved");
}

export function dismissReplacedVersion(context: AppContext): PageResponse {
  const requested = findRequestedVersion(context);
  if (requested === undefined) return context.redirect("/plantings", 303);
  const { store } = context.var.companion;
  const { replacedVersions = [] } = store.getConfiguration();
  store.commit({ replacedVersions: replacedVersions.filter(({ id }) => id !== requested.version.id) });
  return redirectToPlanting(context, requested.current, "dismissed");
}
