import { resourceNameSchema, type ResourceName } from '@nearhand/core';

import { getErrorMessage } from '../../lib/errors';
import type { UnknownBeaconMonitor } from '../alerts/unknownBeaconMonitor';
import { BACKGROUND_RESOURCES } from '../cache/resources';
import { isDeviceLocked } from '../device/deviceState';
import type { ItemLocator } from '../items/itemLocator';
import type { NotificationInbox } from '../notificationInbox';
import type { AccountContext } from '../serviceContext';
import type { EventChannel } from './eventChannel';
import { startLiveSync } from './liveSync';

// A watch's screens read the watch lists, so it caches only what the services and unlocking need.
const WATCH_RESOURCES: ResourceName[] = [...BACKGROUND_RESOURCES, 'accountKey', 'keyRequests'];

interface AccountSyncDependencies {
  channel: EventChannel;
  inbox: NotificationInbox;
  itemLocator: ItemLocator;
  unknownBeacons: UnknownBeaconMonitor;
}

/** Keeps the account's data current on an unlocked device, and off a lost or erased one. */
export function startAccountSync(
  context: AccountContext,
  { channel, inbox, itemLocator, unknownBeacons }: AccountSyncDependencies,
): void {
  const { adapters, cache, connection, deviceState, outbox, scope } = context;
  const resourceNames =
    adapters.deviceInfo.kind === 'watch' ? WATCH_RESOURCES : resourceNameSchema.options;
  const liveSync = startLiveSync(context, channel, resourceNames);

  async function removeCachedData(): Promise<void> {
    cache.queryClient.clear();
    await Promise.all([
      itemLocator.clearLocations(),
      unknownBeacons.clearTrails(),
      inbox.clearLocalAlerts(),
    ]);
  }

  function notifyOfRefusal(error: unknown): void {
    if (!adapters.appState.isInForeground()) {
      const alert = {
        title: "Your request didn't go through",
        body: getErrorMessage(error),
        link: null,
      };
      scope.trackTask(inbox.showLocalAlert(alert));
    }
  }

  // The process can end between the lock and the removal.
  if (isDeviceLocked(deviceState.getState())) {
    scope.trackTask(removeCachedData());
  }
  scope.addCleanup(
    deviceState.subscribe((state) =>
      scope.trackTask(isDeviceLocked(state) ? removeCachedData() : liveSync.refreshAll()),
    ),
  );
  scope.addCleanup(
    channel.watchEvents((event) => {
      if (event.type === 'notificationCreated') {
        scope.trackTask(inbox.showNotification(event.notification));
      }
    }),
  );
  scope.addCleanup(connection.watchReconnection(outbox.retryNow));
  scope.addCleanup(channel.watchConnection(outbox.retryNow));
  scope.addCleanup(outbox.watchRefusals(notifyOfRefusal));
}
