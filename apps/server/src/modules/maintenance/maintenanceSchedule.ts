import { HOUR_MS, SECOND_MS } from '@nearhand/core';
import type { FastifyInstance } from 'fastify';

import type { AppContext } from '../../context';
import { applyRetention, expireRecords } from './maintenanceService';

type MaintenanceTask = (context: AppContext, signal: AbortSignal) => Promise<void>;

// Reads check expiry themselves. This interval only bounds the delay of the events.
const EXPIRY_INTERVAL_MS = 15 * SECOND_MS;
const RETENTION_INTERVAL_MS = HOUR_MS;
const STARTUP_DELAY_MS = 5 * SECOND_MS;

function scheduleTask(
  app: FastifyInstance,
  context: AppContext,
  task: MaintenanceTask,
  intervalMs: number,
): void {
  const controller = new AbortController();
  let activeRun = Promise.resolve();
  let timer = setTimeout(startRun, STARTUP_DELAY_MS);

  function startRun(): void {
    activeRun = task(context, controller.signal)
      .catch((err: unknown) => context.logger.warn({ err }, `${task.name} failed`))
      .then(() => {
        timer = setTimeout(startRun, intervalMs);
      });
  }

  app.addHook('onClose', async () => {
    controller.abort();
    await activeRun;
    clearTimeout(timer);
  });
}

/** Every process runs both tasks. They are safe to run concurrently. */
export function scheduleMaintenance(app: FastifyInstance, context: AppContext): void {
  scheduleTask(app, context, expireRecords, EXPIRY_INTERVAL_MS);
  scheduleTask(app, context, applyRetention, RETENTION_INTERVAL_MS);
}
