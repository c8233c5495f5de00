import dataSources from "@/assets/dataSources.json";
import varieties from "@/assets/varieties.json";
import { varietySchema } from "@/domain/varieties/variety";

// Basil, chia, arugula, garden cress, upland cress, brown mustard and flax.
const GEL_FORMING_TAXA = [
  "Ocimum",
  "Salvia hispanica",
  "Eruca",
  "Lepidium",
  "Barbarea",
  "Brassica juncea",
  "Linum",
];

function findDuplicates(values: string[]) {
  const normalizedValues = values.map((value) => value.trim().toLowerCase());
  return normalizedValues.filter((value, index) => normalizedValues.indexOf(value) !== index);
}

function findIds(predicate: (variety: (typeof varieties)[number]) => boolean) {
  return varieties.filter(predicate).map(({ id }) => id);
}

describe("bundled varieties", () => {
  test("there are at least 80", () => {
    expect(varieties.length).toBeGreaterThanOrEqual(80);
  });

  test.each(varieties)("$id passes the schema unchanged", (variety) => {
    expect(varietySchema.parse(variety)).toEqual(variety);
  });

  test("none is custom", () => {
    expect(findIds(({ isCustom }) => isCustom)).toEqual([]);
  });

  test("ids are unique, ignoring case", () => {
    expect(findDuplicates(varieties.map(({ id }) => id))).toEqual([]);
  });

  test("each name and other name identifies one variety, ignoring case", () => {
    expect(findDuplicates(varieties.flatMap(({ name, otherNames }) => [name, ...otherNames]))).toEqual([]);
  });

  test("each has a scientific name, a family and flavor notes", () => {
    expect(findIds((variety) => !variety.scientificName || !variety.family || !variety.flavorNotes)).toEqual(
      [],
    );
  });

  test("each has two or more tips", () => {
    expect(findIds(({ tips }) => tips.length < 2)).toEqual([]);
  });

  test("no tip is repeated", () => {
    expect(findDuplicates(varieties.flatMap(({ tips }) => tips))).toEqual([]);
  });

  test("illustrations are unique", () => {
    const illustrationKeys = varieties.map(({ illustration: { leafShape, stemColor, leafColor } }) =>
      [leafShape, stemColor, leafColor].join(),
    );

    expect(findDuplicates(illustrationKeys)).toEqual([]);
  });

  test("no other family shares the leaf shape of the alliums", () => {
    expect(findIds(({ illustration }) => illustration.leafShape === "thread")).toEqual(
      findIds(({ family }) => family === "Amaryllidaceae"),
    );
  });

  test("each germinates by the day that the lights go on", () => {
    expect(findIds((variety) => variety.germinationDays > variety.stackDays + variety.blackoutDays)).toEqual(
      [],
    );
  });

  test("each harvest window spans more than one day", () => {
    expect(findIds((variety) => variety.harvestMinDays === variety.harvestMaxDays)).toEqual([]);
  });

  test("radish equals the reference record", () => {
    expect(varieties.find(({ id }) => id === "radish")).toMatchObject({
      name: "Radish",
      presoakHours: 0,
      germinationDays: 3,
      stackDays: 3,
      blackoutDays: 2,
      harvestMinDays: 8,
      harvestMaxDays: 12,
      seedingRateGPer1020: 25,
      difficulty: "easy",
      sourceCredit: "community growing source",
    });
  });
});

describe("seed handling and food safety", () => {
  test.each(GEL_FORMING_TAXA)("gel-forming %s seed is never soaked", (taxon) => {
    const members = varieties.filter(({ scientificName }) => scientificName.startsWith(taxon));

    expect(new Set(members.map(({ presoakHours }) => presoakHours))).toEqual(new Set([0]));
  });

  test("borage, rhubarb and nightshades are excluded", () => {
    expect(findIds(({ scientificName }) => /^(Borago|Rheum|Solanum|Capsicum)/.test(scientificName))).toEqual(
      [],
    );
  });

  test("buckwheat has a safety note about fagopyrin", () => {
    expect(varieties.find(({ id }) => id === "buckwheat")?.safetyNote).toContain("fagopyrin");
  });
});

describe("data sources", () => {
  test("the listed publishers are exactly the credited ones", () => {
    // The credit of the radish reference record names no publisher.
    const creditedPublishers = varieties
      .filter(({ id }) => id !== "radish")
      .flatMap(({ sourceCredit }) => sourceCredit.split("; "));

    expect(new Set(dataSources.map(({ publisher }) => publisher))).toEqual(new Set(creditedPublishers));
  });

  test("each has a title and an HTTPS URL", () => {
    expect(dataSources.filter(({ title, url }) => !title || new URL(url).protocol !== "https:")).toEqual([]);
  });
});
