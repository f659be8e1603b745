import { SOCKET_EVENT_NAME, type ServerEvent } from '@nearhand/core';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';

import { publishEvent } from '../src/realtime/eventBus';
import type { TestServer } from './testServer';
import type { TestUser } from './users';

/** Records every event until the test ends. Rejects when the server refuses the token. */
export async function connectSocket({ server, token, id: userId }: TestUser) {
  const socket = io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true });
  const events: ServerEvent[] = [];
  let connectionCount = 0;
  socket.on('connect', () => connectionCount++);
  socket.on(SOCKET_EVENT_NAME, (event) => events.push(event));
  onTestFinished(() => {
    socket.close();
  });

  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  /** Returns every event published so far, by waiting for a marker that is published after them. */
  async function flushEvents({ context }: TestServer) {
    // A lost device gets only the first marker, and a guest only the second.
    for (const type of ['commandQueued', 'deviceSeen']) {
      publishEvent(context, [userId], { type, isMarker: true } as ServerEvent);
    }

    const findMarkerIndex = () => events.findIndex((event) => 'isMarker' in event);
    await expect.poll(findMarkerIndex).not.toBe(-1);
    return events.slice(0, findMarkerIndex());
  }

  return {
    events,
    flushEvents,
    getConnectionCount: () => connectionCount,
    isConnected: () => socket.connected,
    listEvents: (type: ServerEvent['type']) => events.filter((event) => event.type === type),
    listChangedResources: () =>
      events.flatMap((event) => (event.type === 'resourcesChanged' ? event.resources : [])),
  };
}
