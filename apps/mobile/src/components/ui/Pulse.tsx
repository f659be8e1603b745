import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated } from 'react-native';

import { useIsMotionReduced } from '../../theme/MotionProvider';

const PULSE_PERIOD_MS = 1600;

export function Pulse({ children }: PropsWithChildren): ReactElement {
  const isMotionReduced = useIsMotionReduced();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_PERIOD_MS, useNativeDriver: true }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1] });
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
