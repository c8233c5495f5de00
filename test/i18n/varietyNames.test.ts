import { formatSentenceName } from "@/i18n/varietyNames";

test.each([
  ["Cabbage, Red", "Red cabbage"],
  ["Pak Choi, Rosie", "Rosie Pak Choi"],
  ["Pea", "Pea"],
  ["Radish, from saved seed", "Radish, from saved seed"],
  ["Kale, Pea, Radish", "Kale, Pea, Radish"],
])("formats %s as %s", (varietyName, expectedName) => {
  expect(formatSentenceName(varietyName)).toBe(expectedName);
});
