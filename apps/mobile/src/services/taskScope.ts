import { hasElapsed, POLL_CHECK_INTERVAL_MS } from '@nearhand/client';
import { CancelledError } from '@tanstack/query-core';

import { isExpectedError } from '../lib/errors';
import type { Unsubscribe } from '../platform/subscription';
import type { CrashReporterAdapter } from '../platform/system';

type PeriodicTask = () => Promise<void> | void;

/** Owns the subscriptions, periodic tasks and unawaited promises of a group of services. */
export interface TaskScope {
  addCleanup: (cleanup: Unsubscribe) => void;
  /**
   * Tracks a promise that nobody awaits. A failed request is dropped; other errors are reported.
   */
  trackTask: (task: Promise<unknown>) => void;
  /** `task` runs every few seconds, and on each background event, where timers may be paused. */
  addPeriodicTask: (task: PeriodicTask) => void;
  runPeriodicTasks: () => void;
  /** Resolves when no tracked task remains. A background launch must await this. */
  waitForTasks: () => Promise<void>;
  isDisposed: () => boolean;
  dispose: () => void;
}

/** Returns a periodic task that runs `task` at most once in `intervalMs`. */
export function throttleTask(intervalMs: number, task: PeriodicTask): PeriodicTask {
  let lastRunAtMs = -Infinity;

  return async () => {
    if (hasElapsed(intervalMs, lastRunAtMs)) {
      lastRunAtMs = Date.now();
      await task();
    }
  };
}

export function createTaskScope(crashReporter: CrashReporterAdapter): TaskScope {
  const cleanups: Unsubscribe[] = [];
  const pendingTasks = new Set<Promise<unknown>>();
  const periodicTasks = new Set<PeriodicTask>();
  const runningPeriodicTasks = new Set<PeriodicTask>();
  let timer: ReturnType<typeof setInterval> | undefined;
  let isDisposed = false;

  function trackTask(task: Promise<unknown>): void {
    const trackedTask = task
      .catch((error: unknown) => {
        if (!isExpectedError(error) && !(error instanceof CancelledError)) {
          crashReporter.reportError(error);
        }
      })
      .finally(() => pendingTasks.delete(trackedTask));
    pendingTasks.add(trackedTask);
  }

  async function runPeriodicTask(task: PeriodicTask): Promise<void> {
    runningPeriodicTasks.add(task);
    try {
      await task();
    } finally {
      runningPeriodicTasks.delete(task);
    }
  }

  function runPeriodicTasks(): void {
    for (const task of periodicTasks) {
      if (!runningPeriodicTasks.has(task)) {
        trackTask(runPeriodicTask(task));
      }
    }
  }

  return {
    trackTask,
    runPeriodicTasks,
    addCleanup: (cleanup) => {
      cleanups.push(cleanup);
    },
    addPeriodicTask: (task) => {
      periodicTasks.add(task);
      timer ??= setInterval(runPeriodicTasks, POLL_CHECK_INTERVAL_MS);
    },
    waitForTasks: async () => {
      while (pendingTasks.size > 0) {
        await Promise.all(pendingTasks);
      }
    },
    isDisposed: () => isDisposed,
    dispose: () => {
      isDisposed = true;
      clearInterval(timer);
      periodicTasks.clear();
      cleanups.splice(0).forEach((cleanup) => cleanup());
    },
  };
}
