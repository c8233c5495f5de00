import { buildAgenda } from "@/domain/calendar/agenda";
import { listAgendaItems } from "@/domain/calendar/agendaItems";
import { buildCalendarGrid } from "@/domain/calendar/calendarGrid";
import { summarizeToday } from "@/domain/calendar/todaySummary";
import type { Planting } from "@/domain/plantings/planting";
import { checkPastEvents } from "@/domain/plantings/scheduleEdits";
import { indexPlantings } from "@/domain/workSheet/workIndex";
import { buildPlanting } from "@/test/support/builders";

function buildPlantings(count: number) {
  return Array.from({ length: count }, (_, index) => buildPlanting({ id: `planting-${index}` }));
}

function listItems(plantings: Planting[], today: string, expandedKeys: string[] = []) {
  return listAgendaItems(buildAgenda(indexPlantings(plantings), today, today), {
    today,
    expandedKeys: new Set(expandedKeys),
    layout: "calendar",
    wateredTrayCount: 0,
  });
}

function listKinds(section: string, ...parameters: Parameters<typeof listItems>) {
  return listItems(...parameters)
    .filter((item) => item.key.startsWith(section))
    .map((item) => item.kind);
}

describe("buildAgenda", () => {
  test("follows the selected day with the days that have entries", () => {
    const { days } = buildAgenda(indexPlantings([buildPlanting()]), "2026-09-02", "2026-09-01");
    expect(days.map((day) => day.date.slice(5))).toEqual(["09-02", "09-04", "09-06", "09-09", "09-13"]);
  });

  test("shows the next job when it is months away", () => {
    const index = indexPlantings([buildPlanting({ plantDate: "2027-03-01" })]);
    expect(buildAgenda(index, "2026-09-01", "2026-09-01").days[1]?.date).toBe("2027-03-01");
  });

  test.each([
    ["2026-09-13", []],
    ["2026-09-14", ["harvestEnd"]],
  ])("on %s an uncut tray has the overdue jobs %j", (today, expectedActions) => {
    const index = indexPlantings([checkPastEvents(buildPlanting(), today)]);
    expect(buildAgenda(index, today, today).overdueJobs.map((job) => job.action)).toEqual(expectedActions);
  });
});

describe("listAgendaItems", () => {
  test("keeps plain rows for 5 jobs and groups 6", () => {
    expect(listKinds("2026-09-01", buildPlantings(5), "2026-09-01")).toEqual([
      "heading",
      ...Array(5).fill("job"),
    ]);
    expect(listKinds("2026-09-01", buildPlantings(6), "2026-09-01")).toEqual(["heading", "group"]);
  });

  test("puts an overdue job first", () => {
    expect(listItems([buildPlanting()], "2026-09-02").slice(0, 3)).toMatchObject([
      { kind: "heading", date: null },
      { kind: "job", job: { date: "2026-09-01" } },
      { kind: "heading", date: "2026-09-02" },
    ]);
  });

  test("collapses a week of overdue jobs into one row that expands into groups", () => {
    const plantings = buildPlantings(30);
    expect(listKinds("overdue", plantings, "2026-09-08")).toEqual(["overdueToggle"]);
    expect(listKinds("overdue", plantings, "2026-09-08", ["overdue:toggle"])).toEqual([
      "overdueToggle",
      "heading",
      "group",
      "group",
      "group",
    ]);
  });

  test("lists every overdue job when all belong to one planting", () => {
    expect(listKinds("overdue", [buildPlanting()], "2026-09-14")).toEqual([
      "heading",
      ...Array(4).fill("job"),
    ]);
  });

  test("marks germination once for each variety", () => {
    const markers = listItems(buildPlantings(2), "2026-09-01").filter((item) => item.kind === "germination");
    expect(markers).toMatchObject([{ varietyNames: ["Radish"] }]);
  });

  test("gives every item a distinct key", () => {
    const keys = listItems(buildPlantings(2), "2026-09-10", ["overdue:toggle"]).map((item) => item.key);
    expect(new Set(keys).size).toBe(keys.length);
  });
});

test("the grid marks a past day only while its job is open", () => {
  const index = indexPlantings([buildPlanting({ completedEvents: { plant: "2026-09-01" } })]);
  const days = buildCalendarGrid(index, { startDate: "2026-09-01", dayCount: 30 }, 0, "2026-09-06").flat();
  expect(days.filter((day) => day?.hasOverdueJob)).toMatchObject([{ date: "2026-09-04" }]);
});

test("the summary counts today's jobs and the trays of each status", () => {
  const today = "2026-09-09";
  const plantings = [
    checkPastEvents(buildPlanting({ id: "ready", trayCount: 4 }), today),
    buildPlanting({ id: "sown", plantDate: today, trayCount: 3, completedEvents: { plant: today } }),
    buildPlanting({ id: "planned", plantDate: "2026-09-20", trayCount: 2 }),
  ];
  expect(summarizeToday(indexPlantings(plantings), today)).toEqual({
    openJobCount: 1,
    doneJobCount: 1,
    overdueJobCount: 0,
    plannedTrayCount: 2,
    growingTrayCount: 3,
    readyTrayCount: 4,
    featuredVarietyId: "radish",
  });
});
