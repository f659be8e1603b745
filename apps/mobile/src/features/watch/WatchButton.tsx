import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/ui/Icon';
import { Spinner } from '../../components/ui/Spinner';
import { Touchable } from '../../components/ui/Touchable';
import { Typography } from '../../components/ui/Typography';

interface WatchButtonProps {
  label: string;
  hint?: string;
  icon?: IconName;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  isPrimary?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  onPress: () => unknown;
}

export function WatchButton({
  label,
  hint,
  icon,
  leading,
  isPrimary = false,
  isDisabled = false,
  isPending = false,
  onPress,
}: WatchButtonProps): ReactElement {
  const symbol = icon ? <Icon name={icon} color={isPrimary ? 'white' : 'navyCaption'} /> : leading;

  return (
    <Touchable
      disabled={isDisabled || isPending}
      className={`min-h-12 flex-row items-center gap-2 rounded-sheet py-1.5 pl-2.5 pr-3 ${isPrimary ? 'bg-primary' : 'bg-navy-inset'} ${isDisabled ? 'opacity-60' : ''}`}
      onPress={() => onPress()}
    >
      <View className="w-7 items-center">{isPending ? <Spinner color="white" /> : symbol}</View>
      <View className="flex-1">
        <Typography variant="detailMedium" color="white" numberOfLines={1}>
          {label}
        </Typography>
        {hint !== undefined && (
          <Typography variant="caption" color={isPrimary ? 'white' : 'navyText'} numberOfLines={2}>
            {hint}
          </Typography>
        )}
      </View>
    </Touchable>
  );
}
