import type { ReactElement } from 'react';

import { useDiscovery } from '../../hooks/bluetooth/useBluetooth';
import { useForeignTags } from '../../hooks/bluetooth/useUnknownBeacons';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DiscoveryResults } from '../bluetooth/DiscoveryResults';
import { ObservationRow } from '../bluetooth/ObservationRow';

export function UnknownBeaconDiscovery(): ReactElement {
  const navigation = useAppNavigation();
  const { observations, hasTimedOut } = useDiscovery();

  const rows = useForeignTags(observations).map((observation) => (
    <ObservationRow
      key={observation.beaconId}
      observation={observation}
      onPress={() => navigation.navigate('UnknownBeacon', { beaconId: observation.beaconId })}
    />
  ));

  return (
    <DiscoveryResults
      rows={rows}
      hasTimedOut={hasTimedOut}
      emptyTitle="No unknown tags found"
      emptyDescription="This finds tags that work with Nearhand. It can't find AirTags or trackers of other networks."
    />
  );
}
