import { escape } from "html-escaper";

import type { LocalDate } from "@/domain/dates/localDate";
import { groupJobs, listTrayLabels } from "@/domain/workSheet/jobGroups";
import type { Job } from "@/domain/workSheet/jobs";
import {
  buildPackingContents,
  type PackingContext,
  type PackingItem,
  type ProductAmount,
} from "@/domain/workSheet/packingContents";
import type { PackingList } from "@/domain/workSheet/packingLists";
import { hasWork, type WorkDay, type WorkSheet } from "@/domain/workSheet/workSheet";
import type { Formatters } from "@/i18n/formatters";
import { i18n } from "@/i18n/i18n";
import {
  describeJobGroup,
  describePackingAmount,
  describeShortage,
  getProductName,
} from "@/i18n/workSheetText";
import { renderHtmlPage } from "@/store/printing/renderHtmlPage";

interface PageOptions {
  today: LocalDate;
  formatters: Formatters;
  packingContext: PackingContext;
}

// The page sets no color, so it prints in black whatever the app's theme is.
const STYLES = `
@page { margin: 14mm; }
body { font: 11pt/1.35 system-ui, sans-serif; margin: 0; overflow-wrap: anywhere; }
header { display: flex; justify-content: space-between; align-items: baseline; border-bottom: 2pt solid; }
h1 { font-size: 20pt; margin: 0 0 4pt; }
h2 { font-size: 13pt; margin: 16pt 0 2pt; break-after: avoid; }
h3 { font-size: 11pt; margin: 10pt 0 4pt; break-after: avoid; }
h4 { margin: 0; }
table { width: 100%; border-collapse: collapse; }
tr, article { break-inside: avoid; }
th { font-size: 8.5pt; text-align: left; }
th, td { padding: 4pt 8pt 4pt 0; border-bottom: 0.5pt solid; vertical-align: top; }
small { display: block; }
.title { padding: 0; border: 0; }
.checkbox { width: 12pt; }
.checkbox span { display: block; width: 11pt; height: 11pt; margin-top: 1pt; border: 1pt solid; line-height: 11pt; text-align: center; }
.job { width: 54%; }
.labels { width: 24%; }
.amount { padding-right: 0; text-align: right; font-weight: bold; }
.packing { display: grid; grid-template-columns: 1fr 1fr; gap: 8pt; margin-right: 1pt; }
article { padding: 6pt 8pt; border: 1pt solid; border-radius: 4pt; }
article td { padding-bottom: 0; border: 0; }
article .amount { white-space: nowrap; }
.part td { padding-top: 1pt; padding-left: 10pt; font-size: 9.5pt; font-weight: normal; }
.part td:first-child { padding-left: 0; }
.shortage { margin: 4pt 0 0; padding-left: 5pt; border-left: 3pt solid; font-weight: bold; }
`;

function renderCheckboxCell(isChecked: boolean): string {
  return `<td class="checkbox"><span>${isChecked ? "✓" : ""}</span></td>`;
}

/** `title` is in the table's head, so that it repeats when the table continues on another page. */
function renderJobTable(title: string, jobs: readonly Job[], { today, formatters }: PageOptions): string {
  const heading = `<h2>${escape(title)}</h2>`;
  if (jobs.length === 0) return heading;
  // Done jobs get rows of their own, so that every total and tray label belongs to its checkbox.
  const groups = [false, true].flatMap((isDone) =>
    groupJobs(jobs.filter((job) => job.event.done === isDone)),
  );
  const rows = groups.map(
    (group) => `<tr>${renderCheckboxCell(group.doneCount > 0)}
<td class="job">${escape(describeJobGroup(group, today, formatters))}</td>
<td class="labels">${escape(listTrayLabels(group).join(", "))}</td><td></td></tr>`,
  );
  const columnHeadings = (["job", "trays", "notes"] as const).map(
    (column) => `<th>${escape(i18n.t(`workSheet:page.${column}`))}</th>`,
  );
  return `<table><thead><tr><td colspan="4" class="title">${heading}</td></tr>
<tr><th></th>${columnHeadings.join("")}</tr></thead><tbody>${rows.join("")}</tbody></table>`;
}

function renderPackingItem(item: PackingItem, formatters: Formatters): string {
  const renderAmountCell = (product: ProductAmount): string =>
    `<td class="amount">${escape(describePackingAmount(product, formatters))}</td>`;
  const warning = item.isAvailable ? "" : `<small>${escape(i18n.t("workSheet:packing.unavailable"))}</small>`;
  const partRows = item.parts.map(
    (part) =>
      `<tr class="part"><td></td><td>${escape(getProductName(part))}</td>${renderAmountCell(part)}</tr>`,
  );
  return `<tr>${renderCheckboxCell(false)}<td>${escape(getProductName(item))}${warning}</td>
${renderAmountCell(item)}</tr>${partRows.join("")}`;
}

function renderPackingList(list: PackingList, { formatters, packingContext }: PageOptions): string {
  const { customerName, deliveryDate } = list;
  const { items, shortages } = buildPackingContents(list, packingContext);
  const rows = items.map((item) => renderPackingItem(item, formatters));
  const warnings = shortages.map(
    (shortage) => `<p class="shortage">${escape(describeShortage(shortage, formatters))}</p>`,
  );
  const delivery = i18n.t("workSheet:packing.delivery", { date: formatters.formatDate(deliveryDate) });
  return `<article><h4>${escape(customerName)}</h4><small>${escape(delivery)}</small>
${warnings.join("")}<table>${rows.join("")}</table></article>`;
}

function renderDay({ date, jobs, packingLists }: WorkDay, options: PageOptions): string {
  const lists = packingLists.map((list) => renderPackingList(list, options)).join("");
  const packing = `<h3>${escape(i18n.t("workSheet:packing.title"))}</h3><div class="packing">${lists}</div>`;
  return `${renderJobTable(options.formatters.formatLongDate(date), jobs, options)}${lists === "" ? "" : packing}`;
}

/** Returns a self-contained HTML page. */
export function renderWorkSheetPage({ overdueJobs, days }: WorkSheet, options: PageOptions): string {
  const title = i18n.t("workSheet:title");
  const overdue = renderJobTable(i18n.t("steps:overdue"), overdueJobs, options);
  const boundaryDates = new Set([days[0], days.at(-1)].flatMap((day) => day?.date ?? []));
  const dateRange = [...boundaryDates].map(options.formatters.formatDateWithYear).join(" – ");
  const daySections = days.filter(hasWork).map((day) => renderDay(day, options));
  const header = `<header><h1>${escape(title)}</h1><span>${escape(dateRange)}</span></header>`;
  const body = `${header}${overdueJobs.length > 0 ? overdue : ""}${daySections.join("")}`;
  return renderHtmlPage({ title, styles: STYLES, body });
}
