import closeWithGrace from 'close-with-grace';

import { createApp } from './app';
import { systemClock as clock } from './clock';
import { parseConfig } from './config';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createLogger } from './logger';
import { createSmtpMailer } from './mailer';
import { createPushSender } from './modules/notifications/pushSender';
import { createEventBus } from './realtime/eventBus';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  await migrateDatabase(config.databaseUrl);

  const logger = createLogger(config.logLevel);
  const database = createDatabase(config.databaseUrl, config.databasePoolSize, logger);
  const eventBus = createEventBus();
  const mailer = createSmtpMailer(config.smtpUrl, config.mailFrom);
  const pushSender = createPushSender(database.db, eventBus, clock);
  const app = createApp({ database, mailer, pushSender, eventBus, clock, logger, config });

  closeWithGrace({ logger }, async ({ err, signal }) => {
    logger[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    await app.close();
    await database.close();
  });
  await app.listen({ host: config.host, port: config.port });
}

try {
  await main();
} catch (error) {
  console.error('Nearhand did not start.', error instanceof Error ? error.message : error);
  process.exit(1);
}
