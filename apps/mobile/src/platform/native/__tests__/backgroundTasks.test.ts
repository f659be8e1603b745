import * as TaskManager from 'expo-task-manager';

import {
  defineBackgroundTasks,
  GEOFENCE_TASK_NAME,
  LOCATION_TASK_NAME,
  stopBackgroundTask,
} from '../backgroundTasks';

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineTasks() {
  const handlers = {
    onLocationUpdate: jest.fn().mockResolvedValue(undefined),
    onGeofenceCrossing: jest.fn().mockResolvedValue(undefined),
  };
  const reportError = jest.fn();
  defineBackgroundTasks(handlers, reportError);
  return { ...handlers, reportError };
}

function runTask(taskName: string, data: unknown) {
  const executors = Object.fromEntries(jest.mocked(TaskManager.defineTask).mock.calls);
  return executors[taskName]({ data });
}

it('passes locations to the handler with their original time', async () => {
  const { onLocationUpdate } = defineTasks();
  const observedAt = '2026-03-01T09:10:00.000Z';
  const coords = { latitude: 10, longitude: 20, accuracy: 15 };

  await runTask(LOCATION_TASK_NAME, { locations: [{ coords, timestamp: Date.parse(observedAt) }] });

  expect(onLocationUpdate).toHaveBeenCalledWith([{ lat: 10, lng: 20, accuracyM: 15, observedAt }]);
});

it('calls the handler without fixes after a location error', async () => {
  const { onLocationUpdate } = defineTasks();

  await runTask(LOCATION_TASK_NAME, null);

  expect(onLocationUpdate).toHaveBeenCalledWith([]);
});

it('reports the error of a handler before the task ends', async () => {
  const { onGeofenceCrossing, reportError } = defineTasks();
  const error = new Error('Storage is unavailable.');
  onGeofenceCrossing.mockRejectedValue(error);

  await runTask(GEOFENCE_TASK_NAME, {});

  expect(reportError).toHaveBeenCalledWith(error);
});

it.each([
  [true, 1],
  [false, 0],
])('with isRegistered %s, unregisters the task %d times', async (isRegistered, expectedCount) => {
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(isRegistered);

  await stopBackgroundTask(LOCATION_TASK_NAME);

  expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledTimes(expectedCount);
});
