import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionNotice } from '../../components/ConnectionNotice';

/** The connection notice at the top left of the map, and `children` as buttons at the top right. */
export function MapOverlay({ children }: PropsWithChildren): ReactElement {
  const top = useSafeAreaInsets().top + 12;

  return (
    <>
      <View className="absolute left-4 mt-1.5 max-w-[72%]" style={{ top }}>
        <ConnectionNotice isFloating />
      </View>
      <View className="absolute right-4 gap-2.5" style={{ top }}>
        {children}
      </View>
    </>
  );
}
