import {
  ApiError,
  type EventStream,
  type EventStreamHandlers,
  type Transport,
} from '@nearhand/client';

import type { ConnectivityAdapter, NetworkState } from '../../apps/mobile/src/platform/system';
import { watchField, type FakePhoneStore, type NetworkCondition } from './fakePhoneState';

const REACHABLE_STATE: NetworkState = { hasNetwork: true, isServerReachable: true };

const REPORTED_STATES: Record<NetworkCondition, NetworkState> = {
  online: REACHABLE_STATE,
  socketOutage: REACHABLE_STATE,
  undetectedOutage: REACHABLE_STATE,
  serverUnreachable: { hasNetwork: true, isServerReachable: false },
  airplaneMode: { hasNetwork: false, isServerReachable: false },
};

export function createFakeConnectivity(store: FakePhoneStore): ConnectivityAdapter {
  return {
    watchNetworkState: (onChange) => {
      onChange(REPORTED_STATES[store.getState().network]);

      return store.subscribe(({ network }, { network: previousNetwork }) => {
        if (REPORTED_STATES[network] !== REPORTED_STATES[previousNetwork]) {
          onChange(REPORTED_STATES[network]);
        }
      });
    },
  };
}

function connectWhileOnline(
  store: FakePhoneStore,
  connectStream: () => EventStream,
  handlers: EventStreamHandlers,
): EventStream {
  let stream = store.getState().network === 'online' ? connectStream() : null;

  const unsubscribe = watchField(store, 'network', (network) => {
    if (network === 'online') {
      stream ??= connectStream();
    } else if (stream !== null) {
      stream.close();
      stream = null;
      handlers.onConnectionChange(false);
    }
  });

  return {
    reconnect: () => stream?.reconnect(),
    close: () => {
      unsubscribe();
      stream?.close();
    },
  };
}

/** Returns `transport` behind the phone's `network` condition. */
export function createFakeNetworkTransport(store: FakePhoneStore, transport: Transport): Transport {
  function assertConnection(): void {
    const { network } = store.getState();
    if (network !== 'online' && network !== 'socketOutage') {
      throw new ApiError(null, 'network', `The network condition is "${network}".`);
    }
  }

  return {
    baseUrl: transport.baseUrl,
    sendRequest: async (request) => {
      assertConnection();
      // An outage that starts while the request is in flight loses the response.
      return transport.sendRequest(request).finally(assertConnection);
    },
    connectEventStream: (token, handlers) =>
      connectWhileOnline(store, () => transport.connectEventStream(token, handlers), handlers),
  };
}
