import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipButtonProps {
  label: string;
  /** For screen readers, where several chips share one `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  isSelected?: boolean;
  isPending?: boolean;
  onPress: () => void;
}

export function ChipButton({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  isPending = false,
  onPress,
}: ChipButtonProps): ReactElement {
  const color = isSelected ? 'white' : 'link';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      aria-busy={isPending}
      disabled={isPending}
      className="min-h-12 justify-center"
      onPress={onPress}
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5 ${isSelected ? 'bg-primary' : 'bg-badge'}`}
      >
        {isPending && <Spinner />}
        {icon && !isPending && <Icon name={icon} size={18} color={color} />}
        <Typography variant="detailMedium" maxFontSizeMultiplier={1.5} color={color}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
