import { i18n, setNumberFormatter } from "@/i18n/i18n";

test("a count uses the separators of the formatter that was set", () => {
  setNumberFormatter((value) => value.toLocaleString("en-DE"));
  expect(i18n.t("steps:trayCount", { count: 1548 })).toBe("1.548 trays");
});
