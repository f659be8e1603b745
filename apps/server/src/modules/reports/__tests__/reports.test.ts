import { DAY_MS, HOUR_MS, MINUTE_MS, ONLINE_WINDOW_MS } from '@nearhand/core';
import { describe, expect, it } from 'vitest';

import {
  buildReport,
  connectSocket,
  createOwnerAndTarget,
  createUser,
  countStatus,
  fetchCommands,
  findDevice,
  listHistory,
  postReport,
  runConcurrently,
  setUpTestServer,
} from '../../../../test';
import { getTimestamp } from '../../../clock';

const server = setUpTestServer();

describe('POST /reports', () => {
  it('sets the location of the device', async () => {
    const user = await createUser(server);

    await postReport(user, { lat: 37.766412, lng: -122.448133, accuracyM: 4.5, label: 'At Home' });

    expect((await findDevice(user))?.location).toEqual({
      lat: 37.766412,
      lng: -122.448133,
      accuracyM: 4.5,
      label: 'At Home',
      source: 'self',
      observedAt: getTimestamp(server.clock),
    });
  });

  it('keeps the newer location when an older report arrives later', async () => {
    const user = await createUser(server);
    await postReport(user, { lat: 11 });

    await postReport(user, { lat: 12, observedAt: getTimestamp(server.clock, -5 * MINUTE_MS) });

    expect((await findDevice(user))?.location?.lat).toBe(11);
  });

  it('ends at the newest of concurrent reports', async () => {
    const user = await createUser(server);

    await runConcurrently(30, (index) =>
      postReport(user, { lat: 50 - index, observedAt: getTimestamp(server.clock, -index) }),
    );

    expect((await findDevice(user))?.location?.lat).toBe(50);
  });

  it('shows a valid report after one dated five years ahead', async () => {
    const user = await createUser(server);

    const { rejected } = await postReport(user, {
      observedAt: getTimestamp(server.clock, 5 * 365 * DAY_MS),
    });
    await postReport(user, { lat: 11 });

    expect(rejected).toMatchObject([{ code: 'future_timestamp' }]);
    expect((await findDevice(user))?.location?.lat).toBe(11);
  });

  it("gives the newest report of a fast clock the server's time", async () => {
    const user = await createUser(server);
    const reports = [3, 4, 2].map((leadMinutes) =>
      buildReport(server, {
        lat: leadMinutes,
        observedAt: getTimestamp(server.clock, leadMinutes * MINUTE_MS),
      }),
    );

    await user.post('/reports', { reports });

    expect((await findDevice(user))?.location).toMatchObject({
      lat: 4,
      observedAt: getTimestamp(server.clock),
    });
  });

  it('converts a time with an offset to UTC', async () => {
    const user = await createUser(server);

    await postReport(user, { observedAt: '2029-12-31T23:30:00+05:30' });

    expect((await findDevice(user))?.location?.observedAt).toBe('2029-12-31T18:00:00.000Z');
  });

  it.each([
    [{ lat: 0, lng: 0 }, [{ code: 'zero_coordinates' }]],
    [{ lat: 0, lng: 20 }, []],
    [{ lng: 181 }, [{ code: 'out_of_range' }]],
    [{ accuracyM: -1 }, [{ code: 'out_of_range' }]],
  ])('answers %j with rejected %j', async (fix, expected) => {
    const { rejected } = await postReport(await createUser(server), fix);

    expect(rejected).toMatchObject(expected);
  });

  it('stores one row for the same id sent three times', async () => {
    const user = await createUser(server);
    const reports = [buildReport(server)];

    const responses = await runConcurrently(3, () => user.post('/reports', { reports }));

    expect(countStatus(responses, 200)).toBe(3);
    expect(await listHistory(user)).toHaveLength(1);
  });

  it('gives a repeated report no new time', async () => {
    const user = await createUser(server);
    const report = buildReport(server, { observedAt: getTimestamp(server.clock, 4 * MINUTE_MS) });
    const firstArrivalTime = getTimestamp(server.clock);
    await postReport(user, report);
    server.clock.advanceTime(MINUTE_MS);

    await postReport(user, report);

    expect((await findDevice(user))?.location?.observedAt).toBe(firstArrivalTime);
  });

  it('moves to a new fix that arrives beside a repeated one', async () => {
    const user = await createUser(server);
    const report = buildReport(server, { observedAt: getTimestamp(server.clock, 2 * MINUTE_MS) });
    await postReport(user, report);
    server.clock.advanceTime(MINUTE_MS);

    await user.post('/reports', { reports: [report, buildReport(server, { lat: 12 })] });

    expect((await findDevice(user))?.location?.lat).toBe(12);
  });

  it('stores the valid reports of a batch that holds an invalid one', async () => {
    const user = await createUser(server);
    const reports = [10, 91, 11].map((lat) => buildReport(server, { lat }));

    const { body } = await user.post('/reports', { reports });

    expect(body.rejected).toEqual([{ id: reports[1]?.id, code: 'out_of_range' }]);
    expect(await listHistory(user)).toHaveLength(2);
  });

  it.each([
    [-1, null],
    [0, 0],
    [81.6, 82],
    [101, null],
    [undefined, 50],
  ])('stores a report with battery %s as %s', async (battery, expected) => {
    const user = await createUser(server);
    await user.post('/reports', { reports: [], battery: 50 });

    await user.post('/reports', { reports: [buildReport(server)], battery });

    expect(await findDevice(user)).toMatchObject({ battery: expected, location: { lat: 10 } });
  });

  it("sends the new location to the owner's other device", async () => {
    const { owner, target } = await createOwnerAndTarget(server);
    const socket = await connectSocket(owner);

    await postReport(target, { lat: 11 });

    await expect
      .poll(() => socket.listEvents('deviceSeen'))
      .toMatchObject([{ deviceId: target.deviceId, location: { lat: 11 } }]);
  });
});

describe('online state', () => {
  it('is independent of the age of the location', async () => {
    const user = await createUser(server);
    const observedAt = getTimestamp(server.clock, -5 * HOUR_MS - 50 * MINUTE_MS);

    await postReport(user, { observedAt });

    expect(await findDevice(user)).toMatchObject({ online: true, location: { observedAt } });
  });

  it.each([
    [ONLINE_WINDOW_MS, true],
    [ONLINE_WINDOW_MS + 1, false],
  ])('%i ms after a poll is %s', async (elapsedMs, online) => {
    const user = await createUser(server);
    await fetchCommands(user);

    server.clock.advanceTime(elapsedMs);

    expect(await findDevice(user)).toMatchObject({ online });
  });

  it('reaches viewers with each poll', async () => {
    const { owner, target } = await createOwnerAndTarget(server);
    const socket = await connectSocket(owner);

    await fetchCommands(target);

    await expect
      .poll(() => socket.listEvents('deviceSeen'))
      .toMatchObject([{ deviceId: target.deviceId, lastSeenAt: getTimestamp(server.clock) }]);
  });
});
