import { getBeaconId, HOUR_MS, MINUTE_MS, SECOND_MS } from '@nearhand/core';
import { expect, it } from 'vitest';

import {
  buildDirectReport,
  createHttpClient,
  createOwnerAndItem,
  findItem,
  getBody,
  postDirectReport,
  postNetworkReport,
  runConcurrently,
  setUpTestServer,
} from '../../../../test';
import { getTimestamp } from '../../../clock';

const server = setUpTestServer();

async function createOwnedItem() {
  const { owner, item } = await createOwnerAndItem(server);
  const listReports = async () => (await findItem(owner, item))?.reports;
  return { owner, item, listReports, path: `/items/${item.id}/reports` };
}

function buildAge(ageMs: number) {
  return { observedAt: getTimestamp(server.clock, -ageMs) };
}

it('lists the newest observation first, whatever the order of arrival', async () => {
  const { item, listReports } = await createOwnedItem();

  const newerReport = await postNetworkReport(server, item);
  const olderReport = await postNetworkReport(server, item, buildAge(26 * MINUTE_MS));

  expect(await listReports()).toMatchObject([{ ...newerReport, source: 'network' }, olderReport]);
});

it('still lists a valid report after a newer one of random bytes', async () => {
  const { item, listReports } = await createOwnedItem();
  const validReport = await postNetworkReport(server, item, buildAge(5 * MINUTE_MS));

  await postNetworkReport(server, item);

  expect(await listReports()).toContainEqual(expect.objectContaining(validReport));
});

it('lists the newest direct report behind a flood of network reports', async () => {
  const { owner, item, listReports } = await createOwnedItem();
  const directReport = await postDirectReport(owner, item, buildAge(HOUR_MS));

  await runConcurrently(20, () => postNetworkReport(server, item));

  const reports = await listReports();
  expect(reports).toHaveLength(6);
  expect(reports?.at(-1)).toEqual({ ...directReport, source: 'self' });
});

it('rounds the time of a network report down to the minute', async () => {
  const { item, listReports } = await createOwnedItem();

  await postNetworkReport(server, item, buildAge(17 * SECOND_MS));

  expect(await listReports()).toMatchObject([buildAge(MINUTE_MS)]);
});

it('stores a retried network report once', async () => {
  const { item, listReports } = await createOwnedItem();

  await postNetworkReport(server, item, await postNetworkReport(server, item));

  expect(await listReports()).toHaveLength(1);
});

it('stores a retried direct report once', async () => {
  const { owner, item, path } = await createOwnedItem();

  await postDirectReport(owner, item, await postDirectReport(owner, item));

  expect((await owner.get(path)).body.reports).toHaveLength(1);
});

it.each([
  ['an unknown beacon', () => ({ beaconId: getBeaconId('UNKNOWN') })],
  ['a future time', () => buildAge(-HOUR_MS)],
])('drops only the network report with %s from a batch', async (_description, buildFault) => {
  const { item, listReports } = await createOwnedItem();
  const report = { ...buildDirectReport(server), beaconId: item.beaconId };

  await createHttpClient(server.url).post('/network/reports', {
    reports: [{ ...report, encryptedBlob: 'AAAA', ...buildFault() }, report],
  });

  expect(await listReports()).toMatchObject([{ encryptedBlob: report.encryptedBlob }]);
});

it('refuses a direct report from the future with 400', async () => {
  const { owner, path } = await createOwnedItem();

  expect((await owner.post(path, buildDirectReport(server, buildAge(-HOUR_MS)))).status).toBe(400);
});

it('pages through reports of one minute, last arrival first', async () => {
  const { owner, item, path } = await createOwnedItem();
  const firstReport = await postNetworkReport(server, item);
  const secondReport = await postNetworkReport(server, item);

  const firstPage = await getBody(owner.get(`${path}?limit=1`));
  const secondPage = await getBody(owner.get(`${path}?limit=1&cursor=${firstPage.nextCursor}`));

  expect([firstPage, secondPage]).toMatchObject([
    { reports: [secondReport] },
    { reports: [firstReport], nextCursor: null },
  ]);
});

it('keeps the newest report of each source when the history is deleted', async () => {
  const { owner, item, path } = await createOwnedItem();
  await postDirectReport(owner, item, buildAge(3 * HOUR_MS));
  const directReport = await postDirectReport(owner, item, buildAge(2 * HOUR_MS));
  await postNetworkReport(server, item, buildAge(HOUR_MS));
  const networkReport = await postNetworkReport(server, item);

  await owner.delete(path);

  expect((await owner.get(path)).body.reports).toMatchObject([networkReport, directReport]);
});
