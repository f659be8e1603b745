import type { RateLimitPluginOptions } from '@fastify/rate-limit';
import { errorResponseSchema, MINUTE_MS, type Route } from '@nearhand/core';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import type * as z from 'zod';

import type { RateLimits } from '../config';
import { runInTransaction, type AppContext, type TransactionContext } from '../context';
import type { Session } from '../modules/auth/sessionRepository';
import { lockUser } from '../modules/users/userRepository';
import { authenticateRequest } from './authentication';
import { createRateLimitError } from './httpError';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route whose `access` is not "public". */
    session: Session;
  }
}

export const RATE_LIMIT_OPTIONS: RateLimitPluginOptions = {
  global: false,
  timeWindow: MINUTE_MS,
  errorResponseBuilder: (_request, { ttl }) => createRateLimitError('Too many requests.', ttl),
};

interface TypedRoute<Params, Query, Body, Response> extends Route {
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  response: z.ZodType<Response>;
}

/** The handler of a route whose response is `{}` need not return anything. */
type HandlerResult<Response> = Response extends Record<string, never> ? unknown : Response;

type AddRoute<Context> = <Params, Query, Body, Response>(
  route: TypedRoute<Params, Query, Body, Response>,
  handler: (
    context: Context,
    request: FastifyRequest<{ Params: Params; Querystring: Query; Body: Body }>,
  ) => Promise<HandlerResult<NoInfer<Response>>>,
  options?: { ipRateLimit: keyof RateLimits },
) => void;

/** Registers routes of the contract, with their authentication and validation. */
export interface Router {
  add: AddRoute<AppContext>;
  /**
   * Runs the whole handler in one transaction, so an error changes nothing. It first locks the
   * caller's user, so their requests run one at a time and cannot race past a limit.
   */
  addTransactional: AddRoute<TransactionContext>;
}

function buildSchema(route: Route): FastifySchema {
  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ session: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { 200: route.response, default: errorResponseSchema },
  };
}

export function createRouter(app: FastifyInstance, context: AppContext): Router {
  app.decorateRequest('session');

  const add: Router['add'] = (route, handler, options) => {
    app.route({
      method: route.method,
      url: route.path,
      schema: buildSchema(route),
      config: { rateLimit: options && { max: context.config.rateLimits[options.ipRateLimit] } },
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
        if (route.access !== 'public') {
          request.session = await authenticateRequest(context, request.headers, route.access);
        }
      },
      handler: async (request: Parameters<typeof handler>[1]) =>
        (await handler(context, request)) ?? {},
    });
  };

  const addTransactional: Router['addTransactional'] = (route, handler, options) => {
    add(
      route,
      (_context, request) =>
        runInTransaction(context, async (transactionContext) => {
          await lockUser(transactionContext.db, request.session.userId);
          return handler(transactionContext, request);
        }),
      options,
    );
  };

  return { add, addTransactional };
}
