import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPermissionStatuses, type FakePhoneChanges } from '../../fakes/fakePhoneState';
import type { PhoneModelName } from '../phone/phoneModels';

export interface Hardware {
  modelName: PhoneModelName;
  hasRanging: boolean;
  hasSatellite: boolean;
}

export interface PanelSettings {
  hardware: Hardware;
  /** The phone's latest state, so that permissions and switches survive a restart. */
  phoneState: FakePhoneChanges;
}

export type PanelSettingsStore = StoreApi<PanelSettings>;

const DEFAULT_SETTINGS: PanelSettings = {
  hardware: { modelName: 'phone', hasRanging: true, hasSatellite: true },
  phoneState: { permissions: createPermissionStatuses('undetermined') },
};

export function getStorageNamespace(phoneIndex: number): string {
  return `phone-${phoneIndex}`;
}

export function createPanelSettingsStore(phoneIndex: number): PanelSettingsStore {
  const name = `${getStorageNamespace(phoneIndex)}/panel`;
  return createStore(persist(() => DEFAULT_SETTINGS, { name }));
}
