import { calculateHarvestTiming } from "@/domain/insights/harvestTiming";
import { listRecentDaysToHarvest } from "@/domain/learnedTimings/learnedTimings";
import { putOutcome } from "@/domain/plantings/outcomes";
import { matchColumns } from "@/domain/spreadsheets/columns";
import { shareCsv } from "@/store/spreadsheets/exportThunks";
import { importContent, previewContent } from "@/test/store/spreadsheets/previewContent";
import { createTestStore } from "@/test/support/createTestStore";

const TODAY = "2026-09-01";

describe("a harvest without a date in the file", () => {
  const UNDATED_LOG = "Crop,Sown,Trays\nRadish,2026-08-01,1";

  test.each([
    ["no harvest", UNDATED_LOG, []],
    ["only a yield", "Crop,Sown,Yield (g)\nRadish,2026-08-01,300", []],
    ["planned days", "Crop,Sown,DTM\nRadish,2026-08-01,11", []],
    ["actual days", "Crop,Sown,Actual days to harvest\nRadish,2026-08-01,11", [11]],
  ])("with %s gives the expected learned days", async (_name, text, expectedDays) => {
    expect(listRecentDaysToHarvest((await previewContent(text)).records, TODAY)).toEqual(expectedDays);
  });

  test("is left out of the insights' days to harvest", async () => {
    const { records } = await previewContent(UNDATED_LOG);
    expect(calculateHarvestTiming(records, { startDate: "2026-08-01", endDate: TODAY })).toBeUndefined();
  });

  test("counts once its date is edited", async () => {
    const [planting] = (await previewContent(UNDATED_LOG)).records;
    const edited = putOutcome(planting, { ...planting.harvests[0], date: "2026-08-12" });
    expect(listRecentDaysToHarvest([edited], TODAY)).toEqual([11]);
  });

  test("stays assumed when another cell of its exported row is edited", async () => {
    const { store, services } = await createTestStore();
    await importContent(store, UNDATED_LOG);
    await store.dispatch(shareCsv("plantings"));
    const text = services.files.sharedFiles[0].text.replace("2026-08-01,1,", "2026-08-01,2,");
    expect((await previewContent(text)).records).toMatchObject([
      { trayCount: 2, harvests: [{ date: "2026-08-09", assumedDate: "2026-08-09" }] },
    ]);
  });
});

describe("a weight on a row of several trays", () => {
  /** The handbook sows radish at 25 g a tray. */
  function previewSeed(heading, cells, answers = {}) {
    const rows = cells.map((cell) => `Radish,2026-08-30,${cell}`);
    return previewContent([`Crop,Sown,Trays,${heading}`, ...rows].join("\n"), { answers });
  }

  test.each([
    ["Seed (g)", ["4,30", "2,40"], [30, 40]],
    ["Seed (g)", ["4,120", "2,40"], [30, 20]],
    ["Seed (g)", ["1,120", "4,120 g/tray"], [120, 120]],
    ["Seed per tray (g)", ["4,120"], [120]],
    ["Total seed (g)", ["4,30"], [7.5]],
  ])("under %j, trays and grams %j give %j a tray", async (heading, cells, expectedGrams) => {
    const { records } = await previewSeed(heading, cells);
    expect(records.map((record) => record.seedGramsPerTray)).toEqual(expectedGrams);
  });

  test.each([
    ["both readings fit", ["2,40"]],
    ["neither reading fits", ["2,400"]],
    ["the rows disagree", ["4,30", "4,120"]],
  ])("asks about the seed when %s", async (_name, cells) => {
    expect(await previewSeed("Seed (g)", cells)).toMatchObject({
      questions: [{ id: "seedGramsBasis" }],
      records: [],
    });
  });

  test("applies the answer about the seed", async () => {
    const { records } = await previewSeed("Seed (g)", ["2,40"], { seedGramsBasis: "total" });
    expect(records).toMatchObject([{ seedGramsPerTray: 20 }]);
  });

  test.each([
    ["Yield (g)", 450, ["yieldGramsBasis"]],
    ["Yield (g)", 1800, []],
    ["Total yield (g)", 450, []],
  ])("under %j, %d g from four trays of sunflower asks %j", async (heading, grams, expectedIds) => {
    const { questions } = await previewContent(`Crop,Sown,Trays,${heading}\nSunflower,2026-08-01,4,${grams}`);
    expect(questions.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe("a chart on a phone with 10x10 trays", () => {
  async function previewChart(heading, answers = {}) {
    const { store } = await createTestStore({ settings: { traySize: { kind: "1010" } } });
    return previewContent(`Crop,${heading}\nMoon beans,15`, { store, answers });
  }

  test("scales a weight for the grower's own tray to a 1020", async () => {
    expect(await previewChart("Seed per tray (g)", { traySize: "own" })).toMatchObject({
      questions: [{ id: "traySize" }],
      records: [{ seedingRateGPer1020: 30 }],
    });
  });

  test("asks nothing when the heading says 1020", async () => {
    expect((await previewChart("Seed per 1020 tray (g)")).questions).toEqual([]);
  });
});

test.each([
  [["Sown", "Weight (g)"], { plantDate: 0 }],
  [["Sown", "Harvest date", "Weight (g)"], { plantDate: 0, harvestedOn: 1, yieldGrams: 2 }],
  [["Sown", "Grams per tray", "Yield"], { plantDate: 0, seedGramsPerTray: 1, yieldGrams: 2 }],
  [["Planned sow date", "Actual sow date"], { plantDate: 1 }],
  [["Sown", "Harvest date", "Actual harvest date"], { plantDate: 0, harvestedOn: 2 }],
  [["Sown", "Expected harvest", "Actual harvest"], { plantDate: 0, harvestedOn: 2 }],
])("matches the log headings %j as %j", (headings, expectedColumns) => {
  expect(matchColumns(headings, "plantings")).toEqual(expectedColumns);
});

test("reads a chart's weight duration, Y (4h) and Day 12", async () => {
  const { records } = await previewContent(
    "Crop,Soak?,Weight Duration,Harvest day\nMoon beans,Y (4h),2,Day 12",
  );
  expect(records).toMatchObject([{ presoakHours: 4, stackDays: 2, harvestMinDays: 12 }]);
});
