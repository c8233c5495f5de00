import { insertNoBreakSpaces } from "@/i18n/insertNoBreakSpaces";

test.each([
  ["725 g in stock", "725\u00a0g in stock"],
  ["Wed, Sep 9, 6:00 PM", "Wed, Sep\u00a09, 6:00\u00a0PM"],
  ["Wed 9 Sept", "Wed 9\u00a0Sept"],
  ["2 trays · Rack A1", "2 trays\u00a0· Rack A1"],
])("prevents line breaks inside the short phrases of %j", (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected);
});

test("keeps the space before a word that only starts like a unit or a month", () => {
  expect(insertNoBreakSpaces("2 growing, 3 Marigold")).toBe("2 growing, 3 Marigold");
});
