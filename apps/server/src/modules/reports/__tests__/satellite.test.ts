import { SATELLITE_INTERVAL_MS } from '@nearhand/core';
import { expect, it } from 'vitest';

import {
  buildReport,
  createSubjectAndViewer,
  createUser,
  listHistory,
  listPeople,
  postReport,
  runConcurrently,
  setUpTestServer,
} from '../../../../test';

const SATELLITE = { source: 'satellite' } as const;

const server = setUpTestServer();

it('shows friends the satellite source', async () => {
  const { subject, viewer } = await createSubjectAndViewer(server);

  await postReport(subject, SATELLITE);

  expect(await listPeople(viewer)).toMatchObject([{ location: SATELLITE }]);
});

it.each([
  [SATELLITE_INTERVAL_MS - 1, [{ code: 'satellite_rate_limited' }]],
  [SATELLITE_INTERVAL_MS, []],
])('answers a second send after %i ms with rejected %j', async (elapsedMs, expected) => {
  const user = await createUser(server);
  await postReport(user, SATELLITE);
  server.clock.advanceTime(elapsedMs);

  const { rejected } = await postReport(user, SATELLITE);

  expect(rejected).toMatchObject(expected);
});

it('accepts a retry of the same send', async () => {
  const user = await createUser(server);
  const report = buildReport(server, SATELLITE);
  await postReport(user, report);

  expect(await postReport(user, report)).toEqual({ rejected: [] });
});

it('stores one of several concurrent sends', async () => {
  const user = await createUser(server);

  await runConcurrently(8, () => postReport(user, SATELLITE));

  expect(await listHistory(user)).toHaveLength(1);
});
