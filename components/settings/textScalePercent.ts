export function toPercent(textScale: number): number {
  return Math.round(textScale * 100);
}
