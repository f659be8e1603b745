import {
  GEOFENCE_COOLDOWN_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type GeofenceTrigger,
} from '@nearhand/core';
import { expect, it, onTestFinished } from 'vitest';

import {
  addDevice,
  buildReport,
  connectUser,
  createGeofence,
  createSubjectAndViewer,
  getBody,
  INSIDE_LAT,
  listGeofences,
  offerLocation,
  OUTSIDE_LAT,
  postReport,
  runConcurrently,
  setSharing,
  setUpTestServer,
  startTestServer,
  type TestUser,
} from '../../../../test';
import { getTimestamp } from '../../../clock';

const server = setUpTestServer();

/** Reports each latitude one second after the one before. */
async function moveSubject(subject: TestUser, ...latitudes: number[]) {
  for (const lat of latitudes) {
    server.clock.advanceTime(SECOND_MS);
    await postReport(subject, { lat });
  }
}

async function watchSubject(startLat: number, trigger: GeofenceTrigger = 'arrive') {
  const { subject, viewer: watcher } = await createSubjectAndViewer(server);
  await subject.patch('/me', { displayName: 'Noor' });
  await moveSubject(subject, startLat);
  const geofence = await createGeofence(watcher, subject, { trigger, name: 'Home' });

  async function listAlerts(): Promise<string[]> {
    const { notifications } = await getBody(watcher.get('/notifications'));
    return notifications.flatMap(({ body }: { body: string }) =>
      body.includes('Home') ? body : [],
    );
  }
  return { subject, watcher, geofence, listAlerts };
}

it.each([
  ['arrive', OUTSIDE_LAT, INSIDE_LAT, 'Noor arrived at Home.'],
  ['leave', INSIDE_LAT, OUTSIDE_LAT, 'Noor left Home.'],
] as const)('sends one push on %s', async (trigger, startLat, endLat, expected) => {
  const { subject, listAlerts } = await watchSubject(startLat, trigger);

  await moveSubject(subject, endLat, endLat);

  expect(await listAlerts()).toEqual([expected]);
});

it.each([
  [GEOFENCE_COOLDOWN_MS - MINUTE_MS, 1],
  [GEOFENCE_COOLDOWN_MS, 2],
])('a second arrival after %i ms makes %i pushes in all', async (elapsedMs, pushCount) => {
  const { subject, listAlerts } = await watchSubject(OUTSIDE_LAT);
  await moveSubject(subject, INSIDE_LAT);
  server.clock.advanceTime(elapsedMs);

  await moveSubject(subject, OUTSIDE_LAT, INSIDE_LAT);

  expect(await listAlerts()).toHaveLength(pushCount);
});

it('keeps the 10-minute limit on a newly started server', async () => {
  const { subject, listAlerts } = await watchSubject(OUTSIDE_LAT);
  await moveSubject(subject, INSIDE_LAT);
  const restartedServer = await startTestServer(server.database.url, { clock: server.clock });
  onTestFinished(restartedServer.close);

  await moveSubject(connectUser(restartedServer, subject), OUTSIDE_LAT, INSIDE_LAT);

  expect(await listAlerts()).toHaveLength(1);
});

it('ignores two hours of drift across the boundary', async () => {
  const { subject, listAlerts } = await watchSubject(INSIDE_LAT);

  for (let elapsedMs = 0; elapsedMs < 2 * HOUR_MS; elapsedMs += 10 * MINUTE_MS) {
    await moveSubject(subject, 10.0019, 10.0017);
    server.clock.advanceTime(10 * MINUTE_MS);
  }

  expect(await listAlerts()).toEqual([]);
});

it('ignores a distant fix with poor accuracy', async () => {
  const { subject, listAlerts } = await watchSubject(INSIDE_LAT);
  server.clock.advanceTime(SECOND_MS);

  await postReport(subject, { lat: OUTSIDE_LAT, accuracyM: 3000 });
  await moveSubject(subject, INSIDE_LAT);

  expect(await listAlerts()).toEqual([]);
});

it('sends no push when it is created around the subject', async () => {
  const { subject, listAlerts } = await watchSubject(INSIDE_LAT);

  await moveSubject(subject, INSIDE_LAT);

  expect(await listAlerts()).toEqual([]);
});

it('ignores a late report from before the latest one', async () => {
  const { subject, listAlerts } = await watchSubject(OUTSIDE_LAT);

  await postReport(subject, {
    lat: INSIDE_LAT,
    observedAt: getTimestamp(server.clock, -MINUTE_MS),
  });

  expect(await listAlerts()).toEqual([]);
});

it('finds an arrival in the middle of an unordered batch', async () => {
  const { subject, listAlerts } = await watchSubject(OUTSIDE_LAT);
  server.clock.advanceTime(HOUR_MS);
  const reports = [
    buildReport(server, { lat: OUTSIDE_LAT }),
    buildReport(server, { lat: INSIDE_LAT, observedAt: getTimestamp(server.clock, -MINUTE_MS) }),
  ];

  await subject.post('/reports', { reports });

  expect(await listAlerts()).toHaveLength(1);
});

it('sends one push for concurrent reports of one arrival', async () => {
  const { subject, listAlerts } = await watchSubject(OUTSIDE_LAT);
  server.clock.advanceTime(MINUTE_MS);

  await runConcurrently(20, (index) =>
    postReport(subject, { lat: INSIDE_LAT, observedAt: getTimestamp(server.clock, -index) }),
  );

  expect(await listAlerts()).toHaveLength(1);
});

it('sends the push of an interrupted evaluation at the next poll', async () => {
  const { subject, listAlerts } = await watchSubject(OUTSIDE_LAT);
  server.clock.advanceTime(SECOND_MS);
  const report = buildReport(server, { lat: INSIDE_LAT });
  await server.context.batched.storeUpload({
    deviceId: subject.deviceId,
    battery: undefined,
    reports: [
      {
        ...report,
        deviceId: subject.deviceId,
        observedAtMs: server.clock.getNowMs(),
        label: null,
        source: 'self',
      },
    ],
  });

  await subject.post('/commands/fetch');

  expect(await listAlerts()).toHaveLength(1);
});

it('does not evaluate a retried upload from a fast clock again', async () => {
  const { subject, listAlerts } = await watchSubject(OUTSIDE_LAT, 'leave');
  const reports = [OUTSIDE_LAT, INSIDE_LAT].map((lat, index) =>
    buildReport(server, { lat, observedAt: getTimestamp(server.clock, MINUTE_MS + index) }),
  );

  for (let attempt = 0; attempt < 2; attempt++) {
    server.clock.advanceTime(SECOND_MS);
    await subject.post('/reports', { reports });
  }

  expect(await listAlerts()).toEqual([]);
});

it('sends a push that could not be stored when the report is retried', async () => {
  const { subject, listAlerts } = await watchSubject(OUTSIDE_LAT);
  server.clock.advanceTime(SECOND_MS);
  const reports = [buildReport(server, { lat: INSIDE_LAT })];
  await server.runSql('alter table notifications add constraint fault check (false) not valid');
  await subject.post('/reports', { reports });
  await server.runSql('alter table notifications drop constraint fault');

  await subject.post('/reports', { reports });

  expect(await listAlerts()).toHaveLength(1);
});

it('ignores a device that the subject does not share from', async () => {
  const { subject, listAlerts } = await watchSubject(OUTSIDE_LAT);

  await moveSubject(await addDevice(subject), INSIDE_LAT);

  expect(await listAlerts()).toEqual([]);
});

it('stays unknown while sharing is off', async () => {
  const { subject, watcher } = await watchSubject(OUTSIDE_LAT);

  await setSharing(subject, false);
  await moveSubject(subject, INSIDE_LAT);

  expect(await listGeofences(watcher)).toMatchObject([{ lastState: 'unknown' }]);
});

it('sends no push for an arrival while sharing was off', async () => {
  const { subject, listAlerts } = await watchSubject(OUTSIDE_LAT);
  await setSharing(subject, false);
  await moveSubject(subject, OUTSIDE_LAT, INSIDE_LAT);

  await setSharing(subject, true);
  await moveSubject(subject, INSIDE_LAT);

  expect(await listAlerts()).toEqual([]);
});

it('sends no push after the share expires', async () => {
  const { subject, watcher, listAlerts } = await watchSubject(OUTSIDE_LAT);
  await offerLocation(subject, watcher.email, getTimestamp(server.clock, HOUR_MS));
  server.clock.advanceTime(HOUR_MS);

  await moveSubject(subject, INSIDE_LAT);

  expect(await listAlerts()).toEqual([]);
});

it('tells the subject of a geofence set on them', async () => {
  const { subject } = await watchSubject(OUTSIDE_LAT);

  expect(server.listPushes(subject.id).at(-1)?.body).toContain(
    'will be told when you arrive at Home.',
  );
});

it('lets the subject delete a geofence set on them', async () => {
  const { subject, watcher, geofence } = await watchSubject(OUTSIDE_LAT);

  await subject.delete(`/geofences/${geofence.id}`);

  expect(await listGeofences(watcher)).toEqual([]);
});
