import type { TargetLocation, WatchDevice } from '@nearhand/core';

import type { RouteHandlers } from './routeHandler';

function convertLocation(location: TargetLocation | null): WatchDevice['location'] {
  return location && { ...location, label: location.label ?? undefined };
}

// The response schemas remove the fields that a watch does not get.
export const watchHandlers = {
  listWatchDevices: ({ devices }) => ({
    devices: devices.map((device) => ({ ...device, location: convertLocation(device.location) })),
  }),
  listWatchItems: ({ items }) => ({
    items: items.map((item) => ({ ...item, lastReport: item.reports[0] ?? null })),
  }),
  listWatchPeople: ({ people }) => ({
    people: people.map((person) => ({ ...person, location: convertLocation(person.location) })),
  }),
} satisfies Partial<RouteHandlers>;
