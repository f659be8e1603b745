import { Linking } from 'react-native';

import { createDeviceControlAdapter } from '../deviceControl';
import { mockAndroid } from './platformMocks';

const ADMIN_STATE = { isAdmin: true, isDeviceOwner: false, isSystemUser: true, hasPasscode: true };

function createAndroidAdapter(stateOverrides = {}, apiLevel = 36) {
  const nativeModule = mockAndroid({ apiLevel });
  const adminState = { ...ADMIN_STATE, ...stateOverrides };
  nativeModule.getAdminState.mockReturnValue(adminState);
  return { nativeModule, adminState, adapter: createDeviceControlAdapter() };
}

it('limits an iPhone to its own app', async () => {
  const capabilities = await createDeviceControlAdapter().getCapabilities();

  expect(capabilities).toMatchObject({ platform: 'ios', lock: 'app', erase: 'appData' });
});

it.each([
  [33, { isAdmin: false }, 'app', 'appData'],
  [33, { isAdmin: true }, 'screen', 'factoryReset'],
  [33, { isSystemUser: false }, 'screen', 'appData'],
  [33, { hasPasscode: false }, 'app', 'factoryReset'],
  [34, { isAdmin: true }, 'screen', 'appData'],
  [34, { isDeviceOwner: true }, 'screen', 'factoryReset'],
])('on API %d with %j declares lock %s, erase %s', async (apiLevel, state, lock, erase) => {
  const { adapter } = createAndroidAdapter(state, apiLevel);

  expect(await adapter.getCapabilities()).toMatchObject({ platform: 'android', lock, erase });
});

it('opens passcode setup when a new admin has no passcode', async () => {
  const { adapter } = createAndroidAdapter({ hasPasscode: false });

  await adapter.requestDeviceAdmin?.();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.app.action.SET_NEW_PASSWORD');
});

it('resolves the removal of device admin only once it has taken effect', async () => {
  jest.useFakeTimers();
  const { adapter, adminState, nativeModule } = createAndroidAdapter();
  nativeModule.removeAdmin.mockImplementation(() =>
    setTimeout(() => (adminState.isAdmin = false), 500),
  );

  const pendingCapabilities = adapter.removeDeviceAdmin().then(adapter.getCapabilities);
  await jest.runAllTimersAsync();

  expect(await pendingCapabilities).toMatchObject({ lock: 'app' });
});

it('clears device ownership to remove an owner', async () => {
  const { adapter, adminState, nativeModule } = createAndroidAdapter({ isDeviceOwner: true });
  nativeModule.clearDeviceOwner.mockImplementation(() => (adminState.isAdmin = false));

  await adapter.removeDeviceAdmin();

  expect(nativeModule.clearDeviceOwner).toHaveBeenCalled();
});

it.each([
  ['lockScreen', 'lockNow'],
  ['resetToFactorySettings', 'wipeDevice'],
] as const)('rejects %s when Android refuses %s', async (functionName, nativeFunctionName) => {
  const { adapter, nativeModule } = createAndroidAdapter();
  nativeModule[nativeFunctionName].mockRejectedValue(new Error('SecurityException'));

  await expect(adapter[functionName]()).rejects.toThrow('SecurityException');
});
