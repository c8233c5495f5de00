import type { Clock } from "@/services/AppServices";

export interface FakeClock extends Clock {
  setNow: (now: Date) => void;
  advance: (durationMs: number) => void;
}

/** With `frozenAt` the clock moves only when it is set. Without it, it runs at an offset from real time. */
export function createFakeClock(frozenAt: Date | undefined, onChange: () => void): FakeClock {
  const getBaseTime = (): number => frozenAt?.getTime() ?? Date.now();
  let offsetMs = 0;
  return {
    getNow: () => new Date(getBaseTime() + offsetMs),
    setNow: (now) => {
      offsetMs = now.getTime() - getBaseTime();
      onChange();
    },
    advance: (durationMs) => {
      offsetMs += durationMs;
      onChange();
    },
  };
}
