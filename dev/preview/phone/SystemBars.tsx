import type { ReactElement } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONT_FAMILIES } from '../../../apps/mobile/src/theme/tokens';
import { usePhoneState } from './controlsContext';
import { useContrastColor } from './useContrastColor';

const SIGNAL_BAR_HEIGHTS = [4, 6.5, 9, 12];
const WIFI_PATH =
  'M0-2.4a11.6 11.6 0 0 1 16.4 0l-1.6 1.6a9.4 9.4 0 0 0-13.2 0zM2.9.5a7.5 7.5 0 0 1 10.6 0l-1.6 1.6a5.2 5.2 0 0 0-7.4 0zM5.7 3.4a3.5 3.5 0 0 1 5 0L8.2 6z';
const AIRPLANE_PATH =
  'M0-3h1.5l1.5 2h3.5L4.5-7h1.8l4.2 6H15a1.5 1 0 0 1 0 2h-4.5L6.3 7H4.5l2-6H3L1.5 3H0l1-3z';
const BATTERY_OUTLINE_PATH =
  'M3.5-6h16A3.5 3.5 0 0 1 23-2.5v5A3.5 3.5 0 0 1 19.5 6h-16A3.5 3.5 0 0 1 0 2.5v-5A3.5 3.5 0 0 1 3.5-6zM3.5-5A2.5 2.5 0 0 0 1-2.5v5A2.5 2.5 0 0 0 3.5 5h16A2.5 2.5 0 0 0 22 2.5v-5A2.5 2.5 0 0 0 19.5-5zM24-2a2.2 2.2 0 0 1 0 4z';
const BATTERY_LEVEL_WIDTH = 19;
const HOME_INDICATOR_WIDTH = 134;

/** The status bar and the home indicator, drawn over the app. */
export function SystemBars(): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { network, batteryPercent } = usePhoneState();

  const isAirplaneMode = network === 'airplaneMode';
  const margin = insets.top * 0.65;
  const centerY = Math.round(insets.top * 0.58);
  const statusBarColor = useContrastColor(margin, centerY);
  const homeIndicatorColor = useContrastColor(width / 2, height - 10);
  const translateIcon = (offsetX: number): string =>
    `translate(${width - margin - offsetX} ${centerY})`;

  return (
    <svg
      aria-hidden
      width={width}
      height={height}
      fill={statusBarColor}
      style={{ position: 'fixed', inset: 0, zIndex: 10_000, pointerEvents: 'none' }}
    >
      <text x={margin + 4} y={centerY + 6} fontSize={16} fontFamily={FONT_FAMILIES.medium}>
        9:41
      </text>
      {!isAirplaneMode &&
        SIGNAL_BAR_HEIGHTS.map((barHeight, index) => (
          <rect
            key={index}
            transform={translateIcon(71)}
            x={index * 4.5}
            y={6 - barHeight}
            width={3}
            height={barHeight}
            rx={1}
          />
        ))}
      <path transform={translateIcon(48)} d={isAirplaneMode ? AIRPLANE_PATH : WIFI_PATH} />
      <path transform={translateIcon(25)} d={BATTERY_OUTLINE_PATH} />
      <rect
        transform={translateIcon(23)}
        y={-4}
        width={(BATTERY_LEVEL_WIDTH * (batteryPercent ?? 0)) / 100}
        height={8}
        rx={1.5}
      />
      <rect
        x={(width - HOME_INDICATOR_WIDTH) / 2}
        y={height - 12}
        width={HOME_INDICATOR_WIDTH}
        height={5}
        rx={2.5}
        fill={homeIndicatorColor}
      />
    </svg>
  );
}
