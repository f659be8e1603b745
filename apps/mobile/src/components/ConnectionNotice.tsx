import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useConnectionStatus } from '../hooks/useConnectionStatus';
import { FLOATING_SHADOW } from '../theme/tokens';
import { CONNECTION_PROBLEMS } from './connectionProblems';
import { Icon } from './ui/Icon';
import { TONES } from './ui/tones';
import { Typography } from './ui/Typography';

export function ConnectionNotice({
  isFloating = false,
}: {
  isFloating?: boolean;
}): ReactElement | null {
  const status = useConnectionStatus();
  if (status === 'online') {
    return null;
  }

  const { title, icon, tone } = CONNECTION_PROBLEMS[status];
  return (
    <View
      role="status"
      aria-live="polite"
      className={`min-h-9 flex-row items-center gap-2 self-start rounded-full px-3.5 py-1 ${TONES[tone].fillClassName}`}
      style={isFloating && FLOATING_SHADOW}
    >
      <Icon name={icon} size={18} color={TONES[tone].text} />
      <Typography variant="detailMedium" color={TONES[tone].text} className="shrink">
        {title}
      </Typography>
    </View>
  );
}
