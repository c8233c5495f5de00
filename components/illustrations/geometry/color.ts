const CHANNEL_OFFSETS = [1, 3, 5];

function readChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}

function formatColor(channels: number[]): string {
  const digits = channels.map((channel) => Math.min(255, Math.round(channel)).toString(16).padStart(2, "0"));
  return `#${digits.join("")}`;
}

/** Interpolates between two #RRGGBB colors; `ratio` 0 returns `from` and 1 returns `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  return formatColor(
    CHANNEL_OFFSETS.map(
      (offset) => readChannel(from, offset) * (1 - ratio) + readChannel(to, offset) * ratio,
    ),
  );
}

/** Multiplies each channel by `factor`, which keeps the saturation that mixing with white would lose. */
export function scaleBrightness(color: string, factor: number): string {
  return formatColor(CHANNEL_OFFSETS.map((offset) => readChannel(color, offset) * factor));
}
