import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { FIXED_COLORS } from '../../theme/tokens';

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={20} fill={FIXED_COLORS.primary} />
      <Path
        d="M40.5 16.5A20 20 0 1 0 55.5 31.5"
        fill="none"
        stroke={FIXED_COLORS.navyText}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Circle cx={36} cy={36} r={8} fill={FIXED_COLORS.white} />
      <Circle cx={50.2} cy={21.8} r={5} fill={FIXED_COLORS.white} />
    </Svg>
  );
}
