import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import pg from 'pg';

import { describeError } from '../logger';
import { CONNECTION_TIMEOUT_MS } from './database';
import { ACCOUNTS_SQL } from './migrations/001-accounts';
import { DEVICES_SQL } from './migrations/002-devices';
import { ITEMS_SQL } from './migrations/003-items';
import { COMMANDS_SQL } from './migrations/004-commands';
import { PEOPLE_SQL } from './migrations/005-people';
import { FOUND_ALERT_TIME_SQL } from './migrations/006-found-alert-time';

/** Applied in the order of their names. A released migration is never edited. */
export const MIGRATION_SCRIPTS: Record<string, string> = {
  '001-accounts': ACCOUNTS_SQL,
  '002-devices': DEVICES_SQL,
  '003-items': ITEMS_SQL,
  '004-commands': COMMANDS_SQL,
  '005-people': PEOPLE_SQL,
  '006-found-alert-time': FOUND_ALERT_TIME_SQL,
};

function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const [name, script] of Object.entries(MIGRATION_SCRIPTS)) {
    migrations[name] = {
      up: async (db) => {
        await sql.raw(script).execute(db);
      },
    };
  }
  return Promise.resolve(migrations);
}

/** Safe to call from several processes at once: the migrator holds an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // A pool of its own, because a migration may run longer than the query timeout of a request.
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });

  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  await db.destroy();

  if (error !== undefined) {
    const reason = describeError(error);
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${reason}`, { cause: error });
  }
}
