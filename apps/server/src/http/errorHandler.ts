import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import { MAX_BODY_BYTES, SECOND_MS, type ErrorResponse } from '@nearhand/core';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isConcurrentDeletion, isDatabaseUnavailable } from '../db/databaseErrors';
import { createInvalidFieldError, HttpError } from './httpError';

const CONNECTION_ERROR_STATUSES: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

function convertError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }

  const issue = error.validation?.[0];
  if (issue !== undefined) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || 'body';
    return createInvalidFieldError(field, issue.message ?? 'Invalid value.');
  }
  if (error.statusCode === 413) {
    return new HttpError(413, 'too_large', `body: Must be at most ${MAX_BODY_BYTES} bytes.`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalid_request', error.message);
  }
  if (isConcurrentDeletion(error)) {
    return new HttpError(404, 'not_found', 'That was just removed.');
  }
  if (isDatabaseUnavailable(error)) {
    const message = "Nearhand can't reach its database right now. Try again in a moment.";
    return new HttpError(503, 'database_unavailable', message);
  }
  return new HttpError(500, 'internal_error', 'Something went wrong. Try again in a moment.');
}

/** Logs `error`, sets the status and headers of `reply`, and returns the body. */
export function prepareErrorReply(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): ErrorResponse {
  const { statusCode, code, message, retryAfterMs } = convertError(error);

  // The route pattern is logged instead of the URL, which can hold a serial or an id.
  const logFields = { method: request.method, route: request.routeOptions.url, statusCode, code };
  if (statusCode >= 500) {
    request.log.error({ ...logFields, err: error }, 'Request failed');
  } else {
    request.log.debug(logFields, 'Request refused');
  }

  if (retryAfterMs !== undefined) {
    reply.header('retry-after', Math.ceil(retryAfterMs / SECOND_MS));
  }
  reply.code(statusCode);
  return { code, message };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  reply.send(prepareErrorReply(error, request, reply));
}

/** Answers a request that Node's HTTP parser rejected, for which Fastify has no reply object. */
export function handleConnectionError(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const statusCode = CONNECTION_ERROR_STATUSES[error.code] ?? 400;
    const body = JSON.stringify({ code: 'invalid_request', message: error.message });
    const headerLines = [
      `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
      'Connection: close',
      'Content-Type: application/json',
      `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    socket.write(`${headerLines.join('\r\n')}\r\n\r\n${body}`);
  }
  socket.destroy();
}
