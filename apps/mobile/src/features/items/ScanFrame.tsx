import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

const CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-panel border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-panel border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-panel border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-panel border-b-4 border-r-4',
];

/** The camera view with four corner marks over it. */
export function ScanFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="min-h-72 grow items-center justify-center overflow-hidden rounded-panel bg-navy">
      <View className="absolute inset-0">{children}</View>
      <View aria-hidden className="h-56 w-56">
        {CORNER_CLASS_NAMES.map((className) => (
          <View key={className} className={`absolute h-12 w-12 border-white ${className}`} />
        ))}
      </View>
    </View>
  );
}
