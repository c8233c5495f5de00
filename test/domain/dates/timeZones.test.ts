import { runInTimeZone } from "@/test/support/runInTimeZone";

describe.each([
  ["America/Los_Angeles", "2026-09-01"],
  // Daylight saving starts at midnight here, so one day has no 00:00.
  ["America/Santiago", "2026-09-01"],
  ["Asia/Kathmandu", "2026-09-02"],
  ["Pacific/Auckland", "2026-09-02"],
])("in %s", (timeZone, expectedDate) => {
  let results;
  beforeAll(() => {
    results = runInTimeZone(timeZone, require.resolve("./printLocalDates.ts"));
  });

  test("takes the local day on both sides of UTC midnight", () => {
    expect([results.dateAtUtcEvening, results.dateAtUtcMidnight]).toEqual([expectedDate, expectedDate]);
  });

  test("keeps the first and last minutes of every day on that day", () => {
    expect(results.shiftedDates).toEqual([]);
  });

  test("counts whole days through a leap year", () => {
    expect(results.lastDate).toBe("2029-01-01");
  });

  test("keeps a clock time across daylight saving", () => {
    expect(results.reminderHours).toEqual([18]);
  });
});
