import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { useIsMotionReduced } from '../../theme/MotionProvider';
import { PRESS_FEEDBACK_MS } from '../../theme/tokens';
import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 20;

interface ToggleRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so its touch target is the row. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const toValue = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));
  const duration = useIsMotionReduced() ? 0 : PRESS_FEEDBACK_MS;

  useEffect(() => {
    Animated.timing(translateX, { toValue, duration, useNativeDriver: true }).start();
  }, [duration, toValue, translateX]);

  const toggle = (
    <View
      className={`h-8 w-[52px] flex-row rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-input-border'} ${rowProps.isDisabled ? 'opacity-40' : ''}`}
    >
      <Animated.View style={{ transform: [{ translateX }] }}>
        <View className="h-7 w-7 rounded-full bg-white" />
      </Animated.View>
    </View>
  );

  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={toggle}
      onPress={() => onChange(!isOn)}
    />
  );
}
