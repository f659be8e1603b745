import Fastify from 'fastify';
import { expect, it, onTestFinished } from 'vitest';

import { LOOPBACK_HOST } from '../devConfig';
import { assertPortsAreFree } from '../portCheck';

it('names the variable that sets a busy port', async () => {
  const server = Fastify();
  const { port } = new URL(await server.listen({ host: LOOPBACK_HOST, port: 0 }));
  onTestFinished(() => server.close());

  await expect(assertPortsAreFree({ INBOX_PORT: Number(port) })).rejects.toThrow('set INBOX_PORT');
});
