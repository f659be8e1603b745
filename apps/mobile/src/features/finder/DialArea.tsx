import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Rings } from '../../components/ui/Rings';
import { useDialDiameter } from './useDialDiameter';

const RING_FACTORS = [0.29, 0.385, 0.48, 0.62];

/** Takes a navy screen's spare height, and centres `children` on its faint rings. */
export function DialArea({ children }: PropsWithChildren): ReactElement {
  const diameter = useDialDiameter();

  return (
    <View
      aria-hidden
      className="-mx-5 grow items-center justify-center"
      style={{ minHeight: diameter * 1.27 }}
    >
      <Rings radii={RING_FACTORS.map((factor) => factor * diameter)} />
      <View className="items-center justify-center" style={{ width: diameter, height: diameter }}>
        {children}
      </View>
    </View>
  );
}
