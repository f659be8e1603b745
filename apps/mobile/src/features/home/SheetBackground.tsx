import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const SHEET_SHADOW = { boxShadow: '0px -2px 12px rgba(11, 18, 32, 0.12)' };

/** Replaces the library's background, which screen readers announce as a slider. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      className="pointer-events-none rounded-t-sheet bg-background"
      style={[style, SHEET_SHADOW]}
    />
  );
}
