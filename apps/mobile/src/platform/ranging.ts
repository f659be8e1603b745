import type { Unsubscribe } from './subscription';

export type RangingTarget = { type: 'item'; beaconId: string } | { type: 'person'; userId: string };

export interface RangingMeasurement {
  distanceM: number;
  /** Clockwise from the top of the phone, from -180 to 180. Null when no direction can be read. */
  azimuthDeg: number | null;
  rssiDbm: number;
}

/** Ultra-wideband ranging. */
export interface RangingAdapter {
  /** Calls `onMeasurement` several times a second while `target` is in range. */
  watchTarget: (
    target: RangingTarget,
    onMeasurement: (measurement: RangingMeasurement) => void,
  ) => Unsubscribe;
}
