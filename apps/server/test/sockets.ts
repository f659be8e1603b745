import { SOCKET_EVENT_NAME, type ServerEvent } from '@nearhand/core';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

import type { TestUser } from './users';

/** Records every event until the test ends. Rejects when the server refuses the token. */
export async function connectSocket({ server, token }: Pick<TestUser, 'server' | 'token'>) {
  const socket = io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true });
  const events: ServerEvent[] = [];
  socket.on(SOCKET_EVENT_NAME, (event) => events.push(event));
  onTestFinished(() => {
    socket.close();
  });

  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return {
    events,
    isConnected: () => socket.connected,
    listEvents: (type: ServerEvent['type']) => events.filter((event) => event.type === type),
    listChangedResources: () =>
      events.flatMap((event) => (event.type === 'resourcesChanged' ? event.resources : [])),
  };
}
