import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { HapticsAdapter, HapticStrength } from '../device';

const IMPACT_STYLES: Record<HapticStrength, ImpactFeedbackStyle> = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  heavy: ImpactFeedbackStyle.Heavy,
};

export const hapticsAdapter: HapticsAdapter = {
  playImpact: (strength) => void impactAsync(IMPACT_STYLES[strength]),
};
