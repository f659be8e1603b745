import { SECOND_MS } from '@nearhand/core';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Tables } from './tables';

// A request fails with 503 before the app's own timeout of 10 s.
export const CONNECTION_TIMEOUT_MS = 4 * SECOND_MS;
const QUERY_TIMEOUT_MS = 5 * SECOND_MS;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export interface Database {
  url: string;
  db: Db;
  /** For prepared statements, which Kysely does not support. */
  pool: pg.Pool;
  close: () => Promise<void>;
}

export function createPool(url: string, size: number, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: 2 * QUERY_TIMEOUT_MS,
  });

  // An 'error' event with no listener ends the process, and the pool listens only to idle clients.
  pool.on('error', (err) => logger.debug({ err }, 'Removed an idle database connection'));
  pool.on('connect', (client) => {
    client.on('error', (err) => logger.warn({ err }, 'Lost a database connection'));
  });
  return pool;
}

export async function pingDatabase(db: Db): Promise<void> {
  await sql`select 1`.execute(db);
}

export function createDatabase(url: string, poolSize: number, logger: Logger): Database {
  const pool = createPool(url, poolSize, logger);
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

  return { url, db, pool, close: () => pool.end() };
}
