/** Differences below this are floating-point error: 3000 * 1.1 / 330 evaluates to 10.000000000000002. */
export const FLOAT_TOLERANCE = 1e-6;

/** Returns the ceiling of a non-negative `value`, ignoring an excess below FLOAT_TOLERANCE. */
export function roundUp(value: number): number {
  return value <= FLOAT_TOLERANCE ? 0 : Math.ceil(value - FLOAT_TOLERANCE);
}
