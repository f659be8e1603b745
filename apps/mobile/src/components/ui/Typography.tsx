import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/ThemeProvider';

// Large type scales less than body type, as it does in the platforms' own apps.
const VARIANTS = {
  measurement: { className: 'font-medium text-measurement', maxScale: 1.2 },
  display: { className: 'font-medium text-display', maxScale: 1.3 },
  title: { className: 'font-medium text-title', maxScale: 1.6 },
  heading: { className: 'font-medium text-heading', maxScale: 1.8 },
  body: { className: 'font-regular text-body', maxScale: undefined },
  bodyMedium: { className: 'font-medium text-body', maxScale: undefined },
  detail: { className: 'font-regular text-detail', maxScale: undefined },
  detailMedium: { className: 'font-medium text-detail', maxScale: undefined },
  caption: { className: 'font-regular text-caption', maxScale: undefined },
  captionMedium: { className: 'font-medium text-caption', maxScale: undefined },
  sectionLabel: {
    className: 'font-medium text-caption uppercase tracking-[1px]',
    maxScale: undefined,
  },
};

interface TypographyProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function Typography({
  variant = 'body',
  color = 'foreground',
  className = '',
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Text
      className={`${VARIANTS[variant].className} ${className}`}
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      style={[{ color: colors[color] }, style]}
      {...textProps}
    />
  );
}
