import type { WatchItem } from '@nearhand/core';
import type { ReactElement } from 'react';

import { useNearbyPeripheralId } from '../../hooks/bluetooth/useBluetooth';
import { usePlayPeripheralSound } from '../../hooks/bluetooth/usePeripheralSound';
import { getErrorMessage } from '../../lib/errors';
import { useBluetoothPrerequisite } from '../permissions/usePrerequisite';
import { WatchButton } from './WatchButton';
import { WatchText } from './WatchText';

export function WatchItemSoundButton({ item }: { item: WatchItem }): ReactElement {
  const prerequisite = useBluetoothPrerequisite('');
  const peripheralId = useNearbyPeripheralId(item.beaconId);
  const playSound = usePlayPeripheralSound(item.id);

  if (prerequisite) {
    return (
      <WatchButton
        icon="bluetooth"
        label="Play sound"
        hint={prerequisite.title}
        isDisabled={!prerequisite.action}
        onPress={() => prerequisite.action?.onPress()}
      />
    );
  }

  const isNearby = peripheralId !== null;
  const progress = playSound.isSuccess ? 'Done' : undefined;
  return (
    <>
      <WatchButton
        icon="volume-high"
        label="Play sound"
        hint={isNearby ? progress : 'Not nearby'}
        isPrimary={isNearby}
        isDisabled={!isNearby}
        isPending={playSound.isPending}
        onPress={() => isNearby && playSound.mutate(peripheralId)}
      />
      {playSound.error && <WatchText isWarning text={getErrorMessage(playSound.error)} />}
    </>
  );
}
