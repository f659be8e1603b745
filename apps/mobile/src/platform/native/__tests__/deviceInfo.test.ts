import { readDeviceInfo } from '../deviceInfo';
import { mockAndroid } from './platformMocks';

jest.mock('expo-device', () => ({
  DeviceType: { TABLET: 2 },
  deviceType: 2,
  deviceName: 'Assigned name',
  modelName: 'Model name',
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'DE' }] }));

it('describes an iOS device by its model', () => {
  expect(readDeviceInfo('1.0.0')).toEqual({
    kind: 'tablet',
    name: 'Model name',
    regionCode: 'DE',
    isScreenRound: false,
    appVersion: '1.0.0',
  });
});

it('uses the assigned name on Android', () => {
  mockAndroid();

  expect(readDeviceInfo('1.0.0').name).toBe('Assigned name');
});

it('detects a round watch', () => {
  mockAndroid({ uiMode: 'watch' }).isScreenRound.mockReturnValue(true);

  expect(readDeviceInfo('1.0.0')).toMatchObject({ kind: 'watch', isScreenRound: true });
});
