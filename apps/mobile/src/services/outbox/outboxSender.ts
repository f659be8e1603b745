import { ignoreRefusal, type ApiClient } from '@nearhand/client';
import { MAX_BATCH_SIZE, routes } from '@nearhand/core';

import { storeCommand } from '../cache/cacheUpdates';
import type { ResourceCache } from '../cache/resourceCache';
import type { PersistentStore } from '../storage/persistentStore';
import type { TaskScope } from '../taskScope';
import {
  isSharingRequest,
  isUserRequest,
  sendOutboxRequest,
  type OutboxRequest,
} from './outboxRequest';
import type { OutboxState } from './outboxState';

export interface OutboxDependencies {
  api: ApiClient;
  cache: ResourceCache;
  scope: TaskScope;
  store: PersistentStore<OutboxState>;
}

/** Applies an acknowledged change before it leaves the queue, so the screen never flips back. */
function applyAcknowledgedRequest(
  { cache, scope }: OutboxDependencies,
  request: OutboxRequest,
): void {
  if (request.type === 'stopSharing') {
    cache.updateResource('people', (people) =>
      people.filter(({ userId }) => userId !== request.userId),
    );
  } else if (request.type === 'stopAllSharing') {
    cache.updateResource('people', () => []);
  } else if (request.type === 'setSharing') {
    cache.updateResource('user', (user) => ({
      ...user,
      isSharingLocation: request.isSharingLocation,
    }));
  } else if (request.type === 'command' && request.command.type !== 'sound') {
    const isItem = cache.getResource('items')?.some(({ id }) => id === request.command.targetId);
    scope.trackTask(cache.refreshResources([isItem ? 'items' : 'devices']));
  }
}

async function sendRequest(
  dependencies: OutboxDependencies,
  request: OutboxRequest,
  onRefusal: (error: unknown) => void,
): Promise<void> {
  const { api, cache, scope, store } = dependencies;

  try {
    const command = await sendOutboxRequest(api, request);
    if (command) {
      storeCommand(cache, command);
    }
    applyAcknowledgedRequest(dependencies, request);
  } catch (error) {
    ignoreRefusal(error);
    if (isUserRequest(request)) {
      onRefusal(error);
    }
  }

  const requests = store.getState().requests.filter((entry) => entry !== request);
  scope.trackTask(store.saveState({ requests }));
}

async function sendReportBatch({ api, scope, store }: OutboxDependencies): Promise<void> {
  const { reports, battery } = store.getState();
  // The newest batch goes first, so that the pin is current after one request.
  const batch = new Set(reports.slice(-MAX_BATCH_SIZE));

  await api
    .request(routes.createReports, { body: { reports: [...batch], battery: battery ?? undefined } })
    .catch(ignoreRefusal);

  const state = store.getState();
  scope.trackTask(
    store.saveState({
      reports: state.reports.filter((report) => !batch.has(report)),
      battery: state.battery === battery ? null : state.battery,
    }),
  );
}

/**
 * Sends the entry with the highest priority, and removes it once the server accepts or refuses it.
 * Resolves with false when the outbox is empty, and rejects when the entry must be retried.
 */
export async function sendNextEntry(
  dependencies: OutboxDependencies,
  onRefusal: (error: unknown) => void,
): Promise<boolean> {
  const { requests, reports, battery } = dependencies.store.getState();
  const hasReportBatch = reports.length > 0 || battery !== null;

  // This device's own location goes before the reports for its items and earbuds.
  const userRequest = requests.find(isSharingRequest) ?? requests.find(isUserRequest);
  const request = userRequest ?? (hasReportBatch ? undefined : requests[0]);
  if (request) {
    await sendRequest(dependencies, request, onRefusal);
    return true;
  }
  if (hasReportBatch) {
    await sendReportBatch(dependencies);
    return true;
  }
  return false;
}
