import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsMotionReduced } from '../../theme/MotionProvider';
import { SHEET_SPRING } from '../../theme/tokens';
import { SheetHandle } from './SheetHandle';
import { ToastHost } from './ToastHost';

const ENTRY_OFFSET = 320;

interface ModalSurfaceProps extends PropsWithChildren {
  /** Called for a tap on the backdrop, a swipe down on the handle and Android's back button. */
  onRequestClose: () => void;
}

/** A surface that rises over a backdrop and stays above the keyboard. */
export function ModalSurface({ onRequestClose, children }: ModalSurfaceProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));
  const swipeDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(onRequestClose);

  useEffect(() => {
    Animated.spring(translateY, { ...SHEET_SPRING, toValue: 0, useNativeDriver: true }).start();
  }, [translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView>
        <Pressable
          accessible={false}
          focusable={false}
          className="absolute inset-0 bg-backdrop opacity-50"
          onPress={onRequestClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          className="flex-1 justify-end"
          style={{ paddingTop: insets.top + 8 }}
        >
          <Animated.View style={{ flexShrink: 1, transform: [{ translateY }] }}>
            <View
              className="w-full max-w-xl shrink self-center rounded-t-sheet border border-b-0 border-divider bg-background"
              onAccessibilityEscape={onRequestClose}
            >
              <GestureDetector gesture={swipeDown}>
                <View collapsable={false} className="pb-1.5">
                  <SheetHandle />
                </View>
              </GestureDetector>
              {children}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
