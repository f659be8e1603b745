import { createApiClient } from '@nearhand/client';
import { routes } from '@nearhand/core';
import { expect, it } from 'vitest';

import { buildLocation, CURRENT_DEVICE_ID } from '../builders';
import { createMemoryServer } from '../memoryServer';

const params = { id: CURRENT_DEVICE_ID };

function createServer() {
  const server = createMemoryServer();
  return { server, api: createApiClient(server.transport) };
}

it('applies a request to its state', async () => {
  const { server, api } = createServer();

  await api.request(routes.renameDevice, { params, body: { name: 'Spare phone' } });

  expect(server.state.devices[0]?.name).toBe('Spare phone');
});

it('rejects a request that breaks the contract with 400', async () => {
  const request = createServer().api.request(routes.renameDevice, { params, body: { name: '' } });

  await expect(request).rejects.toMatchObject({ status: 400 });
});

it('fails the selected number of requests', async () => {
  const { server, api } = createServer();
  server.failRoute('getUser', { status: 503, requestCount: 1 });

  const results = await Promise.allSettled([
    api.request(routes.getUser, {}),
    api.request(routes.getUser, {}),
  ]);

  expect(results).toMatchObject([{ reason: { status: 503 } }, { status: 'fulfilled' }]);
});

it('answers a suspended request from the state at the time of resumption', async () => {
  const { server, api } = createServer();
  const resumeRoute = server.suspendRoute('getAccountKey');
  const request = api.request(routes.getAccountKey, {});
  await api.request(routes.getUser, {});

  server.state.accountPublicKey = 'key';
  resumeRoute();

  expect(await request).toEqual({ publicKey: 'key' });
});

it('continues a history at the cursor', async () => {
  const { server, api } = createServer();
  const olderLocation = buildLocation({ label: 'At Home' });
  server.state.deviceHistories[CURRENT_DEVICE_ID] = [buildLocation(), olderLocation];
  const { nextCursor } = await api.request(routes.listDeviceHistory, {
    params,
    query: { limit: 1 },
  });

  const page = await api.request(routes.listDeviceHistory, {
    params,
    query: { cursor: nextCursor ?? undefined },
  });

  expect(page).toEqual({ locations: [olderLocation], nextCursor: null });
});
