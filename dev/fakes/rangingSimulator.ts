import { getBeaconId, getBearingDeg, getDistanceM, type Coordinates } from '@nearhand/core';

import type {
  RangingAdapter,
  RangingMeasurement,
  RangingTarget,
} from '../../apps/mobile/src/platform/ranging';
import { getRssiDbm } from './fakePeripherals';
import type { FakePhoneState, FakePhoneStore } from './fakePhoneState';

export const RANGING_INTERVAL_MS = 200;
const RANGING_RANGE_M = 30;

function findTargetPosition(state: FakePhoneState, target: RangingTarget): Coordinates | null {
  if (target.type === 'person') {
    return state.personPositions[target.userId] ?? null;
  }

  // The serial of an accessory is its peripheralId.
  const peripheral = state.peripherals.find(
    ({ beaconId, peripheralId }) => (beaconId ?? getBeaconId(peripheralId)) === target.beaconId,
  );
  return peripheral === undefined ? null : (peripheral.position ?? state.position);
}

function measureRange(state: FakePhoneState, target: RangingTarget): RangingMeasurement | null {
  const targetPosition = findTargetPosition(state, target);
  if (!state.isBluetoothOn || state.position === null || targetPosition === null) {
    return null;
  }

  const distanceM = getDistanceM(state.position, targetPosition);
  if (distanceM > RANGING_RANGE_M) {
    return null;
  }

  const relativeBearingDeg =
    getBearingDeg(state.position, targetPosition) - (state.headingDeg ?? 0);
  const azimuthDeg = state.canReadDirection ? ((relativeBearingDeg + 540) % 360) - 180 : null;
  return { distanceM, azimuthDeg, rssiDbm: getRssiDbm(distanceM) };
}

export function createRangingSimulator(store: FakePhoneStore): RangingAdapter {
  return {
    watchTarget: (target, onMeasurement) => {
      const timer = setInterval(() => {
        const measurement = measureRange(store.getState(), target);
        if (measurement !== null) {
          onMeasurement(measurement);
        }
      }, RANGING_INTERVAL_MS);

      return () => clearInterval(timer);
    },
  };
}
