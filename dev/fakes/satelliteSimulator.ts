import { ApiError, type Transport } from '@nearhand/client';

import type { SatelliteAdapter } from '../../apps/mobile/src/platform/satellite';
import { watchField, type FakePhoneStore } from './fakePhoneState';

/** A connected `satelliteLink` reaches `transport` whatever the phone's `network` condition is. */
export function createSatelliteSimulator(
  store: FakePhoneStore,
  transport: Transport,
): SatelliteAdapter {
  return {
    watchLink: (onChange) => {
      onChange(store.getState().satelliteLink);
      return watchField(store, 'satelliteLink', onChange);
    },
    sendRequest: async (request) => {
      const { status } = store.getState().satelliteLink;
      if (status !== 'connected') {
        throw new ApiError(null, 'network', `The satellite link is "${status}".`);
      }

      return transport.sendRequest(request);
    },
  };
}
