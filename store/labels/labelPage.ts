import { escape } from "html-escaper";

import { COLUMN_COUNT, type LabelStock, layOutSheets, ROW_COUNT } from "@/domain/labels/labelStock";
import type { TrayLabel } from "@/domain/labels/trayLabels";
import type { Formatters } from "@/i18n/formatters";
import { i18n } from "@/i18n/i18n";
import { describeLabel, type LabelText, renderLabelQrCode } from "@/store/labels/labelContent";

interface PageOptions {
  stock: LabelStock;
  skippedCount: number;
  formatters: Formatters;
}

// The longest texts that stay on one line at the regular sizes.
const SHORT_NAME_LENGTH = 22;
const SHORT_LINE_LENGTH = 36;

function renderStyles({ pageWidth, pageHeight, labelWidth, labelHeight, columnGap }: LabelStock): string {
  const topMargin = (pageHeight - ROW_COUNT * labelHeight) / 2;
  // A sheet ends at its last row: one as tall as the page could overflow by rounding, and add blank pages.
  return `
@page { size: ${pageWidth}mm ${pageHeight}mm; margin: 0; }
body { margin: 0; font: 8.5pt/1.2 system-ui, sans-serif; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
section { display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, ${labelWidth}mm); grid-auto-rows: ${labelHeight}mm;
  column-gap: ${columnGap}mm; justify-content: center; width: ${pageWidth}mm; padding-top: ${topMargin}mm; }
section + section { break-before: page; }
article { display: flex; align-items: center; gap: 1mm; padding: 1.5mm 3mm 1.5mm 2mm; overflow: hidden; }
svg { flex: none; width: 28mm; height: 28mm; shape-rendering: crispEdges; }
h2 { margin: 0 0 0.5mm; font-size: 13pt; line-height: 1.1; }
p { margin: 0; }
.medium { font-size: 7.5pt; line-height: 1.15; }
.medium h2 { font-size: 9.5pt; }
.small { font-size: 6pt; line-height: 1.1; }
.small h2 { font-size: 8pt; }
`;
}

/** The label's size is fixed, so longer text gets smaller type. */
function getSizeClass({ name, lines }: LabelText): string {
  if (lines.some(({ text }) => text.length > SHORT_LINE_LENGTH)) return "small";
  return name.length > SHORT_NAME_LENGTH ? "medium" : "regular";
}

function renderLabel(text: LabelText, qrCode: string): string {
  const paragraphs = text.lines.map((line) =>
    line.isBold ? `<p><b>${escape(line.text)}</b></p>` : `<p>${escape(line.text)}</p>`,
  );
  return `<article class="${getSizeClass(text)}">${qrCode}<div><h2>${escape(text.name)}</h2>${paragraphs.join("")}</div></article>`;
}

/** Returns a self-contained HTML page. */
export function renderLabelPage(
  labels: readonly TrayLabel[],
  { stock, skippedCount, formatters }: PageOptions,
): string {
  const qrCodesById = new Map<string, string>();
  const articles = labels.map((label) => {
    const qrCode = qrCodesById.get(label.planting.id) ?? renderLabelQrCode(label.planting.id);
    qrCodesById.set(label.planting.id, qrCode);
    return renderLabel(describeLabel(label, formatters), qrCode);
  });
  const sheets = layOutSheets(articles, skippedCount).map(
    (positions) => `<section>${positions.map((article) => article ?? "<div></div>").join("")}</section>`,
  );
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><title>${escape(i18n.t("labels:title"))}</title>
<style>${renderStyles(stock)}</style></head><body>${sheets.join("")}</body></html>`;
}
