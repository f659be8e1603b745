import { SECOND_MS } from '@nearhand/core';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { usePlatform } from '../../context/serviceContexts';
import type { HapticStrength } from '../../platform/device';

const HAPTIC_INTERVALS_MS: Record<HapticStrength, number> = {
  light: 1400,
  medium: 800,
  heavy: 400,
};
const MIN_ANNOUNCEMENT_INTERVAL_MS = 3 * SECOND_MS;

/** Keeps the screen awake, pulses at `hapticStrength`, and has screen readers speak `announcement`. */
export function useFinderFeedback(
  hapticStrength: HapticStrength | null,
  announcement: string,
): void {
  const { haptics, screen } = usePlatform();
  const lastAnnouncementAtMs = useRef(0);

  useEffect(() => screen.keepAwake(), [screen]);

  useEffect(() => {
    if (hapticStrength === null) {
      return;
    }
    haptics.playImpact(hapticStrength);
    const timer = setInterval(
      () => haptics.playImpact(hapticStrength),
      HAPTIC_INTERVALS_MS[hapticStrength],
    );
    return () => clearInterval(timer);
  }, [haptics, hapticStrength]);

  useEffect(() => {
    const delayMs = Math.max(
      0,
      lastAnnouncementAtMs.current + MIN_ANNOUNCEMENT_INTERVAL_MS - Date.now(),
    );
    const timer = setTimeout(() => {
      lastAnnouncementAtMs.current = Date.now();
      AccessibilityInfo.announceForAccessibility(announcement);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [announcement]);
}
