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

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
