import { SATELLITE_INTERVAL_MS } from '@nearhand/core';

import type { IconName } from '../../components/ui/Icon';
import type { SatelliteState } from '../../hooks/location/useSatellite';
import { formatAge, formatDuration, formatTime, joinDetails } from '../../lib/format';
import type { FIXED_COLORS } from '../../theme/tokens';

export interface SatelliteGuide {
  title: string;
  description: string;
  dial:
    | { azimuthDeg: number }
    | { icon: IconName; color: keyof typeof FIXED_COLORS; level: number; isPulsing: boolean };
}

export function getSatelliteGuide({
  status,
  link,
  failureMessage,
}: SatelliteState): SatelliteGuide {
  if (status === 'sent') {
    return {
      title: 'Location sent',
      description: 'People you share with can now see where you are.',
      dial: { icon: 'checkmark', color: 'successButton', level: 3, isPulsing: false },
    };
  }
  if (status === 'failed') {
    return {
      title: 'Not sent',
      description: failureMessage ?? '',
      dial: { icon: 'alert', color: 'dangerButton', level: 1, isPulsing: false },
    };
  }
  if (status === 'sending') {
    return {
      title: 'Sending',
      description: 'Keep pointing your phone at the sky.',
      dial: { icon: 'arrow-up', color: 'primary', level: 3, isPulsing: true },
    };
  }

  switch (link.status) {
    case 'searching':
      return {
        title: 'Find open sky',
        description: 'Go outside, away from trees and buildings, and hold your phone up.',
        dial: { icon: 'planet', color: 'navyBorder', level: 1, isPulsing: true },
      };
    case 'aligning':
      return {
        title: link.azimuthDeg > 0 ? 'Turn right' : 'Turn left',
        description: 'Turn slowly until the arrow points up.',
        dial: link,
      };
    case 'connected':
      return {
        title: 'Connected',
        description: 'Hold your phone where it is.',
        dial: { icon: 'planet', color: 'primary', level: 3, isPulsing: false },
      };
  }
}

export function getSendWaitMs(lastSentAtMs: number, nowMs: number): number {
  return Math.min(SATELLITE_INTERVAL_MS, Math.max(0, lastSentAtMs + SATELLITE_INTERVAL_MS - nowMs));
}

export function describeLastSend({ status, lastSentAtMs }: SatelliteState, nowMs: number): string {
  if (status === 'queued') {
    return 'Queued. It sends as soon as you connect.';
  }
  if (lastSentAtMs === 0) {
    return 'You can send once every 15 minutes.';
  }

  const waitMs = getSendWaitMs(lastSentAtMs, nowMs);
  const sentAt = new Date(lastSentAtMs).toISOString();
  return waitMs > 0
    ? joinDetails(`Last sent at ${formatTime(sentAt)}`, `Next in ${formatDuration(waitMs)}`)
    : `Last sent ${formatAge(sentAt, nowMs)}`;
}
