import type { Device } from '@nearhand/core';
import type { ReactElement } from 'react';

import { useSendCommand } from '../../hooks/commands/useCommands';
import { IrreversibleActionSheet } from '../forms/IrreversibleActionSheet';
import { describeEraseEffect } from './deviceStatus';
import { PlatformServiceLink } from './PlatformServiceLink';

interface EraseSheetProps {
  device: Device;
  onClose: () => void;
}

export function EraseSheet({ device, onClose }: EraseSheetProps): ReactElement {
  const sendCommand = useSendCommand();

  return (
    <IrreversibleActionSheet
      title={`Erase ${device.name}?`}
      description={describeEraseEffect(device.capabilities)}
      expectedText={device.name}
      actionLabel="Erase"
      status={sendCommand}
      onConfirm={() =>
        sendCommand.mutate({ targetId: device.id, type: 'erase' }, { onSuccess: onClose })
      }
      onClose={onClose}
    >
      <PlatformServiceLink device={device} action="erase" />
    </IrreversibleActionSheet>
  );
}
