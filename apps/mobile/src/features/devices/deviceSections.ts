import type { Device } from '@nearhand/core';

import type { ListSection } from '../targets/listEntries';

/** The viewer's devices, this one first, then each family member's. Empty while this is the only device. */
export function groupDevices(
  devices: Device[],
  userId: string,
  deviceId: string | null,
): ListSection<Device>[] {
  const otherDevices = devices.filter(({ id }) => id !== deviceId);
  if (otherDevices.length === 0) {
    return [];
  }

  const sections = new Map<string, ListSection<Device>>([
    [userId, { key: userId, values: devices.filter(({ id }) => id === deviceId) }],
  ]);
  for (const device of otherDevices) {
    const section = sections.get(device.ownerId) ?? {
      key: device.ownerId,
      title: `${device.ownerName}'s devices`,
      values: [],
    };
    section.values.push(device);
    sections.set(device.ownerId, section);
  }
  return [...sections.values()];
}

/** Leaves out Bluetooth earbuds, which have no session of their own. */
export function listSignedInDevices(devices: Device[], userId: string): Device[] {
  return devices.filter(
    ({ ownerId, isSignedIn, pairing }) => ownerId === userId && isSignedIn && pairing === null,
  );
}
