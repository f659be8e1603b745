import type { Transaction } from 'kysely';
import pRetry from 'p-retry';
import type { Logger } from 'pino';

import type { Clock } from './clock';
import type { AppConfig } from './config';
import type { Database, Db } from './db/database';
import { isDeadlock } from './db/databaseErrors';
import type { Tables } from './db/tables';
import type { Mailer } from './mailer';
import { createSessionLoader, type SessionLoader } from './modules/auth/sessionRepository';
import { createDeviceLoader, type DeviceLoader } from './modules/devices/deviceListRepository';
import type { PushSender } from './modules/notifications/pushSender';
import { createUploadWriter, type UploadWriter } from './modules/reports/uploadRepository';
import type { BusMessage, EventBus } from './realtime/eventBus';

const MAX_DEADLOCK_RETRIES = 2;

export interface AppDependencies {
  database: Database;
  mailer: Mailer;
  pushSender: PushSender;
  eventBus: EventBus;
  clock: Clock;
  logger: Logger;
  config: AppConfig;
}

/** The first argument of every service function. */
export interface AppContext extends Omit<AppDependencies, 'database'> {
  db: Db;
  /** The hot queries. Concurrent calls share one statement, outside any transaction. */
  batched: {
    findSession: SessionLoader;
    listVisibleDevices: DeviceLoader;
    storeUpload: UploadWriter;
  };
}

export interface TransactionContext extends AppContext {
  db: Transaction<Tables>;
}

type TransactionOperation<Result> = (context: TransactionContext) => Promise<Result>;

export function createAppContext({ database, ...dependencies }: AppDependencies): AppContext {
  const { clock } = dependencies;

  return {
    ...dependencies,
    db: database.db,
    batched: {
      findSession: createSessionLoader(database, clock),
      listVisibleDevices: createDeviceLoader(database, clock),
      storeUpload: createUploadWriter(database, clock),
    },
  };
}

async function attemptTransaction<Result>(
  context: AppContext,
  operation: TransactionOperation<Result>,
): Promise<Result> {
  const messages: BusMessage[] = [];
  const eventBus: EventBus = { ...context.eventBus, publish: (message) => messages.push(message) };

  const result = await context.db.transaction().execute((db) => {
    const pushSender = context.pushSender.joinTransaction(db, eventBus);
    return operation({ ...context, db, eventBus, pushSender });
  });

  for (const message of messages) {
    context.eventBus.publish(message);
  }
  return result;
}

/**
 * The pushes of `operation` commit with its changes, and its events are sent after the commit.
 * It must have no other effect, because it runs again after a deadlock with another user's request.
 */
export function runInTransaction<Result>(
  context: AppContext,
  operation: TransactionOperation<Result>,
): Promise<Result> {
  return pRetry(() => attemptTransaction(context, operation), {
    retries: MAX_DEADLOCK_RETRIES,
    minTimeout: 0,
    shouldRetry: ({ error }) => isDeadlock(error),
  });
}
