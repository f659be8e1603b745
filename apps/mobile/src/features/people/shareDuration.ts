import { addHours } from 'date-fns/addHours';
import { endOfDay } from 'date-fns/endOfDay';

export const SHARE_DURATIONS = [
  { value: 'hour', label: 'For 1 hour' },
  { value: 'day', label: 'For today' },
  { value: 'indefinite', label: 'Indefinitely' },
] as const;

export type ShareDuration = (typeof SHARE_DURATIONS)[number]['value'];

/** Returns the `until` of a share that starts at `nowMs`, in the phone's time zone. */
export function getShareExpiry(duration: ShareDuration, nowMs: number): string | null {
  switch (duration) {
    case 'hour':
      return addHours(nowMs, 1).toISOString();
    case 'day':
      return endOfDay(nowMs).toISOString();
    case 'indefinite':
      return null;
  }
}
