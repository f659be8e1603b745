import { serverEventSchema, SOCKET_EVENT_NAME, type ServerEvent } from '@nearhand/core';
import { io } from 'socket.io-client';

export interface EventStreamHandlers {
  onEvent: (event: ServerEvent) => void;
  onConnectionChange: (isConnected: boolean) => void;
}

export interface EventStream {
  /** Socket.IO retries after a network failure, but not after the server closed or refused it. */
  reconnect: () => void;
  close: () => void;
}

export function connectEventStream(
  baseUrl: string,
  token: string,
  handlers: EventStreamHandlers,
): EventStream {
  // Without the polling transport, a load balancer needs no sticky sessions.
  const socket = io(baseUrl, { auth: { token }, transports: ['websocket'], forceNew: true });

  socket.on('connect', () => handlers.onConnectionChange(true));
  socket.on('disconnect', () => handlers.onConnectionChange(false));
  socket.on(SOCKET_EVENT_NAME, (payload: unknown) => {
    const event = serverEventSchema.safeParse(payload);
    // A newer server can send event types that this client does not know.
    if (event.success) {
      handlers.onEvent(event.data);
    }
  });

  return {
    reconnect: () => {
      if (!socket.active) {
        socket.connect();
      }
    },
    close: () => {
      socket.removeAllListeners();
      socket.close();
    },
  };
}
