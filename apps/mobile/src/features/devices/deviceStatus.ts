import { isOnline, type Device, type DeviceCapabilities } from '@nearhand/core';

import type { StatusBadgeProps } from '../../components/ui/StatusBadge';

const PLATFORM_SERVICES: Partial<Record<DeviceCapabilities['platform'], PlatformService>> = {
  ios: { name: "Apple's Find My", url: 'https://www.icloud.com/find' },
  macos: { name: "Apple's Find My", url: 'https://www.icloud.com/find' },
  android: { name: "Google's Find Hub", url: 'https://www.google.com/android/find' },
  windows: { name: "Microsoft's Find My Device", url: 'https://account.microsoft.com/devices' },
};

interface PlatformService {
  name: string;
  url: string;
}

export function getPlatformService({ platform }: DeviceCapabilities): PlatformService | undefined {
  return PLATFORM_SERVICES[platform];
}

/** While the viewer is not connected it cannot know whether a silent device is offline. */
export function getDeviceStatus(
  device: Device,
  nowMs: number,
  isViewerConnected: boolean,
): StatusBadgeProps | null {
  if (device.eraseState !== 'none') {
    return device.eraseState === 'done'
      ? { label: 'Erased', tone: 'neutral' }
      : { label: 'Erase pending', tone: 'warning' };
  }
  if (device.lostMode) {
    return { label: 'Lost', tone: 'danger' };
  }
  if (!isViewerConnected) {
    return null;
  }
  if (!device.isSignedIn && device.pairing === null) {
    return { label: 'Signed out', tone: 'neutral' };
  }
  return isOnline(device.lastSeenAt, nowMs)
    ? { label: 'Online', tone: 'success' }
    : { label: 'Offline', tone: 'neutral' };
}

/** Returns the reason that `device` can receive no lost-mode or erase command, or null. */
export function getUnavailableReason({ eraseState, isSignedIn }: Device): string | null {
  if (eraseState !== 'none') {
    return eraseState === 'done' ? 'Already erased' : 'An erase is pending';
  }
  return isSignedIn ? null : 'Signed out of Nearhand';
}

export function describeLockEffect({ lock }: DeviceCapabilities): string {
  return lock === 'screen'
    ? 'Its screen locks and shows your message.'
    : "Nearhand locks on it and shows your message. Nearhand can't lock the rest of this device.";
}

export function describeEraseEffect({ erase }: DeviceCapabilities): string {
  const effect =
    erase === 'factoryReset'
      ? 'Everything on it is deleted in a factory reset.'
      : "Only Nearhand's data is deleted from it. Its photos, messages and other apps stay.";
  return `${effect} You won't be able to locate it afterwards.`;
}
