import { getBundledVariety } from "@/dev/scenarios/samplePlanting";
import { listRecentVarietyIds, sortRecentFirst } from "@/domain/newPlanting/recentVarieties";
import { buildPlanting } from "@/test/support/builders";

test("lists each planted variety once, by its newest planting", () => {
  const plantings = [
    buildPlanting({ varietyId: "pea", createdAt: "2026-08-03T00:00:00.000Z" }),
    buildPlanting({ varietyId: "kale", createdAt: "2026-08-02T00:00:00.000Z" }),
    buildPlanting({ varietyId: "pea", createdAt: "2026-08-01T00:00:00.000Z" }),
  ];

  expect(listRecentVarietyIds(plantings)).toEqual(["pea", "kale"]);
});

test("moves recent varieties to the front and skips unknown ids", () => {
  const varieties = ["basil", "kale", "pea"].map(getBundledVariety);

  expect(sortRecentFirst(varieties, ["pea", "unknown"]).map(({ id }) => id)).toEqual([
    "pea",
    "basil",
    "kale",
  ]);
});

test("compares creation times with different UTC offsets as instants", () => {
  const plantings = [
    buildPlanting({ varietyId: "pea", createdAt: "2026-08-01T12:00:00+05:00" }),
    buildPlanting({ varietyId: "kale", createdAt: "2026-08-01T08:00:00Z" }),
    buildPlanting({ varietyId: "pea", createdAt: "2026-08-01T09:00:00Z" }),
  ];

  expect(listRecentVarietyIds(plantings)).toEqual(["pea", "kale"]);
});
