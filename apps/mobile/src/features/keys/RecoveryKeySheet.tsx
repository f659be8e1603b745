import { recoveryKeySchema } from '@nearhand/core';
import type { ReactElement } from 'react';

import { UPPERCASE_INPUT_PROPS } from '../../components/ui/inputPresets';
import { useUnlockWithRecoveryKey } from '../../hooks/keys/useAccountKey';
import { TextPromptSheet } from '../forms/TextPromptSheet';

export function RecoveryKeySheet({ onClose }: { onClose: () => void }): ReactElement {
  const unlock = useUnlockWithRecoveryKey();

  return (
    <TextPromptSheet
      title="Enter your recovery key"
      description="It has 32 letters and digits. Spaces and dashes don't matter."
      field={{
        ...UPPERCASE_INPUT_PROPS,
        label: 'Recovery key',
        icon: 'key-outline',
        schema: recoveryKeySchema,
      }}
      submitLabel="Unlock"
      status={unlock}
      onSubmit={(recoveryKey) => unlock.mutate(recoveryKey)}
      onClose={onClose}
    />
  );
}
