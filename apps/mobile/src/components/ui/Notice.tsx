import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';
import { Typography } from './Typography';

interface NoticeProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
}

export function Notice({
  text,
  icon = 'information-circle-outline',
  tone = 'accent',
}: NoticeProps): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'note'}
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-card p-3 ${TONES[tone].fillClassName}`}
    >
      <Icon name={icon} size={18} color={TONES[tone].icon} />
      <Typography variant="detail" color={TONES[tone].text} className="flex-1">
        {text}
      </Typography>
    </View>
  );
}
