import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TAB_HEIGHT = 54;

export function useTabBarHeight(): number {
  return TAB_HEIGHT + useSafeAreaInsets().bottom;
}
