import { createServer } from 'node:http';

import { expect, it, vi } from 'vitest';

import { createTransport } from '..';
import { listenOnLoopback } from './loopbackServer';

vi.mock('@nearhand/core', async (importOriginal) => ({
  ...(await importOriginal()),
  REQUEST_TIMEOUT_MS: 1,
}));

it('reports a server that never answers as a timeout', async () => {
  const transport = createTransport(await listenOnLoopback(createServer()));

  const pendingResponse = transport.sendRequest({ method: 'GET', path: '/me', token: null });

  await expect(pendingResponse).rejects.toMatchObject({ status: null, code: 'timeout' });
});
