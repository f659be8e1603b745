import { afterAll, beforeAll } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/database';
import { createFakeClock } from '../../../dev/fakeClock';
import { createFakeMailer } from '../../../dev/fakeMailer';
import { createFakePush } from '../../../dev/fakePush';
import { DEV_RATE_LIMITS } from '../../../dev/server';
import { createApp } from '../src/app';
import type { RateLimits } from '../src/config';
import { createAppContext } from '../src/context';
import { createDatabase } from '../src/db/database';
import { createLogger } from '../src/logger';
import { createPushSender } from '../src/modules/notifications/pushSender';
import { createEventBus } from '../src/realtime/eventBus';

const START_TIME_MS = Date.parse('2030-01-01T12:00:00Z');
const POOL_SIZE = 5;

/** Runs the real app in this process, with a fake clock and a fake mailer. */
export async function startTestServer(
  databaseUrl: string,
  { rateLimits = {} as Partial<RateLimits>, clock = createFakeClock(START_TIME_MS) } = {},
) {
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const database = createDatabase(databaseUrl, POOL_SIZE, logger);
  const eventBus = createEventBus();
  const mailer = createFakeMailer();
  const pushSender = createFakePush(createPushSender(database.db, eventBus, clock));
  const config = {
    publicUrl: 'https://nearhand.example.com',
    trustedProxies: ['127.0.0.1'],
    rateLimits: { ...DEV_RATE_LIMITS, ...rateLimits },
  };
  const dependencies = { database, mailer, pushSender, eventBus, clock, logger, config };
  const app = createApp(dependencies);

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    context: createAppContext(dependencies),
    database,
    clock,
    mailer,
    logLines,
    runSql: (text: string, values?: unknown[]) => database.batchPool.query(text, values),
    getLatestCode: mailer.getLatestCode,
    listPushes: pushSender.listPushes,
    listPushTitles: (userId: string) => pushSender.listPushes(userId).map((push) => push.title),
    close: async () => {
      await app.close();
      await database.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Gives the calling test file one server on a database of its own. */
export function setUpTestServer(rateLimits: Partial<RateLimits> = {}) {
  const server = {} as TestServer;
  let dropDatabase: (() => Promise<void>) | undefined;

  beforeAll(async () => {
    const database = await createTemporaryDatabase();
    dropDatabase = database.drop;
    Object.assign(server, await startTestServer(database.url, { rateLimits }));
  });
  afterAll(async () => {
    await server.close?.();
    await dropDatabase?.();
  });
  return server;
}
