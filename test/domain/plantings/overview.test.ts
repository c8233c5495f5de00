import { getHeadline, getMainAction, listTimelineEntries } from "@/domain/plantings/overview";
import { buildPlanting } from "@/test/support/builders";

test.each([
  ["2026-08-30", { type: "plantIn", dayCount: 2 }],
  ["2026-09-01", { type: "plantToday" }],
  ["2026-09-07", { type: "readyIn", dayCount: 2 }],
  ["2026-09-09", { type: "cutBy", date: "2026-09-13" }],
  ["2026-09-13", { type: "lastDay" }],
  ["2026-09-16", { type: "overdue", dayCount: 3 }],
])("the headline on %s is %j", (today, expectedHeadline) => {
  expect(getHeadline(buildPlanting(), today)).toEqual(expectedHeadline);
});

test.each([
  ["pea", "2026-08-30", "startPresoak"],
  ["radish", "2026-09-01", "markPlanted"],
  ["pea", "2026-09-02", "markPlanted"],
  ["pea", "2026-09-10", "markHarvested"],
])("the main action of unchecked %s on %s is %s", (varietyId, today, expectedType) => {
  expect(getMainAction(buildPlanting({ varietyId }), today).type).toBe(expectedType);
});

test("the main action is not a harvest before the planting date", () => {
  const planting = buildPlanting({ completedEvents: { plant: "2026-09-01" } });
  expect(getMainAction(planting, "2026-08-30").type).toBe("plantAgain");
});

test("the germination marker is in date order", () => {
  const entries = listTimelineEntries(buildPlanting({ timings: { germinationDays: 4 } }), "2026-09-01");
  expect(entries.map((entry) => entry.event?.type ?? entry.type)).toEqual([
    "plant",
    "unstack",
    "germination",
    "lightsOn",
    "harvestStart",
    "harvestEnd",
  ]);
});
