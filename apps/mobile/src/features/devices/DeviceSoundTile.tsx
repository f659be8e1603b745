import type { Device } from '@nearhand/core';
import type { ReactElement } from 'react';

import { showErrorToast } from '../../components/ui/toasts';
import { useNowMs } from '../../context/ClockProvider';
import { useViewer } from '../../context/serviceContexts';
import { useSendCommand } from '../../hooks/commands/useCommands';
import { useCurrentFix } from '../../hooks/location/useCurrentFix';
import { isDeviceNearby } from '../../lib/nearby';
import { ActionTile } from '../targets/ActionTile';
import { PeripheralSoundTile } from '../targets/PeripheralSoundTile';

export function DeviceSoundTile({ device }: { device: Device }): ReactElement | null {
  const { deviceId } = useViewer();
  const sendCommand = useSendCommand();
  const isNearby = isDeviceNearby(device, useCurrentFix(), useNowMs());
  const { pairing } = device;

  // Earbuds ring over Bluetooth, so only the phone that they are paired with can ring them.
  if (
    !device.capabilities.canPlaySound ||
    (pairing && (deviceId === null || pairing.hostDeviceId !== deviceId))
  ) {
    return null;
  }
  if (pairing) {
    return (
      <PeripheralSoundTile
        targetId={device.id}
        peripheralId={isNearby ? pairing.peripheralId : null}
      />
    );
  }

  return (
    <ActionTile
      icon="volume-high"
      label="Play sound"
      hint="Makes it ring"
      disabledReason={isNearby && device.isSignedIn ? null : 'Not nearby'}
      isPending={sendCommand.isPending}
      onPress={() =>
        sendCommand.mutate({ targetId: device.id, type: 'sound' }, { onError: showErrorToast })
      }
    />
  );
}
