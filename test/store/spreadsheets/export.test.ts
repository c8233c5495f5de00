import * as fc from "fast-check";
import ICAL from "ical.js";
import Papa from "papaparse";

import { addLoss, isFinished } from "@/domain/plantings/harvests";
import { shiftOpenEvents } from "@/domain/plantings/scheduleEdits";
import { installRandomUuid } from "@/services/device/installRandomUuid";
import { saveRecords } from "@/store/records/recordThunks";
import { shareCsv, shareJobCalendar } from "@/store/spreadsheets/exportThunks";
import { importContent, previewContent } from "@/test/store/spreadsheets/previewContent";
import { plantingArbitrary, timingsArbitrary } from "@/test/support/arbitraries";
import { buildCustomVariety, buildPlanting } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";

const HARVEST = { id: "cut-1", date: "2026-09-10", trayCount: 1, grams: 1.125, isSecondCut: false };
const PROPERTY_OPTIONS = { numRuns: 40 };

async function exportText(records, thunk) {
  const { store, services } = await createTestStore({ records });
  await store.dispatch(thunk);
  return services.files.sharedFiles[0].text;
}

function parseCsv(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

function indexWithoutUpdatedAt(records) {
  return Object.fromEntries([...records].map(({ updatedAt, ...record }) => [record.id, record]));
}

const textArbitrary = fc.oneof(
  fc.constantFrom("=1+1", "'=1+1", "''", "'Tis", "-", "N/A", "Total", "@a\r\nb", 'a,"b";c', "sep=;"),
  fc.string({ unit: "binary", minLength: 1, maxLength: 12 }).map((text) => text.trim() || "x"),
);
const gramsArbitrary = fc.oneof(
  fc.constantFrom(1.125, 0.001),
  fc.double({ min: 0.1, max: 200, noNaN: true }),
);

const exportedPlantingArbitrary = fc
  .tuple(plantingArbitrary, textArbitrary, gramsArbitrary, fc.boolean())
  .map(([planting, text, seedGramsPerTray, hasLoss]) => {
    const varietySnapshot = { ...planting.varietySnapshot, name: text };
    const edited = {
      ...planting,
      varietyId: "on-another-phone",
      varietySnapshot,
      trayLabel: text,
      seedGramsPerTray,
    };
    const loss = { id: "loss-1", date: planting.plantDate, trayCount: 1, reason: "pests" };
    return hasLoss && !isFinished(edited) ? addLoss(edited, loss) : edited;
  });

const customVarietyArbitrary = fc
  .record({
    id: fc.uuid(),
    name: textArbitrary,
    flavorNotes: textArbitrary,
    tips: fc.array(textArbitrary, { maxLength: 2 }),
    seedingRateGPer1020: gramsArbitrary,
    timings: timingsArbitrary,
  })
  .map(({ timings, ...fields }) => buildCustomVariety({ ...fields, ...timings }));

describe("export, then import on an empty phone", () => {
  test("gives back the same plantings", async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(exportedPlantingArbitrary, { selector: ({ id }) => id, minLength: 1, maxLength: 6 }),
        async (plantings) => {
          const { store } = await createTestStore();
          await importContent(store, await exportText({ plantings }, shareCsv("plantings")));
          expect(indexWithoutUpdatedAt(store.getState().plantings.values())).toEqual(
            indexWithoutUpdatedAt(plantings),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test("gives back the same varieties and preferences", async () => {
    const varietiesArbitrary = fc.uniqueArray(customVarietyArbitrary, {
      selector: ({ name }) => name.toLowerCase(),
      minLength: 1,
      maxLength: 4,
    });
    await fc.assert(
      fc.asyncProperty(varietiesArbitrary, timingsArbitrary, async (customVarieties, timings) => {
        const varietyPreferences = [customVarieties[0].id, "pea"].map((id) => ({
          id,
          timings,
          seedGramsPer1020: 340.5,
          updatedAt: "2026-08-01T00:00:00.000Z",
          deleted: false,
        }));
        const { store } = await createTestStore();
        await importContent(
          store,
          await exportText({ customVarieties, varietyPreferences }, shareCsv("varieties")),
        );
        const state = store.getState();
        expect(indexWithoutUpdatedAt(state.customVarieties.values())).toEqual(
          indexWithoutUpdatedAt(customVarieties),
        );
        expect(indexWithoutUpdatedAt(state.varietyPreferences.values())).toEqual(
          indexWithoutUpdatedAt(varietyPreferences),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("gives back a planting whose notes were moved to the last column", async () => {
    const planting = buildPlanting({ notes: "Wet" });
    const [{ Notes, ...cells }] = parseCsv(
      await exportText({ plantings: [planting] }, shareCsv("plantings")),
    );
    const { records } = await previewContent(`${Papa.unparse([{ ...cells, Notes }])}\r\n`);
    expect(records).toEqual([planting]);
  });

  test("gives back a variety that was saved again with decimal commas", async () => {
    const variety = buildCustomVariety({ seedingRateGPer1020: 32.5, otherNames: ["Moon bean"] });
    const text = await exportText({ customVarieties: [variety] }, shareCsv("varieties"));
    const { records } = await previewContent(text.replace(",32.5,", ',"32,5",'));
    expect(records).toMatchObject([{ seedingRateGPer1020: 32.5, otherNames: ["Moon bean"] }]);
  });

  test("prefers a cell that was edited in the spreadsheet", async () => {
    const text = await exportText({ plantings: [buildPlanting()] }, shareCsv("plantings"));
    const { records } = await previewContent(text.replace("Radish,2026-09-01,1", "Radish,2026-09-01,4"));
    expect(records).toMatchObject([{ id: "planting-1", trayCount: 4 }]);
  });
});

describe("CSV files", () => {
  test("start with a byte-order mark", async () => {
    expect(await exportText({}, shareCsv("varieties"))).toMatch(/^\ufeffVariety,/);
  });

  test.each(["=SUM(A1)", "+1", "-1", "@a", " =1", "=1\n2"])("keep %j from being a formula", async (notes) => {
    const [row] = parseCsv(
      await exportText({ plantings: [buildPlanting({ notes })] }, shareCsv("plantings")),
    );
    expect(row.Notes).toBe(`'${notes}`);
  });

  test("list each cut and loss", async () => {
    const losses = [{ id: "loss-1", date: "2026-09-04", trayCount: 2, reason: "fellOver" }];
    const text = await exportText(
      { plantings: [buildPlanting({ trayCount: 3, harvests: [HARVEST], losses })] },
      shareCsv("harvests"),
    );
    expect(parseCsv(text)).toMatchObject([
      { Date: "2026-09-04", Outcome: "Lost", Trays: "2", "Loss reason": "Fell over" },
      { Date: "2026-09-10", Outcome: "Harvested", "Weight (g)": "1.13", "Days to harvest": "9" },
    ]);
  });

  test("list each seed purchase", async () => {
    const purchases = [{ id: "lot-1", date: "2026-08-01", grams: 500, lotNumber: "R-7", price: 12.5 }];
    const source = {
      id: "source-1",
      varietyId: "radish",
      supplierName: "Seed shop",
      url: "",
      isAffiliate: false,
      purchases,
      corrections: [],
      updatedAt: "2026-08-01T00:00:00.000Z",
      deleted: false,
    };
    expect(parseCsv(await exportText({ seedSources: [source] }, shareCsv("seed-sources")))).toMatchObject([
      { Supplier: "Seed shop", Variety: "Radish", Lot: "R-7", "Weight (g)": "500", "Price paid": "12.5" },
    ]);
  });
});

describe("the iCalendar file", () => {
  function parseEvents(text) {
    return new ICAL.Component(ICAL.parse(text))
      .getAllSubcomponents("vevent")
      .map((component) => new ICAL.Event(component));
  }

  test("holds one all-day event for each upcoming job", async () => {
    const trayLabel = "Rack 1; top, left \\ 🌱";
    const planting = buildPlanting({ plantDate: "2026-08-28", trayLabel });
    const events = parseEvents(await exportText({ plantings: [planting] }, shareJobCalendar()));
    expect(
      events
        .map((event) => [event.summary, String(event.startDate), String(event.endDate), event.description])
        .sort(),
    ).toEqual([
      ["Harvest opens: Radish (1 tray)", "2026-09-05", "2026-09-06", trayLabel],
      ["Last day to harvest: Radish (1 tray)", "2026-09-09", "2026-09-10", trayLabel],
      ["Lights on: Radish (1 tray)", "2026-09-02", "2026-09-03", trayLabel],
    ]);
  });

  test("keeps the UIDs when the schedule moves", async () => {
    const { store, services } = await createTestStore({ records: { plantings: [buildPlanting()] } });
    await store.dispatch(shareJobCalendar());
    store.dispatch(saveRecords({ plantings: [shiftOpenEvents(buildPlanting(), 2)] }));
    await store.dispatch(shareJobCalendar());
    const [firstUids, secondUids] = services.files.sharedFiles.map(({ text }) =>
      parseEvents(text).map((event) => event.uid),
    );
    expect(new Set(firstUids).size).toBe(5);
    expect(secondUids).toEqual(firstUids);
  });

  test("needs only installRandomUuid on a runtime without crypto, such as Hermes", async () => {
    const descriptor = Object.getOwnPropertyDescriptor(globalThis, "crypto");
    Object.defineProperty(globalThis, "crypto", { value: undefined, writable: true, configurable: true });
    try {
      installRandomUuid(() => "unused-id");
      expect(
        parseEvents(await exportText({ plantings: [buildPlanting()] }, shareJobCalendar())),
      ).toHaveLength(5);
    } finally {
      Object.defineProperty(globalThis, "crypto", descriptor);
    }
  });
});
