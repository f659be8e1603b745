import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsTextLarge } from '../../hooks/useIsTextLarge';

/** Lays action tiles side by side, or stacks them when the text is large. */
export function TileRow({ children }: PropsWithChildren): ReactElement {
  return <View className={`gap-2 ${useIsTextLarge() ? 'flex-col' : 'flex-row'}`}>{children}</View>;
}
