import type { ServiceAdapters } from '../../platform/platformAdapters';
import type { SessionStorage } from '../storage/sessionStorage';

export async function stopBackgroundTasks({ location }: ServiceAdapters): Promise<void> {
  await Promise.all([location.stopBackgroundUpdates(), location.setGeofenceRegions([])]);
}

async function resetDeviceIfCapable({ deviceControl }: ServiceAdapters): Promise<void> {
  if ((await deviceControl.getCapabilities()).erase === 'factoryReset') {
    await deviceControl.resetToFactorySettings();
  }
}

/**
 * Removes everything that a session left on this phone. A step that fails does not stop the next.
 * `deviceState` goes last, so that the next launch repeats a factory reset that was interrupted.
 */
export async function removeSessionData(
  adapters: ServiceAdapters,
  storage: SessionStorage,
  isErased: boolean,
): Promise<void> {
  const { reportError } = adapters.crashReporter;

  await Promise.all([
    storage.removeAll(['deviceState']).catch(reportError),
    stopBackgroundTasks(adapters).catch(reportError),
    adapters.notifications.dismissAllNotifications().catch(reportError),
  ]);
  if (isErased) {
    await resetDeviceIfCapable(adapters).catch(reportError);
  }
  await storage.removeAll().catch(reportError);
}
