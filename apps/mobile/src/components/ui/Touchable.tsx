import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { PRESS_FEEDBACK_MS } from '../../theme/tokens';

const PRESSED_OPACITY = 0.6;

interface TouchableProps extends PropsWithChildren<Omit<PressableProps, 'children' | 'style'>> {
  /** Lays out the touchable within its parent. `className` styles what is inside. */
  containerStyle?: ViewStyle;
}

export function Touchable({ containerStyle, ...pressableProps }: TouchableProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));

  function restoreOpacity(): void {
    Animated.timing(opacity, {
      toValue: 1,
      duration: PRESS_FEEDBACK_MS,
      useNativeDriver: true,
    }).start();
  }

  return (
    <Animated.View style={[containerStyle, { opacity }]}>
      <Pressable
        role="button"
        onPressIn={() => opacity.setValue(PRESSED_OPACITY)}
        onPressOut={restoreOpacity}
        {...pressableProps}
      />
    </Animated.View>
  );
}
