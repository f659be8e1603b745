import { MAX_BODY_BYTES, MINUTE_MS } from '@nearhand/core';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';

import type { AppContext } from '../context';
import { handleConnectionError, handleError } from './errorHandler';
import { HttpError } from './httpError';

// Fits the longest percent-encoded serial.
const MAX_PARAM_LENGTH = 8192;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Fastify rejects an empty body with a content type, which clients send when they have no data. */
function acceptEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');

  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) => {
    const message = 'Content-Type: Must be application/json.';
    done(body === '' ? null : new HttpError(415, 'invalid_request', message));
  });
}

function setSchemaCompilers(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>((route) =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  );

  // Parsing a response removes every property that its schema does not list.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return (response) => JSON.stringify(compiledSchema.parse(response));
  });
}

/** Node closes only the connections that are idle when shutdown starts, and waits for the rest. */
function closeConnectionsOnShutdown(app: FastifyInstance): void {
  app.addHook('preClose', (done) => {
    const timer = setInterval(
      () => app.server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    ).unref();
    app.server.once('close', () => clearInterval(timer));
    done();
  });
}

export function createHttpServer({ config, logger }: AppContext): FastifyInstance {
  const loggerInstance: FastifyBaseLogger = logger;
  const app = fastify({
    loggerInstance,
    // An access log would record the IP address and the exact time of each network report.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 ? config.trustedProxies : false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MINUTE_MS,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
    // During shutdown, requests on open connections are served with "Connection: close".
    return503OnClosing: false,
    frameworkErrors: handleError,
    clientErrorHandler: handleConnectionError,
  });

  acceptEmptyBodies(app);
  setSchemaCompilers(app);
  closeConnectionsOnShutdown(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'route_not_found', "This Nearhand server doesn't support that.");
  });
  return app;
}
