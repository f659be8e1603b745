import { SECOND_MS, type Coordinates } from '@nearhand/core';

import { createAppServices } from '../../apps/mobile/src/services/appServices';
import type { DeviceSession } from '../accounts/deviceSession';
import { createStorageSnapshot } from '../accounts/storageSnapshot';
import { createFakePhone, type FakePhoneControls } from '../fakes/fakePhone';
import type { FakePhoneChanges } from '../fakes/fakePhoneState';
import { createFakeStorage } from '../fakes/fakeStorage';
import { createRoundTrip } from './pathGeometry';

// Faster than a walk, so that a pin moves every few seconds.
const STEP_M = 7;
const STEP_INTERVAL_MS = 2 * SECOND_MS;

export interface DeviceSimulator {
  controls: FakePhoneControls;
  /** Moves the device back and forth along `waypoints`, pausing for `pauseMs` at each end. */
  startRoundTrips: (waypoints: Coordinates[], pauseMs: number) => void;
  stop: () => void;
}

/**
 * Runs the app's real services, without screens, as the device of `session`.
 * Resolves when the device has sent its first report.
 */
export async function startDeviceSimulator(
  session: DeviceSession,
  state: FakePhoneChanges = {},
): Promise<DeviceSimulator> {
  const { capabilities } = session.registration;
  const snapshot = createStorageSnapshot(session);
  const { adapters, transport, controls } = createFakePhone({
    transport: session.server.transport,
    storage: createFakeStorage(snapshot.storage),
    secureStorage: createFakeStorage(snapshot.secureStorage),
    state: { ...(capabilities && { capabilities }), ...state },
  });
  const services = createAppServices(adapters, transport);
  controls.setBackgroundTaskHandlers(services.backgroundTaskHandlers);

  // The first fix follows the saved locations, which give its report a label.
  const { position } = controls.getState();
  controls.setState({ position: null });
  await services.start();
  await services.session.getAccount()?.scope.waitForTasks();
  controls.setState({ position });
  await services.session.getAccount()?.scope.waitForTasks();

  let stepTimer: NodeJS.Timeout | undefined;
  return {
    controls,
    startRoundTrips: (waypoints, pauseMs) => {
      const positions = createRoundTrip(waypoints, STEP_M, pauseMs / STEP_INTERVAL_MS);
      let stepIndex = 0;

      clearInterval(stepTimer);
      stepTimer = setInterval(() => {
        stepIndex = (stepIndex + 1) % positions.length;
        controls.setState({ position: positions[stepIndex] });
      }, STEP_INTERVAL_MS);
    },
    stop: () => {
      clearInterval(stepTimer);
      services.stop();
      controls.stopHardware();
    },
  };
}
