import type { ServerEvent } from '@nearhand/core';

import { createEmitter } from '../../lib/emitter';
import type { Unsubscribe } from '../../platform/subscription';
import type { AppContext } from '../serviceContext';
import type { TaskScope } from '../taskScope';

export interface EventChannel {
  isConnected: () => boolean;
  watchEvents: (listener: (event: ServerEvent) => void) => Unsubscribe;
  watchConnection: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

/** Keeps one socket open until `scope` is disposed. */
export function openEventChannel(
  { transport, connection }: AppContext,
  token: string,
  scope: TaskScope,
): EventChannel {
  const events = createEmitter<ServerEvent>();
  const connectionChanges = createEmitter<boolean>();
  let isConnected = false;

  const stream = transport.connectEventStream(token, {
    onEvent: events.emit,
    onConnectionChange: (isStreamConnected) => {
      isConnected = isStreamConnected;
      connectionChanges.emit(isConnected);
    },
  });

  scope.addCleanup(stream.close);
  scope.addCleanup(connection.watchReconnection(stream.reconnect));
  scope.addPeriodicTask(stream.reconnect);

  return {
    isConnected: () => isConnected,
    watchEvents: events.subscribe,
    watchConnection: connectionChanges.subscribe,
  };
}
