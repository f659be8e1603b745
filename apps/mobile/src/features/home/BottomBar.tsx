import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarHeight } from './useTabBarHeight';

export function BottomBar(viewProps: Pick<ViewProps, 'role' | 'children'>): ReactElement {
  const style = { minHeight: useTabBarHeight(), paddingBottom: useSafeAreaInsets().bottom };

  return (
    <View
      className="absolute inset-x-0 bottom-0 flex-row items-center border-t border-divider bg-container"
      style={style}
      {...viewProps}
    />
  );
}
