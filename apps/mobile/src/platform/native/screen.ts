import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';

import type { ScreenAdapter } from '../device';

/** Holds the splash screen until `hideSplashScreen`. Call it before the first render. */
export function createScreenAdapter(): ScreenAdapter {
  void SplashScreen.preventAutoHideAsync();

  return {
    keepAwake: () => {
      // The screen stays on until every tag is released.
      const tag = randomUUID();
      const activation = activateKeepAwakeAsync(tag);
      return () => void activation.then(() => deactivateKeepAwake(tag));
    },
    hideSplashScreen: SplashScreen.hide,
  };
}
