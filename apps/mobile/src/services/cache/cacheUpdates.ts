import {
  isNewerObservation,
  type Command,
  type CommandState,
  type Device,
  type Item,
  type ItemReport,
  type ServerEvent,
  type TargetLocation,
} from '@nearhand/core';

import { queryKeys } from './queryKeys';
import type { ResourceCache } from './resourceCache';

type DeviceSeenEvent = Extract<ServerEvent, { type: 'deviceSeen' }>;

const MAX_CACHED_NETWORK_REPORTS = 5;
const STATE_ORDER: Record<CommandState, number> = { queued: 0, delivered: 1, done: 2, failed: 2 };

function getNewerLocation(
  candidate: TargetLocation | undefined,
  current: TargetLocation | null,
): TargetLocation | null {
  return candidate && isNewerObservation(candidate, current) ? candidate : current;
}

function applyDeviceSeen(device: Device, event: DeviceSeenEvent): Device {
  const location = getNewerLocation(event.location, device.location);
  if (device.lastSeenAt !== null && event.lastSeenAt < device.lastSeenAt) {
    return { ...device, location };
  }
  return {
    ...device,
    location,
    online: true,
    lastSeenAt: event.lastSeenAt,
    battery: event.battery,
  };
}

function addItemReport(item: Item, report: ItemReport): Item {
  const reports = [report, ...item.reports.filter(({ id }) => id !== report.id)].sort(
    (first, second) => Date.parse(second.observedAt) - Date.parse(first.observedAt),
  );
  const newestDirectReport = reports.find(({ source }) => source === 'self');
  const networkReports = reports
    .filter(({ source }) => source === 'network')
    .slice(0, MAX_CACHED_NETWORK_REPORTS);

  return {
    ...item,
    reports: reports.filter(
      (entry) => entry === newestDirectReport || networkReports.includes(entry),
    ),
  };
}

/** A reply can arrive after the event for a later state, so a command never moves backward. */
export function storeCommand(cache: ResourceCache, command: Command): void {
  cache.updateQuery<Command[]>(queryKeys.getCommandsKey(command.targetId), (commands) => {
    const cachedCommand = commands.find(({ id }) => id === command.id);
    if (!cachedCommand) {
      return [command, ...commands];
    }
    if (STATE_ORDER[cachedCommand.state] > STATE_ORDER[command.state]) {
      return commands;
    }
    return commands.map((entry) => (entry === cachedCommand ? command : entry));
  });
}

/** Entries that `event` does not concern keep their identity, so their rows do not render. */
export async function applyServerEvent(cache: ResourceCache, event: ServerEvent): Promise<void> {
  switch (event.type) {
    case 'deviceSeen':
      return cache.updateResource('devices', (devices) =>
        devices.map((device) =>
          device.id === event.deviceId ? applyDeviceSeen(device, event) : device,
        ),
      );
    case 'personMoved':
      return cache.updateResource('people', (people) =>
        people.map((person) =>
          person.userId === event.userId
            ? { ...person, location: getNewerLocation(event.location, person.location) }
            : person,
        ),
      );
    case 'itemReported':
      return cache.updateResource('items', (items) =>
        items.map((item) => (item.id === event.itemId ? addItemReport(item, event.report) : item)),
      );
    case 'commandUpdated':
      return storeCommand(cache, event.command);
    case 'notificationCreated':
      return cache.updateResource('notifications', (notifications) => [
        event.notification,
        ...notifications.filter(({ id }) => id !== event.notification.id),
      ]);
    case 'resourcesChanged':
      return cache.refreshResources(event.resources);
    case 'commandQueued':
      return;
  }
}
