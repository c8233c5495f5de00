import { z } from "zod";

import { WEIGHT_UNITS } from "@/domain/numbers/weight";
import { traySizeSchema } from "@/domain/settings/traySize";

export const MIN_TEXT_SCALE = 0.85;
export const MAX_TEXT_SCALE = 1.6;
export const MAX_RACK_SLOT_COUNT = 9999;
export const MAX_SAFETY_MARGIN_PERCENT = 100;

export const THEME_NAMES = ["light", "dark", "contrast", "green"] as const;
export const FONT_NAMES = ["system", "dyslexic"] as const;

export const settingsSchema = z.object({
  textScale: z.number().min(MIN_TEXT_SCALE).max(MAX_TEXT_SCALE),
  font: z.enum(FONT_NAMES),
  theme: z.enum(THEME_NAMES),
  digestTime: z.string().regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/),
  notifyDigest: z.boolean(),
  notifyPresoak: z.boolean(),
  notifyTips: z.boolean(),
  notifyHarvest: z.boolean(),
  /** Whether the explanation that precedes the system's notification prompt has been answered. */
  hasAnsweredNotificationPrompt: z.boolean(),
  weightUnit: z.enum(WEIGHT_UNITS),
  traySize: traySizeSchema,
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekday: z.int().min(0).max(6),
  /** null selects the month or the week by the height of the screen. */
  calendarView: z.enum(["month", "week"]).nullable(),
  rackSlotCount: z.int().min(1).max(MAX_RACK_SLOT_COUNT).nullable(),
  safetyMarginPercent: z.number().min(0).max(MAX_SAFETY_MARGIN_PERCENT),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Returns the fields of `json` that are valid settings, so that one bad value does not reset the others. */
export function pickValidSettings(json: unknown): Partial<Settings> {
  const schema = settingsSchema.partial();
  const validEntries = Object.entries(json ?? {}).filter(
    ([name, value]: [string, unknown]) => schema.safeParse({ [name]: value }).success,
  );
  return schema.parse(Object.fromEntries(validEntries));
}

export function createDefaultSettings(
  deviceDefaults: Pick<Settings, "theme" | "weightUnit" | "firstWeekday">,
): Settings {
  return {
    textScale: 1,
    font: "system",
    digestTime: "07:00",
    notifyDigest: true,
    notifyPresoak: true,
    notifyTips: true,
    notifyHarvest: true,
    hasAnsweredNotificationPrompt: false,
    traySize: { kind: "1020" },
    calendarView: null,
    rackSlotCount: null,
    safetyMarginPercent: 10,
    ...deviceDefaults,
  };
}
