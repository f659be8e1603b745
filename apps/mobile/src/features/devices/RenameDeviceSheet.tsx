import type { Device } from '@nearhand/core';
import type { ReactElement } from 'react';

import { useRenameDevice } from '../../hooks/devices/useDeviceMutations';
import { NAME_FIELD } from '../forms/promptFields';
import { TextPromptSheet } from '../forms/TextPromptSheet';

interface RenameDeviceSheetProps {
  device: Device;
  onClose: () => void;
}

export function RenameDeviceSheet({ device, onClose }: RenameDeviceSheetProps): ReactElement {
  const renameDevice = useRenameDevice();

  return (
    <TextPromptSheet
      title={`Rename ${device.kind}`}
      field={NAME_FIELD}
      initialText={device.name}
      submitLabel="Save"
      status={renameDevice}
      onSubmit={(name) =>
        renameDevice.mutate({ params: { id: device.id }, body: { name } }, { onSuccess: onClose })
      }
      onClose={onClose}
    />
  );
}
