import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { LOOPBACK_HOST } from '../../dev/devConfig';
import { registerStreetsRoute } from '../../dev/map/streetsRoute';
import { getExportDirectory } from './exportPreview';

export interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

export async function startPreviewServer(): Promise<PreviewServer> {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: getExportDirectory() });
  registerStreetsRoute(server);

  const url = await server.listen({ host: LOOPBACK_HOST, port: 0 });
  return { url, close: () => server.close() };
}
