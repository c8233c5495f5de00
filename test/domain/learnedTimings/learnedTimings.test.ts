import { addDays } from "@/domain/dates/localDate";
import { listRecentDaysToHarvest, suggestTimings } from "@/domain/learnedTimings/learnedTimings";
import { pickTimings } from "@/domain/varieties/variety";
import { buildPlanting } from "@/test/support/builders";

const TODAY = "2026-09-01";
const TIMINGS = pickTimings(buildPlanting().varietySnapshot);

function buildHarvestedPlanting(ageDays: number, daysToHarvest: number) {
  const date = addDays(TODAY, -ageDays);
  return buildPlanting({
    plantDate: addDays(date, -daysToHarvest),
    harvests: [{ id: "harvest-1", date, trayCount: 1, isSecondCut: false }],
  });
}

describe("listRecentDaysToHarvest", () => {
  test("takes the five latest harvests", () => {
    const plantings = [6, 1, 5, 2, 4, 3].map((ageDays) => buildHarvestedPlanting(ageDays, 10 + ageDays));

    expect(listRecentDaysToHarvest(plantings, TODAY)).toEqual([11, 12, 13, 14, 15]);
  });

  test("skips harvests older than 120 days", () => {
    expect(
      listRecentDaysToHarvest([buildHarvestedPlanting(120, 9), buildHarvestedPlanting(121, 10)], TODAY),
    ).toEqual([9]);
  });

  test("skips uncut plantings and durations outside 1 to 60 days", () => {
    expect(
      listRecentDaysToHarvest(
        [buildPlanting(), buildHarvestedPlanting(1, 0), buildHarvestedPlanting(1, 61)],
        TODAY,
      ),
    ).toEqual([]);
  });
});

describe("suggestTimings", () => {
  test("moves the harvest window to the median, ignoring an outlier", () => {
    expect(suggestTimings([11, 10, 30, 11, 8], TIMINGS)).toEqual({
      sampleCount: 5,
      timings: { ...TIMINGS, harvestMinDays: 11, harvestMaxDays: 15 },
    });
  });

  test.each([[[]], [[11, 11]], [[8, 11, 11]], [[6, 7, 10, 11]], [[7, 8, 8, 8, 12]]])(
    "suggests nothing for %j",
    (daysToHarvest) => {
      expect(suggestTimings(daysToHarvest, TIMINGS)).toBeUndefined();
    },
  );

  test("shortens the blackout to end by an earlier harvest", () => {
    expect(suggestTimings([4, 4, 4], TIMINGS)?.timings).toMatchObject({
      stackDays: 3,
      blackoutDays: 1,
      harvestMinDays: 4,
    });
  });

  test("keeps a crop that is grown dark covered until a later harvest", () => {
    expect(suggestTimings([10, 10, 10], { ...TIMINGS, blackoutDays: 5 })?.timings.blackoutDays).toBe(7);
  });

  test("limits harvestMaxDays to 60", () => {
    expect(suggestTimings([59, 59, 59], TIMINGS)?.timings.harvestMaxDays).toBe(60);
  });
});
