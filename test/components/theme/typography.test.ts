import { createFontStyle, createTypography } from "@/components/theme/typography";

test("multiplies textScale by the system font scale", () => {
  expect(createFontStyle(createTypography("system", 1.2, 1.5), "body").fontSize).toBeCloseTo(27);
});

test("caps the combined scale at 2", () => {
  expect(createTypography("system", 1.6, 3).scale).toBe(2);
});

test("reports large text at a lower scale for the wider dyslexic font", () => {
  expect(createTypography("system", 1.15, 1).isLargeText).toBe(false);
  expect(createTypography("dyslexic", 1.15, 1).isLargeText).toBe(true);
});

test("selects the dyslexic bold face by fontFamily and sets no fontWeight", () => {
  const style = createFontStyle(createTypography("dyslexic", 1, 1), "title");
  expect(style.fontFamily).toBe("OpenDyslexic3-Bold");
  expect(style).not.toHaveProperty("fontWeight");
});
