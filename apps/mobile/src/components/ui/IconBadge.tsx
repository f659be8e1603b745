import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
}

export function IconBadge({ icon, tone = 'accent' }: IconBadgeProps): ReactElement {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-control ${TONES[tone].fillClassName}`}
    >
      <Icon name={icon} color={TONES[tone].icon} />
    </View>
  );
}
