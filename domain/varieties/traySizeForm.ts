import { z } from "zod";

import { roundToDecimals } from "@/domain/numbers/arithmetic";
import { numberInputSchema } from "@/domain/numbers/numberInput";
import { MAX_TRAY_SIDE_INCHES, MIN_TRAY_SIDE_INCHES, type TraySize } from "@/domain/settings/traySize";

export const LENGTH_UNITS = ["in", "cm"] as const;
type LengthUnit = (typeof LENGTH_UNITS)[number];

const UNITS_PER_INCH = { in: 1, cm: 2.54 };

export interface TraySizeFormValues {
  width: string;
  length: string;
  unit: LengthUnit;
}

type CustomTraySize = Extract<TraySize, { kind: "custom" }>;

/** The unit is not stored. A size that was typed in centimeters is no round number of inches. */
export function toTraySizeFormValues({ widthInches, lengthInches }: CustomTraySize): TraySizeFormValues {
  const isRoundInInches = [widthInches, lengthInches].every((side) => roundToDecimals(side, 2) === side);
  const unit = isRoundInInches ? "in" : "cm";
  const formatSide = (inches: number): string => String(roundToDecimals(inches * UNITS_PER_INCH[unit], 2));
  return { width: formatSide(widthInches), length: formatSide(lengthInches), unit };
}

function createSideSchema(unit: LengthUnit): z.ZodType<number, string> {
  return numberInputSchema
    .transform((side) => (side === undefined ? undefined : side / UNITS_PER_INCH[unit]))
    .pipe(
      z
        .number({ error: `handbook:traySize.sideRange.${unit}` })
        .min(MIN_TRAY_SIDE_INCHES)
        .max(MAX_TRAY_SIDE_INCHES),
    );
}

export const traySizeFormSchema: z.ZodType<CustomTraySize, TraySizeFormValues> = z
  .discriminatedUnion("unit", [
    z.object({ unit: z.literal("in"), width: createSideSchema("in"), length: createSideSchema("in") }),
    z.object({ unit: z.literal("cm"), width: createSideSchema("cm"), length: createSideSchema("cm") }),
  ])
  .transform(({ width, length }) => ({ kind: "custom" as const, widthInches: width, lengthInches: length }));
