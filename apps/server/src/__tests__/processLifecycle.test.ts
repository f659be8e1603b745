import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';

import {
  buildCommand,
  buildReport,
  connectSocket,
  createEmail,
  createHttpClient,
  createUser,
  getBody,
  postReport,
  runConcurrently,
  type TestUser,
} from '../../test';
import { createDeployment } from '../../test/deployment';
import { startTcpServer } from '../../test/tcpServers';

async function createTestDeployment() {
  const deployment = await createDeployment();
  onTestFinished(deployment.close);
  return deployment;
}

/** Posts reports and commands until the server is gone, and records the acknowledged ids. */
async function generateLoad(user: TestUser, acknowledgedIds: string[]) {
  const isAcknowledged = (path: string, body: unknown) =>
    user.post(path, body).then(
      ({ status }) => status === 200,
      () => false,
    );

  for (let index = 0; index < 10_000; index++) {
    const report = buildReport(user.server);
    const command = buildCommand(user.deviceId, 'sound');
    const [id, path, body] =
      index % 2 === 0
        ? [report.id, '/reports', { reports: [report] }]
        : [command.id, '/commands', command];
    if (!(await isAcknowledged(path, body))) {
      return;
    }
    acknowledgedIds.push(id);
  }
}

it('keeps every acknowledged report and command after SIGKILL under load', async () => {
  const deployment = await createTestDeployment();
  const server = await deployment.startServer();
  const users = await runConcurrently(8, () => createUser(server));
  const acknowledgedIds: string[] = [];
  const load = Promise.all(users.map((user) => generateLoad(user, acknowledgedIds)));
  await expect.poll(() => acknowledgedIds.length).toBeGreaterThan(300);

  await server.stop('SIGKILL');
  await load;
  await deployment.startServer({ PORT: new URL(server.url).port });

  const storedText = JSON.stringify(
    await Promise.all(users.map((user) => getBody(user.get('/me/export')))),
  );
  expect(acknowledgedIds.filter((id) => !storedText.includes(id))).toEqual([]);
});

it('lets a socket reconnect by itself after SIGKILL', async () => {
  const deployment = await createTestDeployment();
  const server = await deployment.startServer();
  const user = await createUser(server);
  const socket = await connectSocket(user);

  await server.stop('SIGKILL');
  await deployment.startServer({ PORT: new URL(server.url).port });
  await expect.poll(socket.getConnectionCount).toBe(2);
  await postReport(user);

  await expect.poll(() => socket.listEvents('deviceSeen')).toHaveLength(1);
});

it('finishes a request in flight before it exits on SIGTERM', async () => {
  const deployment = await createTestDeployment();
  const server = await deployment.startServer();
  const user = await createUser(server);
  const socket = await connectSocket(user);
  const lockHolder = new pg.Client(deployment.databaseUrl);
  await lockHolder.connect();
  await lockHolder.query('begin; lock device_reports');
  const report = postReport(user);
  const waitersSql =
    "select from pg_locks where relation = 'device_reports'::regclass and not granted";
  await expect.poll(async () => (await lockHolder.query(waitersSql)).rowCount).toBeGreaterThan(0);

  const exitCode = server.stop('SIGTERM');
  await expect.poll(socket.isConnected).toBe(false);
  await lockHolder.end();

  expect(await report).toEqual({ rejected: [] });
  expect(await exitCode).toBe(0);
});

it('answers 503 when the mail server never responds', async () => {
  const deployment = await createTestDeployment();
  const silentServer = await startTcpServer();
  const server = await deployment.startServer({ SMTP_URL: `smtp://${silentServer.host}` });

  const response = await createHttpClient(server.url).post('/auth/code', { email: createEmail() });

  expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
});

it('exits with a message when the configuration is invalid', async () => {
  const deployment = await createTestDeployment();

  await expect(deployment.startServer({ SMTP_URL: '' })).rejects.toThrow(/Exit code 1.*SMTP_URL/s);
});

it('exits with a message when the database is unreachable', async () => {
  const deployment = await createTestDeployment();
  const refusingServer = await startTcpServer((socket) => socket.destroy());

  const start = deployment.startServer({
    DATABASE_URL: `postgres://${refusingServer.host}/nearhand`,
  });

  await expect(start).rejects.toThrow(/Exit code 1.*Cannot migrate the database at DATABASE_URL/s);
});
