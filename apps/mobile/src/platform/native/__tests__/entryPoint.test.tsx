import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { isTaskDefined } from 'expo-task-manager';

import './bleManagerMock';
import '../../../../index';
import { GEOFENCE_TASK_NAME, LOCATION_TASK_NAME } from '../backgroundTasks';

// jest-expo mocks the native half of the other packages, so their JavaScript runs unchanged.
jest.mock('../../../../global.css', () => ({}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { apiUrl: 'https://nearhand.invalid' } },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sentry/react-native', () => ({ captureException: jest.fn(), setTag: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-volume-manager', () => ({}));

const [Root] = jest.mocked(registerRootComponent).mock.calls[0];

it.each([LOCATION_TASK_NAME, GEOFENCE_TASK_NAME])('defines %s without rendering', (taskName) => {
  expect(isTaskDefined(taskName)).toBe(true);
});

it('opens on the sign-in screen with the native adapters', async () => {
  render(<Root />);

  expect(await screen.findByText('Send code', {}, { timeout: 30_000 })).toBeOnTheScreen();
});
