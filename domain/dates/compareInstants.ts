/** Compares ISO 8601 date-times, whose text does not sort in time order when their UTC offsets differ. */
export function compareInstants(first: string, second: string): number {
  return first === second ? 0 : Date.parse(first) - Date.parse(second);
}
