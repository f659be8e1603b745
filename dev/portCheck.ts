import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from './devConfig';
import { getErrorMessage } from './errorMessage';

/** The keys of `ports` are the environment variables that set them. */
export async function assertPortsAreFree(ports: Record<string, number>): Promise<void> {
  for (const [variableName, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);

    await once(server, 'listening').catch((error: unknown) => {
      throw new Error(
        `Port ${port} is not free (${getErrorMessage(error)}).\n` +
          `Stop the program that uses it, or set ${variableName} in the environment or in .env.`,
      );
    });
    await once(server.close(), 'close');
  }
}
