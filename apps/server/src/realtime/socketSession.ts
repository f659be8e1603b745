import { getAgeMs } from '@nearhand/core';

import type { AppContext } from '../context';
import { findSession } from '../modules/auth/sessionService';
import type { ClientSocket } from './socketTypes';

/** A client reconnects by itself after its transport closes, but not after `disconnect`. */
export function requestReconnect(socket: ClientSocket): void {
  socket.conn.close();
}

/** Resolves with false when the handshake has no valid token. */
export async function authenticateSocket(
  context: AppContext,
  socket: ClientSocket,
): Promise<boolean> {
  const token: unknown = socket.handshake.auth.token;
  if (typeof token !== 'string') {
    return false;
  }

  const session = await findSession(context, token);
  if (session === undefined) {
    return false;
  }

  socket.data = { userId: session.userId, token, session: Promise.resolve(session) };
  if (session.expiresAt !== null) {
    const remainingMs = -getAgeMs(session.expiresAt, context.clock.getNowMs());
    const expiryTimer = setTimeout(() => socket.disconnect(true), remainingMs).unref();
    socket.once('disconnect', () => clearTimeout(expiryTimer));
  }
  return true;
}

/** Applies a changed scope to the socket, or disconnects it if its session is revoked. */
export function reloadSocketSession(context: AppContext, socket: ClientSocket): void {
  socket.data.session = findSession(context, socket.data.token).then(
    (session) => {
      if (session === undefined) {
        socket.disconnect(true);
      }
      return session;
    },
    () => {
      requestReconnect(socket);
      return undefined;
    },
  );
}
