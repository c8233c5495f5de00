import { html } from "hono/html";

import type { AppContext } from "@/desktop/companion";
import { renderMissingPage } from "@/desktop/page/messagePages";
import {
  buildUrl,
  findRequestedPlanting,
  getViewContext,
  type ViewContext,
} from "@/desktop/page/pageContext";
import {
  type Html,
  type HtmlContent,
  renderConfirmButton,
  renderLinkButton,
  renderPostButton,
  renderTag,
} from "@/desktop/page/parts/elements";
import {
  getActionAppearance,
  OVERDUE_APPEARANCE,
  renderIcon,
  renderSeedlings,
} from "@/desktop/page/parts/icons";
import { type PageResponse, renderPage } from "@/desktop/page/parts/layout";
import { listRecordableKinds } from "@/desktop/page/plantings/outcomePage";
import { renderCheckbox } from "@/desktop/page/plantings/stepActions";
import { describeOutcome, renderStageTag } from "@/desktop/page/plantings/summary";
import { renderDeleteButton } from "@/desktop/page/recordActions";
import { countRemainingTrays, getYieldGrams, isFinished } from "@/domain/plantings/harvests";
import { canRemoveOutcome, getOutcomeKind, listOutcomes, type Outcome } from "@/domain/plantings/outcomes";
import { listTimelineEntries, type TimelineEntry } from "@/domain/plantings/overview";
import { getTotalSeedGrams, type Planting } from "@/domain/plantings/planting";
import { canShiftOpenEvents } from "@/domain/plantings/scheduleEdits";
import { i18n } from "@/i18n/i18n";
import { describeTrays } from "@/i18n/trayText";

const t = i18n.getFixedT(null, "plantings");

const OUTCOME_ACTION_KEYS = {
  harvest: "detail.markHarvested",
  secondCut: "menu.secondCut",
  loss: "menu.discard",
} as const;

function renderTimelineEntry(entry: TimelineEntry, { formatters }: ViewContext): Html {
  if (entry.type === "germination") {
    return html`<li>
      <span class="badge tone-neutral">${renderIcon("sprout")}</span>
      <div class="grow">
        ${i18n.t("steps:germination")}
        <p class="muted">${t("timeline.expected", { date: formatters.formatDate(entry.date) })}</p>
      </div>
    </li>`;
  }
  const { event, isLate } = entry;
  const { tone, icon } = getActionAppearance(event.action);
  const name = i18n.t(`steps:action.${event.action}`);
  return html`<li>
    <span class="badge tone-${tone}">${renderIcon(icon)}</span>
    <div class="grow">
      <strong>${name}</strong>
      <p class="muted">${formatters.formatDate(event.date)}</p>
    </div>
    ${isLate && renderTag(OVERDUE_APPEARANCE, i18n.t("steps:overdue"))}${renderCheckbox(event, name)}
  </li>`;
}

function renderShiftButton(planting: Planting, direction: "earlier" | "later"): HtmlContent {
  if (isFinished(planting) || !canShiftOpenEvents(planting, direction === "later" ? 1 : -1)) return undefined;
  const url = buildUrl("/planting/shift", { id: planting.id, version: planting.updatedAt, direction });
  return renderPostButton(url, t(`timeline.${direction}`));
}

function renderOutcome(
  planting: Planting,
  outcome: Outcome,
  index: number,
  { formatters }: ViewContext,
): Html {
  const kind = getOutcomeKind(outcome);
  const { title, detail } = describeOutcome(outcome, formatters);
  const removeButton = renderConfirmButton({
    id: `remove-${index}`,
    url: buildUrl("/planting/outcome/remove", {
      id: planting.id,
      outcomeId: outcome.id,
      version: planting.updatedAt,
    }),
    label: i18n.t("desktop:planting.remove"),
    title: `${t(`outcome.${kind}.remove`)}?`,
    message: i18n.t("desktop:planting.removeMessage"),
  });
  return html`<li>
    <div class="grow">
      <strong>${title}</strong>
      <p class="muted">${detail}</p>
    </div>
    ${canRemoveOutcome(planting, outcome.id) && removeButton}
  </li>`;
}

function renderFacts(planting: Planting, { today, formatters }: ViewContext): Html {
  const yieldGrams = getYieldGrams(planting);
  const facts = [
    [t("edit.plantDate"), formatters.formatDateWithYear(planting.plantDate)],
    [t("stats.remaining"), i18n.t("steps:trayCount", { count: countRemainingTrays(planting) })],
    [t("stats.seed"), formatters.formatWeight(getTotalSeedGrams(planting))],
    [t("stats.yield"), yieldGrams === undefined ? "" : formatters.formatWeight(yieldGrams)],
    [t("detail.seedLot"), planting.seedLot?.lotNumber],
    [
      t("detail.customers"),
      [...new Set(planting.allocations.map(({ customerName }) => customerName))].join(", "),
    ],
  ].filter(([, value]) => value);
  return html`<section class="card">
    <div class="identity large">${renderSeedlings(planting.varietyId)}${renderStageTag(planting, today)}</div>
    <dl class="facts">
      ${facts.map(
        ([name, value]) =>
          html`<div>
            <dt class="muted">${name}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
    ${
      planting.notes &&
      html`<h2>${t("detail.notes")}</h2>
        <p class="notes">${planting.notes}</p>`
    }
  </section>`;
}

export function showPlanting(context: AppContext): PageResponse {
  const planting = findRequestedPlanting(context);
  if (planting === undefined) return renderMissingPage(context);
  const view = getViewContext(context);
  const { id } = planting;
  const outcomes = listOutcomes(planting).map((outcome, index) =>
    renderOutcome(planting, outcome, index, view),
  );
  const outcomeButtons = listRecordableKinds(planting, view.today).map((kind) =>
    renderLinkButton(
      buildUrl("/planting/outcome", { id, kind }),
      t(OUTCOME_ACTION_KEYS[kind]),
      kind === "harvest" ? "primary" : "secondary",
    ),
  );
  return renderPage(context, {
    section: "plantings",
    title: planting.varietySnapshot.name,
    subtitle: describeTrays(planting),
    backUrl: "/plantings",
    isLive: true,
    actions: [
      renderLinkButton(buildUrl("/planting/edit", { id }), t("menu.edit"), "secondary"),
      renderDeleteButton({ kind: "planting", record: planting }, t("delete.title"), t("delete.message")),
    ],
    content: html`<div class="columns">
      <section class="card">
        <h2>${i18n.t("desktop:planting.schedule")}</h2>
        <ol class="rows">
          ${listTimelineEntries(planting, view.today).map((entry) => renderTimelineEntry(entry, view))}
        </ol>
        <div class="actions">
          ${renderShiftButton(planting, "earlier")}${renderShiftButton(planting, "later")}
        </div>
      </section>
      <div class="stack">
        ${renderFacts(planting, view)}
        <section class="card">
          <h2>${t("detail.outcomes")}</h2>
          ${
            outcomes.length > 0
              ? html`<ul class="rows">
                  ${outcomes}
                </ul>`
              : html`<p class="muted">${i18n.t("desktop:planting.noOutcomes")}</p>`
          }
          <div class="actions">${outcomeButtons}</div>
        </section>
      </div>
    </div>`,
  });
}
