import { isServerUnreachable } from '@nearhand/client';
import * as z from 'zod';

export function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues.map(({ message }) => message).join(' ');
  }

  const message = error instanceof Error ? error.message : String(error);
  return isServerUnreachable(error) ? `Can't reach Nearhand. ${message}`.trim() : message;
}
