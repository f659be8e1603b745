import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

import {
  buildCommand,
  buildReport,
  connectSocket,
  connectUser,
  createUser,
  postReport,
  runConcurrently,
} from '../../test';
import { createDeployment, type Deployment } from '../../test/deployment';
import type { ServerProcess } from '../../test/serverProcess';
import { startDatabaseProxy } from '../../test/tcpServers';

let deployment: Deployment;
let healthyServer: ServerProcess;

beforeAll(async () => {
  deployment = await createDeployment();
  healthyServer = await deployment.startServer();
});
afterAll(() => deployment.close());

/** Returns a user of a second server process, whose database connections can be cut. */
async function createProxiedUser() {
  const proxy = await startDatabaseProxy(deployment.databaseUrl);
  const server = await deployment.startServer({ DATABASE_URL: proxy.url });
  onTestFinished(async () => {
    await server.stop();
  });
  return { proxy, user: await createUser(server) };
}

it('answers 503 on every route but /health while the database is unreachable', async () => {
  const { proxy, user } = await createProxiedUser();
  const unavailable = { status: 503, body: { code: 'database_unavailable' } };

  proxy.cutConnections();

  expect(await user.get('/devices')).toMatchObject(unavailable);
  expect(await user.get('/ready')).toMatchObject(unavailable);
  expect(await user.post('/auth/code', { email: user.email })).toMatchObject(unavailable);
  expect(await user.get('/health')).toMatchObject({ status: 200 });
});

it('recovers from repeated cuts in the middle of requests', async () => {
  const { proxy, user } = await createProxiedUser();

  for (let round = 0; round < 5; round++) {
    const responses = await runConcurrently(20, async (index) => {
      const response = await (index % 2 === 0
        ? user.post('/reports', { reports: [buildReport(user.server)] })
        : user.post('/commands', buildCommand(user.deviceId, 'sound')));
      proxy.cutConnections();
      return response;
    });
    proxy.restoreConnections();

    expect(responses.filter(({ status }) => status !== 200 && status !== 503)).toEqual([]);
    await expect.poll(async () => (await user.get('/devices')).status).toBe(200);
  }
});

it("delivers another process's events again after an outage", async () => {
  const { proxy, user } = await createProxiedUser();
  const socket = await connectSocket(user);

  proxy.cutConnections();
  proxy.restoreConnections();
  // The server makes its clients reconnect, so that they refetch what they missed.
  await expect.poll(socket.getConnectionCount).toBeGreaterThan(1);

  await expect
    .poll(async () => {
      await postReport(connectUser(healthyServer, user));
      return socket.listEvents('deviceSeen').length;
    })
    .toBeGreaterThan(0);
});
