import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from './tones';
import { Typography } from './Typography';

export interface StatusBadgeProps {
  label: string;
  tone: Tone;
}

export function StatusBadge({ label, tone }: StatusBadgeProps): ReactElement {
  return (
    <View className={`rounded-full px-2.5 py-[3px] ${TONES[tone].fillClassName}`}>
      <Typography variant="captionMedium" color={TONES[tone].text}>
        {label}
      </Typography>
    </View>
  );
}
