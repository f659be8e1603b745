import { isServerUnreachable, type HttpRequest, type Transport } from '@nearhand/client';
import { createStore } from 'zustand/vanilla';

import { createEmitter } from '../lib/emitter';
import type { Unsubscribe } from '../platform/subscription';
import type { ConnectivityAdapter, NetworkState } from '../platform/system';
import type { ReadonlyStore } from './storage/persistentStore';
import type { TaskScope } from './taskScope';

/**
 * `offline`: the phone has no network. `unreachable`: it has one, but the server does not answer.
 */
export type ConnectionStatus = 'online' | 'offline' | 'unreachable';

export interface ConnectionMonitor {
  store: ReadonlyStore<{ status: ConnectionStatus }>;
  /** The given transport, with the outcome of each request recorded in `store`. */
  transport: Transport;
  /** Fires when the platform reports that the connection is back. */
  watchReconnection: (listener: () => void) => Unsubscribe;
}

export function createConnectionMonitor(
  connectivity: ConnectivityAdapter,
  transport: Transport,
  scope: TaskScope,
): ConnectionMonitor {
  const store = createStore<{ status: ConnectionStatus }>(() => ({ status: 'online' }));
  const reconnections = createEmitter();

  function recordReachability(isReachable: boolean): void {
    if (store.getState().status !== 'offline') {
      store.setState({ status: isReachable ? 'online' : 'unreachable' });
    }
  }

  function handleNetworkState({ hasNetwork, isServerReachable }: NetworkState): void {
    if (!hasNetwork) {
      store.setState({ status: 'offline' });
    } else if (isServerReachable === false) {
      store.setState({ status: 'unreachable' });
    } else if (store.getState().status !== 'online') {
      store.setState({ status: 'online' });
      reconnections.emit();
    }
  }

  async function sendRequest(request: HttpRequest): Promise<unknown> {
    try {
      const response = await transport.sendRequest(request);
      recordReachability(true);
      return response;
    } catch (error) {
      recordReachability(!isServerUnreachable(error));
      throw error;
    }
  }

  scope.addCleanup(connectivity.watchNetworkState(handleNetworkState));

  return {
    store,
    transport: { ...transport, sendRequest },
    watchReconnection: reconnections.subscribe,
  };
}
