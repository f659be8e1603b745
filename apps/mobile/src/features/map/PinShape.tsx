import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

const SHADOW_MARGIN = 6;
const TIP_HEIGHT = 7;
const PIN_SHADOW = { boxShadow: '0px 1px 4px rgba(11, 18, 32, 0.35)' };

export const PIN_DIAMETER = 46;
export const SELECTED_PIN_DIAMETER = 64;
export const PIN_BORDER_WIDTH = 3;

export function getPinSize(diameter: number): { width: number; height: number } {
  return { width: diameter + 2 * SHADOW_MARGIN, height: diameter + SHADOW_MARGIN + TIP_HEIGHT };
}

/** A white disc with a tip at its bottom. */
export function PinShape({
  diameter,
  children,
}: PropsWithChildren<{ diameter: number }>): ReactElement {
  return (
    <View className="items-center" style={[getPinSize(diameter), { paddingTop: SHADOW_MARGIN }]}>
      <View className="absolute bottom-0.5 h-2.5 w-2.5 rotate-45 bg-white" style={PIN_SHADOW} />
      <View
        className="items-center justify-center rounded-full bg-white"
        style={[{ width: diameter, height: diameter }, PIN_SHADOW]}
      >
        <View className="absolute -bottom-[5px] h-2.5 w-2.5 rotate-45 bg-white" />
        {children}
      </View>
    </View>
  );
}
