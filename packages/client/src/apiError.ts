/** The one error type for a failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly retryAfterMs: number | null;

  constructor(
    status: number | null,
    code: string,
    message: string,
    retryAfterMs: number | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** True when the server did not answer, or answered that it cannot work. */
export function isServerUnreachable(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}

/** True when the same request can succeed later. */
export function isRetryableError(error: unknown): boolean {
  return isServerUnreachable(error) || hasStatus(error, 408) || hasStatus(error, 429);
}

/** True when the server accepted the session and will never accept the request. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && !isRetryableError(error) && !hasStatus(error, 401);
}

/** A rejection handler that rethrows everything except a refusal. */
export function ignoreRefusal(error: unknown): void {
  if (!isRefusal(error)) {
    throw error;
  }
}
