import { canPerformAction, isOnline, type Device, type TargetRole } from '@nearhand/core';

export type DeviceAction = 'lostMode' | 'foundAlert' | 'history' | 'rename' | 'erase' | 'remove';

interface Viewer {
  userId: string;
  deviceId: string | null;
}

export function getDeviceRole(device: Device, { userId }: Viewer): TargetRole {
  return device.ownerId === userId ? 'owner' : 'familyMember';
}

/** Tells which of the detail's rows apply to this viewer and this device. */
export function getDeviceActions(
  device: Device,
  viewer: Viewer,
  nowMs: number,
): Record<DeviceAction, boolean> {
  const role = getDeviceRole(device, viewer);
  const isGuest = viewer.deviceId === null;
  // The phone in the user's hand is not missing, and it leaves the account through Sign out.
  const isRemote = device.id !== viewer.deviceId;
  const isMissing = !isOnline(device.lastSeenAt, nowMs) && device.eraseState !== 'done';

  return {
    lostMode:
      isRemote && device.capabilities.lock !== 'none' && canPerformAction(role, 'setLostMode'),
    foundAlert: isRemote && !isGuest && (isMissing || device.notifyWhenFound),
    history: !isGuest && canPerformAction(role, 'viewHistory'),
    rename: !isGuest && canPerformAction(role, 'rename'),
    erase: isRemote && device.capabilities.erase !== 'none' && canPerformAction(role, 'erase'),
    remove: isRemote && !isGuest && canPerformAction(role, 'remove'),
  };
}
