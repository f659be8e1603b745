import type { EarbudsInput } from '@nearhand/core';
import type { ReactElement } from 'react';

import { useCreateEarbuds } from '../../hooks/devices/useDeviceMutations';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { NAME_FIELD } from '../forms/promptFields';
import { TextPromptSheet } from '../forms/TextPromptSheet';

interface AddEarbudsSheetProps {
  earbuds: EarbudsInput;
  onClose: () => void;
}

export function AddEarbudsSheet({ earbuds, onClose }: AddEarbudsSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const createEarbuds = useCreateEarbuds();

  function showDeviceList(): void {
    onClose();
    openTab(navigation, 'Devices');
  }

  return (
    <TextPromptSheet
      title="Add these earbuds?"
      description="Their pin follows this phone while they're connected, and stays where they disconnect."
      field={{ ...NAME_FIELD, autoFocus: false }}
      initialText={earbuds.name}
      submitLabel="Add earbuds"
      status={createEarbuds}
      onSubmit={(name) =>
        createEarbuds.mutate({ body: { ...earbuds, name } }, { onSuccess: showDeviceList })
      }
      onClose={onClose}
    />
  );
}
