import { COMMAND_TTL_MS, DAY_MS, HOUR_MS } from '@nearhand/core';
import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  createEmail,
  createOwnerAndItem,
  createSubjectAndViewer,
  createUser,
  findDevice,
  findItem,
  getBody,
  listTablesContaining,
  postDirectReport,
  postNetworkReport,
  postReport,
  requestCode,
  sendCommand,
  setUpTestServer,
  type TestUser,
} from '../../../../test';
import { getTimestamp } from '../../../clock';
import { DELETE_BATCH_SIZE } from '../../../db/deleteInBatches';
import { applyRetention, expireRecords } from '../maintenanceService';

const server = setUpTestServer();

function buildAge(ageDays: number) {
  return { observedAt: getTimestamp(server.clock, -ageDays * DAY_MS) };
}

function exportData(user: TestUser) {
  return getBody(user.get('/me/export'));
}

describe('applyRetention', () => {
  it('deletes device reports older than 7 days', async () => {
    const user = await createUser(server);
    for (const ageDays of [8, 6, 0]) {
      await postReport(user, buildAge(ageDays));
    }

    await applyRetention(server.context);

    expect((await exportData(user)).deviceReports).toMatchObject([buildAge(6), buildAge(0)]);
  });

  it("keeps a device's latest location at any age", async () => {
    const user = await createUser(server);
    await postReport(user, buildAge(400));

    await applyRetention(server.context);

    expect(await findDevice(user)).toMatchObject({ location: buildAge(400) });
  });

  it('keeps only the old reports of an item that GET /items lists', async () => {
    const { owner, item } = await createOwnerAndItem(server);
    for (let ageDays = 8; ageDays < 16; ageDays++) {
      await postDirectReport(owner, item, buildAge(ageDays));
      await postNetworkReport(server, item, buildAge(ageDays));
    }
    const listedReports = (await findItem(owner, item))?.reports;

    await applyRetention(server.context);

    expect((await owner.get(`/items/${item.id}/reports`)).body.reports).toEqual(listedReports);
  });

  it('deletes a backlog in statements of bounded size', async () => {
    const user = await createUser(server);
    await postReport(user);
    await server.runSql(
      `insert into device_reports (device_id, id, observed_at, lat, lng, accuracy_m, source)
       select $1, gen_random_uuid(), $2, 10, 20, 5, 'self' from generate_series(1, $3)`,
      [user.deviceId, buildAge(8).observedAt, 2 * DELETE_BATCH_SIZE + 1],
    );
    const rowCounts: number[] = [];
    const db = server.context.db.withPlugin({
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => {
        rowCounts.push(Number(result.numAffectedRows ?? 0));
        return result;
      },
    });

    await applyRetention({ ...server.context, db });

    expect(rowCounts.filter((rowCount) => rowCount > 0)).toEqual([
      DELETE_BATCH_SIZE,
      DELETE_BATCH_SIZE,
      1,
    ]);
  });

  it('deletes the address of a sign-in that was never completed', async () => {
    const email = createEmail();
    await requestCode(server, email);
    server.clock.advanceTime(DAY_MS + HOUR_MS);

    await applyRetention(server.context);

    expect(await listTablesContaining(server, email)).toEqual([]);
  });
});

describe('expireRecords', () => {
  it("tells the viewer's open app of an expired share", async () => {
    const { viewer } = await createSubjectAndViewer(server, getTimestamp(server.clock, HOUR_MS));
    const socket = await connectSocket(viewer);
    server.clock.advanceTime(HOUR_MS);

    await expireRecords(server.context);

    await expect.poll(socket.listChangedResources).toContain('people');
  });

  it("tells the sender's open app of an expired command", async () => {
    const user = await createUser(server);
    await sendCommand(user, user.deviceId, 'sound');
    const socket = await connectSocket(user);
    server.clock.advanceTime(COMMAND_TTL_MS);

    await expireRecords(server.context);

    await expect
      .poll(() => socket.events)
      .toMatchObject([{ command: { state: 'failed', reason: 'expired' } }]);
  });
});
