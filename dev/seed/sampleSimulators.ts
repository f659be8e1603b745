import type { Coordinates } from '@nearhand/core';

import type { FakePhoneControls } from '../fakes/fakePhone';
import { startDeviceSimulator } from '../simulators/deviceSimulator';
import { SAMPLE_PERIPHERALS } from './sampleItems';
import type { SampleSessions } from './sampleSession';

function logActivity(deviceName: string, controls: FakePhoneControls): void {
  controls.watchRecords((records, previousRecords) => {
    if (records.soundCount > previousRecords.soundCount) {
      console.log(`${deviceName} is ringing.`);
    }
    for (const error of records.errors.slice(previousRecords.errors.length)) {
      console.error(`${deviceName} reported a crash:`, error);
    }
  });
}

/** Resolves with the position of each simulated phone by `userId`, which it keeps current. */
export async function startSampleSimulators(
  sessions: SampleSessions,
): Promise<Record<string, Coordinates>> {
  const personPositions: Record<string, Coordinates> = {};

  for (const { device, ...session } of Object.values(sessions)) {
    if (device.simulation === null) {
      continue;
    }

    const { batteryPercent, waypoints, pauseMs = 0 } = device.simulation;
    const isPhone = device.kind === 'phone';
    const simulator = await startDeviceSimulator(session, {
      batteryPercent,
      position: waypoints[0],
      peripherals: isPhone ? SAMPLE_PERIPHERALS : [],
    });

    logActivity(device.name, simulator.controls);
    simulator.controls.watchState(({ position }) => {
      if (isPhone && position !== null) {
        personPositions[session.userId] = position;
      }
    });
    simulator.startRoundTrips(waypoints, pauseMs);
  }

  return personPositions;
}
