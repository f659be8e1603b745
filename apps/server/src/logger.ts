import { pino, type DestinationStream, type Logger } from 'pino';

export function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

/** A failed connection to a host with several addresses has a code but an empty message. */
export function describeError(error: unknown): string {
  return (error instanceof Error && error.message) || String(getErrorCode(error));
}

// The default serializer copies every property, and a PostgreSQL error's `detail` quotes the row.
function serializeError(error: unknown): object {
  return { code: getErrorCode(error), stack: error instanceof Error ? error.stack : String(error) };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
