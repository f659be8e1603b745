import { once } from 'node:events';
import { createServer } from 'node:http';

import { SOCKET_EVENT_NAME } from '@nearhand/core';
import { Server } from 'socket.io';
import { expect, it, onTestFinished, vi } from 'vitest';

import { createTransport } from '..';
import { listenOnLoopback } from './loopbackServer';

const POLL_OPTIONS = { timeout: 20_000, interval: 10 };
vi.setConfig({ testTimeout: 30_000 });

async function connectStream() {
  const httpServer = createServer();
  const namespace = new Server(httpServer).of('/');
  const transport = createTransport(await listenOnLoopback(httpServer));
  const events: unknown[] = [];
  const connectionStates: boolean[] = [];

  const stream = transport.connectEventStream('token', {
    onEvent: (event) => events.push(event),
    onConnectionChange: (isConnected) => connectionStates.push(isConnected),
  });
  onTestFinished(stream.close);

  const [serverSocket] = await once(namespace, 'connection');
  return { stream, serverSocket, events, connectionStates };
}

it('sends the token in the handshake, outside the URL', async () => {
  const { serverSocket } = await connectStream();

  expect(serverSocket.handshake.auth).toEqual({ token: 'token' });
  expect(serverSocket.handshake.url).not.toContain('token');
});

it('delivers only events of a known type', async () => {
  const { serverSocket, events } = await connectStream();

  serverSocket.emit(SOCKET_EVENT_NAME, { type: 'unknownType' });
  serverSocket.emit(SOCKET_EVENT_NAME, { type: 'commandQueued' });

  await expect.poll(() => events, POLL_OPTIONS).toEqual([{ type: 'commandQueued' }]);
});

it('reconnects on request after the server closed the socket', async () => {
  const { stream, serverSocket, connectionStates } = await connectStream();
  serverSocket.disconnect(true);
  await vi.waitUntil(() => connectionStates.includes(false), POLL_OPTIONS);

  stream.reconnect();

  await expect.poll(() => connectionStates, POLL_OPTIONS).toEqual([true, false, true]);
});
