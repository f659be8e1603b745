import type { Coordinates } from '@nearhand/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScanMode } from '../../apps/mobile/src/platform/bluetooth';
import type { HapticStrength } from '../../apps/mobile/src/platform/device';
import type { GeofenceRegion, TrackingMode } from '../../apps/mobile/src/platform/location';
import type { LocalNotification } from '../../apps/mobile/src/platform/notifications';

/** What the app has asked of the phone. Lists are oldest first. */
export interface FakePhoneRecords {
  isSoundPlaying: boolean;
  soundCount: number;
  /** The notifications that are showing. */
  notifications: LocalNotification[];
  haptics: HapticStrength[];
  openedUrls: string[];
  openedDirections: Coordinates[];
  openSettingsCount: number;
  copiedTexts: string[];
  sharedFiles: { fileName: string; json: string }[];
  sharedDocuments: string[];
  printedDocuments: string[];
  authenticationPrompts: string[];
  lockCount: number;
  factoryResetCount: number;
  alertedPeripheralIds: string[];
  scanMode: ScanMode | null;
  trackingMode: TrackingMode | null;
  geofenceRegions: GeofenceRegion[];
  keepAwakeCount: number;
  isSplashScreenVisible: boolean;
  screenName: string | null;
  errors: unknown[];
}

export type FakePhoneRecordStore = StoreApi<FakePhoneRecords>;

export function createRecordStore(): FakePhoneRecordStore {
  return createStore<FakePhoneRecords>(() => ({
    isSoundPlaying: false,
    soundCount: 0,
    notifications: [],
    haptics: [],
    openedUrls: [],
    openedDirections: [],
    openSettingsCount: 0,
    copiedTexts: [],
    sharedFiles: [],
    sharedDocuments: [],
    printedDocuments: [],
    authenticationPrompts: [],
    lockCount: 0,
    factoryResetCount: 0,
    alertedPeripheralIds: [],
    scanMode: null,
    trackingMode: null,
    geofenceRegions: [],
    keepAwakeCount: 0,
    isSplashScreenVisible: true,
    screenName: null,
    errors: [],
  }));
}

/** The body of an asynchronous adapter function whose only effect is a change of the records. */
export function recordCall(
  records: FakePhoneRecordStore,
  getChanges: (current: FakePhoneRecords) => Partial<FakePhoneRecords>,
): Promise<void> {
  records.setState(getChanges);
  return Promise.resolve();
}
