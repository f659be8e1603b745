import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/ui/Icon';
import { Spinner } from '../../components/ui/Spinner';
import { Touchable } from '../../components/ui/Touchable';
import { Typography } from '../../components/ui/Typography';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';

interface ActionTileProps {
  icon: IconName;
  label: string;
  hint: string;
  /** Disables the tile and replaces `hint`. */
  disabledReason?: string | null;
  isPending?: boolean;
  onPress: () => void;
}

export function ActionTile({
  icon,
  label,
  hint,
  disabledReason = null,
  isPending = false,
  onPress,
}: ActionTileProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isDisabled = disabledReason !== null;

  return (
    <Touchable
      containerStyle={isTextLarge ? undefined : { flex: 1 }}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      className={`grow items-center rounded-card border border-divider px-0.5 py-3 ${isDisabled ? 'bg-container-muted' : 'bg-container'}`}
      onPress={onPress}
    >
      <View className="mb-1.5 h-6 justify-center">
        {isPending ? (
          <Spinner />
        ) : (
          <Icon name={icon} size={24} color={isDisabled ? 'inputBorder' : 'link'} />
        )}
      </View>
      <Typography
        variant="detailMedium"
        color={isDisabled ? 'muted' : 'foreground'}
        className="text-center"
      >
        {label}
      </Typography>
      <Typography variant="caption" color="muted" className="text-center">
        {disabledReason ?? hint}
      </Typography>
    </Touchable>
  );
}
