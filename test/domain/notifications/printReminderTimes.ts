import { toLocalInstant } from "@/domain/dates/localDate";
import { buildNotificationPlan } from "@/domain/notifications/notificationPlan";
import { createDefaultSettings } from "@/domain/settings/settings";
import { buildPlanting } from "@/test/support/builders";

function summarizePlan(today: string, plantDates: string[]) {
  const { upcoming } = buildNotificationPlan({
    openPlantings: plantDates.map((plantDate) =>
      buildPlanting({ id: plantDate, plantDate, timings: { presoakHours: 8 } }),
    ),
    varietiesById: new Map(),
    settings: createDefaultSettings({ theme: "light", weightUnit: "g", firstWeekday: 0 }),
    now: toLocalInstant(today, "09:00"),
  });
  const localTimes = upcoming.map(
    ({ content, fireAt }) => `${content.kind} ${new Date(fireAt).toTimeString().slice(0, 5)}`,
  );
  return {
    utcOffsetCount: new Set(upcoming.map(({ fireAt }) => new Date(fireAt).getTimezoneOffset())).size,
    localTimes: [...new Set(localTimes)].sort(),
  };
}

// The later plantings soak on the days of the change in New York and in Berlin.
console.log(
  JSON.stringify([
    summarizePlan("2026-10-10", ["2026-10-12", "2026-10-26", "2026-11-02"]),
    summarizePlan("2027-03-01", ["2027-03-03", "2027-03-15", "2027-03-29"]),
  ]),
);
