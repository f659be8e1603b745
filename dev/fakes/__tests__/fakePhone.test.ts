import { createApiClient } from '@nearhand/client';
import { getBeaconId, offsetCoordinates, parseEddystoneUid, routes } from '@nearhand/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  EDDYSTONE_SERVICE_UUID,
  type Advertisement,
} from '../../../apps/mobile/src/platform/bluetooth';
import { createMemoryServer } from '../../memoryServer/memoryServer';
import { ADVERTISEMENT_INTERVALS_MS } from '../fakeBluetooth';
import { createFakeTag } from '../fakePeripherals';
import { createFakePhone } from '../fakePhone';
import { DEFAULT_POSITION, type FakePhoneChanges } from '../fakePhoneState';
import { RANGING_INTERVAL_MS } from '../rangingSimulator';

function createPhone(state: FakePhoneChanges = {}) {
  const server = createMemoryServer();
  const phone = createFakePhone({ transport: server.transport, hasRanging: true, state });
  const taskHandlers = { onLocationUpdate: vi.fn(), onGeofenceCrossing: vi.fn() };
  phone.controls.setBackgroundTaskHandlers(taskHandlers);

  return { ...phone, server, taskHandlers };
}

function getEastPosition(distanceM: number) {
  return offsetCoordinates(DEFAULT_POSITION, distanceM, 90);
}

function createEastTag(distanceM: number) {
  return createFakeTag('TAG-001', { position: getEastPosition(distanceM) });
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

describe('network', () => {
  it.each(['airplaneMode', 'serverUnreachable', 'undetectedOutage'] as const)(
    'keeps requests from the server during %s',
    async (network) => {
      const { transport, server } = createPhone({ network });

      const request = createApiClient(transport).request(routes.getUser, {});

      await expect(request).rejects.toMatchObject({ status: null });
      expect(server.requests).toEqual([]);
    },
  );

  it('delivers only the events that follow a socket outage', () => {
    const { transport, server, controls } = createPhone();
    const onEvent = vi.fn();
    transport.connectEventStream('token', { onEvent, onConnectionChange: vi.fn() });

    controls.setState({ network: 'socketOutage' });
    server.emitEvent({ type: 'resourcesChanged', resources: [] });
    controls.setState({ network: 'online' });
    server.emitEvent({ type: 'commandQueued' });

    expect(onEvent).toHaveBeenCalledExactlyOnceWith({ type: 'commandQueued' });
  });
});

describe('location', () => {
  it('sends a background fix to the background task', async () => {
    const { adapters, controls, taskHandlers } = createPhone({ isInForeground: false });
    await adapters.location.startBackgroundUpdates('normal');

    controls.setState({ position: getEastPosition(50) });

    expect(taskHandlers.onLocationUpdate).toHaveBeenCalledWith([
      expect.objectContaining(getEastPosition(50)),
    ]);
  });

  it.each([
    [150, 0],
    [250, 1],
  ])(
    'after a move of %i m, reports %i crossings of a 200 m region',
    async (distanceM, expectedCount) => {
      const { adapters, controls, taskHandlers } = createPhone();
      await adapters.location.setGeofenceRegions([
        { id: 'home', radiusM: 200, ...DEFAULT_POSITION },
      ]);

      controls.setState({ position: getEastPosition(distanceM) });

      expect(taskHandlers.onGeofenceCrossing).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('Bluetooth', () => {
  async function scanAdvertisements(state: FakePhoneChanges) {
    const advertisements: Advertisement[] = [];
    await createPhone(state).adapters.bluetooth.startScan('lowPower', (advertisement) =>
      advertisements.push(advertisement),
    );
    vi.advanceTimersByTime(ADVERTISEMENT_INTERVALS_MS.lowPower);
    return advertisements;
  }

  it('advertises a tag as an Eddystone-UID frame', async () => {
    const [advertisement] = await scanAdvertisements({ peripherals: [createEastTag(5)] });

    const frame = advertisement?.serviceData[EDDYSTONE_SERVICE_UUID];

    expect(frame && parseEddystoneUid(frame)).toBe(getBeaconId('TAG-001'));
  });

  it('weakens the signal with distance', async () => {
    const advertisements = await scanAdvertisements({ peripherals: [1, 10].map(createEastTag) });

    expect(advertisements.map(({ rssiDbm }) => rssiDbm)).toEqual([-59, -81]);
  });

  it('hears no tag that is out of range', async () => {
    expect(await scanAdvertisements({ peripherals: [createEastTag(100)] })).toEqual([]);
  });
});

describe('ranging', () => {
  it.each([
    [0, 90],
    [90, 0],
    [200, -110],
  ])(
    'with a heading of %i degrees, sees a tag to the east at %i',
    (headingDeg, expectedAzimuthDeg) => {
      const { adapters } = createPhone({ headingDeg, peripherals: [createEastTag(5)] });
      const onMeasurement = vi.fn();

      adapters.ranging?.watchTarget(
        { type: 'item', beaconId: getBeaconId('TAG-001') },
        onMeasurement,
      );
      vi.advanceTimersByTime(RANGING_INTERVAL_MS);

      expect(onMeasurement.mock.lastCall?.[0].azimuthDeg).toBeCloseTo(expectedAzimuthDeg);
    },
  );
});
