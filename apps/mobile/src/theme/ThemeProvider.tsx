import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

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

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
