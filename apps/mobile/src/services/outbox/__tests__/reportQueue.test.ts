import { randomUUID } from 'node:crypto';

import { MINUTE_MS, offsetCoordinates, SECOND_MS } from '@nearhand/core';

import { createFakeTag } from '../../../../../../dev/fakes/fakePeripherals';
import { DEFAULT_POSITION } from '../../../../../../dev/fakes/fakePhoneState';
import { buildItem } from '../../../../../../dev/memoryServer/builders';
import { createMemoryServer } from '../../../../../../dev/memoryServer/memoryServer';
import {
  advanceTime,
  buildFix,
  listUploadedReports,
  movePhone,
  signInPhone,
} from '../../../../test/servicePhone';
import { MAX_QUEUED_REPORTS } from '../outbox';

const FIX_INTERVAL_MS = 5 * SECOND_MS;
const FIX_COUNT = (20 * MINUTE_MS) / FIX_INTERVAL_MS;

async function driveForTwentyMinutes({ controls, server }) {
  server.requests.length = 0;
  for (let index = 1; index <= FIX_COUNT; index += 1) {
    await advanceTime(FIX_INTERVAL_MS);
    controls.setState({ position: offsetCoordinates(DEFAULT_POSITION, index * 50, 0) });
  }
  await advanceTime();
}

function buildReports(count) {
  return Array.from({ length: count }, () => ({ ...buildFix(), id: randomUUID() }));
}

describe('20 minutes without a response, with a fix every 5 s', () => {
  it('keeps one request in flight', async () => {
    const phone = await signInPhone({ fixIntervalMs: null });
    phone.server.suspendRoute('createReports');

    await driveForTwentyMinutes(phone);

    expect(phone.server.listRequests('createReports')).toHaveLength(1);
  });

  it('backs off to one attempt in 30 s', async () => {
    const phone = await signInPhone({ fixIntervalMs: null });
    phone.server.failRoute('createReports', { status: null });

    await driveForTwentyMinutes(phone);

    expect(phone.server.listRequests('createReports').length).toBeLessThan(45);
  });

  it('ends with one batched upload', async () => {
    const phone = await signInPhone({ fixIntervalMs: null });
    phone.controls.setState({ network: 'airplaneMode' });
    await driveForTwentyMinutes(phone);

    phone.controls.setState({ network: 'online' });
    await advanceTime();

    const batches = phone.server.listRequests('createReports').map(({ body }) => body.reports);
    expect(batches.map((batch) => batch.length)).toEqual([FIX_COUNT]);
  });
});

it('drops the oldest fixes from a full queue', async () => {
  const { account, controls } = await signInPhone();
  controls.setState({ network: 'airplaneMode' });
  const reports = buildReports(MAX_QUEUED_REPORTS + 10);

  await account.outbox.enqueueReports(reports, null);

  expect(account.outbox.store.getState().reports).toEqual(reports.slice(10));
});

it('uploads the newest batch first', async () => {
  const { account, server } = await signInPhone();
  server.requests.length = 0;
  const reports = buildReports(600);

  await account.outbox.enqueueReports(reports, null);
  await advanceTime();

  expect(server.listRequests('createReports')[0].body.reports.at(-1)).toEqual(reports.at(-1));
});

it("uploads the phone's own fixes while an item report keeps failing", async () => {
  const server = createMemoryServer({ items: [buildItem()] });
  server.failRoute('createDirectReport', { status: 500 });
  const phone = await signInPhone({ server, state: { peripherals: [createFakeTag('TAG-001')] } });

  await movePhone(phone, 100, 10 * SECOND_MS);
  await advanceTime(MINUTE_MS);

  expect(listUploadedReports(server).at(-1)).toMatchObject(phone.controls.getState().position);
});
