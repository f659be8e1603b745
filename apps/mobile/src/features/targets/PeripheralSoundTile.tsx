import type { ReactElement } from 'react';

import { usePlayPeripheralSound } from '../../hooks/bluetooth/usePeripheralSound';
import { ActionTile } from './ActionTile';
import { SOUND_FEEDBACK } from './soundFeedback';

interface PeripheralSoundTileProps {
  targetId: string | null;
  /** Null while this phone is not in contact with the peripheral. */
  peripheralId: string | null;
}

export function PeripheralSoundTile({
  targetId,
  peripheralId,
}: PeripheralSoundTileProps): ReactElement {
  const playSound = usePlayPeripheralSound(targetId);

  return (
    <ActionTile
      icon="volume-high"
      label="Play sound"
      hint="Nearby"
      disabledReason={peripheralId === null ? 'Not nearby' : null}
      isPending={playSound.isPending}
      onPress={() => peripheralId !== null && playSound.mutate(peripheralId, SOUND_FEEDBACK)}
    />
  );
}
