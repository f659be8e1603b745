import type {
  Device,
  DeviceKind,
  Item,
  LocationSource,
  Person,
  TargetLocation,
} from '@nearhand/core';

import type { IconName } from '../../components/ui/Icon';

export type TargetSymbol =
  | { type: 'device'; kind: DeviceKind }
  | { type: 'item'; emoji: string }
  | { type: 'person'; displayName: string };

/** What the map and the finder need to know of a device, an item or a person. */
export interface Target {
  id: string;
  name: string;
  symbol: TargetSymbol;
  location: TargetLocation | null;
}

export type LocatedTarget = Target & { location: TargetLocation };

export const DEVICE_ICONS: Record<DeviceKind, IconName> = {
  phone: 'phone-portrait-outline',
  tablet: 'tablet-portrait-outline',
  watch: 'watch-outline',
  computer: 'laptop-outline',
  earbuds: 'headset-outline',
};

export const SOURCE_LABELS: Record<LocationSource, string> = {
  self: 'Direct',
  network: 'Network',
  satellite: 'Satellite',
};

export function isLocated(target: Target): target is LocatedTarget {
  return target.location !== null;
}

export function createDeviceTarget({ id, name, kind, location }: Device): Target {
  return { id, name, location, symbol: { type: 'device', kind } };
}

export function createItemTarget(
  { id, name, emoji }: Item,
  location: TargetLocation | null,
): Target {
  return { id, name, location, symbol: { type: 'item', emoji } };
}

export function createPersonTarget({ userId, displayName, location }: Person): Target {
  return { id: userId, name: displayName, location, symbol: { type: 'person', displayName } };
}
