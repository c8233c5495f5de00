import { html } from "hono/html";

import type { AppContext } from "@/desktop/companion";
import { renderMissingPage } from "@/desktop/page/messagePages";
import { buildUrl, findRequestedPlanting, getViewContext } from "@/desktop/page/pageContext";
import { type Html, renderPostButton } from "@/desktop/page/parts/elements";
import { renderIcon } from "@/desktop/page/parts/icons";
import { type PageResponse, redirectWithNotice, renderPage } from "@/desktop/page/parts/layout";
import { saveChange } from "@/desktop/storage/records";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";
import { getSchedule, isCheckableEventType, type ScheduleEvent } from "@/domain/plantings/schedule";
import {
  checkEvent,
  recordPlantedToday,
  shiftOpenEvents,
  uncheckEvent,
} from "@/domain/plantings/scheduleEdits";
import { i18n } from "@/i18n/i18n";

/** A harvest's checkbox opens the harvest form. With `week`, a check returns to that week's board. */
export function renderCheckbox(
  { plantingId: id, type, done }: ScheduleEvent,
  label: string,
  week?: LocalDate,
): Html {
  const mark = html`<span class="${done && "checked"}">${renderIcon("check")}</span>`;
  if (!isCheckableEventType(type)) {
    const url = done ? buildUrl("/planting", { id }) : buildUrl("/planting/outcome", { id, kind: "harvest" });
    return html`<a class="checkbox" href="${url}" aria-label="${label}">${mark}</a>`;
  }
  const url = buildUrl("/planting/check", { id, type, done: String(!done), week });
  return html`<form method="post" action="${url}">
    <button
      class="checkbox"
      data-event-id="${id}:${type}"
      role="checkbox"
      aria-checked="${String(done)}"
      aria-label="${label}"
    >
      ${mark}
    </button>
  </form>`;
}

function askPlantDate(
  context: AppContext,
  planting: Planting,
  date: LocalDate,
  backUrl: string,
): PageResponse {
  const { today, formatters } = getViewContext(context);
  const values = { date: formatters.formatDate(date) };
  const buildAnswerUrl = (planted: string): string =>
    buildUrl("/planting/check", { ...context.req.query(), planted });
  const plannedLabel = i18n.t(
    date < today ? "plantings:plantDate.past" : "plantings:plantDate.future",
    values,
  );
  return renderPage(context, {
    section: "plantings",
    title: i18n.t("plantings:plantDate.title"),
    subtitle: planting.varietySnapshot.name,
    backUrl,
    width: "narrow",
    content: html`<section class="card">
      <p>${i18n.t("plantings:plantDate.message", values)}</p>
      <div class="actions">
        ${renderPostButton(buildAnswerUrl("today"), i18n.t("plantings:plantDate.today"), "primary")}
        ${renderPostButton(buildAnswerUrl("asPlanned"), plannedLabel)}
      </div>
    </section>`,
  });
}

/** The request names the target state, so a step that a phone has checked meanwhile stays checked. */
export function checkStep(context: AppContext): PageResponse {
  const planting = findRequestedPlanting(context);
  if (planting === undefined) return renderMissingPage(context);
  const { type, done, week, planted } = context.req.query();
  const event = getSchedule(planting).events.find((candidate) => candidate.type === type);
  if (event === undefined || !isCheckableEventType(event.type)) {
    return redirectWithNotice(context, "/planting", "outdated", { id: planting.id });
  }
  const backUrl = week ? buildUrl("/", { week }) : buildUrl("/planting", { id: planting.id });
  if (String(event.done) === done) return context.redirect(backUrl, 303);

  const { today } = getViewContext(context);
  const needsPlantDate = event.type === "plant" && event.isPending && event.date !== today;
  if (needsPlantDate && planted === undefined) return askPlantDate(context, planting, event.date, backUrl);

  let record: Planting;
  if (event.done) record = uncheckEvent(planting, event.type);
  else if (needsPlantDate && planted === "today") record = recordPlantedToday(planting, today);
  else record = checkEvent(planting, event.type, today);
  saveChange(context.var.companion, { kind: "planting", record });
  return context.redirect(backUrl, 303);
}

/** A shift is relative, so it applies only to the version that the page showed. */
export function shiftSteps(context: AppContext): PageResponse {
  const planting = findRequestedPlanting(context);
  if (planting === undefined) return renderMissingPage(context);
  const { version, direction } = context.req.query();
  const isCurrent = version === planting.updatedAt;
  if (isCurrent) {
    const record = shiftOpenEvents(planting, direction === "later" ? 1 : -1);
    saveChange(context.var.companion, { kind: "planting", record });
  }
  return redirectWithNotice(context, "/planting", isCurrent ? "saved" : "outdated", { id: planting.id });
}
