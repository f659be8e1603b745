import { HOUR_MS } from '@nearhand/core';
import { expect, it } from 'vitest';

import {
  addFamilyMember,
  createOwnerAndItem,
  createOwnerAndTarget,
  createUser,
  endLostMode,
  fetchCommands,
  findItem,
  getBody,
  postNetworkReport,
  runConcurrently,
  sendCommand,
  setUpTestServer,
  type TestUser,
} from '../../../../test';
import { getTimestamp } from '../../../clock';

const server = setUpTestServer();

function requestAlert(user: TestUser, targetId: string) {
  return getBody(user.put(`/found-alerts/${targetId}`, { enabled: true }));
}

function listAlerts(user: TestUser) {
  return server.listPushTitles(user.id).filter((title) => title.endsWith('was found'));
}

it('fires once for concurrent reports of an item', async () => {
  const { owner, item } = await createOwnerAndItem(server);
  await requestAlert(owner, item.id);

  await runConcurrently(10, () => postNetworkReport(server, item));

  expect(listAlerts(owner)).toEqual(['Keys was found']);
});

it('fires when an offline device polls', async () => {
  const { owner, target } = await createOwnerAndTarget(server);
  await requestAlert(owner, target.deviceId);

  await fetchCommands(target);

  expect(listAlerts(owner)).toEqual(['Tablet was found']);
});

it('ignores a delayed report from before the alert was set', async () => {
  const { owner, item } = await createOwnerAndItem(server);
  await requestAlert(owner, item.id);

  await postNetworkReport(server, item, { observedAt: getTimestamp(server.clock, -HOUR_MS) });

  expect(listAlerts(owner)).toEqual([]);
});

it('is turned on by lost mode', async () => {
  const { owner, item } = await createOwnerAndItem(server);

  await sendCommand(owner, item.id, 'lost');

  expect(await findItem(owner, item)).toMatchObject({ notifyWhenFound: true });
});

it('is turned off when lost mode ends', async () => {
  const { owner, item } = await createOwnerAndItem(server);
  await sendCommand(owner, item.id, 'lost');

  await endLostMode(owner, item.id);

  expect(await findItem(owner, item)).toMatchObject({ notifyWhenFound: false });
});

it('does not fire for a user who has left the family', async () => {
  const owner = await createUser(server);
  const member = await addFamilyMember(owner);
  await requestAlert(member, owner.deviceId);
  await member.delete(`/family/members/${member.id}`);

  await fetchCommands(owner);

  expect(listAlerts(member)).toEqual([]);
});
