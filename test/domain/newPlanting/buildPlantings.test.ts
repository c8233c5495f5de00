import { getBundledVariety } from "@/dev/scenarios/samplePlanting";
import { convertDateToMode, toDateValues } from "@/domain/newPlanting/formValues";
import { buildDraftPlantings, listPreviewSteps } from "@/domain/newPlanting/preview";
import { plantingSchema } from "@/domain/plantings/planting";
import { getStatus } from "@/domain/plantings/status";
import { buildValues, TODAY, type ValueOverrides } from "@/test/domain/newPlanting/buildValues";
import { TEST_NOW } from "@/test/support/builders";

function buildDrafts(overrides: ValueOverrides = {}) {
  const context = {
    variety: getBundledVariety("radish"),
    trayAreaRatio: 1,
    weightUnit: "g",
    now: TEST_NOW,
  } as const;
  return buildDraftPlantings(buildValues(overrides), context);
}

test("builds one storable planting without a series id", () => {
  const plantings = buildDrafts({ trayCount: 4, trayLabel: " Rack A1 ", seedPerTray: "20,5" });

  expect(plantings).toHaveLength(1);
  expect(plantingSchema.parse(plantings[0])).toMatchObject({
    trayCount: 4,
    trayLabel: "Rack A1",
    seedGramsPerTray: 20.5,
  });
  expect(plantings[0].seriesId).toBeUndefined();
});

describe("ready by", () => {
  test("subtracts harvestMinDays from the harvest day", () => {
    expect(buildDrafts({ dateMode: "readyBy", date: "2026-09-16" })[0].plantDate).toBe("2026-09-08");
  });

  test("keeps the schedule when the mode changes", () => {
    const date = convertDateToMode(buildValues(), "readyBy");

    expect(date).toBe("2026-09-09");
    expect(convertDateToMode(buildValues({ dateMode: "readyBy", date }), "plantOn")).toBe(TODAY);
  });
});

describe("presoak", () => {
  const timings = { presoakHours: 8 };

  test("leaves the soak open by default for a future date", () => {
    expect(buildDrafts({ timings, date: "2026-09-02" })[0].completedEvents).toEqual({});
  });

  test("starts a short soak by default for today", () => {
    const [planting] = buildDrafts({ timings });

    expect([planting.plantDate, getStatus(planting, TODAY)]).toEqual([TODAY, "presoaking"]);
  });

  test("checks the soak by default for a past date", () => {
    expect(buildDrafts({ timings, date: "2026-08-30" })[0].completedEvents).toEqual({
      presoak: "2026-08-29",
    });
  });

  test.each([
    [12, "2026-09-01"],
    [13, "2026-09-02"],
  ])("moves the date when a soak of %i hours starts now", (presoakHours, expectedDate) => {
    const [planting] = buildDrafts({
      timings: { presoakHours },
      date: "2026-09-20",
      presoakChoice: "startNow",
    });

    expect(planting.plantDate).toBe(expectedDate);
  });

  test("lets a new date replace an earlier choice of startNow", () => {
    const overrides = {
      timings,
      presoakChoice: "startNow",
      ...toDateValues("plantOn", "2026-09-20", TODAY),
    } as const;

    expect(buildDrafts(overrides)[0].plantDate).toBe("2026-09-20");
  });

  test("ignores the choice when presoakHours is 0", () => {
    expect(buildDrafts({ date: "2026-09-20", presoakChoice: "startNow" })[0].plantDate).toBe("2026-09-20");
  });
});

describe("a back-dated planting", () => {
  test("checks the steps before today, and leaves today's open", () => {
    expect(buildDrafts({ date: "2026-08-27", checksPastSteps: true })[0].completedEvents).toEqual({
      plant: "2026-08-27",
      unstack: "2026-08-30",
    });
  });

  test("checks nothing when the offer is declined", () => {
    expect(buildDrafts({ date: "2026-08-27", checksPastSteps: false })[0].completedEvents).toEqual({});
  });
});

describe("a series", () => {
  test("has unique ids and one series id", () => {
    const plantings = buildDrafts({ repeat: { count: 3 } });

    expect(new Set(plantings.map((planting) => planting.id)).size).toBe(3);
    expect([...new Set(plantings.map((planting) => planting.seriesId))]).toEqual([expect.any(String)]);
  });

  test("starts the presoak of the first planting only, and counts from its moved date", () => {
    const plantings = buildDrafts({
      timings: { presoakHours: 24 },
      presoakChoice: "startNow",
      repeat: { count: 2 },
    });

    expect(plantings.map(({ plantDate, presoakStartedAt }) => [plantDate, presoakStartedAt])).toEqual([
      ["2026-09-02", TODAY],
      ["2026-09-09", undefined],
    ]);
  });

  test("is only its first planting while the rule is invalid", () => {
    expect(buildDrafts({ repeat: { count: 9999 } })).toHaveLength(1);
  });
});

describe("the preview", () => {
  test("lists germination among the steps, and the harvest window as one step", () => {
    expect(
      listPreviewSteps(buildDrafts()[0]).map(({ action, date, endDate }) => [action, date, endDate]),
    ).toEqual([
      ["plantAndStack", "2026-09-01", undefined],
      ["germination", "2026-09-04", undefined],
      ["unstack", "2026-09-04", undefined],
      ["lightsOn", "2026-09-06", undefined],
      ["harvestStart", "2026-09-09", "2026-09-13"],
    ]);
  });

  test("keeps its steps while the tray count is empty", () => {
    expect(listPreviewSteps(buildDrafts({ trayCount: 0 })[0])).toHaveLength(5);
  });
});
