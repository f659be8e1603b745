import { MINUTE_MS, SOCKET_EVENT_NAME } from '@nearhand/core';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';

import type { AppContext } from '../context';
import { createUnauthorizedError } from '../http/httpError';
import { createClusterRelay } from './clusterRelay';
import type { BusMessage, EventMessage } from './eventBus';
import { filterEvent } from './eventFilter';
import { authenticateSocket, reloadSocketSession, requestReconnect } from './socketSession';
import type { ClientSocket, SocketServer } from './socketTypes';

// A client sends nothing but its handshake.
const MAX_CLIENT_MESSAGE_BYTES = 4096;

// Covers a revocation by a process that ended between its commit and its message.
const SESSION_RELOAD_INTERVAL_MS = MINUTE_MS;

async function emitEvent(socket: ClientSocket, message: EventMessage): Promise<void> {
  const session = await socket.data.session;
  const event = session && filterEvent(session, message);
  if (event) {
    socket.emit(SOCKET_EVENT_NAME, event);
  }
}

function listUserSockets(io: SocketServer, userId: string): ClientSocket[] {
  const socketIds = io.sockets.adapter.rooms.get(userId) ?? [];
  return [...socketIds].flatMap((socketId) => io.sockets.sockets.get(socketId) ?? []);
}

function deliverMessage(context: AppContext, io: SocketServer, message: BusMessage): void {
  for (const userId of message.userIds) {
    for (const socket of listUserSockets(io, userId)) {
      if (message.type === 'event') {
        void emitEvent(socket, message);
      } else {
        reloadSocketSession(context, socket);
      }
    }
  }
}

/** Delivers the messages of the event bus to the sockets of every server process. */
export function attachSocketServer(
  app: FastifyInstance,
  context: AppContext,
  databaseUrl: string,
): void {
  const io: SocketServer = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });
  const relay = createClusterRelay(io, {
    databaseUrl,
    logger: context.logger,
    onMessage: (message) => deliverMessage(context, io, message),
    // Clients refetch when they reconnect, which replaces the events that they missed.
    onRecovered: () => io.sockets.sockets.forEach(requestReconnect),
  });

  context.eventBus.subscribe((message) => {
    deliverMessage(context, io, message);
    relay.send(message);
  });

  io.use((socket, next) => {
    authenticateSocket(context, socket).then(
      (isAuthenticated) => next(isAuthenticated ? undefined : createUnauthorizedError()),
      () => requestReconnect(socket),
    );
  });
  io.on('connection', (socket) => {
    void socket.join(socket.data.userId);
    // A session change during the handshake did not find this socket in its room.
    reloadSocketSession(context, socket);
  });

  const reloadTimer = setInterval(() => {
    io.sockets.sockets.forEach((socket) => reloadSocketSession(context, socket));
  }, SESSION_RELOAD_INTERVAL_MS);

  // Open sockets would keep the HTTP server from closing. The relay outlives the last request.
  app.addHook('preClose', (done) => {
    clearInterval(reloadTimer);
    io.engine.close();
    done();
  });
  app.addHook('onClose', () => relay.close());
}
