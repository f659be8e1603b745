import { randomBytes } from 'node:crypto';

import { GUEST_SESSION_TTL_MS, type SessionScope } from '@nearhand/core';

import { getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { hashText } from '../../hashText';
import { HttpError } from '../../http/httpError';
import { insertSession, type Session } from './sessionRepository';

const TOKEN_BYTES = 32;

function createGuestError(): HttpError {
  return new HttpError(403, 'guest_session', 'Sign in on your own device to do that.');
}

/** Returns the token. Without a `deviceId`, the session is a guest session. */
export async function createSession(
  { db, clock }: AppContext,
  userId: string,
  deviceId: string | null,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const isGuest = deviceId === null;

  await insertSession(db, {
    tokenHash: hashText(token),
    userId,
    deviceId,
    scope: isGuest ? 'guest' : 'account',
    createdAt: getTimestamp(clock),
    expiresAt: isGuest ? getTimestamp(clock, GUEST_SESSION_TTL_MS) : null,
  });
  return token;
}

export function findSession(context: AppContext, token: string): Promise<Session | undefined> {
  return context.batched.findSession(hashText(token));
}

export function requireScope(session: Session, allowedScopes: readonly SessionScope[]): void {
  if (allowedScopes.includes(session.scope)) {
    return;
  }

  throw session.scope === 'guest'
    ? createGuestError()
    : new HttpError(403, 'device_lost', 'This device is in lost mode.');
}

export function requireDeviceId(session: Session): string {
  if (session.deviceId === null) {
    throw createGuestError();
  }
  return session.deviceId;
}
