import { NoResultError } from 'kysely';
import pg from 'pg';

// SQLSTATE classes: connection, transaction rollback, resources, operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
const DEADLOCK_DETECTED = '40P01';
const FOREIGN_KEY_VIOLATION = '23503';

// pg gives its own connection errors no code.
const CONNECTION_ERROR_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout)|not queryable$/;

export function isDatabaseUnavailable(error: Error): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  }

  const isSocketError = 'syscall' in error || error instanceof AggregateError;
  return isSocketError || CONNECTION_ERROR_PATTERN.test(error.message);
}

export function isDeadlock(error: Error): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
}

/** True when a concurrent request deleted a row after this request had checked it. */
export function isConcurrentDeletion(error: Error): boolean {
  return (
    error instanceof NoResultError ||
    (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION)
  );
}
