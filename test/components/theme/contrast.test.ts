import { parseHexColor, TONE_TOKENS } from "@/components/theme/colors";
import themes from "@/components/theme/themes.json";

function calculateLuminance(hexColor) {
  const [red, green, blue] = parseHexColor(hexColor)
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findPairsBelowRatio(colors, pairs, minimumRatio) {
  return pairs.filter(
    ([foreground, background]) =>
      calculateContrastRatio(colors[foreground], colors[background]) < minimumRatio,
  );
}

const SURFACES = ["background", "surface", "surfaceMuted"];

const TEXT_PAIRS = [
  ...Object.values(TONE_TOKENS).flatMap(({ strong, muted }) =>
    [...SURFACES, muted].flatMap((background) =>
      [strong, "text", "textMuted"].map((foreground) => [foreground, background]),
    ),
  ),
  ["onAccent", "accent"],
  ["onButton", "button"],
  ["onSegmentActive", "segmentActive"],
  ["onTabBar", "tabBar"],
  ["tabActive", "tabBar"],
  ["onHero", "tabBar"],
  ["onHero", "heroStart"],
  ["onHero", "heroEnd"],
];

test("calculates a contrast ratio of 21 for black on white", () => {
  expect(calculateContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each(Object.entries(themes))("%s theme", (_name, colors) => {
  test("defines the same tokens as the light theme", () => {
    expect(Object.keys(colors)).toEqual(Object.keys(themes.light));
  });

  test("meets WCAG AA for every text pair", () => {
    expect(findPairsBelowRatio(colors, TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test("meets WCAG AA for the outline of switches and radio buttons", () => {
    expect(
      findPairsBelowRatio(
        colors,
        SURFACES.map((surface) => ["outline", surface]),
        3,
      ),
    ).toEqual([]);
  });
});
