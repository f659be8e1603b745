import type { ReactElement } from 'react';

import { useDiscovery } from '../../hooks/bluetooth/useBluetooth';
import { useResource } from '../../hooks/useResource';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { BeaconObservation } from '../../services/bluetooth/beaconObservation';
import { DiscoveryResults } from '../bluetooth/DiscoveryResults';
import { ObservationRow } from '../bluetooth/ObservationRow';

export function ItemDiscovery(): ReactElement {
  const navigation = useAppNavigation();
  const { observations, hasTimedOut } = useDiscovery();
  const items = useResource('items').data ?? [];

  function selectObservation({ kind, beaconId, peripheralId }: BeaconObservation): void {
    navigation.navigate(
      'NewItem',
      kind === 'tag' ? { kind, serial: beaconId } : { kind: 'accessory', serial: peripheralId },
    );
  }

  const rows = observations
    .filter(
      ({ kind, beaconId }) => kind !== 'other' && items.every((item) => item.beaconId !== beaconId),
    )
    .map((observation) => (
      <ObservationRow
        key={observation.beaconId}
        observation={observation}
        onPress={() => selectObservation(observation)}
      />
    ));

  return (
    <DiscoveryResults
      rows={rows}
      hasTimedOut={hasTimedOut}
      emptyTitle="No tags found yet"
      emptyDescription="Check that the tag is switched on and next to this phone. Nearhand works with Eddystone beacons and Bluetooth key finders."
    />
  );
}
