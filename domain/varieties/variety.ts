import { z } from "zod";

import { dateTimeSchema, idSchema } from "@/domain/records/record";

export const MAX_NAME_LENGTH = 60;
export const MAX_DAY_COUNT = 60;
export const MAX_PRESOAK_HOURS = 24;
export const MAX_SEEDING_RATE_GRAMS = 200;
export const MAX_TIP_COUNT = 12;
const MAX_TEXT_LENGTH = 300;

export const DIFFICULTIES = ["easy", "medium", "hard"] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const LEAF_SHAPES = [
  "heart",
  "oval",
  "round",
  "pointed",
  "narrow",
  "frond",
  "tendril",
  "blade",
  "thread",
] as const;
export type LeafShape = (typeof LEAF_SHAPES)[number];

const hexColorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

const illustrationSchema = z.object({
  leafShape: z.enum(LEAF_SHAPES),
  stemColor: hexColorSchema,
  leafColor: hexColorSchema,
});

export type Illustration = z.infer<typeof illustrationSchema>;

export const DEFAULT_ILLUSTRATION: Illustration = {
  leafShape: "oval",
  stemColor: "#CFE3A5",
  leafColor: "#4C9F45",
};

// Each `error` is a key of i18n/en/validation.json.
const dayCountSchema = z.int({ error: "dayCountRange" }).min(0).max(MAX_DAY_COUNT);

export const timingsShape = {
  presoakHours: z.int({ error: "presoakHoursRange" }).min(0).max(MAX_PRESOAK_HOURS),
  germinationDays: z.int({ error: "germinationDaysRange" }).min(1).max(MAX_DAY_COUNT),
  stackDays: dayCountSchema,
  blackoutDays: dayCountSchema,
  harvestMinDays: dayCountSchema,
  harvestMaxDays: dayCountSchema,
};

export type Timings = z.infer<z.ZodObject<typeof timingsShape>>;

export const TIMING_FIELDS = Object.keys(timingsShape) as (keyof Timings)[];

export function pickTimings(source: Timings): Timings {
  const { presoakHours, germinationDays, stackDays, blackoutDays, harvestMinDays, harvestMaxDays } = source;
  return { presoakHours, germinationDays, stackDays, blackoutDays, harvestMinDays, harvestMaxDays };
}

/** Enforces stackDays + blackoutDays <= harvestMinDays <= harvestMaxDays. */
export function checkTimingOrder({ value, issues }: z.core.ParsePayload<Timings>): void {
  if (value.stackDays + value.blackoutDays > value.harvestMinDays) {
    issues.push({ code: "custom", input: value, path: ["harvestMinDays"], message: "harvestBeforeLight" });
  }
  if (value.harvestMinDays > value.harvestMaxDays) {
    issues.push({ code: "custom", input: value, path: ["harvestMaxDays"], message: "harvestWindowReversed" });
  }
}

const textSchema = z.string().trim().max(MAX_TEXT_LENGTH, { error: "textTooLong" });

export const nameSchema = z
  .string()
  .trim()
  .min(1, { error: "nameRequired" })
  .max(MAX_NAME_LENGTH, { error: "nameTooLong" });

/** Validates the bundled handbook, stored custom varieties and the Variety Editor's values. */
export const varietySchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    scientificName: textSchema.optional(),
    family: textSchema.optional(),
    otherNames: z.array(nameSchema),
    isCustom: z.boolean(),
    ...timingsShape,
    seedingRateGPer1020: z
      .number({ error: "seedingRateRange" })
      .positive()
      .max(MAX_SEEDING_RATE_GRAMS, { error: "seedingRateTooHigh" }),
    typicalYieldGPer1020: z.number({ error: "yieldRange" }).positive().max(10_000).optional(),
    difficulty: z.enum(DIFFICULTIES),
    flavorNotes: textSchema,
    tips: z.array(textSchema.min(1)).max(MAX_TIP_COUNT, { error: "tooManyTips" }),
    safetyNote: textSchema.optional(),
    illustration: illustrationSchema,
    /** The fields whose values are borrowed from a relative instead of published for this variety. */
    estimatedFields: z.array(z.enum([...TIMING_FIELDS, "seedingRateGPer1020", "difficulty"])),
    sourceCredit: textSchema.optional(),
    updatedAt: dateTimeSchema,
  })
  .check(checkTimingOrder);

export type Variety = z.infer<typeof varietySchema>;

/** A deleted custom variety is kept as a tombstone, so that an old backup does not bring it back unasked. */
export const customVarietySchema = varietySchema.safeExtend({ deleted: z.boolean() });

export type CustomVariety = z.infer<typeof customVarietySchema>;
