import { createScenario } from "@/dev/scenarios/writeScenario";
import { countDaysBetween, listDates, toLocalDate, toLocalInstant } from "@/domain/dates/localDate";
import { buildNotificationPlan } from "@/domain/notifications/notificationPlan";
import { isFinished } from "@/domain/plantings/harvests";
import { startPresoak } from "@/domain/plantings/presoak";
import { checkEvent } from "@/domain/plantings/scheduleEdits";
import { createDefaultSettings } from "@/domain/settings/settings";
import { buildPlanting, TEST_NOW } from "@/test/support/builders";
import { runInTimeZone } from "@/test/support/runInTimeZone";

const DEFAULT_SETTINGS = createDefaultSettings({ theme: "light", weightUnit: "g", firstWeekday: 0 });
const VARIETIES_BY_ID = new Map([["radish", { tips: ["Water from below."] }]]);

function buildPlan(openPlantings, { now = TEST_NOW, ...settings } = {}) {
  return buildNotificationPlan({
    openPlantings,
    varietiesById: VARIETIES_BY_ID,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    now,
  });
}

function listNotificationsOfKind(kind, plantings, options) {
  return buildPlan(plantings, options).upcoming.filter(({ content }) => content.kind === kind);
}

function listFireTimes(kind, plantings, options) {
  return listNotificationsOfKind(kind, plantings, options).map(({ fireAt }) => new Date(fireAt));
}

function buildSoakedPlanting(overrides) {
  return buildPlanting({ plantDate: "2026-09-02", timings: { presoakHours: 8 }, ...overrides });
}

function buildSavedPlanting(savedTime, overrides) {
  const createdAt = toLocalInstant("2026-09-01", savedTime).toISOString();
  return buildPlanting({ id: savedTime, createdAt, ...overrides });
}

describe("digest", () => {
  test("fires at digestTime on each day that has an event", () => {
    expect(listFireTimes("digest", [buildPlanting()], { digestTime: "06:30" })).toEqual(
      ["2026-09-04", "2026-09-06", "2026-09-09", "2026-09-13"].map((date) => toLocalInstant(date, "06:30")),
    );
  });

  test("skips a done event", () => {
    const planting = buildPlanting({ completedEvents: { plant: "2026-09-01", unstack: "2026-09-04" } });
    expect(listFireTimes("digest", [planting])[0]).toEqual(toLocalInstant("2026-09-06", "07:00"));
  });

  test("mentions overdue jobs from the day after the first unchecked one", () => {
    const planting = buildPlanting({ completedEvents: { plant: "2026-09-01" } });
    const digests = listNotificationsOfKind("digest", [planting]);
    expect(digests.map(({ content }) => content.hasOverdueJobs)).toEqual([false, true, true, true]);
  });
});

describe("drain reminder", () => {
  function buildSoakingPlanting(startTime, overrides) {
    return startPresoak(buildSoakedPlanting(overrides), toLocalInstant("2026-09-01", startTime));
  }

  test.each([
    ["09:00", "2026-09-01", "17:00"],
    ["14:00", "2026-09-02", "07:00"],
    ["19:00", "2026-09-02", "07:00"],
    ["23:30", "2026-09-02", "07:30"],
  ])("for an 8-hour presoak from %s fires on %s at %s", (startTime, date, time) => {
    expect(listFireTimes("drainReminder", [buildSoakingPlanting(startTime)])).toEqual([
      toLocalInstant(date, time),
    ]);
  });

  test("merges the presoaks that end in one night", () => {
    const plantings = [
      buildSoakingPlanting("18:00", { id: "a" }),
      buildSoakingPlanting("19:00", { id: "b" }),
    ];
    expect(listNotificationsOfKind("drainReminder", plantings)).toHaveLength(1);
  });

  test("is dropped once the plant event is checked", () => {
    const planting = checkEvent(buildSoakingPlanting("09:00"), "plant", "2026-09-01");
    expect(listFireTimes("drainReminder", [planting])).toEqual([]);
  });

  test("is dropped when the planting moves to a later day", () => {
    const planting = { ...buildSoakingPlanting("09:00"), plantDate: "2026-09-05" };
    expect(listFireTimes("drainReminder", [planting])).toEqual([]);
  });

  test("is dropped when notifyPresoak is off", () => {
    expect(listFireTimes("drainReminder", [buildSoakingPlanting("09:00")], { notifyPresoak: false })).toEqual(
      [],
    );
  });
});

describe("presoak reminder", () => {
  test("merges the plantings of one evening", () => {
    const plantings = [buildSoakedPlanting({ id: "a" }), buildSoakedPlanting({ id: "b" })];
    expect(listNotificationsOfKind("presoakReminder", plantings)).toMatchObject([
      {
        fireAt: toLocalInstant("2026-09-01", "18:00").toISOString(),
        target: { date: "2026-09-01", plantingIds: ["a", "b"] },
      },
    ]);
  });

  test("is dropped once the presoak is checked", () => {
    const planting = buildSoakedPlanting({ completedEvents: { presoak: "2026-09-01" } });
    expect(listNotificationsOfKind("presoakReminder", [planting])).toEqual([]);
  });

  test("is due, not upcoming, within the minimum lead time", () => {
    const now = new Date(2026, 8, 1, 17, 59, 58);
    const { upcoming, dueIds } = buildPlan([buildSoakedPlanting()], { now });
    expect(dueIds).toEqual([expect.stringContaining("presoakReminder")]);
    expect(upcoming.map(({ id }) => id)).not.toContain(dueIds[0]);
  });
});

test("the harvest notice fires at 08:00 on the day before harvestStart", () => {
  expect(listFireTimes("harvestSoon", [buildPlanting()])).toEqual([toLocalInstant("2026-09-08", "08:00")]);
});

describe("tip", () => {
  test("fires one hour after the save", () => {
    expect(listFireTimes("tip", [buildSavedPlanting("08:45")])).toEqual([
      toLocalInstant("2026-09-01", "09:45"),
    ]);
  });

  test("is planned once for a series, and targets its first planting", () => {
    const series = [
      buildSavedPlanting("09:00", { id: "second", plantDate: "2026-09-08" }),
      buildSavedPlanting("09:00", { id: "first" }),
    ];
    expect(listNotificationsOfKind("tip", series)).toMatchObject([{ target: { plantingIds: ["first"] } }]);
  });

  test("is limited to three pending", () => {
    const plantings = ["08:10", "08:20", "08:30", "08:40"].map((time) => buildSavedPlanting(time));
    expect(listNotificationsOfKind("tip", plantings)).toHaveLength(3);
  });

  test.each([
    ["a save more than an hour ago", buildSavedPlanting("07:59")],
    ["a createdAt in the future", buildSavedPlanting("12:00")],
    ["imported history", buildSavedPlanting("09:00", { plantDate: "2026-03-01" })],
    ["a variety without tips", buildSavedPlanting("09:00", { varietyId: "broccoli" })],
  ])("is not planned for %s", (_name, planting) => {
    expect(listNotificationsOfKind("tip", [planting])).toEqual([]);
  });
});

test.each([
  ["notifyDigest", "digest"],
  ["notifyPresoak", "presoakReminder"],
  ["notifyHarvest", "harvestSoon"],
  ["notifyTips", "tip"],
])("%s false removes only the kind %s", (settingName, kind) => {
  const plantings = [buildSoakedPlanting({ createdAt: TEST_NOW.toISOString() })];
  const { upcoming } = buildPlan(plantings, { [settingName]: false });
  const kinds = new Set(upcoming.map(({ content }) => content.kind));
  expect([kinds.size, kinds.has(kind)]).toEqual([3, false]);
});

describe("on a farm with work every day", () => {
  const farmPlantings = createScenario("farm", "2026-09-01").records.plantings.filter(
    (planting) => !planting.deleted && !isFinished(planting),
  );
  const dailyPlantings = listDates("2026-08-20", 60).map((plantDate) =>
    buildSoakedPlanting({ id: plantDate, plantDate }),
  );
  const savedPlantings = ["08:10", "08:20", "08:30"].map((time) => buildSavedPlanting(time));
  const { upcoming } = buildPlan([...farmPlantings, ...dailyPlantings, ...savedPlantings]);

  test("keeps the nearest 60 in order", () => {
    const fireAts = upcoming.map(({ fireAt }) => fireAt);
    expect(fireAts).toHaveLength(60);
    expect(fireAts).toEqual([...fireAts].sort());
  });

  test("reaches at least 18 days ahead", () => {
    const lastDate = toLocalDate(new Date(upcoming.at(-1).fireAt));
    expect(countDaysBetween("2026-09-01", lastDate)).toBeGreaterThanOrEqual(18);
  });

  test("asks to open the app in the last notification only", () => {
    expect(upcoming.filter(({ asksToOpenApp }) => asksToOpenApp)).toEqual([upcoming.at(-1)]);
  });
});

test("a complete plan does not ask to open the app", () => {
  expect(buildPlan([buildPlanting()]).upcoming.filter(({ asksToOpenApp }) => asksToOpenApp)).toEqual([]);
});

test.each(["America/New_York", "Europe/Berlin"])(
  "keeps local times across both daylight saving changes in %s",
  (timeZone) => {
    const expected = {
      utcOffsetCount: 2,
      localTimes: ["digest 07:00", "harvestSoon 08:00", "presoakReminder 18:00"],
    };
    expect(runInTimeZone(timeZone, require.resolve("./printReminderTimes.ts"))).toEqual([expected, expected]);
  },
);
