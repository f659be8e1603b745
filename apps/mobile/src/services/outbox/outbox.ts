import { ApiError, coalesceCalls, hasElapsed } from '@nearhand/client';
import { SECOND_MS, type LocationReport } from '@nearhand/core';

import { createEmitter } from '../../lib/emitter';
import type { Unsubscribe } from '../../platform/subscription';
import type { ReadonlyStore } from '../storage/persistentStore';
import { isUserRequest, supersedesRequest, type OutboxRequest } from './outboxRequest';
import { sendNextEntry, type OutboxDependencies } from './outboxSender';
import type { OutboxState } from './outboxState';

export const MAX_QUEUED_REPORTS = 1000;
const MIN_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = 30 * SECOND_MS;

/**
 * The persisted queue of requests that the server has not acknowledged. One is in flight at a time.
 */
export interface Outbox {
  store: ReadonlyStore<OutboxState>;
  /** Resolves when `request` is stored, not when it is sent. */
  enqueueRequest: (request: OutboxRequest) => Promise<void>;
  enqueueReports: (reports: LocationReport[], battery: number | null) => Promise<void>;
  /** Ends the backoff. Resolves when the outbox is empty or a request has failed. */
  flushNow: () => Promise<void>;
  /** Starts `flushNow` without waiting for it. */
  retryNow: () => void;
  /** Fires with the error when the server refuses a request that the user made. */
  watchRefusals: (listener: (error: unknown) => void) => Unsubscribe;
}

function getBackoffMs(error: unknown, failureCount: number): number {
  const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : null;
  return retryAfterMs ?? Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

export function createOutbox(dependencies: OutboxDependencies): Outbox {
  const { scope, store } = dependencies;
  const refusals = createEmitter<unknown>();
  let failureCount = 0;
  let failedAtMs = 0;
  let backoffMs = 0;

  const flushQueue = coalesceCalls(async () => {
    try {
      while (
        hasElapsed(backoffMs, failedAtMs) &&
        (await sendNextEntry(dependencies, refusals.emit))
      ) {
        failureCount = 0;
      }
    } catch (error) {
      failureCount += 1;
      failedAtMs = Date.now();
      backoffMs = getBackoffMs(error, failureCount);
    }
  });

  function flushNow(): Promise<void> {
    backoffMs = 0;
    return flushQueue();
  }

  /** Sending starts beside the write, so a slow or full disk does not delay it. */
  function saveAndFlush(changes: Partial<OutboxState>): Promise<void> {
    const write = store.saveState(changes);
    scope.trackTask(flushQueue());
    return write;
  }

  scope.addPeriodicTask(flushQueue);

  return {
    store,
    watchRefusals: refusals.subscribe,
    enqueueRequest: (request) => {
      if (isUserRequest(request)) {
        backoffMs = 0;
      }
      const requests = store
        .getState()
        .requests.filter((entry) => !supersedesRequest(request, entry));
      return saveAndFlush({ requests: [...requests, request] });
    },
    enqueueReports: (reports, battery) =>
      saveAndFlush({
        reports: [...store.getState().reports, ...reports].slice(-MAX_QUEUED_REPORTS),
        battery,
      }),
    flushNow,
    retryNow: () => scope.trackTask(flushNow()),
  };
}
