import { escape } from "html-escaper";

import { memoize } from "@/domain/collections/memoize";
import { COLUMN_COUNT, type LabelStock, layOutSheets, ROW_COUNT } from "@/domain/labels/labelStock";
import type { TrayLabel } from "@/domain/labels/trayLabels";
import type { Formatters } from "@/i18n/formatters";
import { i18n } from "@/i18n/i18n";
import { describeLabel, type LabelText, renderLabelQrCode } from "@/store/labels/labelContent";
import { chooseFontSizes, LINE_HEIGHT } from "@/store/labels/labelFontSizes";
import { renderHtmlPage } from "@/store/printing/renderHtmlPage";

interface PageOptions {
  stock: LabelStock;
  skippedCount: number;
  formatters: Formatters;
}

function renderStyles({ pageWidth, pageHeight, labelWidth, labelHeight, columnGap }: LabelStock): string {
  const topMargin = (pageHeight - ROW_COUNT * labelHeight) / 2;
  // A sheet ends at its last row: one as tall as the page could overflow by rounding, and add blank pages.
  return `
@page { size: ${pageWidth}mm ${pageHeight}mm; margin: 0; }
body { margin: 0; font-family: system-ui, sans-serif; line-height: ${LINE_HEIGHT}; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
section { display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, ${labelWidth}mm); grid-auto-rows: ${labelHeight}mm;
  column-gap: ${columnGap}mm; justify-content: center; width: ${pageWidth}mm; padding-top: ${topMargin}mm; }
section + section { break-before: page; }
article { display: flex; align-items: center; gap: 1mm; padding: 0 3mm 0 2mm; overflow: hidden; }
svg { flex: none; width: 28mm; height: 28mm; shape-rendering: crispEdges; }
h2 { margin: 0 0 0.3mm; }
p { margin: 0; }
`;
}

function renderLabel(text: LabelText, qrCode: string): string {
  const paragraphs = text.lines.map((line) =>
    line.isBold ? `<p><b>${escape(line.text)}</b></p>` : `<p>${escape(line.text)}</p>`,
  );
  const sizes = chooseFontSizes(text);
  const heading = `<h2 style="font-size: ${sizes.name}pt">${escape(text.name)}</h2>`;
  return `<article style="font-size: ${sizes.line}pt">${qrCode}<div>${heading}${paragraphs.join("")}</div></article>`;
}

/** Returns a self-contained HTML page. */
export function renderLabelPage(
  labels: readonly TrayLabel[],
  { stock, skippedCount, formatters }: PageOptions,
): string {
  const renderQrCode = memoize(renderLabelQrCode);
  const articles = labels.map((label) =>
    renderLabel(describeLabel(label, formatters), renderQrCode(label.planting.id)),
  );
  const sheets = layOutSheets(articles, skippedCount).map(
    (positions) => `<section>${positions.map((article) => article ?? "<div></div>").join("")}</section>`,
  );
  return renderHtmlPage({
    title: i18n.t("labels:title"),
    styles: renderStyles(stock),
    body: sheets.join(""),
  });
}
