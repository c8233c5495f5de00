import type { TextStyle } from "react-native";

export type FontName = "system" | "dyslexic";
export type TextVariant = "display" | "title" | "body" | "caption" | "micro";
export type TextWeight = "regular" | "semibold" | "bold";

export const DYSLEXIC_FAMILIES = { regular: "OpenDyslexic3-Regular", bold: "OpenDyslexic3-Bold" } as const;

const MAX_SCALE = 2;
const LARGE_TEXT_THRESHOLD = 1.3;

const VARIANTS: Record<TextVariant, { fontSize: number; weight: TextWeight }> = {
  display: { fontSize: 26, weight: "bold" },
  title: { fontSize: 18, weight: "semibold" },
  body: { fontSize: 15, weight: "regular" },
  caption: { fontSize: 13, weight: "regular" },
  micro: { fontSize: 11, weight: "semibold" },
};

// Roboto has no 600 face, and would draw that weight as bold.
const FONT_WEIGHTS = { regular: "400", semibold: "500", bold: "700" } as const;

/** `widthRatio` is the average glyph width relative to the system font. */
const FONT_METRICS: Record<FontName, { lineHeightRatio: number; widthRatio: number }> = {
  system: { lineHeightRatio: 1.33, widthRatio: 1 },
  // The font has a low baseline, so a smaller ratio cuts off descenders.
  dyslexic: { lineHeightRatio: 1.65, widthRatio: 1.25 },
};

export interface Typography {
  font: FontName;
  /** The app's text scale times the system's font scale, at most 2. */
  scale: number;
  /** `scale` times the font's relative glyph width. Multiply a width that holds text by it. */
  widthScale: number;
  /** True when text is so wide that side-by-side content should stack. */
  isLargeText: boolean;
}

export function createTypography(font: FontName, textScale: number, systemFontScale: number): Typography {
  const scale = Math.min(textScale * systemFontScale, MAX_SCALE);
  const widthScale = scale * FONT_METRICS[font].widthRatio;
  return { font, scale, widthScale, isLargeText: widthScale >= LARGE_TEXT_THRESHOLD };
}

export interface FontStyle extends Pick<TextStyle, "fontFamily" | "fontWeight"> {
  fontSize: number;
  lineHeight: number;
}

export function createFontStyle(
  { font, scale }: Typography,
  variant: TextVariant,
  weight = VARIANTS[variant].weight,
): FontStyle {
  const fontSize = VARIANTS[variant].fontSize * scale;
  const lineHeight = Math.ceil(fontSize * FONT_METRICS[font].lineHeightRatio);
  if (font === "system") return { fontSize, lineHeight, fontWeight: FONT_WEIGHTS[weight] };
  // Android falls back to the system font when a loaded family is combined with fontWeight.
  return { fontSize, lineHeight, fontFamily: DYSLEXIC_FAMILIES[weight === "regular" ? "regular" : "bold"] };
}
