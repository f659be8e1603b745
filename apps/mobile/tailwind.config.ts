import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { FIXED_COLORS, FONT_FAMILIES, RADII, THEME_COLORS, TYPE_SCALE } from './src/theme/tokens';

function mapTokens<Value, Result>(
  tokens: Record<string, Value>,
  mapValue: (value: Value, name: string) => Result,
  namePrefix = '',
): Record<string, Result> {
  const entries = Object.entries(tokens).map(([key, value]): [string, Result] => {
    const name = key.replace(/[A-Z]/g, '-$&').toLowerCase();
    return [namePrefix + name, mapValue(value, name)];
  });
  return Object.fromEntries(entries);
}

const themeVariables = plugin((api) => {
  api.addBase({
    ':root': mapTokens(THEME_COLORS.light, (color) => color, '--'),
    '@media (prefers-color-scheme: dark)': {
      ':root': mapTokens(THEME_COLORS.dark, (color) => color, '--'),
    },
  });
});

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  plugins: [themeVariables],
  // Each weight of Inter is a font family, so `font-medium` selects a family and sets no weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapTokens(FIXED_COLORS, (color) => color),
      ...mapTokens(THEME_COLORS.light, (_color, name) => `var(--${name})`),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: mapTokens(TYPE_SCALE, ({ fontSize, lineHeight }): [string, string] => [
      `${fontSize}px`,
      `${lineHeight}px`,
    ]),
    borderRadius: mapTokens(RADII, (radius) => `${radius}px`),
  },
} satisfies Config;
