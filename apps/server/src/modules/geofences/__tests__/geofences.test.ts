import { GEOFENCE_COOLDOWN_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@nearhand/core';
import { expect, it } from 'vitest';

import {
  addDevice,
  INSIDE_LAT,
  listGeofences,
  moveSubject,
  offerLocation,
  OUTSIDE_LAT,
  postReport,
  setSharing,
  setUpTestServer,
  watchSubject,
} from '../../../../test';
import { getTimestamp } from '../../../clock';

const server = setUpTestServer();

it.each([
  ['arrive', OUTSIDE_LAT, INSIDE_LAT, 'Noor arrived at Home.'],
  ['leave', INSIDE_LAT, OUTSIDE_LAT, 'Noor left Home.'],
] as const)('sends one push on %s', async (trigger, startLat, endLat, expected) => {
  const { subject, listAlerts } = await watchSubject(server, startLat, trigger);

  await moveSubject(server, subject, endLat, endLat);

  expect(await listAlerts()).toEqual([expected]);
});

it.each([
  [GEOFENCE_COOLDOWN_MS - MINUTE_MS, 1],
  [GEOFENCE_COOLDOWN_MS, 2],
])('a second arrival after %i ms makes %i pushes in all', async (elapsedMs, pushCount) => {
  const { subject, listAlerts } = await watchSubject(server, OUTSIDE_LAT);
  await moveSubject(server, subject, INSIDE_LAT);
  server.clock.advanceTime(elapsedMs);

  await moveSubject(server, subject, OUTSIDE_LAT, INSIDE_LAT);

  expect(await listAlerts()).toHaveLength(pushCount);
});

it('ignores two hours of drift across the boundary', async () => {
  const { subject, listAlerts } = await watchSubject(server, INSIDE_LAT);

  for (let elapsedMs = 0; elapsedMs < 2 * HOUR_MS; elapsedMs += 10 * MINUTE_MS) {
    await moveSubject(server, subject, 10.0019, 10.0017);
    server.clock.advanceTime(10 * MINUTE_MS);
  }

  expect(await listAlerts()).toEqual([]);
});

it('ignores a distant fix with poor accuracy', async () => {
  const { subject, listAlerts } = await watchSubject(server, INSIDE_LAT);
  server.clock.advanceTime(SECOND_MS);

  await postReport(subject, { lat: OUTSIDE_LAT, accuracyM: 3000 });
  await moveSubject(server, subject, INSIDE_LAT);

  expect(await listAlerts()).toEqual([]);
});

it('sends no push when it is created around the subject', async () => {
  const { subject, listAlerts } = await watchSubject(server, INSIDE_LAT);

  await moveSubject(server, subject, INSIDE_LAT);

  expect(await listAlerts()).toEqual([]);
});

it('ignores a device that the subject does not share from', async () => {
  const { subject, listAlerts } = await watchSubject(server, OUTSIDE_LAT);

  await moveSubject(server, await addDevice(subject), INSIDE_LAT);

  expect(await listAlerts()).toEqual([]);
});

it('stays unknown while sharing is off', async () => {
  const { subject, watcher } = await watchSubject(server, OUTSIDE_LAT);

  await setSharing(subject, false);
  await moveSubject(server, subject, INSIDE_LAT);

  expect(await listGeofences(watcher)).toMatchObject([{ lastState: 'unknown' }]);
});

it('sends no push for an arrival while sharing was off', async () => {
  const { subject, listAlerts } = await watchSubject(server, OUTSIDE_LAT);
  await setSharing(subject, false);
  await moveSubject(server, subject, OUTSIDE_LAT, INSIDE_LAT);

  await setSharing(subject, true);
  await moveSubject(server, subject, INSIDE_LAT);

  expect(await listAlerts()).toEqual([]);
});

it('sends no push after the share expires', async () => {
  const { subject, watcher, listAlerts } = await watchSubject(server, OUTSIDE_LAT);
  await offerLocation(subject, watcher.email, getTimestamp(server.clock, HOUR_MS));
  server.clock.advanceTime(HOUR_MS);

  await moveSubject(server, subject, INSIDE_LAT);

  expect(await listAlerts()).toEqual([]);
});

it('tells the subject of a geofence set on them', async () => {
  const { subject } = await watchSubject(server, OUTSIDE_LAT);

  expect(server.listPushes(subject.id).at(-1)?.body).toContain(
    'will be told when you arrive at Home.',
  );
});

it('lets the subject delete a geofence set on them', async () => {
  const { subject, watcher, geofence } = await watchSubject(server, OUTSIDE_LAT);

  await subject.delete(`/geofences/${geofence.id}`);

  expect(await listGeofences(watcher)).toEqual([]);
});
