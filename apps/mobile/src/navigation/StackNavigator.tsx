import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';

import { usePlatform } from '../context/serviceContexts';
import { useIsMotionReduced } from '../theme/MotionProvider';
import { useTheme } from '../theme/ThemeProvider';
import type { StackParams } from './routeParams';

export const Stack = createNativeStackNavigator<StackParams>();

/** A themed stack of the `Stack.Screen` children. It tells the crash reporter the screen's name. */
export function StackNavigator({ children }: PropsWithChildren): ReactElement {
  const { crashReporter } = usePlatform();
  const { colorScheme, colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const containerRef = useNavigationContainerRef<StackParams>();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  function reportScreenName(): void {
    crashReporter.setScreenName(containerRef.getCurrentRoute()?.name ?? 'unknown');
  }

  return (
    <NavigationContainer
      ref={containerRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
      onReady={reportScreenName}
      onStateChange={reportScreenName}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // Maps and sliders use horizontal drags, so the back swipe starts only at the edge.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
