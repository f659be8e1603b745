import type { ServerEvent, SOCKET_EVENT_NAME } from '@nearhand/core';
import type { Server, Socket } from 'socket.io';

import type { Session } from '../modules/auth/sessionRepository';

type ClientEvents = Record<string, never>;
type ServerEvents = Record<typeof SOCKET_EVENT_NAME, (event: ServerEvent) => void>;

interface ClusterEvents {
  /** A `BusMessage[]` as JSON, which the adapter passes on much faster than nested objects. */
  messages: (json: string | Uint8Array) => void;
}

interface SocketData {
  userId: string;
  token: string;
  /** A promise, so that events wait for a reload that is in progress. Undefined once revoked. */
  session: Promise<Session | undefined>;
}

export type SocketServer = Server<ClientEvents, ServerEvents, ClusterEvents, SocketData>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, ClusterEvents, SocketData>;
