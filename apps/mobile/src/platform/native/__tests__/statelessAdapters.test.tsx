import { fireEvent, render, screen } from '@testing-library/react-native';
import { getBatteryLevelAsync } from 'expo-battery';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

import { batteryAdapter } from '../battery';
import { CodeScanner } from '../CodeScanner';
import { hapticsAdapter } from '../haptics';
import { linksAdapter } from '../links';
import { localAuthenticationAdapter } from '../localAuthentication';
import { secureStorageAdapter } from '../secureStorage';
import { mockAndroid } from './platformMocks';

jest.mock('expo-battery');
jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-haptics');
jest.mock('expo-local-authentication');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

describe('batteryAdapter', () => {
  it.each([
    [0.819999, 82],
    [0, 0],
    [-1, null],
  ])('converts the level %d to %s percent', async (level, expected) => {
    jest.mocked(getBatteryLevelAsync).mockResolvedValue(level);

    expect(await batteryAdapter.getLevelPercent()).toBe(expected);
  });
});

describe('CodeScanner', () => {
  it('reports the text of a scanned code', () => {
    const onCodeScanned = jest.fn();
    render(<CodeScanner onCodeScanned={onCodeScanned} />);

    fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'TAG-001' });

    expect(onCodeScanned).toHaveBeenCalledWith('TAG-001');
  });
});

describe('hapticsAdapter', () => {
  it('plays an impact of the given strength', () => {
    hapticsAdapter.playImpact('heavy');

    expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Heavy);
  });
});

describe('linksAdapter', () => {
  it('opens directions in Apple Maps on iOS', async () => {
    await linksAdapter.openDirections({ lat: 37.7664, lng: -122.4481 });

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://maps.apple.com/?daddr=37.766400,-122.448100',
    );
  });

  it('opens a geo URI without exponent notation on Android', async () => {
    mockAndroid();

    await linksAdapter.openDirections({ lat: 51.5, lng: 1e-7 });

    expect(Linking.openURL).toHaveBeenCalledWith('geo:51.500000,0.000000?q=51.500000,0.000000');
  });
});

describe('localAuthenticationAdapter', () => {
  it('reports notEnrolled on a phone without a passcode', async () => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

    expect(await localAuthenticationAdapter.authenticateUser('Erase')).toBe('notEnrolled');
  });

  it.each([
    [{ success: true }, 'success'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'lockout' }, 'failed'],
    [{ success: false, error: 'not_enrolled' }, 'failed'],
  ] as const)('maps %j to %s on a phone with a passcode', async (result, expected) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
    jest.mocked(authenticateAsync).mockResolvedValue(result);

    expect(await localAuthenticationAdapter.authenticateUser('Erase')).toBe(expected);
  });
});

describe('secureStorageAdapter', () => {
  it('stores values that only this device can read, also while locked', async () => {
    await secureStorageAdapter.setItem('session', 'token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});
