import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@nearhand/core';
import { expect, it, onTestFinished } from 'vitest';

import {
  buildReport,
  connectUser,
  INSIDE_LAT,
  moveSubject,
  OUTSIDE_LAT,
  postReport,
  runConcurrently,
  setUpTestServer,
  startTestServer,
  watchSubject,
} from '../../../../test';
import { getTimestamp } from '../../../clock';

const server = setUpTestServer();

it('keeps the 10-minute limit on a newly started server', async () => {
  const { subject, listAlerts } = await watchSubject(server, OUTSIDE_LAT);
  await moveSubject(server, subject, INSIDE_LAT);
  const restartedServer = await startTestServer(server.database.url, { clock: server.clock });
  onTestFinished(restartedServer.close);

  await moveSubject(server, connectUser(restartedServer, subject), OUTSIDE_LAT, INSIDE_LAT);

  expect(await listAlerts()).toHaveLength(1);
});

it('ignores a late report from before the latest one', async () => {
  const { subject, listAlerts } = await watchSubject(server, OUTSIDE_LAT);

  await postReport(subject, {
    lat: INSIDE_LAT,
    observedAt: getTimestamp(server.clock, -MINUTE_MS),
  });

  expect(await listAlerts()).toEqual([]);
});

it('finds an arrival in the middle of an unordered batch', async () => {
  const { subject, listAlerts } = await watchSubject(server, OUTSIDE_LAT);
  server.clock.advanceTime(HOUR_MS);
  const reports = [
    buildReport(server, { lat: OUTSIDE_LAT }),
    buildReport(server, { lat: INSIDE_LAT, observedAt: getTimestamp(server.clock, -MINUTE_MS) }),
  ];

  await subject.post('/reports', { reports });

  expect(await listAlerts()).toHaveLength(1);
});

it('sends one push for concurrent reports of one arrival', async () => {
  const { subject, listAlerts } = await watchSubject(server, OUTSIDE_LAT);
  server.clock.advanceTime(MINUTE_MS);

  await runConcurrently(20, (index) =>
    postReport(subject, { lat: INSIDE_LAT, observedAt: getTimestamp(server.clock, -index) }),
  );

  expect(await listAlerts()).toHaveLength(1);
});

it('sends the push of an interrupted evaluation at the next poll', async () => {
  const { subject, listAlerts } = await watchSubject(server, OUTSIDE_LAT);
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
  const { subject, listAlerts } = await watchSubject(server, OUTSIDE_LAT, 'leave');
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
  const { subject, listAlerts } = await watchSubject(server, OUTSIDE_LAT);
  server.clock.advanceTime(SECOND_MS);
  const reports = [buildReport(server, { lat: INSIDE_LAT })];
  await server.runSql('alter table notifications add constraint fault check (false) not valid');
  await subject.post('/reports', { reports });
  await server.runSql('alter table notifications drop constraint fault');

  await subject.post('/reports', { reports });

  expect(await listAlerts()).toHaveLength(1);
});
