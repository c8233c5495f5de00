import type { Planting } from "@/domain/plantings/planting";
import { indexPlantings } from "@/domain/workSheet/workIndex";
import { buildWorkSheet } from "@/domain/workSheet/workSheet";
import { createFormatters } from "@/i18n/formatters";
import { renderWorkSheetPage } from "@/store/workSheet/workSheetPage";
import { buildPlanting } from "@/test/support/builders";

const formatters = createFormatters({
  languageTag: "en-US",
  weightUnit: "g",
  firstWeekday: 0,
  currencyCode: null,
  uses24HourClock: false,
});

function renderPage(plantings: Planting[], today: string) {
  const workSheet = buildWorkSheet(indexPlantings(plantings), { startDate: today, dayCount: 1 }, today);
  const packingContext = {
    today,
    ordersById: new Map(),
    blendsById: new Map(),
    getCrop: () => undefined,
    requirements: [],
  };
  return renderWorkSheetPage(workSheet, { today, formatters, packingContext });
}

test("prints the grower's text as text", () => {
  const text = "<b>Tom & Co</b>";
  const planting = buildPlanting({
    trayLabel: text,
    varietySnapshot: { ...buildPlanting().varietySnapshot, name: text },
    allocations: [{ orderId: "order", customerName: text, deliveryDate: "2026-09-09", grams: 100 }],
  });
  const page = renderPage([planting], "2026-09-09");
  expect(page).toContain("<h4>&lt;b&gt;Tom &amp; Co&lt;/b&gt;</h4>");
  expect(page).not.toContain("<b>");
});

test("prints the done and the open part of a group as separate rows", () => {
  const plantings = [
    buildPlanting({ id: "done", trayCount: 2, completedEvents: { plant: "2026-09-01" } }),
    buildPlanting({ id: "open", trayCount: 3 }),
  ];
  const rows = renderPage(plantings, "2026-09-01").split("<tr>");
  expect(rows.find((row) => row.includes("radish in 2 trays"))).toContain("✓");
  expect(rows.find((row) => row.includes("radish in 3 trays"))).not.toContain("✓");
});

test("prints overdue work above the day", () => {
  expect(renderPage([buildPlanting()], "2026-09-04")).toMatch(
    /Overdue.*Plant and stack.*Friday, Sep 4.*Unstack/s,
  );
});
