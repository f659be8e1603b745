import { hasElapsed } from '@nearhand/client';
import { SECOND_MS, type ResourceName } from '@nearhand/core';

import { applyServerEvent } from '../cache/cacheUpdates';
import { queryKeys } from '../cache/queryKeys';
import { BACKGROUND_RESOURCES } from '../cache/resources';
import type { AccountContext } from '../serviceContext';
import type { EventChannel } from './eventChannel';

const FALLBACK_REFRESH_INTERVAL_MS = 20 * SECOND_MS;

export interface LiveSync {
  refreshAll: () => Promise<void>;
}

/** Writes events into the cache, and refetches whenever events may have been missed. */
export function startLiveSync(
  {
    adapters,
    cache,
    connection,
    scope,
  }: Pick<AccountContext, 'adapters' | 'cache' | 'connection' | 'scope'>,
  channel: EventChannel,
  resourceNames: readonly ResourceName[],
): LiveSync {
  const { appState } = adapters;
  let lastRefreshAtMs = Date.now();

  async function refreshAll(): Promise<void> {
    const names = resourceNames.filter(
      (name) => appState.isInForeground() || BACKGROUND_RESOURCES.includes(name),
    );
    lastRefreshAtMs = Date.now();
    await Promise.all([
      cache.refreshResources(names),
      cache.queryClient.invalidateQueries({ queryKey: queryKeys.allCommands }),
    ]);
  }

  async function refreshIfEventsAreMissing(): Promise<void> {
    const hasFailedResource = resourceNames.some(
      (name) => cache.queryClient.getQueryState(queryKeys.getResourceKey(name))?.fetchFailureReason,
    );
    const isDue = hasElapsed(FALLBACK_REFRESH_INTERVAL_MS, lastRefreshAtMs);
    if (isDue && appState.isInForeground() && (hasFailedResource || !channel.isConnected())) {
      await refreshAll();
    }
  }

  function refreshWhen(condition: boolean): void {
    if (condition) {
      scope.trackTask(refreshAll());
    }
  }

  scope.addCleanup(channel.watchEvents((event) => scope.trackTask(applyServerEvent(cache, event))));
  scope.addCleanup(channel.watchConnection(refreshWhen));
  scope.addCleanup(appState.watchForegroundState(refreshWhen));
  scope.addCleanup(connection.watchReconnection(() => scope.trackTask(refreshAll())));
  scope.addPeriodicTask(refreshIfEventsAreMissing);
  refreshWhen(appState.isInForeground());

  return { refreshAll };
}
