import type { Device, EarbudsInput } from '@nearhand/core';

import { truncateName } from '../../lib/names';
import type { Peripheral } from '../../platform/bluetooth';
import type { BeaconObservation } from '../../services/bluetooth/beaconObservation';

export interface EarbudsCandidate {
  earbuds: EarbudsInput;
  isConnected: boolean;
}

/** Lists the named peripherals that are not devices yet, connected ones first. */
export function listEarbudsCandidates(
  connectedPeripherals: Peripheral[],
  observations: BeaconObservation[],
  devices: Device[],
): EarbudsCandidate[] {
  const addedIds = new Set(devices.map(({ pairing }) => pairing?.peripheralId));
  const connectedIds = new Set(connectedPeripherals.map(({ peripheralId }) => peripheralId));
  const alertCapableIds = new Set(
    observations.filter(({ kind }) => kind === 'accessory').map(({ peripheralId }) => peripheralId),
  );
  const advertisingPeripherals = observations.filter(
    ({ kind, peripheralId }) => kind !== 'tag' && !connectedIds.has(peripheralId),
  );

  return [...connectedPeripherals, ...advertisingPeripherals]
    .filter(({ name, peripheralId }) => name && !addedIds.has(peripheralId))
    .map(({ name, peripheralId }) => ({
      earbuds: {
        peripheralId,
        name: truncateName(name ?? ''),
        canPlaySound: alertCapableIds.has(peripheralId),
      },
      isConnected: connectedIds.has(peripheralId),
    }));
}
