import type { Planting } from "@/domain/plantings/planting";
import { groupJobs } from "@/domain/workSheet/jobGroups";
import { listCheckableEvents } from "@/domain/workSheet/jobs";
import { indexPlantings } from "@/domain/workSheet/workIndex";
import { buildWorkSheet } from "@/domain/workSheet/workSheet";
import { buildPlanting } from "@/test/support/builders";

const LIT_EVENTS = { plant: "2026-09-01", unstack: "2026-09-04", lightsOn: "2026-09-06" };

function buildSheet(plantings: Planting[], startDate: string, dayCount = 1, today = startDate) {
  return buildWorkSheet(indexPlantings(plantings), { startDate, dayCount }, today);
}

function buildDay(plantings: Planting[], date: string) {
  return buildSheet(plantings, date).days[0]!;
}

function buildHarvest(date: string, trayCount = 1) {
  return { id: `cut-${date}`, date, trayCount, isSecondCut: false };
}

function buildAllocation(customerName: string, grams: number, deliveryDate = "2026-09-10") {
  return { orderId: customerName, customerName, deliveryDate, grams };
}

describe("jobs", () => {
  test.each([
    ["2026-09-08", []],
    ["2026-09-09", ["harvestStart"]],
    ["2026-09-11", ["readyToCut"]],
    ["2026-09-13", ["harvestEnd"]],
    ["2026-09-14", []],
  ])("an open harvest window on %s gives %j", (date, expectedActions) => {
    expect(buildDay([buildPlanting()], date).jobs.map((job) => job.action)).toEqual(expectedActions);
  });

  test("lists a partial cut beside the trays that remain", () => {
    const planting = buildPlanting({ trayCount: 10, harvests: [buildHarvest("2026-09-09", 2)] });
    expect(buildDay([planting], "2026-09-09").jobs).toMatchObject([
      { action: "readyToCut", trayCount: 8 },
      { action: "harvested", trayCount: 2 },
    ]);
  });

  test("lists a finished planting's cut in a later month than its other jobs", () => {
    const planting = buildPlanting({ completedEvents: LIT_EVENTS, harvests: [buildHarvest("2026-10-31")] });
    expect(buildDay([planting], "2026-09-04").jobs).toMatchObject([{ action: "unstack" }]);
    expect(buildDay([planting], "2026-10-31").jobs).toMatchObject([{ action: "harvested" }]);
  });

  test("omits an open step that precedes a done one", () => {
    const planting = buildPlanting({ completedEvents: { lightsOn: "2026-09-06" } });
    expect(buildDay([planting], "2026-09-04").jobs).toEqual([]);
  });

  test("omits deleted plantings", () => {
    expect(buildDay([buildPlanting({ deleted: true })], "2026-09-01").jobs).toEqual([]);
  });

  test("a bulk check skips harvests and done jobs", () => {
    const plantings = [
      buildPlanting({ id: "ready" }),
      buildPlanting({ id: "done", plantDate: "2026-09-09", completedEvents: { plant: "2026-09-09" } }),
      buildPlanting({ id: "open", plantDate: "2026-09-09" }),
    ];
    expect(listCheckableEvents(buildDay(plantings, "2026-09-09").jobs)).toMatchObject([{ id: "open:plant" }]);
  });
});

describe("groupJobs", () => {
  const pea = { varietyId: "pea", plantDate: "2026-09-02", seedGramsPerTray: 200 };

  test("adds up the trays and the seed of each action and variety", () => {
    const plantings = [
      buildPlanting({ ...pea, id: "a", trayCount: 2 }),
      buildPlanting({ id: "b", seedGramsPerTray: 25 }),
      buildPlanting({ ...pea, id: "c", trayCount: 4 }),
    ];
    expect(groupJobs(buildDay(plantings, "2026-09-01").jobs)).toMatchObject([
      { action: "presoak", varietyName: "Pea", trayCount: 6, seedGrams: 1200 },
      { action: "plantAndStack", varietyName: "Radish", trayCount: 1, seedGrams: 25 },
    ]);
  });

  test("leaves done jobs out of the totals while others are open", () => {
    const plantings = [
      buildPlanting({ ...pea, id: "a", trayCount: 2, completedEvents: { presoak: "2026-09-01" } }),
      buildPlanting({ ...pea, id: "b", trayCount: 4 }),
    ];
    expect(groupJobs(buildDay(plantings, "2026-09-01").jobs)).toMatchObject([
      { doneCount: 1, trayCount: 4, seedGrams: 800 },
    ]);
  });
});

describe("buildWorkSheet", () => {
  test("lists an overdue job once: on its day, or on top when it precedes the range", () => {
    const { overdueJobs, days } = buildSheet([buildPlanting()], "2026-09-03", 2, "2026-09-04");
    expect(overdueJobs).toMatchObject([{ date: "2026-09-01" }]);
    expect(days.flatMap((day) => day.jobs)).toMatchObject([{ date: "2026-09-04" }]);
  });

  test("does not repeat ready trays on each day of a week", () => {
    const { days } = buildSheet([buildPlanting({ completedEvents: LIT_EVENTS })], "2026-09-10", 7);
    expect(days.flatMap((day) => day.jobs.map((job) => job.action))).toEqual(["readyToCut", "harvestEnd"]);
  });
});

describe("packing lists", () => {
  const plantings = [
    buildPlanting({ id: "a", allocations: [buildAllocation("Market", 100), buildAllocation("Cafe", 200)] }),
    buildPlanting({ id: "b", allocations: [buildAllocation("Cafe", 50)] }),
  ];

  test.each(["2026-09-09", "2026-09-10"])("adds up each customer's amounts on %s", (date) => {
    expect(buildDay(plantings, date).packingLists).toMatchObject([
      { customerName: "Cafe", deliveryDate: "2026-09-10", lines: [{ grams: 250, isAvailable: true }] },
      { customerName: "Market", lines: [{ grams: 100 }] },
    ]);
  });

  test("keeps the list after the trays are harvested", () => {
    const planting = { ...plantings[1]!, harvests: [buildHarvest("2026-09-09")] };
    expect(buildDay([planting], "2026-09-10").packingLists).toMatchObject([
      { lines: [{ isAvailable: true }] },
    ]);
  });

  test("counts whole trays instead of their weight", () => {
    const planting = buildPlanting({ allocations: [{ ...buildAllocation("Cafe", 600), trayCount: 2 }] });
    expect(buildDay([planting], "2026-09-10").packingLists[0]?.lines).toMatchObject([
      { grams: 0, trayCount: 2 },
    ]);
  });

  test.each<[string, Partial<Planting>]>([
    ["lost", { losses: [{ id: "loss", date: "2026-09-05", trayCount: 1, reason: "mold" }] }],
    ["delayed", { eventOffsetDays: { harvestStart: 2 } }],
  ])("marks the line of a %s planting as unavailable", (_description, overrides) => {
    const { packingLists } = buildDay([{ ...plantings[1]!, ...overrides }], "2026-09-10");
    expect(packingLists).toMatchObject([{ lines: [{ isAvailable: false }] }]);
  });
});
