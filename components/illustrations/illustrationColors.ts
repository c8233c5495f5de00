import type { Illustration } from "@/domain/varieties/variety";

export const STEM_COLOR_CHOICES = [
  { name: "white", color: "#EEF0DA" },
  { name: "paleGreen", color: "#CFE3A5" },
  { name: "green", color: "#8FC46A" },
  { name: "yellow", color: "#F2C53D" },
  { name: "orange", color: "#EE8F3A" },
  { name: "pink", color: "#EC7FA6" },
  { name: "red", color: "#CC2F55" },
  { name: "purple", color: "#9A56AE" },
] as const;

export const LEAF_COLOR_CHOICES = [
  { name: "lime", color: "#8CC04A" },
  { name: "green", color: "#4C9F45" },
  { name: "darkGreen", color: "#2F7D43" },
  { name: "blueGreen", color: "#3F9478" },
  { name: "yellow", color: "#DDC23F" },
  { name: "bronze", color: "#96683C" },
  { name: "red", color: "#B52D57" },
  { name: "purple", color: "#6C4191" },
] as const;

/** Returns the leaf color at 18% alpha, which suits light and dark backgrounds. */
export function getIllustrationTint({ leafColor }: Illustration): string {
  return `${leafColor}2E`;
}
