import {
  addHarvest,
  addLoss,
  getHarvestedOn,
  getYieldGrams,
  getYieldGramsPerTray,
  reopenPlanting,
} from "@/domain/plantings/harvests";
import { startPresoak } from "@/domain/plantings/presoak";
import { checkEvent } from "@/domain/plantings/scheduleEdits";
import { getStage, getStatus, isOverdue } from "@/domain/plantings/status";
import { buildPlanting, TEST_NOW } from "@/test/support/builders";

const buildCut = (overrides) => ({
  id: "cut",
  date: "2026-09-09",
  trayCount: 1,
  isSecondCut: false,
  ...overrides,
});
const LOSS = { id: "loss", date: "2026-09-05", trayCount: 1, reason: "mold" };

test.each([
  ["2026-08-31", "planned", "planned"],
  ["2026-09-01", "growing", "planned"],
  ["2026-09-02", "growing", "stack"],
  ["2026-09-04", "growing", "blackout"],
  ["2026-09-06", "growing", "light"],
  ["2026-09-09", "harvestReady", "harvest"],
  ["2026-10-01", "harvestReady", "harvest"],
])("on %s the status is %s and the stage is %s", (today, status, stage) => {
  expect([getStatus(buildPlanting(), today), getStage(buildPlanting(), today)]).toEqual([status, stage]);
});

test("the stage on the planting date is stack once the plant event is checked", () => {
  expect(getStage(checkEvent(buildPlanting(), "plant", "2026-09-01"), "2026-09-01")).toBe("stack");
});

test("is overdue from the day after the harvest window", () => {
  expect(["2026-09-13", "2026-09-14"].map((today) => isOverdue(buildPlanting(), today))).toEqual([
    false,
    true,
  ]);
});

describe("after a same-day presoak", () => {
  const soaking = startPresoak(buildPlanting({ timings: { presoakHours: 8 } }), TEST_NOW);

  test("stays presoaking until the plant day ends", () => {
    expect(["2026-09-01", "2026-09-02"].map((today) => getStatus(soaking, today))).toEqual([
      "presoaking",
      "growing",
    ]);
  });

  test("is growing once the plant event is checked", () => {
    expect(getStatus(checkEvent(soaking, "plant", "2026-09-01"), "2026-09-01")).toBe("growing");
  });
});

test("is discarded when every tray is lost", () => {
  expect(getStatus(addLoss(buildPlanting(), LOSS), "2026-09-05")).toBe("discarded");
});

test("is harvested when one tray is lost and the other is cut", () => {
  const planting = addHarvest(addLoss(buildPlanting({ trayCount: 2 }), LOSS), buildCut());
  expect([getStatus(planting, "2026-09-09"), getHarvestedOn(planting)]).toEqual(["harvested", "2026-09-09"]);
});

test("reopening removes only the entry that finished the planting", () => {
  const planting = addHarvest(addLoss(buildPlanting({ trayCount: 2 }), LOSS), buildCut());
  expect(reopenPlanting(planting)).toMatchObject({ harvests: [], losses: [LOSS] });
});

test("refuses to cut more trays than remain", () => {
  expect(() => addHarvest(buildPlanting(), buildCut({ trayCount: 2 }))).toThrow(
    "trayCount must be at most 1",
  );
});

describe("with a weighed, an unweighed and a second cut", () => {
  const harvests = [
    buildCut({ trayCount: 2, grams: 600 }),
    buildCut(),
    buildCut({ grams: 90, isSecondCut: true }),
  ];
  const planting = buildPlanting({ trayCount: 3, harvests });

  test("the total yield counts every weight", () => {
    expect(getYieldGrams(planting)).toBe(690);
  });

  test("the yield per tray counts only the weighed first cut", () => {
    expect(getYieldGramsPerTray(planting)).toBe(300);
  });
});
