import { getBeaconId, parseEddystoneUid, type ItemKind } from '@nearhand/core';

import {
  EDDYSTONE_SERVICE_UUID,
  IMMEDIATE_ALERT_SERVICE_UUID,
  type Advertisement,
  type Peripheral,
} from '../../platform/bluetooth';

export interface BeaconObservation extends Peripheral {
  /** A tag's Eddystone-UID. For any other peripheral, derived from its `peripheralId`. */
  beaconId: string;
  kind: ItemKind | 'other';
  rssiDbm: number;
  observedAt: string;
}

export function createBeaconObservation(advertisement: Advertisement): BeaconObservation {
  const { peripheralId, name, rssiDbm, serviceData, serviceUuids } = advertisement;
  const observation = { peripheralId, name, rssiDbm, observedAt: new Date().toISOString() };

  const frame = serviceData[EDDYSTONE_SERVICE_UUID];
  const eddystoneUid = frame ? parseEddystoneUid(frame) : null;
  if (eddystoneUid !== null) {
    return { ...observation, kind: 'tag', beaconId: eddystoneUid };
  }

  const kind = serviceUuids.includes(IMMEDIATE_ALERT_SERVICE_UUID) ? 'accessory' : 'other';
  return { ...observation, kind, beaconId: getBeaconId(peripheralId) };
}
