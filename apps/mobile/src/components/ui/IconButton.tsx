import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FLOATING_SHADOW, type ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_CLASS_NAMES = {
  plain: 'h-12 w-12',
  navy: 'h-9 w-9 bg-navy-inset',
  floating: 'h-12 w-12 border border-divider bg-container',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  color?: ColorName;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className="h-12 w-12 items-center justify-center"
      onPress={onPress}
    >
      <View
        className={`items-center justify-center rounded-full ${VARIANT_CLASS_NAMES[variant]}`}
        style={variant === 'floating' && FLOATING_SHADOW}
      >
        <Icon name={icon} size={22} color={variant === 'navy' ? 'white' : color} />
      </View>
    </Touchable>
  );
}
