import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import {
  connectSocket,
  connectUser,
  createUser,
  postReport,
  setUpTestServer,
  startTestServer,
} from '../../../test';
import { PEER_DISCOVERY_MS } from '../clusterRelay';

const server = setUpTestServer();

beforeEach(() => {
  const getElapsedMs = performance.now.bind(performance);
  vi.spyOn(performance, 'now').mockImplementation(() => getElapsedMs() + PEER_DISCOVERY_MS);
});
afterEach(() => {
  vi.restoreAllMocks();
});

it('relays to a server that joins after the first found itself alone', async () => {
  const user = await createUser(server);
  await postReport(user);
  const secondServer = await startTestServer(server.database.url);
  onTestFinished(secondServer.close);
  const socket = await connectSocket(connectUser(secondServer, user));

  async function countEventsAfterReport() {
    await postReport(user);
    return socket.listEvents('deviceSeen').length;
  }

  await expect.poll(countEventsAfterReport).toBeGreaterThan(0);
});
