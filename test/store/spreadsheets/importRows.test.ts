import { planTips } from "@/domain/notifications/tipNotifications";
import { getSchedule } from "@/domain/plantings/schedule";
import { getStatus } from "@/domain/plantings/status";
import { getRecipe } from "@/domain/varieties/varietyPreference";
import { listOverdueJobs } from "@/domain/workSheet/jobs";
import {
  selectVarieties,
  selectVarietiesById,
  selectVarietyPreference,
} from "@/store/varieties/varietySelectors";
import { importContent, previewContent } from "@/test/store/spreadsheets/previewContent";
import { TEST_NOW } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";

const TODAY = "2026-09-01";

describe("plantings", () => {
  test.each([
    ["ROCKET", "arugula"],
    ["Rambo radish microgreens", "radish-rambo"],
    ["Pea shoots", "pea"],
    ["bok choy", "pak-choi"],
  ])("matches %j to %s", async (name, varietyId) => {
    expect((await previewContent(`Crop,Sown\n${name},${TODAY}`)).records).toMatchObject([{ varietyId }]);
  });

  test("joins a crop column and a variety column", async () => {
    const { records } = await previewContent(`Crop,Variety,Sown\nRadish,Sango,${TODAY}`);
    expect(records).toMatchObject([{ varietyId: "radish-sango" }]);
  });

  test("imports an unknown crop as the variety that it is mapped to", async () => {
    const text = `Crop,Sown\nMoon beans,${TODAY}`;
    const [crop] = (await previewContent(text)).unknownCrops;
    const { records } = await previewContent(text, { varietyIdsByCrop: new Map([[crop.key, "pea"]]) });
    expect(records).toMatchObject([{ varietyId: "pea" }]);
  });

  test("multiplies a yield per tray by the trays", async () => {
    const { records } = await previewContent("Crop,Sown,Trays,Yield per tray (g)\nPea,2026-08-01,3,400");
    expect(records[0].harvests).toMatchObject([{ trayCount: 3, grams: 1200 }]);
  });

  test("records a failed row as a loss", async () => {
    const { records } = await previewContent("Crop,Sown,Status\nPea,2026-08-01,Mold");
    expect(records).toMatchObject([{ harvests: [], losses: [{ reason: "mold" }] }]);
  });

  test("plans a harvest date that is still ahead", async () => {
    const [planting] = (await previewContent("Crop,Sown,Harvest date\nRadish,2026-08-30,2026-09-10")).records;
    expect([planting.harvests, getSchedule(planting).dates.harvestStart]).toEqual([[], "2026-09-10"]);
  });

  test("keeps a row open when its status says that it is growing", async () => {
    const { records } = await previewContent(
      "Crop,Sown,Harvest date,Status\nRadish,2026-08-22,2026-08-31,Growing",
    );
    expect(getStatus(records[0], TODAY)).toBe("harvestReady");
  });

  test("leaves nothing overdue for old or growing rows", async () => {
    const { records } = await previewContent("Crop,Sown\nRadish,2024-03-01\nRadish,2026-08-26");
    expect(records.map((planting) => getStatus(planting, TODAY))).toEqual(["harvested", "growing"]);
    expect(listOverdueJobs(records, TODAY)).toEqual([]);
  });

  test("keeps an old row open on request", async () => {
    const { records } = await previewContent("Crop,Sown\nRadish,2024-03-01", { closesPastPlantings: false });
    expect(getStatus(records[0], TODAY)).toBe("harvestReady");
  });

  test("plans no tip", async () => {
    const { store } = await createTestStore();
    const { records } = await previewContent(
      `Crop,Sown\nRadish,2026-08-30\nRadish,${TODAY}\nPea,2026-09-05`,
      { store },
    );
    expect(planTips(records, selectVarietiesById(store.getState()), TEST_NOW, TEST_NOW)).toEqual([]);
  });
});

describe("varieties", () => {
  test("marks the missing figures as estimates, within the row's own figures", async () => {
    const [variety] = (await previewContent("Crop,Soak,Days to harvest\nMoon beans,yes,2-4")).records;
    expect(variety).toMatchObject({
      presoakHours: 8,
      stackDays: 2,
      blackoutDays: 0,
      harvestMinDays: 2,
      harvestMaxDays: 4,
    });
    expect(variety.estimatedFields).toEqual([
      "presoakHours",
      "germinationDays",
      "stackDays",
      "blackoutDays",
      "seedingRateGPer1020",
      "difficulty",
    ]);
  });

  test("takes the missing figures from a related handbook variety", async () => {
    const [variety] = (await previewContent("Crop,Days to harvest\nChina Rose radish,9-11")).records;
    expect(variety).toMatchObject({ isCustom: true, stackDays: 3, blackoutDays: 2, harvestMinDays: 9 });
  });

  test("matches a handbook name in another word order", async () => {
    const { records } = await previewContent("Crop,Days to harvest\nRambo radish,9-13");
    expect(records).toMatchObject([{ id: "radish-rambo", isCustom: false }]);
  });

  test("tells a minimum from minutes in a heading", async () => {
    const { records } = await previewContent("Crop,Soak (min),Min harvest,Max harvest\nMoon beans,120,8,12");
    expect(records).toMatchObject([{ presoakHours: 2, harvestMinDays: 8, harvestMaxDays: 12 }]);
  });

  test("plants a rate above 200 g in full", async () => {
    const { store } = await createTestStore();
    await importContent(store, "Crop,Seed Weight (gm),Soaking Time\nMoon beans,340,8 to 12 hrs");
    const variety = selectVarieties(store.getState()).at(-1);
    expect(
      getRecipe(variety, selectVarietyPreference(store.getState(), variety.id), 1).seedGramsPerTray,
    ).toBe(340);
  });

  test("saves a handbook variety's row as a preference", async () => {
    const { store } = await createTestStore();
    await importContent(store, "Crop,Days to harvest\nradish,9-11");
    expect(store.getState().customVarieties.size).toBe(0);
    expect(selectVarietyPreference(store.getState(), "radish").timings).toMatchObject({
      stackDays: 3,
      harvestMinDays: 9,
      harvestMaxDays: 11,
    });
  });

  test.each([
    ["Sun beans,9,8", { reason: "invalidValue", validationKey: "harvestBeforeLight" }],
    ["MOON BEANS,2,8", { reason: "duplicateName" }],
    ["Brassicas,,", { reason: "noFigures" }],
  ])("skips %j", async (line, problem) => {
    const { skippedRows } = await previewContent(`Crop,Blackout,Days to harvest\nMoon beans,2,8\n${line}`);
    expect(skippedRows).toMatchObject([problem]);
  });
});
