import helmet from '@fastify/helmet';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { AppContext } from '../../context';
import { prepareErrorReply } from '../../http/errorHandler';
import { FINDER_STYLE_HASH, FONT_FILES } from '../../views/templates';
import { renderErrorPage, renderFinderPage } from './finderService';

function sendPage(reply: FastifyReply, html: string): FastifyReply {
  reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
  return reply.type('text/html; charset=utf-8').send(html);
}

/** A browser gets the message as a page. Other clients get the usual JSON. */
function handlePageError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const body = prepareErrorReply(error, request, reply);
  if (request.headers.accept?.includes('text/html')) {
    sendPage(reply, renderErrorPage(body.message));
  } else {
    reply.send(body);
  }
}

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
      errorHandler: handlePageError,
    },
    async (request, reply) =>
      sendPage(reply, await renderFinderPage(context, request.params.serial)),
  );

  for (const [fileName, content] of Object.entries(FONT_FILES)) {
    app.get(`/fonts/${fileName}`, { schema: { hide: true } }, (_request, reply) => {
      reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(content);
    });
  }
}
