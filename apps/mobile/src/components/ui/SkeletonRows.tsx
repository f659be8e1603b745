import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pulse } from './Pulse';
import { RowFrame } from './RowFrame';

const TITLE_WIDTHS = ['55%', '40%', '62%'] as const;

export function SkeletonRows(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowFrame>
        <Pulse>
          {TITLE_WIDTHS.map((width) => (
            <View key={width} className="flex-row items-center gap-3 pl-3.5">
              <View className="h-10 w-10 rounded-control bg-container-muted" />
              <View className="h-[65px] flex-1 justify-center gap-2 border-t border-divider">
                <View className="h-3.5 rounded-full bg-container-muted" style={{ width }} />
                <View className="h-3 w-1/3 rounded-full bg-container-muted" />
              </View>
            </View>
          ))}
        </Pulse>
      </RowFrame>
    </View>
  );
}
