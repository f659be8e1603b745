import cors from '@fastify/cors';

import { createApp } from '../apps/server/src/app';
import { systemClock as clock } from '../apps/server/src/clock';
import type { RateLimits } from '../apps/server/src/config';
import { createDatabase } from '../apps/server/src/db/database';
import { createLogger } from '../apps/server/src/logger';
import { createSmtpMailer } from '../apps/server/src/mailer';
import { createPushSender } from '../apps/server/src/modules/notifications/pushSender';
import { createEventBus } from '../apps/server/src/realtime/eventBus';
import { prepareDatabase } from './database';
import { createFakePush, type FakePush } from './fakePush';

const POOL_SIZE = 5;
const MAIL_FROM = 'Nearhand <nearhand@example.com>';

// Every simulated phone shares one IP address, and the seeded accounts sign in on each start.
export const DEV_RATE_LIMITS: RateLimits = {
  signInRequestsPerMinute: 100_000,
  networkRequestsPerMinute: 100_000,
  finderRequestsPerMinute: 100_000,
  codesPerIpPerQuarterHour: 100_000,
  codesPerIpPerDay: 100_000,
  codesPerDay: 100_000,
  invitationsPerHour: 100_000,
};

export interface DevServerOptions {
  databaseUrl: string;
  smtpUrl: string;
  host: string;
  /** 0 chooses a free port. */
  port: number;
}

export interface DevServer {
  url: string;
  fakePush: FakePush;
  close: () => Promise<void>;
}

/** Creates and migrates the database if needed, then runs the real server. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  await prepareDatabase(options.databaseUrl);

  const logger = createLogger('warn');
  const database = createDatabase(options.databaseUrl, POOL_SIZE, logger);
  const eventBus = createEventBus();
  const fakePush = createFakePush(createPushSender(database.db, eventBus, clock));
  const app = createApp({
    database,
    mailer: createSmtpMailer(options.smtpUrl, MAIL_FROM),
    pushSender: fakePush,
    eventBus,
    clock,
    logger,
    config: {
      publicUrl: `http://localhost:${options.port}`,
      trustedProxies: [],
      rateLimits: DEV_RATE_LIMITS,
    },
  });

  // The browser preview has another origin. A phone needs no CORS.
  app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 3600,
  });

  async function closeServer(): Promise<void> {
    await app.close();
    await database.close();
  }

  try {
    const url = await app.listen({ host: options.host, port: options.port });
    return { url, fakePush, close: closeServer };
  } catch (error) {
    await closeServer();
    throw error;
  }
}
