import { BUNDLED_VARIETIES } from "@/domain/varieties/bundledVarieties";
import { listHandbookVarieties, NO_FILTERS } from "@/domain/varieties/handbookFilter";
import { createVarietySearchIndex, searchVarieties } from "@/domain/varieties/varietySearch";
import { buildCustomVariety } from "@/test/support/builders";

const bundledIndex = createVarietySearchIndex(BUNDLED_VARIETIES);

function createIndex(overridesList) {
  return createVarietySearchIndex(overridesList.map(buildCustomVariety));
}

function getNames(varieties) {
  return varieties.map(({ name }) => name);
}

describe("searchVarieties", () => {
  test.each([
    ["a name in another case", "SUNFLOWER", "sunflower"],
    ["words in another order", "rambo radish", "radish-rambo"],
    ["an accented query", "mizúna", "mizuna"],
    ["a name without its apostrophe", "bulls blood", "beet-bulls-blood"],
    ["another name", "rocket", "arugula"],
    ["a scientific name", "helianthus", "sunflower"],
    ["flavor notes", "nutty crunchy sweet", "sunflower"],
  ])("matches %s", (_description, query, expectedId) => {
    expect(searchVarieties(bundledIndex, query).map(({ id }) => id)).toContain(expectedId);
  });

  test("requires every word", () => {
    expect(searchVarieties(bundledIndex, "sunflower rambo")).toEqual([]);
  });

  test("ranks prefix, name, other name and flavor matches in that order", () => {
    const index = createIndex([
      { name: "A", flavorNotes: "Like lemon" },
      { name: "B", otherNames: ["Lemon herb"] },
      { name: "C lemon" },
      { name: "Lemon D" },
    ]);
    expect(getNames(searchVarieties(index, "lemon"))).toEqual(["Lemon D", "C lemon", "B", "A"]);
  });

  test("returns every variety for a blank query, ordered by name without case or accents", () => {
    const index = createIndex([{ name: "Fennel" }, { name: "Épazote" }, { name: "dill" }]);
    expect(getNames(searchVarieties(index, " "))).toEqual(["dill", "Épazote", "Fennel"]);
  });
});

describe("listHandbookVarieties", () => {
  const index = createIndex([
    { name: "A", difficulty: "easy", presoakHours: 8, harvestMinDays: 10, isCustom: false },
    { name: "B", difficulty: "easy", presoakHours: 0, harvestMinDays: 8, harvestMaxDays: 12 },
    { name: "C", difficulty: "hard", presoakHours: 4, harvestMinDays: 8, harvestMaxDays: 9 },
    { name: "D", difficulty: "medium", presoakHours: 4, harvestMinDays: 11 },
  ]);

  test.each([
    [{ difficulties: ["easy", "hard"] }, ["A", "B", "C"]],
    [{ needsPresoak: false }, ["B"]],
    [{ difficulties: ["easy"], needsPresoak: true }, ["A"]],
    [{ isCustomOnly: true, needsPresoak: true }, ["C", "D"]],
  ])("applies the filters %j", (filters, expectedNames) => {
    const options = { query: "", filters: { ...NO_FILTERS, ...filters }, sort: "name" };
    expect(getNames(listHandbookVarieties(index, options))).toEqual(expectedNames);
  });

  test("sorts by harvestMinDays, then by harvestMaxDays", () => {
    const options = { query: "", filters: NO_FILTERS, sort: "harvestDays" };
    expect(getNames(listHandbookVarieties(index, options))).toEqual(["C", "B", "A", "D"]);
  });
});
