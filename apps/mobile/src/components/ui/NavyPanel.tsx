import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Rings } from './Rings';

interface NavyPanelProps extends PropsWithChildren {
  isCentered?: boolean;
}

export function NavyPanel({ isCentered = false, children }: NavyPanelProps): ReactElement {
  return (
    <View className="overflow-hidden rounded-panel border border-navy-border bg-navy">
      {isCentered ? (
        <Rings radii={[45, 95, 145]} centerY={32} />
      ) : (
        <Rings radii={[46, 86, 126]} centerX="88%" centerY={24} />
      )}
      <View className={`p-4 ${isCentered ? 'items-center gap-1.5' : 'gap-3'}`}>{children}</View>
    </View>
  );
}
