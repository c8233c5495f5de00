import * as fc from "fast-check";

import { addDays } from "@/domain/dates/localDate";
import { countDaysOutsideWindow } from "@/domain/insights/harvestTiming";
import { INSIGHT_PERIODS, type InsightPeriod } from "@/domain/insights/period";
import { sumBy } from "@/domain/numbers/arithmetic";
import type { Planting } from "@/domain/plantings/planting";
import type { Purchase } from "@/domain/seeds/seedSource";
import type { Settings } from "@/domain/settings/settings";
import {
  selectHasOutcomes,
  selectOutcomeSummary,
  selectVarietyInsights,
  selectVarietyInsightsList,
  selectVarietyOutcomeSummary,
} from "@/store/insights/insightSelectors";
import { checkEvents } from "@/store/plantings/editPlantings";
import { buildPlanting } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";
import { buildHarvest, buildLoss } from "@/test/support/outcomeBuilders";
import { buildPurchase, buildSeedSource, buildSowing } from "@/test/support/seedBuilders";

// Today is Tuesday 2026-09-01. With weeks from Monday, the last 8 weeks are 07-13 to 09-06.
async function createStore(
  plantings: Planting[],
  purchases: Purchase[] = [],
  settings: Partial<Settings> = {},
) {
  const records = { plantings, seedSources: [buildSeedSource({ purchases })] };
  return (await createTestStore({ records, settings: { firstWeekday: 1, ...settings } })).store;
}

async function getSummary(plantings: Planting[], period: InsightPeriod = "eightWeeks") {
  return selectOutcomeSummary((await createStore(plantings)).getState(), period);
}

async function getRadishInsights(...storeArguments: Parameters<typeof createStore>) {
  return selectVarietyInsights((await createStore(...storeArguments)).getState(), "eightWeeks", "radish")!;
}

/** Radish at 100 g of seed a tray, with as many trays as `outcomes` account for. */
function buildFinishedPlanting(plantDate: string, outcomes: Partial<Planting>, purchaseId?: string) {
  const firstCuts = outcomes.harvests?.filter((harvest) => !harvest.isSecondCut) ?? [];
  const trayCount = sumBy([...firstCuts, ...(outcomes.losses ?? [])], (outcome) => outcome.trayCount);
  return buildSowing(plantDate, trayCount, purchaseId, outcomes);
}

describe("without harvests", () => {
  test("a growing or deleted planting gives no figures", async () => {
    const deleted = buildFinishedPlanting("2026-08-01", {
      harvests: [buildHarvest("2026-08-10", 1, 300)],
      deleted: true,
    });
    const state = (await createStore([buildPlanting(), deleted])).getState();
    expect(selectHasOutcomes(state)).toBe(false);
    expect(selectVarietyInsightsList(state, "allTime")).toEqual([]);
    expect(selectOutcomeSummary(state, "allTime")).toMatchObject({
      harvest: { grams: 0, plantingCount: 0, weeksPerBucket: 1 },
      losses: undefined,
    });
  });

  test("a variety with only losses has a loss rate and no other figure", async () => {
    const planting = buildFinishedPlanting("2026-08-01", { losses: [buildLoss("2026-08-05", 2)] });
    expect(await getRadishInsights([planting], [buildPurchase("A", { price: 20 })])).toMatchObject({
      losses: { rate: 1, plantingCount: 1 },
      trayYield: undefined,
      timing: undefined,
      seedCost: undefined,
    });
  });
});

describe("harvest by week", () => {
  const planting = buildFinishedPlanting("2026-07-01", {
    harvests: [
      buildHarvest("2026-07-12", 1, 999),
      buildHarvest("2026-07-13", 1, 100),
      buildHarvest("2026-08-30", 2, 500),
      buildHarvest("2026-08-31", 1, 70, true),
    ],
  });

  test("puts each cut in the week of its date, second cuts included", async () => {
    const { harvest } = await getSummary([planting]);
    expect(harvest.buckets.map((bucket) => bucket.grams)).toEqual([100, 0, 0, 0, 0, 0, 500, 70]);
    expect(harvest).toMatchObject({ grams: 670, plantingCount: 1 });
  });

  test("follows the first day of the week", async () => {
    const state = (await createStore([planting], [], { firstWeekday: 0 })).getState();
    const { buckets } = selectOutcomeSummary(state, "eightWeeks").harvest;
    expect(buckets.map((bucket) => bucket.grams)).toEqual([1099, 0, 0, 0, 0, 0, 0, 570]);
  });

  test("counts an unweighed cut as trays only", async () => {
    const unweighed = buildFinishedPlanting("2026-08-02", { harvests: [buildHarvest("2026-08-11", 3)] });
    expect((await getSummary([planting, unweighed])).harvest).toMatchObject({
      grams: 670,
      trayCount: 7,
      plantingCount: 2,
      weighedPlantingCount: 1,
    });
  });

  test("groups 105 weeks into 35 buckets of 3", async () => {
    const oldPlanting = buildFinishedPlanting("2024-08-25", {
      harvests: [buildHarvest("2024-09-03", 1, 250)],
    });
    const { harvest } = await getSummary([oldPlanting], "allTime");
    expect(harvest.weeksPerBucket).toBe(3);
    expect(harvest.buckets).toHaveLength(35);
    expect(harvest.buckets[0]).toEqual({ startDate: "2024-09-02", grams: 250, trayCount: 1 });
  });

  test("the varieties' totals add up to the farm's in every period", async () => {
    const cutArbitrary = fc.record({
      ageDays: fc.integer({ min: -20, max: 900 }),
      grams: fc.option(fc.integer({ min: 1, max: 900 }), { nil: undefined }),
      varietyId: fc.constantFrom("radish", "pea"),
    });
    const property = fc.asyncProperty(
      fc.array(cutArbitrary),
      fc.constantFrom(...INSIGHT_PERIODS),
      async (cuts, period) => {
        const plantings = cuts.map(({ ageDays, grams, varietyId }, index) =>
          buildPlanting({
            id: `p${index}`,
            varietyId,
            harvests: [buildHarvest(addDays("2026-09-01", -ageDays), 1, grams)],
          }),
        );
        const state = (await createStore(plantings)).getState();
        const varietyGrams = ["radish", "pea"].map(
          (id) => selectVarietyOutcomeSummary(state, period, id).harvest.grams,
        );
        expect(sumBy(varietyGrams, (grams) => grams)).toBe(selectOutcomeSummary(state, period).harvest.grams);
      },
    );
    await fc.assert(property, { numRuns: 30 });
  });
});

describe("yield per tray", () => {
  const plantings = [
    buildFinishedPlanting("2026-08-01", {
      harvests: [buildHarvest("2026-08-10", 2, 600), buildHarvest("2026-08-17", 2, 150, true)],
    }),
    buildFinishedPlanting("2026-08-02", {
      harvests: [buildHarvest("2026-08-11", 2, 450)],
      trayAreaRatio: 0.5,
    }),
    buildFinishedPlanting("2026-08-03", { harvests: [buildHarvest("2026-08-12", 5)] }),
  ];

  test("divides weighed first cuts by their area: 1,050 g over 3 trays of 1020", async () => {
    expect((await getRadishInsights(plantings)).trayYield).toMatchObject({ grams: 350, plantingCount: 2 });
  });

  test("is halved for a grower with 1010 trays", async () => {
    const { trayYield } = await getRadishInsights(plantings, [], { traySize: { kind: "1010" } });
    expect(trayYield?.grams).toBe(175);
  });

  test("counts a partly harvested planting", async () => {
    const planting = buildSowing("2026-08-22", 4, undefined, {
      harvests: [buildHarvest("2026-08-31", 1, 280)],
    });
    expect(await getRadishInsights([planting])).toMatchObject({
      trayYield: { grams: 280, plantingCount: 1 },
      losses: { finishedTrayCount: 1, rate: 0 },
    });
  });
});

describe("days to harvest", () => {
  test("is the median of the first cuts, weighed or not", async () => {
    const plantings = [
      buildFinishedPlanting("2026-08-01", {
        harvests: [buildHarvest("2026-08-10", 1), buildHarvest("2026-08-25", 1)],
      }),
      buildFinishedPlanting("2026-08-02", { harvests: [buildHarvest("2026-08-13", 1, 300)] }),
      buildFinishedPlanting("2026-08-03", { harvests: [buildHarvest("2026-08-23", 1)] }),
    ];
    expect((await getRadishInsights(plantings)).timing).toEqual({ medianDays: 11, plantingCount: 3 });
  });

  test.each([
    ["before the period", "2026-07-01", "2026-07-12"],
    ["on its planting date", "2026-07-14", "2026-07-14"],
  ])("omits a planting that was first cut %s", async (_name, plantDate, firstCutDate) => {
    const harvests = [buildHarvest(firstCutDate, 1), buildHarvest("2026-07-15", 1)];
    expect(
      (await getRadishInsights([buildFinishedPlanting(plantDate, { harvests })])).timing,
    ).toBeUndefined();
  });

  test.each([
    [6, -2],
    [8, 0],
    [12, 0],
    [15, 3],
  ])("%i days are %i outside a window of 8 to 12", (dayCount, expected) => {
    expect(countDaysOutsideWindow(dayCount, buildPlanting().varietySnapshot)).toBe(expected);
  });
});

test("the loss rate is lost trays over cut and lost trays, with the main reason first", async () => {
  const plantings = [
    buildFinishedPlanting("2026-08-01", {
      harvests: [buildHarvest("2026-08-10", 6), buildHarvest("2026-08-17", 6, 90, true)],
      losses: [buildLoss("2026-08-05", 1, "pests")],
    }),
    buildFinishedPlanting("2026-08-02", { losses: [buildLoss("2026-08-06", 2)] }),
    buildSowing("2026-08-25", 9, undefined, { losses: [buildLoss("2026-08-29", 1)] }),
  ];
  expect((await getSummary(plantings)).losses).toEqual({
    lostTrayCount: 4,
    finishedTrayCount: 10,
    rate: 0.4,
    reasons: [
      { reason: "mold", trayCount: 3 },
      { reason: "pests", trayCount: 1 },
    ],
    plantingCount: 3,
  });
});

describe("seed cost", () => {
  // A tray's seed costs 2 from lot A, 4 from lot B, and 3 without a lot.
  const purchases = [buildPurchase("A", { price: 20 }), buildPurchase("B", { price: 40 })];
  const weighed = buildFinishedPlanting(
    "2026-08-01",
    { harvests: [buildHarvest("2026-08-10", 2, 800)] },
    "A",
  );
  const unweighed = buildFinishedPlanting("2026-08-02", { harvests: [buildHarvest("2026-08-11", 2)] }, "A");
  const lost = buildFinishedPlanting("2026-08-03", { losses: [buildLoss("2026-08-06", 1)] }, "B");
  const withoutLot = buildFinishedPlanting("2026-08-04", { harvests: [buildHarvest("2026-08-13", 1, 200)] });
  const cutTwice = { ...weighed, harvests: [...weighed.harvests, buildHarvest("2026-08-20", 2, 200, true)] };

  test.each([
    ["uses the lot's price: 4 for 800 g", [weighed], 5, 1],
    ["uses the variety's average without a lot: 4 + 3 for 1,000 g", [weighed, withoutLot], 7, 2],
    ["omits unweighed trays", [weighed, unweighed], 5, 1],
    ["adds a second cut's weight: 4 for 1,000 g", [cutTwice], 4, 1],
    ["adds the seed of lost trays: 4 + 4 for 800 g", [weighed, lost], 10, 2],
    ["shares a loss with unweighed trays: 4 + 2 for 800 g", [weighed, unweighed, lost], 7.5, 2],
  ])("%s", async (_name, plantings, expectedPricePerKilogram, expectedPlantingCount) => {
    const { seedCost } = await getRadishInsights(plantings, purchases);
    expect(seedCost!.pricePerGram * 1000).toBeCloseTo(expectedPricePerKilogram);
    expect(seedCost!.plantingCount).toBe(expectedPlantingCount);
  });

  test("is undefined when no purchase has a price", async () => {
    expect((await getRadishInsights([weighed], [buildPurchase("A")])).seedCost).toBeUndefined();
  });

  test("is 0 for free seed", async () => {
    const { seedCost } = await getRadishInsights([weighed], [buildPurchase("A", { price: 0 })]);
    expect(seedCost?.pricePerGram).toBe(0);
  });
});

test("names another device's custom variety from its snapshot", async () => {
  const planting = buildFinishedPlanting("2026-08-01", { harvests: [buildHarvest("2026-08-10", 1, 300)] });
  const varietySnapshot = { ...planting.varietySnapshot, name: "House mix" };
  const store = await createStore([{ ...planting, varietyId: "elsewhere", varietySnapshot }]);
  expect(selectVarietyInsightsList(store.getState(), "year")).toMatchObject([
    { name: "House mix", variety: undefined },
  ]);
});

test("checking a step does not compute the summary again", async () => {
  const store = await createStore([
    buildPlanting(),
    buildFinishedPlanting("2026-08-01", { losses: [buildLoss("2026-08-05", 1)] }),
  ]);
  const summary = selectOutcomeSummary(store.getState(), "eightWeeks");
  store.dispatch(checkEvents([{ plantingId: "planting-1", type: "plant" }]));
  expect(selectOutcomeSummary(store.getState(), "eightWeeks")).toBe(summary);
});
