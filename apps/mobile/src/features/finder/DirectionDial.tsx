import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useIsMotionReduced } from '../../theme/MotionProvider';
import { FIXED_COLORS } from '../../theme/tokens';
import { DialArea } from './DialArea';
import { normalizeAngleDeg } from './direction';
import { useDialDiameter } from './useDialDiameter';

const RING_RADIUS = 48.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const MIN_RING_FRACTION = 0.02;

interface DirectionDialProps {
  azimuthDeg: number;
  /** The filled fraction of the ring. */
  proximity: number;
}

export function DirectionDial({ azimuthDeg, proximity }: DirectionDialProps): ReactElement {
  const diameter = useDialDiameter();
  const isMotionReduced = useIsMotionReduced();
  const [rotation] = useState(() => new Animated.Value(azimuthDeg));
  const targetDeg = useRef(azimuthDeg);

  useEffect(() => {
    // The angle accumulates, so that from 179° to -179° the arrow turns by 2° and not by 358°.
    targetDeg.current += normalizeAngleDeg(azimuthDeg - targetDeg.current);
    if (isMotionReduced) {
      rotation.setValue(targetDeg.current);
    } else {
      Animated.spring(rotation, {
        toValue: targetDeg.current,
        speed: 8,
        bounciness: 0,
        useNativeDriver: true,
      }).start();
    }
  }, [azimuthDeg, isMotionReduced, rotation]);

  const rotate = rotation.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '360deg'] });
  const svgProps = { width: diameter, height: diameter, viewBox: '-50 -50 100 100', fill: 'none' };

  return (
    <DialArea>
      <View className="absolute -rotate-90">
        <Svg {...svgProps}>
          <Circle r={RING_RADIUS} stroke={FIXED_COLORS.navyInset} strokeWidth={3} />
          <Circle
            r={RING_RADIUS}
            stroke={FIXED_COLORS.primary}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray={[Math.max(proximity, MIN_RING_FRACTION) * RING_LENGTH, RING_LENGTH]}
          />
        </Svg>
      </View>
      <Animated.View style={{ transform: [{ rotate }] }}>
        <Svg {...svgProps}>
          <Path
            d="M0 25V-25M-19 -5L0 -25L19 -5"
            stroke={FIXED_COLORS.white}
            strokeWidth={8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </DialArea>
  );
}
