import { TIMING_FIELDS, type Timings, type Variety } from "@/domain/varieties/variety";
import type { VarietyPreference } from "@/domain/varieties/varietyPreference";

export type FigureField = keyof Timings | "seedingRateGPer1020";

export interface VarietyFigure {
  field: FigureField;
  /** The value that a new planting starts from. */
  value: number;
  handbookValue: number;
  origin: "stated" | "estimated" | "adjusted";
}

/** Returns the timings and the seeding rate of `variety`, with the grower's own values in effect. */
export function listVarietyFigures(
  variety: Variety,
  preference: VarietyPreference | undefined,
): VarietyFigure[] {
  function createFigure(field: FigureField, value = variety[field]): VarietyFigure {
    const handbookValue = variety[field];
    const handbookOrigin = variety.estimatedFields.includes(field) ? "estimated" : "stated";
    return { field, value, handbookValue, origin: value === handbookValue ? handbookOrigin : "adjusted" };
  }
  return [
    ...TIMING_FIELDS.map((field) => createFigure(field, preference?.timings?.[field])),
    createFigure("seedingRateGPer1020", preference?.seedGramsPer1020),
  ];
}
