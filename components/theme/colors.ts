import themes from "@/components/theme/themes.json";

export type ThemeName = keyof typeof themes;
export type ThemeColors = typeof themes.light;
export type ColorToken = keyof ThemeColors;

export type Tone = "neutral" | "accent" | "danger" | "presoak" | "stack" | "blackout" | "light";

/** `strong` is for text and icons, on the page or on `muted`. */
export const TONE_TOKENS: Record<Tone, { strong: ColorToken; muted: ColorToken }> = {
  neutral: { strong: "textMuted", muted: "surfaceMuted" },
  accent: { strong: "accent", muted: "accentMuted" },
  danger: { strong: "danger", muted: "dangerMuted" },
  presoak: { strong: "stagePresoak", muted: "stagePresoakMuted" },
  stack: { strong: "stageStack", muted: "stageStackMuted" },
  blackout: { strong: "stageBlackout", muted: "stageBlackoutMuted" },
  light: { strong: "stageLight", muted: "stageLightMuted" },
};

export function getThemeColors(theme: ThemeName): ThemeColors {
  return themes[theme];
}

/** Returns the red, green and blue channels (0 to 255) of a "#RRGGBB" color. */
export function parseHexColor(hexColor: string): number[] {
  return [1, 3, 5].map((index) => Number.parseInt(hexColor.slice(index, index + 2), 16));
}
