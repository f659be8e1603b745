import type { PermissionsAdapter } from '../../apps/mobile/src/platform/permissions';
import { recordCall, type FakePhoneRecordStore } from './fakePhoneRecords';
import { applyChanges, type FakePhoneStore } from './fakePhoneState';

export function createFakePermissions(
  store: FakePhoneStore,
  records: FakePhoneRecordStore,
): PermissionsAdapter {
  return {
    getStatus: (name) => Promise.resolve(store.getState().permissions[name]),
    requestPermission: (name) => {
      const { permissions, promptAnswer } = store.getState();
      if (permissions[name] === 'undetermined') {
        applyChanges(store, { permissions: { [name]: promptAnswer } });
      }

      return Promise.resolve(store.getState().permissions[name]);
    },
    isLocationPrecise: () => Promise.resolve(store.getState().isLocationPrecise),
    openSettings: () =>
      recordCall(records, ({ openSettingsCount }) => ({
        openSettingsCount: openSettingsCount + 1,
      })),
  };
}
