import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/ui/Icon';
import { Typography } from '../../components/ui/Typography';

const LOW_PERCENT = 20;
const HIGH_PERCENT = 70;

function getBatteryIcon(percent: number): IconName {
  if (percent <= LOW_PERCENT) {
    return 'battery-dead';
  }
  return percent >= HIGH_PERCENT ? 'battery-full' : 'battery-half';
}

export function BatteryLevel({ percent }: { percent: number }): ReactElement {
  const color = percent <= LOW_PERCENT ? 'danger' : 'muted';

  return (
    <View className="flex-row items-center gap-1">
      <Typography aria-hidden variant="detail" color="muted">
        ·
      </Typography>
      <Icon name={getBatteryIcon(percent)} size={16} color={color} />
      <Typography
        aria-label={`battery ${percent}%`}
        variant="detail"
        color={color}
      >{`${percent}%`}</Typography>
    </View>
  );
}
