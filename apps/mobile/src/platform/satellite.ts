import type { Transport } from '@nearhand/client';

import type { Unsubscribe } from './subscription';

export type SatelliteLink =
  | { status: 'searching' }
  /** `azimuthDeg` is clockwise from the top of the phone, from -180 to 180. */
  | { status: 'aligning'; azimuthDeg: number }
  | { status: 'connected' };

export interface SatelliteAdapter {
  /** Calls `onChange` with the current link, then on every change. */
  watchLink: (onChange: (link: SatelliteLink) => void) => Unsubscribe;
  /** Sends one API request over a connected link. */
  sendRequest: Transport['sendRequest'];
}
