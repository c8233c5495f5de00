import { listDates, toLocalDate, toLocalInstant } from "../../../domain/dates/localDate";

// 2028 has a leap day and both daylight saving changes.
const dates = listDates("2027-12-31", 368);
const listShiftedDates = (time: string) =>
  dates.filter((date) => toLocalDate(toLocalInstant(date, time)) !== date);

console.log(
  JSON.stringify({
    lastDate: dates.at(-1),
    dateAtUtcEvening: toLocalDate(new Date("2026-09-01T20:00:00Z")),
    dateAtUtcMidnight: toLocalDate(new Date("2026-09-02T00:30:00Z")),
    shiftedDates: [...listShiftedDates("00:00"), ...listShiftedDates("23:45")],
    reminderHours: [...new Set(dates.map((date) => toLocalInstant(date, "18:00").getHours()))],
  }),
);
