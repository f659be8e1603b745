import { createApiClient } from '@nearhand/client';
import { MAX_CLOCK_SKEW_MS, routes, SATELLITE_INTERVAL_MS } from '@nearhand/core';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { DisplayableError } from '../../lib/errors';
import type { SatelliteAdapter } from '../../platform/satellite';
import type { Unsubscribe } from '../../platform/subscription';
import { isSharingRequest, sendOutboxRequest } from '../outbox/outboxRequest';
import type { AccountContext } from '../serviceContext';
import type { ReadonlyStore } from '../storage/persistentStore';
import { createLocationReport } from './locationReport';

const RATE_LIMIT_MESSAGE = 'You can send your location once every 15 minutes.';
const LINK_FAILURE_MESSAGE = 'The link dropped. Find a clear view of the sky and try again.';

const satelliteHistorySchema = z.object({ lastSentAtMs: z.number().default(0) });

export interface SatelliteSendState {
  status: 'idle' | 'queued' | 'sending' | 'sent' | 'failed';
  failureMessage: string | null;
}

export interface SatelliteSender {
  store: ReadonlyStore<SatelliteSendState>;
  watchLink: SatelliteAdapter['watchLink'];
  /** The account's last send from any device, or 0. */
  getLastSentAtMs: () => number;
  /** Sends the phone's location as soon as the link is connected. */
  queueSend: () => void;
  cancelSend: () => void;
  /** Forgets a finished send. A queued one continues. */
  clearResult: () => void;
}

async function sendLocation(
  context: AccountContext,
  satellite: SatelliteAdapter,
  token: string,
): Promise<void> {
  const api = createApiClient(satellite, () => token);
  // The server may already have the current fix, and replaces a location only with a newer one.
  await context.position.requestFix();
  const fix = await context.position.getRecentFix();
  if (fix === null) {
    throw new DisplayableError("This phone can't tell where it is. Check that location is on.");
  }

  // A pending Stop sharing must take effect before the location becomes visible.
  for (const request of context.outbox.store.getState().requests.filter(isSharingRequest)) {
    await sendOutboxRequest(api, request);
  }

  const report = { ...createLocationReport(fix, context.cache), source: 'satellite' as const };
  const { rejected } = await api.request(routes.createReports, { body: { reports: [report] } });
  if (rejected[0]) {
    const isRateLimited = rejected[0].code === 'satellite_rate_limited';
    throw new DisplayableError(
      isRateLimited ? RATE_LIMIT_MESSAGE : "Check this phone's date and time.",
    );
  }
}

/** Ignores a time in the future, which a clock that was set back leaves behind. */
function getLastSentAtMs({ cache }: AccountContext, storedTimeMs: number): number {
  const serverTimestamp = cache.getResource('user')?.lastSatelliteReportAt;
  const timesMs = [storedTimeMs, serverTimestamp ? Date.parse(serverTimestamp) : 0];
  return Math.max(0, ...timesMs.filter((timeMs) => timeMs <= Date.now() + MAX_CLOCK_SKEW_MS));
}

export async function createSatelliteSender(
  context: AccountContext,
  satellite: SatelliteAdapter,
  token: string,
): Promise<SatelliteSender> {
  const { scope, storage } = context;
  const history = await storage.openStore('satellite', satelliteHistorySchema);
  const store = createStore<SatelliteSendState>(() => ({ status: 'idle', failureMessage: null }));
  let stopWatchingLink: Unsubscribe | null = null;

  function finishSend(
    status: SatelliteSendState['status'],
    failureMessage: string | null = null,
  ): void {
    stopWatchingLink?.();
    stopWatchingLink = null;
    store.setState({ status, failureMessage });
  }

  async function sendQueuedLocation(): Promise<void> {
    store.setState({ status: 'sending' });
    try {
      await sendLocation(context, satellite, token);
      scope.trackTask(history.saveState({ lastSentAtMs: Date.now() }));
      finishSend('sent');
    } catch (error) {
      finishSend(
        'failed',
        error instanceof DisplayableError ? error.message : LINK_FAILURE_MESSAGE,
      );
      throw error;
    }
  }

  function queueSend(): void {
    const lastSentAtMs = getLastSentAtMs(context, history.getState().lastSentAtMs);
    if (Date.now() - lastSentAtMs < SATELLITE_INTERVAL_MS) {
      finishSend('failed', RATE_LIMIT_MESSAGE);
    } else if (stopWatchingLink === null) {
      store.setState({ status: 'queued', failureMessage: null });
      stopWatchingLink = satellite.watchLink((link) => {
        if (link.status === 'connected' && store.getState().status === 'queued') {
          scope.trackTask(sendQueuedLocation());
        }
      });
    }
  }

  scope.addCleanup(() => finishSend('idle'));

  return {
    store,
    watchLink: satellite.watchLink,
    getLastSentAtMs: () => getLastSentAtMs(context, history.getState().lastSentAtMs),
    queueSend,
    cancelSend: () => finishSend('idle'),
    clearResult: () => {
      if (stopWatchingLink === null) {
        finishSend('idle');
      }
    },
  };
}
