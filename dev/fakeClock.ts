import type { Clock } from '../apps/server/src/clock';

export interface FakeClock extends Clock {
  advanceTime: (durationMs: number) => void;
}

/** Stands still until `advanceTime` is called. */
export function createFakeClock(startMs: number): FakeClock {
  let nowMs = startMs;

  return {
    getNowMs: () => nowMs,
    advanceTime: (durationMs) => {
      nowMs += durationMs;
    },
  };
}
