import listings from "@/assets/seedListings.json";
import { parseLink } from "@/domain/seeds/link";
import {
  correctionFormSchema,
  createPurchaseFormSchema,
  toPurchaseFormValues,
} from "@/domain/seeds/purchaseForm";
import { BUNDLED_SUPPLIERS, getRetailerSearchUrl } from "@/domain/seeds/seedListings";
import { seedSourceFormSchema, toSeedSourceFormValues } from "@/domain/seeds/seedSourceForm";
import { BUNDLED_VARIETIES } from "@/domain/varieties/bundledVarieties";
import { buildPurchase, buildSeedSource } from "@/test/support/seedBuilders";

describe("parseLink", () => {
  test.each([
    [" example.com/seeds?q=pea#top ", "https://example.com/seeds?q=pea#top"],
    ["HTTP://example.com", "http://example.com"],
    ["example.com:8443/a", "https://example.com:8443/a"],
    ["sämereien.example/@shop", "https://sämereien.example/@shop"],
  ])("accepts %s", (text, expectedUrl) => {
    expect(parseLink(text)?.url).toBe(expectedUrl);
  });

  test.each([
    "javascript:alert(1)",
    "tel:5550100",
    "mailto:shop@example.com",
    "file:///seeds.txt",
    "ftp://example.com",
    "traylight://pair?host=example.com",
    "https://example.com@example.org",
    "shop@example.com",
    "//example.com",
    "the farm shop",
    "",
  ])("refuses %j", (text) => {
    expect(parseLink(text)).toBeUndefined();
  });

  test("refuses an address that exceeds the stored limit once the scheme is added", () => {
    expect(parseLink("example.com/".padEnd(1995, "a"))).toBeUndefined();
  });
});

describe("the seed source form", () => {
  test("needs only a supplier name", () => {
    expect(seedSourceFormSchema.parse({ ...toSeedSourceFormValues(), supplierName: " Co-op " })).toEqual({
      supplierName: "Co-op",
      url: "",
      isAffiliate: false,
    });
  });

  test.each([12.5, 1.125, 0])("keeps the price %d through an edit", (pricePerUnit) => {
    const values = toSeedSourceFormValues(buildSeedSource({ pricePerUnit }));
    expect(seedSourceFormSchema.parse(values).pricePerUnit).toBe(pricePerUnit);
  });

  test("reports each invalid field", () => {
    const values = { ...toSeedSourceFormValues(), url: "ftp://example.com", pricePerUnit: "-1" };
    const messages = seedSourceFormSchema.safeParse(values).error?.issues.map(({ message }) => message);
    expect(messages).toEqual(["nameRequired", "urlInvalid", "priceRange"]);
  });
});

describe("the purchase form", () => {
  const schema = createPurchaseFormSchema(undefined, "g");
  const values = toPurchaseFormValues(undefined, "g", "2026-09-01");

  test.each([
    ["2,5", "kg", 2500],
    ["5", "lb", 2267.96],
    ["4", "oz", 113.4],
  ])("converts %s %s to grams", (amount, unit, expectedGrams) => {
    expect(schema.parse({ ...values, grams: { amount, unit } }).grams).toBeCloseTo(expectedGrams, 2);
  });

  test.each([
    ["", "weightRange"],
    ["0", "weightRange"],
    ["1,250", "numberAmbiguous"],
    ["a bag", "numberInvalid"],
  ])("refuses the weight %j", (amount, message) => {
    expect(schema.safeParse({ ...values, grams: { amount, unit: "g" } }).error?.issues).toMatchObject([
      { path: ["grams"], message },
    ]);
  });

  test("keeps an unedited weight exactly", () => {
    const purchase = buildPurchase("A");
    const editedValues = toPurchaseFormValues(purchase, "oz", "2026-09-01");
    expect(editedValues.grams).toEqual({ amount: "2.2", unit: "lb" });
    expect(createPurchaseFormSchema(purchase, "oz").parse(editedValues).grams).toBe(1000);
  });
});

test("a correction accepts zero but not a blank weight", () => {
  expect(correctionFormSchema.parse({ remainingGrams: { amount: "0", unit: "g" } })).toEqual({
    remainingGrams: 0,
  });
  expect(correctionFormSchema.safeParse({ remainingGrams: { amount: "", unit: "g" } }).success).toBe(false);
});

describe("the bundled listings", () => {
  test("name only bundled varieties", () => {
    expect(BUNDLED_VARIETIES.map(({ id }) => id)).toEqual(
      expect.arrayContaining(listings.retailer.varietyIds),
    );
  });

  test("hold only links that can be opened", () => {
    for (const { url } of BUNDLED_SUPPLIERS) expect(parseLink(url)?.url).toBe(url);
  });

  test("encode the variety name and the tag", () => {
    expect(getRetailerSearchUrl({ id: "pea", name: "Pea & Co #1" }, "a&b")).toBe(
      "https://www.amazon.com/s?k=Pea%20%26%20Co%20%231%20microgreens%20seeds&tag=a%26b",
    );
  });

  test("carry no tag when none is configured", () => {
    expect(getRetailerSearchUrl({ id: "pea", name: "Pea" }, null)).toBe(
      "https://www.amazon.com/s?k=Pea%20microgreens%20seeds",
    );
  });

  test("have no retailer link for other varieties", () => {
    expect(getRetailerSearchUrl({ id: "custom-1", name: "Garden mix" }, null)).toBeUndefined();
  });
});
