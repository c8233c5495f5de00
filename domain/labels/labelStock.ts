export const PAPER_NAMES = ["letter", "a4"] as const;
export type PaperName = (typeof PAPER_NAMES)[number];

export const COLUMN_COUNT = 2;
export const ROW_COUNT = 7;
export const LABELS_PER_SHEET = COLUMN_COUNT * ROW_COUNT;

/** All lengths are in millimeters. The grid is centered on the page, and its rows have no gap. */
export interface LabelStock {
  pageWidth: number;
  pageHeight: number;
  labelWidth: number;
  labelHeight: number;
  columnGap: number;
}

/**
 * Avery 5162 as in the gLabels templates, and Avery L7163 as in Snipe-IT's copy of the Word template. gLabels
 * gives L7163 a column gap of 3.9.
 */
export const LABEL_STOCKS: Record<PaperName, LabelStock> = {
  letter: { pageWidth: 215.9, pageHeight: 279.4, labelWidth: 101.6, labelHeight: 33.867, columnGap: 4.763 },
  a4: { pageWidth: 210, pageHeight: 297, labelWidth: 99.1, labelHeight: 38.1, columnGap: 2.5 },
};

const POINTS_PER_MILLIMETER = 72 / 25.4;

/** In whole points, because Android's print options are integers. */
export function getPageSize({ pageWidth, pageHeight }: LabelStock): { width: number; height: number } {
  return {
    width: Math.round(pageWidth * POINTS_PER_MILLIMETER),
    height: Math.round(pageHeight * POINTS_PER_MILLIMETER),
  };
}

const LETTER_REGION_PATTERN = /-(US|CA|MX|PR|PH|CL|CO|CR|GT|NI|PA|SV|VE|BZ)(-|$)/;

export function getDefaultPaper(languageTag: string): PaperName {
  return LETTER_REGION_PATTERN.test(languageTag) ? "letter" : "a4";
}

/** `skippedCount` is the number of positions to leave blank at the start of the first sheet. */
export function countSheets(labelCount: number, skippedCount: number): number {
  return Math.ceil((skippedCount + labelCount) / LABELS_PER_SHEET);
}

/** Returns each sheet's positions row by row, with null for a skipped one. */
export function layOutSheets<Label>(labels: readonly Label[], skippedCount: number): (Label | null)[][] {
  const positions = [...Array<null>(skippedCount).fill(null), ...labels];
  return Array.from({ length: countSheets(labels.length, skippedCount) }, (_, index) =>
    positions.slice(index * LABELS_PER_SHEET, (index + 1) * LABELS_PER_SHEET),
  );
}
