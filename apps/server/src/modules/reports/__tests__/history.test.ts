import { DAY_MS, MINUTE_MS } from '@nearhand/core';
import { expect, it } from 'vitest';

import {
  buildReport,
  createUser,
  getBody,
  listHistory,
  postReport,
  setUpTestServer,
} from '../../../../test';
import { getTimestamp } from '../../../clock';

const server = setUpTestServer();

it('lists the locations of the last 7 days, newest first', async () => {
  const user = await createUser(server);
  for (const ageDays of [6, 1, 8, 3]) {
    await postReport(user, {
      lat: ageDays,
      observedAt: getTimestamp(server.clock, -ageDays * DAY_MS),
    });
  }

  expect(await listHistory(user)).toMatchObject([{ lat: 1 }, { lat: 3 }, { lat: 6 }]);
});

it('pages through reports with equal times without a gap or a repeat', async () => {
  const user = await createUser(server);
  await user.post('/reports', { reports: [1, 2, 3, 4].map((lat) => buildReport(server, { lat })) });
  const path = `/devices/${user.deviceId}/history?limit=2`;

  const firstPage = await getBody(user.get(path));
  const secondPage = await getBody(user.get(`${path}&cursor=${firstPage.nextCursor}`));

  const locations = [...firstPage.locations, ...secondPage.locations];
  expect(locations.map((location) => location.lat).sort()).toEqual([1, 2, 3, 4]);
  expect(secondPage.nextCursor).toBeNull();
});

it('refuses a malformed cursor with 400', async () => {
  const user = await createUser(server);

  const response = await user.get(`/devices/${user.deviceId}/history?cursor=abc`);

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/^cursor:/) },
  });
});

it('keeps only the latest location when the history is deleted', async () => {
  const user = await createUser(server);
  await postReport(user, { lat: 11, observedAt: getTimestamp(server.clock, -MINUTE_MS) });
  await postReport(user, { lat: 12 });

  await user.delete(`/devices/${user.deviceId}/history`);

  expect(await listHistory(user)).toMatchObject([{ lat: 12 }]);
});

it('keeps the order of reports from a fast clock', async () => {
  const user = await createUser(server);
  const reports = [1, 2, 3, 4].map((lat) =>
    buildReport(server, { lat, observedAt: getTimestamp(server.clock, lat * MINUTE_MS) }),
  );

  await user.post('/reports', { reports });

  expect(await listHistory(user)).toMatchObject([4, 3, 2, 1].map((lat) => ({ lat })));
});
