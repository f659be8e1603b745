import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SheetHandle(): ReactElement {
  return <View className="my-2 h-[5px] w-9 self-center rounded-full bg-input-border opacity-50" />;
}
