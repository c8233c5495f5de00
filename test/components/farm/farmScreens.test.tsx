import { screen } from "@testing-library/react-native";

import { buildLabelCode } from "@/domain/labels/labelCode";
import type { Planting } from "@/domain/plantings/planting";
import { buildHarvest } from "@/test/support/outcomeBuilders";
import { advanceTime, renderApp } from "@/test/support/renderApp";
import { buildSowing } from "@/test/support/seedBuilders";

async function renderFarm(plantings: Planting[]) {
  const app = await renderApp({ records: { plantings }, settings: { weightUnit: "g", firstWeekday: 1 } });
  await app.navigate("Tabs", { screen: "Farm" });
  async function press(name: string | RegExp, role: "button" | "radio" = "button") {
    await app.user.press(screen.getByRole(role, { name }));
    await advanceTime();
  }
  return { ...app, press, printedPages: app.services.printer.printedPages };
}

function buildHarvested(plantDate: string, harvestDate: string, grams?: number) {
  return buildSowing(plantDate, 2, undefined, { harvests: [buildHarvest(harvestDate, 2, grams)] });
}

describe("Farm and Insights", () => {
  test("say what to record before the first harvest", async () => {
    const { press } = await renderFarm([buildSowing("2026-08-25", 3)]);
    expect(screen.getByText("No harvests yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Rack space, 3 slots in use" })).toBeOnTheScreen();
    await press(/^Insights/);
    expect(screen.getByText(/^Mark a tray harvested, with its weight/)).toBeOnTheScreen();
  });

  test("the chart has a text equivalent, and names the plantings that it omits", async () => {
    await renderFarm([
      buildHarvested("2026-08-10", "2026-08-24", 700),
      buildHarvested("2026-08-11", "2026-08-25"),
    ]);
    expect(
      screen.getByRole("img", { name: /^Harvest by week.*Aug 24: 700 g\. This week: 0 g$/ }),
    ).toBeOnTheScreen();
    expect(screen.getByText("From 1 planting · 1 more was not weighed")).toBeOnTheScreen();
  });

  test("the chart counts trays when nothing was weighed", async () => {
    await renderFarm([buildHarvested("2026-08-11", "2026-08-25")]);
    expect(screen.getByRole("img", { name: /Aug 24: 2 trays cut/ })).toBeOnTheScreen();
  });

  test("an older harvest appears in all time, and opens its variety's comparison", async () => {
    const { press } = await renderFarm([buildHarvested("2026-03-01", "2026-03-15", 700)]);
    await press(/^Insights/);
    await press("Show all time");
    await press(/Yield per 1020 tray/);
    expect(screen.getByText("350 g")).toBeOnTheScreen();
    expect(screen.getByText("2 days past the handbook's 8–12")).toBeOnTheScreen();
    expect(screen.getByText("Record a seed purchase with its price")).toBeOnTheScreen();
  });
});

describe("Tray labels", () => {
  const plantings = [
    buildSowing("2026-09-02", 3, "LOT-7", { trayLabel: "This week" }),
    buildSowing("2026-08-25", 2, undefined, { trayLabel: "Last week" }),
  ];

  test("prints a label for each tray of this week's sowings", async () => {
    const { press, printedPages } = await renderFarm(plantings);
    await press(/^Tray labels/);
    await press("Print 3 labels");
    expect(printedPages[0].html).toMatch(
      /This week · Tray 3 of 3.*Plant Sep 2, 2026.*Harvest Sep 10 – Sep 14.*Lot LOT-7/,
    );
    expect(printedPages[0].html).not.toContain("Last week");
  });

  test("shares the chosen plantings as a PDF", async () => {
    const { press, printedPages, user } = await renderFarm(plantings);
    await press(/^Tray labels/);
    await press(/^Plantings,/);
    await user.press(screen.getByText(/Last week/));
    await press("Use 2 plantings");
    await press("Each planting", "radio");
    await press("Share as PDF");
    expect(printedPages[0].pdfFileName).toBe("tray-labels-2026-09-01.pdf");
    expect(printedPages[0].html).toMatch(/This week · 3 trays.*Last week · 2 trays/);
  });

  test("states the limit for 999 trays, and prints nothing", async () => {
    const { navigate } = await renderFarm([buildSowing("2026-08-25", 999)]);
    await navigate("TrayLabels", { plantingId: "2026-08-25" });
    expect(screen.getByText(/999 labels, and the most for one print is 280/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Print labels" })).toBeDisabled();
  });

  test("reports a failed print", async () => {
    const { press, services } = await renderFarm(plantings);
    services.printer.failPrint = true;
    await press(/^Tray labels/);
    await press("Print 3 labels");
    expect(screen.getByText(/^The labels could not be printed/)).toBeOnTheScreen();
  });

  test.each([
    ["https://example.com", "That is not a tray label"],
    [buildLabelCode("missing"), "This planting is not on this phone"],
    [buildLabelCode("2026-08-25"), "This planting was deleted"],
  ])("scanning %s says: %s", async (code, expectedTitle) => {
    const { press, user } = await renderFarm([buildSowing("2026-08-25", 1, undefined, { deleted: true })]);
    await press("Scan a label");
    await press("Continue");
    await user.paste(screen.getByLabelText("Scanned text"), code);
    await press("Simulate scan");
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await press("Scan again");
    expect(screen.getByLabelText("Scanned text")).toBeOnTheScreen();
  });
});
