import type { TargetLocation, WatchDevice, WatchItem, WatchPerson } from '@nearhand/core';

import type { AppContext } from '../../context';
import { listDevices } from '../devices/deviceService';
import { listItems } from '../items/itemService';
import { listPeople } from '../people/peopleService';

// These are the phone's lists. The response schemas remove the fields that a watch does not show.

// About one metre.
const COORDINATE_DECIMALS = 5;

function convertLocation(location: TargetLocation | null): WatchDevice['location'] {
  return (
    location && {
      lat: Number(location.lat.toFixed(COORDINATE_DECIMALS)),
      lng: Number(location.lng.toFixed(COORDINATE_DECIMALS)),
      label: location.label ?? undefined,
      observedAt: location.observedAt.replace(/\.\d+Z$/, 'Z'),
    }
  );
}

export async function listWatchDevices(
  context: AppContext,
  userId: string,
): Promise<WatchDevice[]> {
  const devices = await listDevices(context, userId);
  return devices.map((device) => ({ ...device, location: convertLocation(device.location) }));
}

export async function listWatchItems(context: AppContext, userId: string): Promise<WatchItem[]> {
  const items = await listItems(context, userId);
  return items.map((item) => ({ ...item, lastReport: item.reports[0] ?? null }));
}

export async function listWatchPeople(context: AppContext, userId: string): Promise<WatchPerson[]> {
  const people = await listPeople(context, userId);
  return people.map((person) => ({ ...person, location: convertLocation(person.location) }));
}
