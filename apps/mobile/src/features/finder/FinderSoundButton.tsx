import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { useNearbyPeripheralId } from '../../hooks/bluetooth/useBluetooth';
import { usePlayPeripheralSound } from '../../hooks/bluetooth/usePeripheralSound';
import { useResource } from '../../hooks/useResource';
import { joinDetails } from '../../lib/format';
import { SOUND_FEEDBACK } from '../targets/soundFeedback';

export function FinderSoundButton({ beaconId }: { beaconId: string }): ReactElement {
  const item = useResource('items').data?.find((candidate) => candidate.beaconId === beaconId);
  const peripheralId = useNearbyPeripheralId(beaconId);
  const playSound = usePlayPeripheralSound(item?.id ?? null);

  return (
    <Button
      variant="navy"
      icon="volume-high"
      label={joinDetails('Play sound', peripheralId === null && 'Not nearby')}
      isDisabled={peripheralId === null}
      isPending={playSound.isPending}
      onPress={() => peripheralId !== null && playSound.mutate(peripheralId, SOUND_FEEDBACK)}
    />
  );
}
