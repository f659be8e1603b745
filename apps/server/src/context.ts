import type { Transaction } from 'kysely';
import type { Logger } from 'pino';

import type { Clock } from './clock';
import type { AppConfig } from './config';
import type { Database, Db } from './db/database';
import type { Tables } from './db/tables';
import type { Mailer } from './mailer';
import { createSessionLoader, type SessionLoader } from './modules/auth/sessionRepository';
import { createDeviceLoader, type DeviceLoader } from './modules/devices/deviceListRepository';
import type { PushSender } from './modules/notifications/pushSender';
import { createUploadWriter, type UploadWriter } from './modules/reports/uploadRepository';
import type { BusMessage, EventBus } from './realtime/eventBus';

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

/** The events and pushes of `operation` are sent after the commit, and dropped on a rollback. */
export async function runInTransaction<Result>(
  context: AppContext,
  operation: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const messages: BusMessage[] = [];
  const pushes: Parameters<PushSender['send']>[] = [];
  const eventBus: EventBus = { ...context.eventBus, publish: (message) => messages.push(message) };
  const pushSender: PushSender = {
    send: (...push) => {
      pushes.push(push);
      return Promise.resolve();
    },
  };

  const result = await context.db
    .transaction()
    .execute((db) => operation({ ...context, db, eventBus, pushSender }));

  for (const message of messages) {
    context.eventBus.publish(message);
  }
  await Promise.all(pushes.map((push) => context.pushSender.send(...push)));
  return result;
}
