import { HOUR_MS, MINUTE_MS } from '@nearhand/core';

/** The app shows `message` to the user, except that of a 400, which names the invalid field. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly retryAfterMs: number | undefined;

  constructor(statusCode: number, code: string, message: string, retryAfterMs?: number) {
    super(message);
    this.name = 'HttpError';
    this.statusCode = statusCode;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function createInvalidFieldError(field: string, reason: string): HttpError {
  return new HttpError(400, 'invalid_request', `${field}: ${reason}`);
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', "You're signed out. Sign in again.");
}

export function createForbiddenError(message: string): HttpError {
  return new HttpError(403, 'forbidden', message);
}

/** `resourceName` is the user's word for the resource, such as "device" or "invitation". */
export function createNotFoundError(resourceName: string): HttpError {
  return new HttpError(404, 'not_found', `That ${resourceName} is no longer available.`);
}

export function createConflictError(code: string, message: string): HttpError {
  return new HttpError(409, code, message);
}

function formatDelay(delayMs: number): string {
  if (delayMs <= MINUTE_MS) {
    return 'a minute';
  }
  if (delayMs <= HOUR_MS) {
    return `${Math.ceil(delayMs / MINUTE_MS)} minutes`;
  }
  return `${Math.ceil(delayMs / HOUR_MS)} hours`;
}

export function createRateLimitError(reason: string, retryAfterMs: number): HttpError {
  const message = `${reason} Try again in ${formatDelay(retryAfterMs)}.`;
  return new HttpError(429, 'rate_limited', message, retryAfterMs);
}
