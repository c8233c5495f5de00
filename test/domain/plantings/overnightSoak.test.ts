import { summarizeToday } from "@/domain/calendar/todaySummary";
import { getHeadline, listTimelineEntries } from "@/domain/plantings/overview";
import { startPresoak } from "@/domain/plantings/presoak";
import { getStage } from "@/domain/plantings/status";
import { indexPlantings } from "@/domain/workSheet/workIndex";
import { buildWorkSheet } from "@/domain/workSheet/workSheet";
import { buildPlanting } from "@/test/support/builders";

const START_DATE = "2026-09-01";
const DRAIN_DATE = "2026-09-02";
const planting = startPresoak(buildPlanting({ timings: { presoakHours: 12 } }), new Date(2026, 8, 1, 21, 30));
const index = indexPlantings([planting]);

test("keeps the planting date on the day that the soak starts", () => {
  expect(planting.plantDate).toBe(START_DATE);
});

test("the headline counts to the drain date", () => {
  expect([START_DATE, DRAIN_DATE].map((today) => getHeadline(planting, today))).toEqual([
    { type: "plantIn", dayCount: 1 },
    { type: "plantToday" },
  ]);
});

test("the stage is presoak until the drain date ends", () => {
  expect([DRAIN_DATE, "2026-09-03"].map((today) => getStage(planting, today))).toEqual(["presoak", "stack"]);
});

test("no timeline entry is late on the drain date", () => {
  expect(listTimelineEntries(planting, DRAIN_DATE).filter((entry) => entry.isLate)).toEqual([]);
});

test("the plant job is due on the drain date", () => {
  expect(buildWorkSheet(index, { startDate: DRAIN_DATE, dayCount: 1 }, DRAIN_DATE)).toMatchObject({
    overdueJobs: [],
    days: [{ jobs: [{ action: "plantAndStack" }] }],
  });
});

test("a week lists the plant job once", () => {
  const { days } = buildWorkSheet(index, { startDate: START_DATE, dayCount: 7 }, DRAIN_DATE);
  expect(days.flatMap((day) => day.jobs).filter((job) => job.action === "plantAndStack")).toHaveLength(1);
});

test.each([
  [DRAIN_DATE, { openJobCount: 1, overdueJobCount: 0, growingTrayCount: 0 }],
  ["2026-09-03", { openJobCount: 0, overdueJobCount: 1, growingTrayCount: 1 }],
])("the summary on %s is %j", (today, expectedCounts) => {
  expect(summarizeToday(index, today)).toMatchObject(expectedCounts);
});
