import * as fc from "fast-check";

import { addDays } from "@/domain/dates/localDate";
import { addLoss } from "@/domain/plantings/harvests";
import { canStartPresoak, startPresoak } from "@/domain/plantings/presoak";
import { getSchedule, listOverdueEvents } from "@/domain/plantings/schedule";
import {
  canShiftOpenEvents,
  checkEvent,
  checkPastEvents,
  recordPlantedToday,
  shiftOpenEvents,
  uncheckEvent,
} from "@/domain/plantings/scheduleEdits";
import { timingsArbitrary } from "@/test/support/arbitraries";
import { buildPlanting } from "@/test/support/builders";

const getDatesByAction = (planting) =>
  Object.fromEntries(getSchedule(planting).events.map((event) => [event.action, event.date]));
const listActions = (timings) => Object.keys(getDatesByAction(buildPlanting({ timings })));

test("dates each event by the schedule formula", () => {
  expect(getDatesByAction(buildPlanting({ timings: { presoakHours: 8 } }))).toEqual({
    presoak: "2026-08-31",
    plantAndStack: "2026-09-01",
    unstack: "2026-09-04",
    lightsOn: "2026-09-06",
    harvestStart: "2026-09-09",
    harvestEnd: "2026-09-13",
  });
});

test.each([
  ["no stack", { stackDays: 0 }, ["plantAndCover", "lightsOn", "harvestStart", "harvestEnd"]],
  ["no blackout", { blackoutDays: 0 }, ["plantAndStack", "unstackAndLight", "harvestStart", "harvestEnd"]],
  ["no cover", { stackDays: 0, blackoutDays: 0 }, ["plantUnderLight", "harvestStart", "harvestEnd"]],
  ["dark until harvest", { blackoutDays: 5 }, ["plantAndStack", "unstack", "harvestStart", "harvestEnd"]],
  ["a one-day window", { harvestMaxDays: 8 }, ["plantAndStack", "unstack", "lightsOn", "harvestStart"]],
])("omits the steps with nothing to do for %s", (_name, timings, expectedActions) => {
  expect(listActions(timings)).toEqual(expectedActions);
});

test("keeps a done event's date when the planting date changes", () => {
  const planting = { ...checkEvent(buildPlanting(), "unstack", "2026-09-04"), plantDate: "2026-09-02" };
  expect(getDatesByAction(planting)).toMatchObject({ unstack: "2026-09-04", lightsOn: "2026-09-07" });
});

test("never dates an open event before a done one that precedes it", () => {
  const planting = { ...checkEvent(buildPlanting(), "unstack", "2026-09-04"), plantDate: "2026-08-28" };
  expect(getDatesByAction(planting).lightsOn).toBe("2026-09-04");
});

test("hides the open events of a discarded planting", () => {
  const planted = checkEvent(buildPlanting(), "plant", "2026-09-01");
  const discarded = addLoss(planted, { id: "loss", date: "2026-09-03", trayCount: 1, reason: "mold" });
  expect(getDatesByAction(discarded)).toEqual({ plantAndStack: "2026-09-01" });
});

describe("overdue events", () => {
  const listOverdueTypes = (planting, today) => listOverdueEvents(planting, today).map((event) => event.type);
  const litPlanting = checkEvent(buildPlanting(), "lightsOn", "2026-09-06");

  test("include each unchecked past step", () => {
    expect(listOverdueTypes(buildPlanting(), "2026-09-05")).toEqual(["plant", "unstack"]);
  });

  test("exclude steps before a checked one, and an open harvest window", () => {
    expect(listOverdueTypes(litPlanting, "2026-09-13")).toEqual([]);
  });

  test("include one harvest event after the window", () => {
    expect(listOverdueTypes(litPlanting, "2026-09-14")).toEqual(["harvestEnd"]);
  });
});

describe("shiftOpenEvents", () => {
  const unstacked = checkPastEvents(buildPlanting(), "2026-09-05");

  test("moves only the open events", () => {
    expect(getDatesByAction(shiftOpenEvents(unstacked, 1))).toEqual({
      plantAndStack: "2026-09-01",
      unstack: "2026-09-04",
      lightsOn: "2026-09-07",
      harvestStart: "2026-09-10",
      harvestEnd: "2026-09-14",
    });
  });

  test("stops an event at the step that precedes it", () => {
    expect(getDatesByAction(shiftOpenEvents(unstacked, -3))).toMatchObject({
      lightsOn: "2026-09-04",
      harvestStart: "2026-09-06",
    });
  });

  test("is unavailable once the harvest cannot move earlier", () => {
    expect(canShiftOpenEvents(shiftOpenEvents(unstacked, -5), -1)).toBe(false);
  });
});

describe("a presoak", () => {
  const buildPresoakPlanting = (presoakHours) =>
    buildPlanting({ plantDate: "2026-09-04", timings: { presoakHours } });

  test.each([
    [12, "2026-09-01"],
    [13, "2026-09-02"],
  ])("of %d hours that starts on 2026-09-01 moves the planting date to %s", (presoakHours, expectedDate) => {
    expect(startPresoak(buildPresoakPlanting(presoakHours), new Date(2026, 8, 1, 23, 45)).plantDate).toBe(
      expectedDate,
    );
  });

  test("moves no date when its event is checked", () => {
    expect(checkEvent(buildPresoakPlanting(8), "presoak", "2026-09-03")).toMatchObject({
      plantDate: "2026-09-04",
      presoakStartedAt: "2026-09-03",
    });
  });

  test("is forgotten when its event is unchecked", () => {
    const soaking = checkEvent(buildPresoakPlanting(8), "presoak", "2026-09-03");
    expect(uncheckEvent(soaking, "presoak").presoakStartedAt).toBeUndefined();
  });

  test("cannot start after the plant event is done", () => {
    expect(canStartPresoak(checkEvent(buildPresoakPlanting(8), "plant", "2026-09-04"))).toBe(false);
  });
});

test("planting late moves the remaining schedule", () => {
  expect(getDatesByAction(recordPlantedToday(buildPlanting(), "2026-09-03"))).toMatchObject({
    plantAndStack: "2026-09-03",
    harvestStart: "2026-09-11",
  });
});

test("events stay in date order after any sequence of edits", () => {
  const typeArbitrary = fc.constantFrom("presoak", "plant", "unstack", "lightsOn");
  const dayCountArbitrary = fc.integer({ min: -9, max: 9 });
  const editArbitrary = fc.oneof(
    typeArbitrary.map((type) => (planting) => checkEvent(planting, type, "2026-09-01")),
    typeArbitrary.map((type) => (planting) => uncheckEvent(planting, type)),
    dayCountArbitrary.map((dayCount) => (planting) => shiftOpenEvents(planting, dayCount)),
    dayCountArbitrary.map((dayCount) => (planting) => ({
      ...planting,
      plantDate: addDays(planting.plantDate, dayCount),
    })),
  );
  fc.assert(
    fc.property(timingsArbitrary, fc.array(editArbitrary), (timings, edits) => {
      const planting = edits.reduce((edited, edit) => edit(edited), buildPlanting({ timings }));
      const dates = getSchedule(planting).events.map((event) => event.date);
      expect(dates).toEqual([...dates].sort());
    }),
    { numRuns: 1000 },
  );
});
