import { DEFAULT_DEVICE_CAPABILITIES, type WatchDevice } from '@nearhand/core';
import type { ReactElement } from 'react';

import { showErrorToast } from '../../components/ui/toasts';
import { useNowMs } from '../../context/ClockProvider';
import { useSendCommand, useTrackedCommands } from '../../hooks/commands/useCommands';
import { useCurrentFix } from '../../hooks/location/useCurrentFix';
import { isWithinSoundRange } from '../../lib/nearby';
import { getCommandStatus, selectVisibleCommands } from '../commands/commandStatus';
import { WatchButton } from './WatchButton';

export function WatchDeviceSoundButton({ device }: { device: WatchDevice }): ReactElement {
  const sendSound = useSendCommand();
  const currentFix = useCurrentFix();
  const command = selectVisibleCommands(useTrackedCommands(device.id), useNowMs()).find(
    ({ type }) => type === 'sound',
  );
  // A watch list carries no accuracy radius.
  const isNearby =
    device.online &&
    isWithinSoundRange(device.location && { ...device.location, accuracyM: 0 }, currentFix);
  const progress = command && getCommandStatus(command, DEFAULT_DEVICE_CAPABILITIES).label;

  return (
    <WatchButton
      icon="volume-high"
      label="Play sound"
      hint={isNearby ? progress : 'Not nearby'}
      isPrimary={isNearby}
      isDisabled={!isNearby}
      onPress={() =>
        sendSound.mutate({ targetId: device.id, type: 'sound' }, { onError: showErrorToast })
      }
    />
  );
}
