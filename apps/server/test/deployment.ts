import { createTemporaryDatabase } from '../../../dev/database';
import { startServerProcess } from './serverProcess';
import { startSmtpInbox } from './smtpInbox';

/** A database and a mail server for any number of server processes. */
export async function createDeployment({ isMigrated = true } = {}) {
  const database = await createTemporaryDatabase({ isMigrated });
  const inbox = await startSmtpInbox();
  const servers: { stop: () => Promise<unknown> }[] = [];

  return {
    databaseUrl: database.url,
    startServer: async (environment?: NodeJS.ProcessEnv) => {
      const server = await startServerProcess(database.url, inbox, environment);
      servers.push(server);
      return server;
    },
    close: async () => {
      await Promise.all(servers.map((server) => server.stop()));
      await inbox.close();
      await database.drop();
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
