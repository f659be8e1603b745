import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Pulse } from '../../components/ui/Pulse';
import { FIXED_COLORS } from '../../theme/tokens';
import { DialArea } from './DialArea';
import { MAX_DIAL_DIAMETER, useDialDiameter } from './useDialDiameter';

const HALOS = [
  { radius: 29, opacity: 0.34 },
  { radius: 38.5, opacity: 0.18 },
  { radius: 48, opacity: 0.1 },
];

interface SignalDiscProps extends PropsWithChildren {
  /** The number of halos around the disc, from 0 to 3. */
  level: number;
  color?: keyof typeof FIXED_COLORS;
  isPulsing?: boolean;
}

export function SignalDisc({
  level,
  color = 'primary',
  isPulsing = false,
  children,
}: SignalDiscProps): ReactElement {
  const diameter = useDialDiameter();
  const disc = (
    <Svg width={diameter} height={diameter} viewBox="-50 -50 100 100">
      {HALOS.slice(0, level).map(({ radius, opacity }) => (
        <Circle key={radius} r={radius} fill={FIXED_COLORS[color]} opacity={opacity} />
      ))}
      <Circle r={19.5} fill={FIXED_COLORS[color]} />
    </Svg>
  );

  return (
    <DialArea>
      <View className="absolute">{isPulsing ? <Pulse>{disc}</Pulse> : disc}</View>
      <View style={{ transform: [{ scale: diameter / MAX_DIAL_DIAMETER }] }}>{children}</View>
    </DialArea>
  );
}
