import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { NavyPanel } from '../../components/ui/NavyPanel';
import { Touchable } from '../../components/ui/Touchable';
import { Typography } from '../../components/ui/Typography';
import { CodeGrid } from './CodeGrid';

interface RecoveryKeyCardProps {
  recoveryKey: string;
  isRevealed: boolean;
  onPress: () => void;
}

export function RecoveryKeyCard({
  recoveryKey,
  isRevealed,
  onPress,
}: RecoveryKeyCardProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <NavyPanel>
        <Typography variant="sectionLabel" color="navyCaption">
          Your recovery key
        </Typography>
        <CodeGrid code={isRevealed ? recoveryKey : '•'.repeat(recoveryKey.length)} />
        <View className="flex-row items-center justify-center gap-2">
          <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} size={18} color="navyText" />
          <Typography variant="detailMedium" color="navyText">
            {isRevealed ? 'Tap to hide' : 'Tap to reveal'}
          </Typography>
        </View>
      </NavyPanel>
    </Touchable>
  );
}
