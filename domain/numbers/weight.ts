export const WEIGHT_UNITS = ["g", "oz"] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const GRAMS_PER_KILOGRAM = 1000;
export const GRAMS_PER_OUNCE = 28.349523125;
export const GRAMS_PER_POUND = 16 * GRAMS_PER_OUNCE;

export function convertToGrams(amount: number, unit: WeightUnit): number {
  return unit === "g" ? amount : amount * GRAMS_PER_OUNCE;
}

export function convertFromGrams(grams: number, unit: WeightUnit): number {
  return unit === "g" ? grams : grams / GRAMS_PER_OUNCE;
}
