import { ApiError } from '@nearhand/client';

/** An expected failure whose `message` is written for the user. */
export class DisplayableError extends Error {
  override name = 'DisplayableError';
}

export function isExpectedError(error: unknown): error is ApiError | DisplayableError {
  return error instanceof ApiError || error instanceof DisplayableError;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError && error.status === null) {
    return "Can't reach Nearhand. Check your connection and try again.";
  }

  return isExpectedError(error) ? error.message : 'Something went wrong. Try again.';
}
