import type { Transport } from '@nearhand/client';
import { routes, SECOND_MS } from '@nearhand/core';
import { install } from '@sinonjs/fake-timers';
import { getPathLength } from 'geolib';

import type { BackgroundTaskHandlers } from '../../../apps/mobile/src/platform/location';
import type { FakePhoneControls } from '../../fakes/fakePhone';
import { interpolatePath } from '../../simulators/pathGeometry';
import { createTimestamp } from '../../timestamp';
import type { AcceleratedWalk } from './launchOptions';

// Lets the app load its items and hear the tags at the first waypoint.
const START_DELAY_MS = 3 * SECOND_MS;
const REAL_STEP_MS = 250;
const SIMULATED_STEP_MS = 30 * SECOND_MS;

function waitForTimeout(timeoutMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, timeoutMs));
}

/** The app corrects its clock by `serverTime`, so during a walk that must follow this page's clock. */
export function createPageClockTransport(transport: Transport): Transport {
  return {
    ...transport,
    sendRequest: async (request) => {
      const response = await transport.sendRequest(request);

      return request.path === routes.fetchCommands.path
        ? { ...routes.fetchCommands.response.parse(response), serverTime: createTimestamp() }
        : response;
    },
  };
}

/**
 * Sets this page's clock back by `durationMs` and runs it fast until it reaches the present. The
 * app sees ordinary fixes and advertisements, and the server never gets a time in the future.
 * Call it before the app starts, so that the app never sees time run backward.
 */
export async function runAcceleratedWalk(
  { waypoints, durationMs }: AcceleratedWalk,
  controls: FakePhoneControls,
  taskHandlers: BackgroundTaskHandlers,
): Promise<void> {
  const stepM = (getPathLength(waypoints) * SIMULATED_STEP_MS) / durationMs;
  const positions = interpolatePath(waypoints, stepM);
  const clock = install({
    now: Date.now() - durationMs,
    toFake: ['Date'],
    shouldAdvanceTime: true,
  });

  controls.setState({ position: positions[0] });
  await waitForTimeout(START_DELAY_MS);

  for (const position of positions) {
    clock.tick(durationMs / positions.length);
    controls.setState({ position });
    // Timers keep their real speed, so the location task drives the app's periodic checks.
    await Promise.all([taskHandlers.onLocationUpdate([]), waitForTimeout(REAL_STEP_MS)]);
  }
  clock.uninstall();
}
