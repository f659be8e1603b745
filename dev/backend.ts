import { createTransport } from '@nearhand/client';

import type { ServerAccess } from './accounts/deviceSession';
import { createTemporaryDatabase } from './database';
import { getLoopbackUrl, LOOPBACK_HOST } from './devConfig';
import type { Inbox } from './inbox';
import { startDevServer, type DevServer, type DevServerOptions } from './server';

/** The real server, which sends its mail to `inbox`. `url` is its loopback address. */
export interface Backend extends DevServer, ServerAccess {
  inbox: Inbox;
}

export async function startBackend(
  inbox: Inbox,
  options: Omit<DevServerOptions, 'smtpUrl'>,
): Promise<Backend> {
  const server = await startDevServer({ ...options, smtpUrl: inbox.smtpUrl });
  const url = getLoopbackUrl(Number(new URL(server.url).port));

  return { ...server, url, inbox, transport: createTransport(url), takeCode: inbox.takeCode };
}

/** Starts a backend on a free loopback port and a throw-away database, which `close` drops. */
export async function startTemporaryBackend(inbox: Inbox): Promise<Backend> {
  const database = await createTemporaryDatabase();
  const backend = await startBackend(inbox, {
    databaseUrl: database.url,
    host: LOOPBACK_HOST,
    port: 0,
  });

  return { ...backend, close: () => backend.close().finally(database.drop) };
}
