import { BUNDLED_VARIETIES } from "@/domain/varieties/bundledVarieties";
import { findUnsafePlantKind } from "@/domain/varieties/unsafePlants";
import { createCopyName, isVarietyNameTaken, listDistinctOtherNames } from "@/domain/varieties/varietyName";

describe("isVarietyNameTaken", () => {
  const varieties = [{ id: "1", name: "Épazote" }];

  test.each([" épazote ", "ÉPAZOTE", "E\u0301pazote"])("is true for %j", (name) => {
    expect(isVarietyNameTaken(name, varieties)).toBe(true);
  });

  test("is false for the variety's own name", () => {
    expect(isVarietyNameTaken("Épazote", varieties, "1")).toBe(false);
  });
});

describe("createCopyName", () => {
  test("appends (copy)", () => {
    expect(createCopyName("Radish", BUNDLED_VARIETIES)).toBe("Radish (copy)");
  });

  test.each(["Radish", "Radish (copy)"])("numbers a further copy of %s", (name) => {
    expect(createCopyName(name, [{ id: "1", name: "radish (COPY)" }])).toBe("Radish (copy 2)");
  });

  test("truncates to 60 characters", () => {
    expect(createCopyName("x".repeat(60), [])).toBe(`${"x".repeat(53)} (copy)`);
  });

  test("does not split a surrogate pair", () => {
    expect(createCopyName("🌱".repeat(30), [])).toBe(`${"🌱".repeat(26)} (copy)`);
  });
});

describe("findUnsafePlantKind", () => {
  test.each([
    ["Cherry Tomatoes", "nightshade"],
    ["potato", "nightshade"],
    ["Pepper, bell", "nightshade"],
    ["Jalapeño", "nightshade"],
    ["Aubergine", "nightshade"],
    ["Solanum melongena", "nightshade"],
    ["RHUBARB", "rhubarb"],
    ["Borage", "borage"],
    ["Lathyrus odoratus", "sweetPea"],
  ])("classifies %s as %s", (name, expectedKind) => {
    expect(findUnsafePlantKind([undefined, name])).toBe(expectedKind);
  });

  test.each(["Sweet potato", "Peppergrass", "Pepper cress", "Peppermint", "Chard, Rhubarb"])(
    "does not flag %s",
    (name) => {
      expect(findUnsafePlantKind([name])).toBeUndefined();
    },
  );

  test("flags no bundled variety", () => {
    const flagged = BUNDLED_VARIETIES.filter(({ name, scientificName, family, otherNames }) =>
      findUnsafePlantKind([name, scientificName, family, ...otherNames]),
    );
    expect(flagged).toEqual([]);
  });
});

test("listDistinctOtherNames omits reordered, shortened and plural forms of the name", () => {
  const otherNames = ["Daikon radish", "Daikon", "Radishes", "Mooli", "White radish"];
  expect(listDistinctOtherNames({ name: "Radish, Daikon", otherNames })).toEqual(["Mooli", "White radish"]);
});
