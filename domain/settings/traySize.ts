import { z } from "zod";

export const TRAY_PRESETS = ["1020", "1010", "5x5"] as const;

export const MIN_TRAY_SIDE_INCHES = 1;
export const MAX_TRAY_SIDE_INCHES = 60;

const sideInchesSchema = z.number().min(MIN_TRAY_SIDE_INCHES).max(MAX_TRAY_SIDE_INCHES);

export const traySizeSchema = z.union([
  z.object({ kind: z.enum(TRAY_PRESETS) }),
  z.object({ kind: z.literal("custom"), widthInches: sideInchesSchema, lengthInches: sideInchesSchema }),
]);

export type TraySize = z.infer<typeof traySizeSchema>;

const PRESET_SQUARE_INCHES = { "1020": 200, "1010": 100, "5x5": 25 };

/** Returns the tray's area relative to a 1020 tray (10 by 20 inches). */
export function getTrayAreaRatio(size: TraySize): number {
  const squareInches =
    size.kind === "custom" ? size.widthInches * size.lengthInches : PRESET_SQUARE_INCHES[size.kind];
  return squareInches / PRESET_SQUARE_INCHES["1020"];
}
