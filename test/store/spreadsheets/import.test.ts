import { createFakeServices } from "@/dev/fakes/createFakeServices";
import { planTips } from "@/domain/notifications/tipNotifications";
import { getSchedule } from "@/domain/plantings/schedule";
import { getStatus } from "@/domain/plantings/status";
import { MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT } from "@/domain/spreadsheets/table";
import { getRecipe } from "@/domain/varieties/varietyPreference";
import { listOverdueJobs } from "@/domain/workSheet/jobs";
import { flushStorage } from "@/store/persistence/flushStorage";
import { selectAllPlantings } from "@/store/plantings/plantingSelectors";
import { saveRecords, undoChange } from "@/store/records/recordThunks";
import { readTable } from "@/store/spreadsheets/importThunks";
import {
  selectVarieties,
  selectVarietiesById,
  selectVarietyPreference,
} from "@/store/varieties/varietySelectors";
import { importContent, previewContent } from "@/test/store/spreadsheets/previewContent";
import { buildPlanting, TEST_NOW } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";

const TODAY = "2026-09-01";
const LOG = "Crop,Sow date,Flats,Notes\nRadish,2026-08-30,2,café\n";
const TWIN_ROW_LOG = `${LOG}Radish,2026-08-30,2,café\n`;

describe("file layout", () => {
  test.each([
    ["semicolons", LOG.replaceAll(",", ";")],
    ["tabs", LOG.replaceAll(",", "\t")],
    ["a sep= line", `sep=;\r\n${LOG.replaceAll(",", ";")}`],
    ["a byte-order mark", `\ufeff${LOG}`],
    ["a title and empty rows", `Farm log, 2026\n\n${LOG.replace("\n", "\n,,,\n\n")}`],
    ["trailing delimiters", LOG.replaceAll("\n", ",,\n")],
    ["CR line endings", LOG.replaceAll("\n", "\r")],
    ["mixed line endings", LOG.replace("\n", "\r\n")],
    ["spaces before quoted cells", 'Crop, Sow date, Flats, Notes\n"Radish", "2026-08-30", "2", "café"'],
    ["Windows-1252", Buffer.from(LOG, "latin1")],
    ["UTF-16LE", Buffer.from(`\ufeff${LOG}`, "utf16le")],
    ["UTF-16BE", Buffer.from(`\ufeff${LOG}`, "utf16le").swap16()],
  ])("reads %s", async (_name, content) => {
    expect(await previewContent(content)).toMatchObject({
      records: [{ varietyId: "radish", plantDate: "2026-08-30", trayCount: 2, notes: "café" }],
      skippedRows: [],
    });
  });

  test.each([
    ["Crop,Sow date,Flats,Notes", "repeatedHeader"],
    ["Total,,2,", "totalsRow"],
    ["Pea,2026-08-30,2,wet,cold", "extraCells"],
    ["Pea,,2,", "missingValue"],
    ["Pea,2026-02-30,2,", "dateInvalid"],
    ["Pea,2026-08-30,2-3,", "numberInvalid"],
    ["Pea,2026-08-30,1000,", "invalidValue"],
    ["Moon beans,2026-08-30,2,", "unknownCrop"],
  ])("skips %j as %s", async (line, reason) => {
    expect((await previewContent(LOG + line)).skippedRows).toMatchObject([{ rowNumber: 3, reason }]);
  });

  test("skips no row while a required column is missing", async () => {
    expect(await previewContent("Crop,Trays,Rack\nPea,2,A1")).toMatchObject({
      missingFields: ["plantDate"],
      skippedRows: [],
    });
  });

  test("takes units from a row below the headings", async () => {
    const { records } = await previewContent("Crop,Seed weight,Days to harvest\n,(oz),days\nMoon beans,1,9");
    expect(records[0].seedingRateGPer1020).toBeCloseTo(28.35);
  });

  test.each([
    ["an .xlsx file", "PK\u0003\u0004\u0014\0", "binary"],
    ["an .xls file", Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1, 0, 0), "binary"],
    ["an empty file", "", "noTable"],
    ["an unclosed quote", `${LOG}Pea,2026-08-30,2,"wet\n${LOG}`, "brokenQuotes"],
    ["50,001 rows", `Crop,Sow date\n${"Pea,2026-08-30\n".repeat(MAX_ROW_COUNT + 1)}`, "tooManyRows"],
  ])("refuses %s", async (_name, content, refusal) => {
    await expect(previewContent(content)).rejects.toMatchObject({ refusal });
  });

  test("refuses more than 20 MB without reading it", async () => {
    const file = { name: "log.csv", byteCount: MAX_FILE_BYTE_COUNT + 1, readBytes: jest.fn() };
    await expect(readTable(file)).rejects.toMatchObject({ refusal: "tooLarge" });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

describe("ambiguities", () => {
  const AMBIGUOUS_DATES = "Crop,Sow date\nPea,03/04/2026\nPea,05/04/2026\n";
  const AMBIGUOUS_YIELD = "Crop;Sow date;Yield (g)\nPea;2026-08-01;1,250\n";

  test("asks once for the date order, and holds the rows back", async () => {
    expect(await previewContent(AMBIGUOUS_DATES)).toMatchObject({
      questions: [{ id: "dateOrder" }],
      reasons: ["needsAnswer", "needsAnswer"],
    });
  });

  test("applies the answered date order", async () => {
    const { records } = await previewContent(AMBIGUOUS_DATES, { answers: { dateOrder: "monthFirst" } });
    expect(records.map((record) => record.plantDate)).toEqual(["2026-03-04", "2026-05-04"]);
  });

  test("settles the date order from another row", async () => {
    const { records, questions } = await previewContent(`${AMBIGUOUS_DATES}Pea,13/04/2026`);
    expect([records[0].plantDate, questions]).toEqual(["2026-04-03", []]);
  });

  test("asks when the rows contradict each other", async () => {
    const { questions } = await previewContent(`${AMBIGUOUS_DATES}Pea,13/04/2026\nPea,04/13/2026`);
    expect(questions).toMatchObject([{ id: "dateOrder" }]);
  });

  test("asks for a missing year, and carries a harvest over New Year", async () => {
    expect(
      await previewContent("Crop,Sown,Harvested\nPea,Dec 28,Jan 8", { answers: { year: "2025" } }),
    ).toMatchObject({
      questions: [{ id: "year" }],
      records: [{ plantDate: "2025-12-28", harvests: [{ date: "2026-01-08" }] }],
    });
  });

  test("asks about 1,250 when nothing settles it", async () => {
    expect(await previewContent(AMBIGUOUS_YIELD)).toMatchObject({
      questions: [{ id: "decimalSeparator" }],
      records: [],
    });
  });

  test.each([
    ["20.5", 1250],
    ["20,5", 1.25],
  ])("beside %s, 1,250 is %d", async (otherCell, grams) => {
    const { records } = await previewContent(`${AMBIGUOUS_YIELD}Pea;2026-08-02;${otherCell}`);
    expect(records[0].harvests[0].grams).toBe(grams);
  });

  test("asks for the unit of a bare weight", async () => {
    const preview = await previewContent("Crop,Sown,Yield\nPea,2026-08-01,2", {
      answers: { yieldGramsUnit: "kg" },
    });
    expect(preview).toMatchObject({
      questions: [{ id: "yieldGramsUnit" }],
      records: [{ harvests: [{ grams: 2000 }] }],
    });
  });
});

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

describe("storing", () => {
  test("imports two identical rows as two plantings", async () => {
    const { store } = await createTestStore();
    await importContent(store, TWIN_ROW_LOG);
    expect(selectAllPlantings(store.getState())).toHaveLength(2);
  });

  describe.each([
    ["plantings", TWIN_ROW_LOG],
    ["varieties", "Crop,Blackout,Seed (g)\nMoon beans,2,300\nRadish,1,1 oz"],
  ])("of %s", (_kind, text) => {
    test("a second import adds nothing", async () => {
      const { store } = await createTestStore();
      await importContent(store, text);
      expect((await previewContent(text, { store })).reasons).toEqual(["alreadyPresent", "alreadyPresent"]);
    });

    test("an import after Undo adds the rows again", async () => {
      const { store } = await createTestStore();
      store.dispatch(undoChange(await importContent(store, text)));
      expect((await previewContent(text, { store })).records).toHaveLength(2);
    });
  });

  test("recognizes an imported planting that was edited since", async () => {
    const { store } = await createTestStore();
    const [{ saved }] = await importContent(store, LOG);
    store.dispatch(saveRecords({ plantings: [{ ...saved, trayCount: 5 }] }));
    expect((await previewContent(LOG, { store })).reasons).toEqual(["alreadyPresent"]);
  });

  test("counts a planting that was entered by hand", async () => {
    const { store } = await createTestStore({
      records: { plantings: [buildPlanting({ plantDate: "2026-08-30", trayCount: 2 })] },
    });
    expect((await previewContent(TWIN_ROW_LOG, { store })).records).toHaveLength(1);
  });

  test("an interruption at any write leaves none of the rows or all of them", async () => {
    const text = `Crop,Sown\n${"Radish,2026-08-30\n".repeat(12)}`;
    const plantingCounts = new Set();
    let isStored = false;
    for (let keyCount = 0; !isStored; keyCount += 1) {
      const { store, services } = await createTestStore({ records: { plantings: [buildPlanting()] } });
      services.storage.interruptAfter(keyCount);
      await importContent(store, text);
      isStored = await store.dispatch(flushStorage());

      const reopenedServices = createFakeServices();
      reopenedServices.storage.entries = new Map(services.storage.entries);
      plantingCounts.add(
        (await createTestStore({ services: reopenedServices })).store.getState().plantings.size,
      );
    }
    expect([...plantingCounts]).toEqual([1, 13]);
  });
});
