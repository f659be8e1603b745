import type { Item } from '@nearhand/core';
import type { ReactElement } from 'react';

import { usePlatform } from '../../context/serviceContexts';
import { useNearbyPeripheralId } from '../../hooks/bluetooth/useBluetooth';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ActionTile } from '../targets/ActionTile';

/** Opens fine-range finding on a phone that supports it, and signal-strength mode on any other. */
export function FindItemTile({ item: { beaconId, name, emoji } }: { item: Item }): ReactElement {
  const navigation = useAppNavigation();
  const isRangingEnabled = usePlatform().ranging !== undefined;
  const isInRange = useNearbyPeripheralId(beaconId) !== null;

  return (
    <ActionTile
      icon={isRangingEnabled ? 'compass' : 'radio'}
      label={isRangingEnabled ? 'Find nearby' : 'Find by signal'}
      hint={isInRange ? 'In range' : 'Get closer'}
      onPress={() =>
        navigation.navigate('Finder', {
          target: { type: 'item', beaconId },
          name,
          emoji,
          isRangingEnabled,
        })
      }
    />
  );
}
