import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import type { AppContext } from '../../context';
import { FINDER_STYLE_HASH, FONT_FILES } from '../../views/templates';
import { renderFinderPage } from './finderService';

export async function registerFinderRoutes(
  app: FastifyInstance,
  context: AppContext,
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: [`'sha256-${FINDER_STYLE_HASH}'`],
        fontSrc: ["'self'"],
        imgSrc: ['data:'],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  app.get<{ Params: { serial: string } }>(
    '/finder/:serial',
    {
      schema: {
        summary: "Get an item's public finder page, as HTML, by serial or beaconId",
        params: z.object({ serial: z.string() }),
      },
      config: { rateLimit: { max: context.config.rateLimits.finderRequestsPerMinute } },
    },
    async (request, reply) => {
      const html = await renderFinderPage(context, request.params.serial);
      reply.type('text/html; charset=utf-8');
      reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
      return html;
    },
  );

  for (const [fileName, content] of Object.entries(FONT_FILES)) {
    app.get(`/fonts/${fileName}`, { schema: { hide: true } }, (_request, reply) => {
      reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(content);
    });
  }
}
