import type { IncomingHttpHeaders } from 'node:http';

import type { SessionScope } from '@nearhand/core';

import type { AppContext } from '../context';
import type { Session } from '../modules/auth/sessionRepository';
import { findSession, requireScope } from '../modules/auth/sessionService';
import { createUnauthorizedError } from './httpError';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

export async function authenticateRequest(
  context: AppContext,
  headers: IncomingHttpHeaders,
  allowedScopes: readonly SessionScope[],
): Promise<Session> {
  const token = BEARER_PATTERN.exec(headers.authorization ?? '')?.[1];
  const session = token === undefined ? undefined : await findSession(context, token);
  if (session === undefined) {
    throw createUnauthorizedError();
  }

  requireScope(session, allowedScopes);
  return session;
}
