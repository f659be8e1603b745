import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { FIXED_COLORS } from '../../../apps/mobile/src/theme/tokens';

// Browsers serialise a translucent colour as rgba().
const OPAQUE_COLOR_PATTERN = /^rgb\(\d+, (?<green>\d+), \d+\)$/;
const MAX_DARK_GREEN = 127;

function isBackgroundDark(x: number, y: number): boolean {
  const opaqueColor = document
    .elementsFromPoint(x, y)
    .map((element) => OPAQUE_COLOR_PATTERN.exec(getComputedStyle(element).backgroundColor))
    .find((match) => match !== null);

  return Number(opaqueColor?.groups?.green) <= MAX_DARK_GREEN;
}

/** Returns a colour that is legible at the window's point. expo-status-bar does nothing in a browser. */
export function useContrastColor(x: number, y: number): string {
  const colorScheme = useColorScheme();
  const [isDark, setIsDark] = useState(false);

  useEffect(() => {
    let frameId = 0;
    function scheduleUpdate(): void {
      cancelAnimationFrame(frameId);
      frameId = requestAnimationFrame(() => setIsDark(isBackgroundDark(x, y)));
    }

    const observer = new MutationObserver(scheduleUpdate);
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    scheduleUpdate();

    return () => {
      observer.disconnect();
      cancelAnimationFrame(frameId);
    };
  }, [x, y, colorScheme]);

  return isDark ? FIXED_COLORS.white : FIXED_COLORS.navy;
}
