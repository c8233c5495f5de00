/** ical-generator calls `crypto.randomUUID` for each event, even one with an id, and Hermes has no `crypto`. */
export function installRandomUuid(randomUuid: () => string): void {
  const runtime = globalThis as { crypto?: { randomUUID?: () => string } };
  (runtime.crypto ??= {}).randomUUID ??= randomUuid;
}
