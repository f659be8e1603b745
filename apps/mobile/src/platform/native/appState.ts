import { AppState } from 'react-native';

import type { AppStateAdapter } from '../system';

function isInForeground(): boolean {
  // iOS reports `inactive` while a system prompt, such as Face ID, covers the app.
  return AppState.currentState === 'active' || AppState.currentState === 'inactive';
}

export const appStateAdapter: AppStateAdapter = {
  isInForeground,

  watchForegroundState: (onChange) => {
    let wasInForeground = isInForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isInForeground() !== wasInForeground) {
        wasInForeground = isInForeground();
        onChange(wasInForeground);
      }
    });
    return () => subscription.remove();
  },
};
