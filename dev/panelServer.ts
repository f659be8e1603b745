import cors from '@fastify/cors';
import { emailBodySchema } from '@nearhand/core';
import Fastify, { type FastifyInstance } from 'fastify';

import { getLoopbackUrl, LOOPBACK_HOST, type DevPorts } from './devConfig';
import type { Inbox } from './inbox';
import { registerStreetsRoute } from './map/streetsRoute';
import { CODES_PATH, PANEL_STATUS_PATH, type PanelStatus } from './panelApi';

/** Serves sign-in codes, so it listens on loopback and only the preview's origin may read it. */
export async function startPanelServer(
  ports: DevPorts,
  inbox: Inbox,
  personPositions: PanelStatus['personPositions'],
): Promise<FastifyInstance> {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(cors, {
    origin: [getLoopbackUrl(ports.PREVIEW_PORT), `http://localhost:${ports.PREVIEW_PORT}`],
  });

  server.get(PANEL_STATUS_PATH, (): PanelStatus => ({
    apiUrl: getLoopbackUrl(ports.PORT),
    inboxUrl: inbox.webUrl,
    codes: inbox.listCodes(),
    personPositions,
  }));
  server.delete(CODES_PATH, ({ query }) => inbox.takeCode(emailBodySchema.parse(query).email));
  registerStreetsRoute(server);

  await server.listen({ host: LOOPBACK_HOST, port: ports.PANEL_PORT });
  return server;
}
