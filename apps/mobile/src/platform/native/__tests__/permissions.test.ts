import * as Location from 'expo-location';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

import { createPermissionsAdapter } from '../permissions';
import { mockAndroid } from './platformMocks';

jest.mock('expo-camera', () => ({ Camera: {} }));
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const getLocationResponse = jest.mocked(Location.getForegroundPermissionsAsync);

describe('location', () => {
  it.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (response, expected) => {
    getLocationResponse.mockResolvedValue(response);

    expect(await createPermissionsAdapter().getStatus('location')).toBe(expected);
  });

  it.each([
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
  ])('maps %j to isLocationPrecise %s', async (response, expected) => {
    getLocationResponse.mockResolvedValue(response);

    expect(await createPermissionsAdapter().isLocationPrecise()).toBe(expected);
  });
});

describe('bluetooth', () => {
  it.each([
    [{ scan: 'granted', connect: 'granted' }, 'granted'],
    [{ scan: 'granted', connect: 'denied' }, 'undetermined'],
    [{ bluetooth: 'blocked' }, 'denied'],
    [{ bluetooth: 'unavailable' }, 'denied'],
  ])('maps %j to %s', async (results, expected) => {
    jest.mocked(checkMultiple).mockResolvedValue(results);

    expect(await createPermissionsAdapter().getStatus('bluetooth')).toBe(expected);
  });

  it('stays denied after Android has blocked the request', async () => {
    mockAndroid();
    jest.mocked(checkMultiple).mockResolvedValue({ scan: 'denied' });
    jest.mocked(requestMultiple).mockResolvedValue({ scan: 'blocked' });
    const adapter = createPermissionsAdapter();

    await adapter.requestPermission('bluetooth');

    expect(await adapter.getStatus('bluetooth')).toBe('denied');
  });

  it.each([
    [30, ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']],
  ])('on API %d requires %j', async (apiLevel, names) => {
    mockAndroid({ apiLevel });
    jest.mocked(checkMultiple).mockResolvedValue({});

    await createPermissionsAdapter().getStatus('bluetooth');

    expect(checkMultiple).toHaveBeenCalledWith(names.map((name) => `android.permission.${name}`));
  });
});
