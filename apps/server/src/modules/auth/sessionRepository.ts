import type { SessionScope } from '@nearhand/core';

import { getTimestamp, type Clock } from '../../clock';
import { batchCalls } from '../../db/batchCalls';
import type { Database, Db } from '../../db/database';
import { prepareStatement } from '../../db/prepareStatement';
import type { SessionsTable } from '../../db/tables';

export type Session = Omit<SessionsTable, 'createdAt'>;
export type SessionLoader = (tokenHash: string) => Promise<Session | undefined>;

const FIND_SESSIONS_SQL = `
  with result as (
    select token_hash as "tokenHash", user_id as "userId", device_id as "deviceId", scope,
      format_timestamp(expires_at) as "expiresAt"
    from sessions
    where token_hash = any($1) and (expires_at is null or expires_at > $2)
  )
`;

export function createSessionLoader(database: Database, clock: Clock): SessionLoader {
  const findSessions = prepareStatement<Session>(database, 'find_sessions', FIND_SESSIONS_SQL);

  return batchCalls(async (tokenHashes) => {
    const rows = await findSessions(tokenHashes, getTimestamp(clock));
    const sessions = new Map(rows.map((session) => [session.tokenHash, session]));
    return tokenHashes.map((tokenHash) => sessions.get(tokenHash));
  });
}

export async function insertSession(db: Db, session: SessionsTable): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export async function setDeviceSessionScope(
  db: Db,
  deviceId: string,
  scope: SessionScope,
): Promise<void> {
  await db.updateTable('sessions').set({ scope }).where('deviceId', '=', deviceId).execute();
}

export async function deleteSessions(
  db: Db,
  filter: { tokenHash: string } | { deviceId: string; scope?: SessionScope },
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where((eb) => eb.and(filter))
    .execute();
}
