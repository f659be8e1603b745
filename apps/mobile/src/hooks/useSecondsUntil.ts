import { SECOND_MS } from '@nearhand/core';
import { useEffect, useState } from 'react';

/** Counts down to `deadlineMs`, and stays at 0 after it. */
export function useSecondsUntil(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    setNowMs(Date.now());
    const timer = setInterval(() => setNowMs(Math.min(Date.now(), deadlineMs)), SECOND_MS);
    return () => clearInterval(timer);
  }, [deadlineMs]);

  return Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS));
}
