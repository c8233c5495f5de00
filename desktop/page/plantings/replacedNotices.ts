import { html } from "hono/html";

import type { AppContext } from "@/desktop/companion";
import { buildUrl, getViewContext } from "@/desktop/page/pageContext";
import {
  type Html,
  type HtmlContent,
  renderConfirmButton,
  renderPostButton,
} from "@/desktop/page/parts/elements";
import { renderIcon } from "@/desktop/page/parts/icons";
import { describeOutcome } from "@/desktop/page/plantings/summary";
import { listReplacedPlantings, type ReplacedPlanting } from "@/desktop/storage/records";
import { listOutcomes } from "@/domain/plantings/outcomes";
import { reapplyPlanting } from "@/domain/sync/replacedVersions";
import type { Formatters } from "@/i18n/formatters";
import { i18n } from "@/i18n/i18n";
import { describeTrays } from "@/i18n/trayText";

/** The notices are a queue: resolving one reveals the next. */
const VISIBLE_COUNT = 3;

const t = i18n.getFixedT(null, "desktop", "replaced");

function renderReplacedNotice(
  { version, replaced, current }: ReplacedPlanting,
  index: number,
  formatters: Formatters,
): Html {
  const name = current.varietySnapshot.name;
  const lostOutcomes = listOutcomes(replaced)
    .filter(({ id }) => version.lostEntryIds.includes(id))
    .map((outcome) => describeOutcome(outcome, formatters));
  const reappliedIds = listOutcomes(reapplyPlanting(current, replaced, version)).map(({ id }) => id);
  const removesOutcome = listOutcomes(current).some(({ id }) => !reappliedIds.includes(id));
  const applyUrl = buildUrl("/replaced/apply", { id: version.id, version: current.updatedAt });
  const dismissButton = renderConfirmButton({
    id: `dismiss-${index}`,
    url: buildUrl("/replaced/dismiss", { id: version.id }),
    label: t("dismiss"),
    title: t("dismissTitle", { name }),
    message: t("dismissMessage"),
  });
  return html`<div class="banner replaced tone-light" role="group" aria-labelledby="replaced-${index}">
    ${renderIcon("alert")}
    <div class="grow">
      <strong id="replaced-${index}">${t("title", { name })}</strong>
      <p>${describeTrays(current)} · ${t("plantDate", { date: formatters.formatDate(current.plantDate) })}</p>
      <ul>
        ${lostOutcomes.map(({ title, detail }) => html`<li><strong>${title}</strong> · ${detail}</li>`)}
      </ul>
      ${current.deleted && html`<p>${t("deleted")}</p>`} ${removesOutcome && html`<p>${t("sameTrays")}</p>`}
    </div>
    <div class="actions">${renderPostButton(applyUrl, t("apply"), "primary")}${dismissButton}</div>
  </div>`;
}

export function renderReplacedNotices(context: AppContext): HtmlContent {
  const plantings = listReplacedPlantings(context.var.companion.store);
  const { formatters } = getViewContext(context);
  const hiddenCount = plantings.length - VISIBLE_COUNT;
  return [
    plantings
      .slice(0, VISIBLE_COUNT)
      .map((planting, index) => renderReplacedNotice(planting, index, formatters)),
    hiddenCount > 0 && html`<p class="banner tone-light">${t("more", { count: hiddenCount })}</p>`,
  ];
}
