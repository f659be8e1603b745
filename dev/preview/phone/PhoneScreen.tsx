import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';

import { PHONE_MODELS } from './phoneModels';
import { SystemBars } from './SystemBars';

const WATCH_INSETS: EdgeInsets = { top: 0, bottom: 0, left: 0, right: 0 };
const SMALL_PHONE_INSETS: EdgeInsets = { ...WATCH_INSETS, top: 24, bottom: 16 };
const PHONE_INSETS: EdgeInsets = { ...WATCH_INSETS, top: 47, bottom: 34 };

interface PhoneScreenProps {
  isWatch: boolean;
  children: ReactNode;
}

/** Does the job of `SafeAreaProvider`, with the insets of a phone of the window's size. */
export function PhoneScreen({ isWatch, children }: PhoneScreenProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const colorScheme = useColorScheme();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const phoneInsets =
    height > PHONE_MODELS.smallPhone.screenSize.height ? PHONE_INSETS : SMALL_PHONE_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={isWatch ? WATCH_INSETS : phoneInsets}>
        {/* Screenshots read the colour scheme that the app has rendered. */}
        <div data-color-scheme={colorScheme} style={{ display: 'contents' }}>
          {children}
        </div>
        {!isWatch && <SystemBars />}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
