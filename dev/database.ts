import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import pg from 'pg';

import { CONNECTION_TIMEOUT_MS } from '../apps/server/src/db/database';
import { migrateDatabase, MIGRATION_SCRIPTS } from '../apps/server/src/db/migrate';
import { hashText } from '../apps/server/src/hashText';
import { describeError } from '../apps/server/src/logger';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/nearhand_dev';
const ENV_FILE_URL = new URL('../.env', import.meta.url);

export interface TemporaryDatabase {
  url: string;
  /** Rejects if a connection to the database is still open after 5 s. */
  drop: () => Promise<void>;
}

/** Returns DATABASE_URL from the environment, else from `.env`, else the default. */
export function getDatabaseUrl(): string {
  const envFile: NodeJS.Dict<string> = existsSync(ENV_FILE_URL)
    ? { ...parseEnv(readFileSync(ENV_FILE_URL, 'utf8')) }
    : {};
  return process.env.DATABASE_URL || envFile.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Depends on the migrations, and on the role, because only a template's owner may copy it. */
function getTemplateName(databaseUrl: string): string {
  const hash = hashText(JSON.stringify([new URL(databaseUrl).username, MIGRATION_SCRIPTS]));
  return `nearhand_template_${hash.slice(0, 12)}`;
}

function createConnectionError(databaseUrl: string, cause: unknown): Error {
  const { username, host } = new URL(databaseUrl);
  return new Error(
    `Cannot connect to PostgreSQL at ${host} as "${username}": ${describeError(cause)}\n` +
      'Start PostgreSQL, or set DATABASE_URL in the environment or in .env, for example\n' +
      '  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/nearhand_dev\n' +
      'The role needs CREATEDB.',
  );
}

async function runAsAdministrator(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });

  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, and migrates it. */
export function prepareDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

  return runAsAdministrator(databaseUrl, async (client) => {
    if (!(await lockDatabaseName(client, name)).exists) {
      await client.query(`create database ${pg.escapeIdentifier(name)}`);
    }
    await migrateDatabase(databaseUrl);
  });
}

/** Holds the lock until `client` disconnects, so that concurrent runs create a database once. */
async function lockDatabaseName(client: pg.Client, name: string): Promise<{ exists: boolean }> {
  await client.query('select pg_advisory_lock(hashtext($1))', [name]);
  const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
  return { exists: rowCount === 1 };
}

/** Nothing may be connected to a template, so it gets its name only after its migration. */
function prepareTemplate(databaseUrl: string): Promise<void> {
  const templateName = getTemplateName(databaseUrl);

  return runAsAdministrator(databaseUrl, async (client) => {
    if ((await lockDatabaseName(client, templateName)).exists) {
      return;
    }

    const draftName = `${templateName}_draft`;
    await prepareDatabase(replaceDatabaseName(databaseUrl, draftName));
    await client.query(`alter database ${draftName} rename to ${templateName}`);
  });
}

/** Creates a database with a unique name on the server of `getDatabaseUrl`, migrated by default. */
export async function createTemporaryDatabase({
  isMigrated = true,
} = {}): Promise<TemporaryDatabase> {
  const databaseUrl = getDatabaseUrl();
  const name = `nearhand_temporary_${randomBytes(8).toString('hex')}`;
  const templateName = isMigrated ? getTemplateName(databaseUrl) : 'template1';

  await prepareTemplate(databaseUrl);
  await runAsAdministrator(databaseUrl, (client) =>
    client.query(`create database ${name} template ${templateName}`),
  );

  return {
    url: replaceDatabaseName(databaseUrl, name),
    drop: () => runAsAdministrator(databaseUrl, (client) => client.query(`drop database ${name}`)),
  };
}
