import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@nearhand/core';

import { DEFAULT_POSITION } from '../../../../../../dev/fakes/fakePhoneState';
import {
  buildGeofence,
  buildUser,
  CURRENT_USER_ID,
} from '../../../../../../dev/memoryServer/builders';
import { createMemoryServer } from '../../../../../../dev/memoryServer/memoryServer';
import {
  advanceTime,
  buildFix,
  listUploadedReports,
  movePhone,
  queueCommand,
  signInPhone,
} from '../../../../test/servicePhone';

const DENIED_LOCATION = { location: 'denied', backgroundLocation: 'denied' };

function signInWithoutFix(state = {}) {
  return signInPhone({ fixIntervalMs: null, state: { position: null, ...state } });
}

describe('a fix', () => {
  it('of 12:00 does not replace one of 12:05', async () => {
    jest.setSystemTime(Date.parse('2026-03-02T12:05:00Z'));
    const { controls, server } = await signInWithoutFix();
    const newerFix = buildFix();

    await controls.emitFix(newerFix);
    await controls.emitFix(buildFix({ lat: 10, observedAt: '2026-03-02T12:00:00Z' }));
    await advanceTime();

    expect(listUploadedReports(server)).toMatchObject([newerFix]);
  });

  it.each([
    ['dated five years ahead', { observedAt: '2031-03-02T12:00:00Z' }],
    ['at (0, 0)', { lat: 0, lng: 0 }],
    ['at latitude 91', { lat: 91 }],
  ])('%s does not displace the valid one after it', async (_description, overrides) => {
    const { controls, server } = await signInWithoutFix();

    await controls.emitFix(buildFix(overrides));
    await controls.emitFix(buildFix({ lat: 0, lng: 20 }));
    await advanceTime();

    expect(listUploadedReports(server)).toMatchObject([{ lat: 0, lng: 20 }]);
  });

  it('of 09:10 keeps its time when it is uploaded later', async () => {
    const { controls, server } = await signInWithoutFix();
    const observedAt = '2026-03-02T09:10:00Z';

    await controls.emitFix(buildFix({ observedAt }));
    await advanceTime();

    expect(listUploadedReports(server)).toMatchObject([{ observedAt }]);
  });

  it("is labelled from the user's saved locations", async () => {
    const user = buildUser({ homePlace: { ...DEFAULT_POSITION, radiusM: 100 } });
    const phone = await signInPhone({ server: createMemoryServer({ user }) });

    await movePhone(phone, 300, 10 * SECOND_MS);

    expect(listUploadedReports(phone.server).at(-1).label).toBe('Near Home');
  });

  it('is reported when the battery cannot be read', async () => {
    const { adapters, controls, server } = await signInWithoutFix();
    jest.spyOn(adapters.battery, 'getLevelPercent').mockRejectedValue(new Error('No battery.'));

    await controls.emitFix(buildFix());
    await advanceTime();

    expect(listUploadedReports(server)).toHaveLength(1);
  });
});

describe('the battery', () => {
  it.each([
    [11, 0],
    [10, 1],
  ])('at %i%% causes %i last locations', async (batteryPercent, expectedCount) => {
    const { controls, server } = await signInPhone({ fixIntervalMs: null });
    server.requests.length = 0;

    controls.setState({ batteryPercent });
    await advanceTime(MINUTE_MS);

    expect(listUploadedReports(server)).toHaveLength(expectedCount);
  });

  it('is reported at 0% without the location permission', async () => {
    const { server } = await signInPhone({
      state: { batteryPercent: 0, permissions: DENIED_LOCATION },
    });

    expect(server.listRequests('createReports')).toMatchObject([
      { body: { battery: 0, reports: [] } },
    ]);
  });
});

describe("the phone's clock", () => {
  it('does not stop the reports when it is set back', async () => {
    const phone = await signInPhone();

    jest.setSystemTime(Date.now() - DAY_MS);
    await movePhone(phone, 100, 10 * SECOND_MS);

    expect(listUploadedReports(phone.server).at(-1)).toMatchObject(
      phone.controls.getState().position,
    );
  });

  it.each([3 * MINUTE_MS, HOUR_MS, -HOUR_MS])(
    'is corrected when it is %i ms ahead',
    async (leadMs) => {
      const server = createMemoryServer();
      const getServerTime = () => new Date(Date.now() - leadMs).toISOString();
      server.handlers.fetchCommands = () => ({
        commands: [],
        serverTime: getServerTime(),
        latestNotificationAt: null,
      });
      const phone = await signInPhone({ server });

      await movePhone(phone, 100, 10 * SECOND_MS);

      expect(listUploadedReports(server).at(-1).observedAt).toBe(getServerTime());
    },
  );

  it("does not change a fix that already has the server's time", async () => {
    const { account, controls } = await signInWithoutFix();
    const fix = buildFix({ observedAt: new Date(Date.now() + HOUR_MS).toISOString() });
    account.position.setClockOffset(HOUR_MS);

    await controls.emitFix(fix);

    expect(account.position.store.getState().currentFix).toEqual(fix);
  });
});

describe('a location permission that is revoked in system settings', () => {
  async function revokePermission() {
    const phone = await signInPhone();
    phone.controls.changeSystemSettings({ permissions: DENIED_LOCATION });
    await advanceTime();
    return phone;
  }

  it('stops the background updates', async () => {
    const { controls } = await revokePermission();

    expect(controls.getRecords()).toMatchObject({ trackingMode: null, errors: [] });
  });

  it('clears the current fix', async () => {
    const { account } = await revokePermission();

    expect(account.position.store.getState().currentFix).toBeNull();
  });

  it('does not stop commands', async () => {
    const { server } = await revokePermission();

    expect((await queueCommand(server)).state).toBe('done');
  });

  it('resumes the reports when it is granted again', async () => {
    const phone = await revokePermission();

    phone.controls.changeSystemSettings({ permissions: { location: 'granted' } });
    await movePhone(phone, 100, 10 * SECOND_MS);

    expect(listUploadedReports(phone.server).at(-1)).toMatchObject(
      phone.controls.getState().position,
    );
  });
});

describe('geofence registration', () => {
  it('covers only the geofences set on this user', async () => {
    const geofences = [buildGeofence({ subjectId: CURRENT_USER_ID }), buildGeofence()];

    const { controls } = await signInPhone({ server: createMemoryServer({ geofences }) });

    expect(controls.getRecords().geofenceRegions).toMatchObject([{ id: geofences[0].id }]);
  });

  it('drops a deleted geofence', async () => {
    const server = createMemoryServer({
      geofences: [buildGeofence({ subjectId: CURRENT_USER_ID })],
    });
    const { controls } = await signInPhone({ server });

    server.state.geofences = [];
    server.emitEvent({ type: 'resourcesChanged', resources: ['geofences'] });
    await advanceTime();

    expect(controls.getRecords().geofenceRegions).toEqual([]);
  });
});
