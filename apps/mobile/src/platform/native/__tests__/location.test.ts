import * as Location from 'expo-location';

import { GEOFENCE_TASK_NAME, stopBackgroundTask } from '../backgroundTasks';
import { createLocationAdapter } from '../location';
import { createAppStateMock, mockAndroid } from './platformMocks';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({}));
jest.mock('../backgroundTasks');

const library = jest.mocked(Location);

function createAdapter({ isInForeground = true } = {}) {
  jest.useFakeTimers();
  return createLocationAdapter(createAppStateMock(isInForeground), jest.fn());
}

function getLastTaskOptions() {
  return library.startLocationUpdatesAsync.mock.lastCall?.[1];
}

describe('background updates', () => {
  it('keep a stationary iPhone running', async () => {
    await createAdapter().startBackgroundUpdates('normal');

    expect(getLastTaskOptions()).toMatchObject({ pausesUpdatesAutomatically: false });
    expect(getLastTaskOptions()).not.toHaveProperty('distanceInterval');
  });

  it('have no distance filter on Android', async () => {
    mockAndroid();

    await createAdapter().startBackgroundUpdates('normal');

    expect(getLastTaskOptions()).toMatchObject({ distanceInterval: 0 });
  });

  it('omit the foreground service when Android starts them in the background', async () => {
    mockAndroid();

    await createAdapter({ isInForeground: false }).startBackgroundUpdates('lost');

    expect(getLastTaskOptions()).not.toHaveProperty('foregroundService');
  });

  it('run in a foreground service when Android starts them in the foreground', async () => {
    mockAndroid();

    await createAdapter().startBackgroundUpdates('normal');

    expect(getLastTaskOptions()).toHaveProperty('foregroundService');
  });
});

describe('getCurrentFix', () => {
  it('resolves with null when no fix arrives within the timeout', async () => {
    library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const pendingFix = createAdapter().getCurrentFix();
    await jest.runAllTimersAsync();

    expect(await pendingFix).toBeNull();
  });

  it('resolves with null when location services are off', async () => {
    library.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable.'));

    expect(await createAdapter().getCurrentFix()).toBeNull();
  });
});

describe('watchPosition', () => {
  it('removes a subscription that was still starting', async () => {
    const remove = jest.fn();
    library.watchPositionAsync.mockResolvedValue({ remove });
    const unsubscribe = createAdapter().watchPosition(jest.fn());

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(remove).toHaveBeenCalled();
  });
});

describe('watchHeading', () => {
  it.each([
    [{ trueHeading: 90, accuracy: 3 }, 90],
    [{ trueHeading: -10, accuracy: 3 }, 350],
    [{ trueHeading: -1, accuracy: 3 }, null],
    [{ trueHeading: 90, accuracy: 0 }, null],
  ])('converts %j to %s', (heading, expected) => {
    const onHeading = jest.fn();
    library.watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
    createAdapter().watchHeading(onHeading);

    library.watchHeadingAsync.mock.lastCall?.[0]({ ...heading, magHeading: 0 });

    expect(onHeading).toHaveBeenCalledWith(expected);
  });
});

describe('setGeofenceRegions', () => {
  it('registers at most 20 regions on iOS', async () => {
    const regions = Array.from({ length: 25 }, (_, index) => ({
      id: String(index),
      lat: 10,
      lng: 20,
      radiusM: 200,
    }));

    await createAdapter().setGeofenceRegions(regions);

    expect(library.startGeofencingAsync.mock.lastCall?.[1]).toHaveLength(20);
  });

  it('stops the task for an empty list', async () => {
    await createAdapter().setGeofenceRegions([]);

    expect(stopBackgroundTask).toHaveBeenCalledWith(GEOFENCE_TASK_NAME);
  });
});
