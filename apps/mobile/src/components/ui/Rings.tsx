import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { FIXED_COLORS } from '../../theme/tokens';

interface RingsProps {
  radii: number[];
  centerX?: string;
  centerY?: string | number;
}

/** The faint concentric circles behind the content of a navy surface. */
export function Rings({ radii, centerX = '50%', centerY = '50%' }: RingsProps): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        {radii.map((radius) => (
          <Circle
            key={radius}
            cx={centerX}
            cy={centerY}
            r={radius}
            fill="none"
            stroke={FIXED_COLORS.navyBorder}
          />
        ))}
      </Svg>
    </View>
  );
}
