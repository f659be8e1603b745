import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Appearance, AppState } from 'react-native';

import { FIXED_COLORS, THEME_COLORS, type ColorName } from './tokens';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  colors: { ...FIXED_COLORS, ...THEME_COLORS.light },
};
const DARK_THEME: Theme = {
  colorScheme: 'dark',
  colors: { ...FIXED_COLORS, ...THEME_COLORS.dark },
};

const ThemeContext = createContext(LIGHT_THEME);

function getSystemTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const [theme, setTheme] = useState(getSystemTheme);

  useEffect(() => {
    // NativeWind changes its colours only while the app is active, and both must change together.
    function updateTheme(): void {
      if (AppState.currentState === 'active') {
        setTheme(getSystemTheme());
      }
    }

    const subscriptions = [
      Appearance.addChangeListener(updateTheme),
      AppState.addEventListener('change', updateTheme),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
