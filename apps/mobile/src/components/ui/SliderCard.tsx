import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { Typography } from './Typography';

interface SliderCardProps extends Pick<
  SliderProps,
  'value' | 'minimumValue' | 'maximumValue' | 'step' | 'disabled' | 'onValueChange'
> {
  /** For screen readers. */
  label: string;
  title: string;
  subtitle: string;
}

export function SliderCard({
  label,
  title,
  subtitle,
  ...sliderProps
}: SliderCardProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View className="rounded-card border border-divider bg-container px-4 pt-3">
      <Typography variant="bodyMedium">{title}</Typography>
      <Typography variant="detail" color="muted" numberOfLines={2}>
        {subtitle}
      </Typography>
      <Slider
        {...sliderProps}
        accessibilityLabel={label}
        style={{ height: 48 }}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.divider}
        thumbTintColor={colors.primary}
      />
    </View>
  );
}
