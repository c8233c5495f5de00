import { z } from "zod";

import { createWeightInputSchema, formatWeightInput, numberInputSchema } from "@/domain/numbers/numberInput";
import type { WeightUnit } from "@/domain/numbers/weight";
import {
  checkTimingOrder,
  DEFAULT_ILLUSTRATION,
  TIMING_FIELDS,
  type Timings,
  type Variety,
  varietySchema,
} from "@/domain/varieties/variety";
import { createCopyName, isVarietyNameTaken } from "@/domain/varieties/varietyName";

/** What the editor starts from. A new variety has no seeding rate yet. */
export type VarietyDraft = Omit<Variety, "seedingRateGPer1020"> & { seedingRateGPer1020?: number };

type DraftIdentity = Pick<Variety, "id" | "updatedAt">;

export type TimingTexts = Record<keyof Timings, string>;

export interface VarietyFormValues extends TimingTexts, Pick<Variety, "difficulty" | "illustration"> {
  name: string;
  scientificName: string;
  family: string;
  /** Separated by commas. */
  otherNames: string;
  seedingRateGPer1020: string;
  typicalYieldGPer1020: string;
  flavorNotes: string;
  tips: { text: string }[];
  safetyNote: string;
  sourceCredit: string;
}

/** The days are those of a typical fast crop. */
export function createBlankDraft(name: string, identity: DraftIdentity): VarietyDraft {
  return {
    ...identity,
    name,
    otherNames: [],
    isCustom: true,
    presoakHours: 0,
    germinationDays: 3,
    stackDays: 3,
    blackoutDays: 1,
    harvestMinDays: 8,
    harvestMaxDays: 12,
    difficulty: "easy",
    flavorNotes: "",
    tips: [],
    illustration: DEFAULT_ILLUSTRATION,
    estimatedFields: [],
  };
}

/** The other names stay with `template`, so that each of them still identifies one variety in an import. */
export function createCopyDraft(
  template: Variety,
  varieties: readonly Variety[],
  identity: DraftIdentity,
): VarietyDraft {
  const name = createCopyName(template.name, varieties);
  return { ...template, ...identity, name, otherNames: [], isCustom: true };
}

function mapTimingFields<Value>(getValue: (field: keyof Timings) => Value): Record<keyof Timings, Value> {
  const entries = TIMING_FIELDS.map((field) => [field, getValue(field)]);
  return Object.fromEntries(entries) as Record<keyof Timings, Value>;
}

export function toVarietyFormValues(draft: VarietyDraft, weightUnit: WeightUnit): VarietyFormValues {
  return {
    name: draft.name,
    scientificName: draft.scientificName ?? "",
    family: draft.family ?? "",
    otherNames: draft.otherNames.join(", "),
    ...mapTimingFields((field) => String(draft[field])),
    seedingRateGPer1020: formatWeightInput(draft.seedingRateGPer1020, weightUnit),
    typicalYieldGPer1020: formatWeightInput(draft.typicalYieldGPer1020, weightUnit),
    difficulty: draft.difficulty,
    flavorNotes: draft.flavorNotes,
    tips: draft.tips.map((text) => ({ text })),
    safetyNote: draft.safetyNote ?? "",
    illustration: draft.illustration,
    sourceCredit: draft.sourceCredit ?? "",
  };
}

const { shape } = varietySchema;

const timingInputShape = mapTimingFields((field) => numberInputSchema.pipe(shape[field]));
const timingInputSchema = z.object(timingInputShape).check(checkTimingOrder);

/** Returns undefined while a timing is invalid or out of order. */
export function parseTimingTexts(texts: TimingTexts): Timings | undefined {
  return timingInputSchema.safeParse(texts).data;
}

const optionalTextSchema = z.string().transform((text) => text.trim() || undefined);

const otherNamesInputSchema = z
  .string()
  .transform((text) => text.split(",").flatMap((name) => name.trim() || []))
  .refine((names) => shape.otherNames.safeParse(names).success, "handbook:editor.otherNameTooLong");

const tipsInputSchema = z
  .array(z.object({ text: optionalTextSchema.pipe(shape.tips.element.optional()) }))
  .transform((tips) => tips.flatMap(({ text }) => text ?? []))
  .pipe(shape.tips);

interface FormContext {
  draft: VarietyDraft;
  /** The varieties whose names are taken. */
  varieties: readonly Variety[];
  weightUnit: WeightUnit;
}

/** Converts the editor's text to a variety. Every rule but the unique name comes from `varietySchema`. */
export function createVarietyFormSchema({
  draft,
  varieties,
  weightUnit,
}: FormContext): z.ZodType<Variety, VarietyFormValues> {
  const fieldsSchema = z.object({
    name: shape.name.refine((name) => !isVarietyNameTaken(name, varieties, draft.id), "nameTaken"),
    scientificName: optionalTextSchema.pipe(shape.scientificName),
    family: optionalTextSchema.pipe(shape.family),
    otherNames: otherNamesInputSchema,
    ...timingInputShape,
    seedingRateGPer1020: createWeightInputSchema(weightUnit, draft.seedingRateGPer1020).pipe(
      shape.seedingRateGPer1020,
    ),
    typicalYieldGPer1020: createWeightInputSchema(weightUnit, draft.typicalYieldGPer1020).pipe(
      shape.typicalYieldGPer1020,
    ),
    difficulty: shape.difficulty,
    flavorNotes: shape.flavorNotes,
    tips: tipsInputSchema,
    safetyNote: optionalTextSchema.pipe(shape.safetyNote),
    illustration: shape.illustration,
    sourceCredit: optionalTextSchema.pipe(shape.sourceCredit),
  });

  return z
    .custom<VarietyFormValues>()
    .transform((values, context): Variety | undefined => {
      const { data: fields, error } = fieldsSchema.safeParse(values);
      if (fields) {
        const estimatedFields = draft.estimatedFields.filter((field) => fields[field] === draft[field]);
        return { ...draft, ...fields, estimatedFields };
      }
      for (const { path, message } of error.issues) context.addIssue({ code: "custom", path, message });
      // Zod skips an object's checks when any field is invalid. NaN exempts only the invalid timings.
      const timings = mapTimingFields(
        (field) => timingInputShape[field].safeParse(values[field]).data ?? NaN,
      );
      checkTimingOrder({ value: timings, issues: context.issues });
      return undefined;
    })
    .pipe(varietySchema);
}
