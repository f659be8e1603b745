export const PERMISSION_NAMES = [
  'location',
  'backgroundLocation',
  'notifications',
  'bluetooth',
  'camera',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `undetermined`: the system prompt can be shown. `denied`: the user refused it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionsAdapter {
  /** Never shows a prompt. */
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** False when the user granted only approximate location. */
  isLocationPrecise: () => Promise<boolean>;
  openSettings: () => Promise<void>;
}
