import { html } from "hono/html";

import type { AppContext } from "@/desktop/companion";
import { buildUrl, getViewContext, type ViewContext } from "@/desktop/page/pageContext";
import {
  type Html,
  type HtmlContent,
  renderEmptyState,
  renderLinkButton,
  renderTag,
} from "@/desktop/page/parts/elements";
import { getActionAppearance, OVERDUE_APPEARANCE, renderIcon } from "@/desktop/page/parts/icons";
import { type PageResponse, renderPage } from "@/desktop/page/parts/layout";
import { renderCheckbox } from "@/desktop/page/plantings/stepActions";
import { listPlantings } from "@/desktop/storage/records";
import { addDays, DAYS_PER_WEEK, getWeekStart, isLocalDate, type LocalDate } from "@/domain/dates/localDate";
import { groupJobs, type JobGroup } from "@/domain/workSheet/jobGroups";
import { isJobOverdue, type Job } from "@/domain/workSheet/jobs";
import type { PackingList } from "@/domain/workSheet/packingLists";
import { indexPlantings } from "@/domain/workSheet/workIndex";
import {
  buildWorkSheet,
  hasWork,
  isWorkSheetEmpty,
  type WorkDay,
  type WorkSheet,
} from "@/domain/workSheet/workSheet";
import { i18n } from "@/i18n/i18n";
import { describeJobGroup, describePackingAmount } from "@/i18n/workSheetText";

/** Bounds the page when years of plantings were never closed. The group's totals still count every job. */
const MAX_JOBS_PER_GROUP = 40;

interface BoardContext extends ViewContext {
  week: LocalDate;
}

function renderJob(job: Job, { week, formatters }: BoardContext): Html {
  const trays = i18n.t("steps:trayCount", { count: job.trayCount });
  const name = job.trayLabel || trays;
  const label = [
    i18n.t(`steps:action.${job.event.action}`),
    job.varietyName,
    name,
    formatters.formatDate(job.date),
  ];
  return html`<li>
    ${renderCheckbox(job.event, label.join(", "), week)}
    <a href="${buildUrl("/planting", { id: job.event.plantingId })}">${name}</a>
  </li>`;
}

function renderGroup(group: JobGroup, board: BoardContext): Html {
  const { jobs, doneCount } = group;
  const isOverdue = jobs.some((job) => isJobOverdue(job, board.today));
  const { tone, icon } = getActionAppearance(group.action);
  const omittedCount = jobs.length - MAX_JOBS_PER_GROUP;
  const searchUrl = buildUrl("/plantings", { query: group.varietyName });
  return html`<div class="job tone-${doneCount === jobs.length ? "neutral" : tone}">
    <p class="job-title">
      ${renderIcon(icon)}<span>${describeJobGroup(group, board.today, board.formatters)}</span>
    </p>
    ${isOverdue && renderTag(OVERDUE_APPEARANCE, i18n.t("steps:overdue"))}
    <ul>
      ${jobs.slice(0, MAX_JOBS_PER_GROUP).map((job) => renderJob(job, board))}
    </ul>
    ${omittedCount > 0 && html`<a href="${searchUrl}">${i18n.t("desktop:board.more", { count: omittedCount })}</a>`}
  </div>`;
}

function renderPackingList(
  { customerName, deliveryDate, lines }: PackingList,
  { formatters }: BoardContext,
): Html {
  const items = lines.map(
    (line) =>
      html`<p>
        ${line.varietyName}, ${describePackingAmount(line, formatters)}
        ${!line.isAvailable && html`<span class="error">${i18n.t("workSheet:packing.unavailable")}</span>`}
      </p>`,
  );
  return html`<div class="packing">
    <strong>${i18n.t("desktop:board.pack", { customerName })}</strong>
    <p class="muted">
      ${i18n.t("workSheet:packing.delivery", { date: formatters.formatDate(deliveryDate) })}
    </p>
    ${items}
  </div>`;
}

function renderDay(day: WorkDay, board: BoardContext): Html {
  const { formatWeekday, formatShortDate } = board.formatters;
  return html`<section class="day" aria-current="${day.date === board.today ? "date" : "false"}">
    <h2>${formatWeekday(day.date, "short")} <span>${formatShortDate(day.date)}</span></h2>
    ${groupJobs(day.jobs).map((group) => renderGroup(group, board))}
    ${day.packingLists.map((list) => renderPackingList(list, board))}
    ${!hasWork(day) && html`<p class="muted no-jobs">${i18n.t("desktop:board.noJobs")}</p>`}
  </section>`;
}

function renderSheet({ overdueJobs, days }: WorkSheet, board: BoardContext): HtmlContent {
  const overdue = html`<section class="overdue">
    <h2>${i18n.t("desktop:board.earlier")}</h2>
    <div class="week">${groupJobs(overdueJobs).map((group) => renderGroup(group, board))}</div>
  </section>`;
  return [
    overdueJobs.length > 0 && overdue,
    html`<div class="week">${days.map((day) => renderDay(day, board))}</div>`,
  ];
}

function renderEmptyBoard(hasPlantings: boolean): Html {
  const addButton = renderLinkButton("/plantings/new", i18n.t("newPlanting:title"), "secondary", "plus");
  if (hasPlantings)
    return renderEmptyState(i18n.t("workSheet:empty.week"), i18n.t("workSheet:empty.message"), addButton);
  return renderEmptyState(i18n.t("desktop:board.emptyTitle"), i18n.t("desktop:board.emptyMessage"), [
    renderLinkButton("/phones", i18n.t("desktop:phones.pair"), "primary", "phone"),
    addButton,
  ]);
}

function renderWeekLink(week: LocalDate, direction: "previous" | "next"): Html {
  const isNext = direction === "next";
  const url = buildUrl("/", { week: addDays(week, isNext ? DAYS_PER_WEEK : -DAYS_PER_WEEK) });
  return html`<a class="round-button" href="${url}" aria-label="${i18n.t(`workSheet:${direction}.week`)}"
    >${renderIcon(isNext ? "forward" : "back")}</a
  >`;
}

export function showBoard(context: AppContext): PageResponse {
  const view = getViewContext(context);
  const { today, formatters } = view;
  const requestedDate = context.req.query("week") ?? "";
  const week = getWeekStart(isLocalDate(requestedDate) ? requestedDate : today, formatters.firstWeekday);
  const plantings = listPlantings(context.var.companion.store);
  const sheet = buildWorkSheet(
    indexPlantings(plantings),
    { startDate: week, dayCount: DAYS_PER_WEEK },
    today,
  );
  const isEmpty = isWorkSheetEmpty(sheet);
  return renderPage(context, {
    section: "board",
    title: i18n.t("desktop:sections.board"),
    subtitle: `${formatters.formatShortDate(week)} – ${formatters.formatDateWithYear(addDays(week, DAYS_PER_WEEK - 1))}`,
    width: "wide",
    isLive: true,
    actions: [
      renderWeekLink(week, "previous"),
      renderLinkButton("/", i18n.t("desktop:board.thisWeek"), "secondary"),
      renderWeekLink(week, "next"),
      !isEmpty &&
        html`<button class="button primary" id="print">
          ${renderIcon("print")}${i18n.t("workSheet:print")}
        </button>`,
    ],
    content: isEmpty ? renderEmptyBoard(plantings.length > 0) : renderSheet(sheet, { ...view, week }),
  });
}
