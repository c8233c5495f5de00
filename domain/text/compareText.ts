/** Compares by UTF-16 code units. On Hermes, `localeCompare` calls into the platform for each pair. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
