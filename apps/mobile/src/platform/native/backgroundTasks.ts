import type { LocationObject } from 'expo-location';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';

import type { BackgroundTaskHandlers } from '../location';
import { convertToFix } from './locationFix';

// The operating system stores these names. Renaming one stops its task until the app is opened.
export const LOCATION_TASK_NAME = 'nearhand.location';
export const GEOFENCE_TASK_NAME = 'nearhand.geofence';

/** Call it at module scope in the entry point: an event for an undefined task unregisters it. */
export function defineBackgroundTasks(
  handlers: BackgroundTaskHandlers,
  reportError: (error: unknown) => void,
): void {
  // `data` is null after a location error. The handler still runs, since it fetches commands.
  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK_NAME, ({ data }) =>
    handlers.onLocationUpdate((data?.locations ?? []).map(convertToFix)).catch(reportError),
  );

  defineTask(GEOFENCE_TASK_NAME, () => handlers.onGeofenceCrossing().catch(reportError));
}

/** Unlike the stop functions of expo-location, this works after the permission is revoked. */
export async function stopBackgroundTask(taskName: string): Promise<void> {
  if (await isTaskRegisteredAsync(taskName)) {
    await unregisterTaskAsync(taskName);
  }
}
