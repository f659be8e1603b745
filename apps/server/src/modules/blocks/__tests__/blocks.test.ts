import { HOUR_MS } from '@nearhand/core';
import { describe, expect, it } from 'vitest';

import {
  createEmail,
  createItem,
  createRandomBase64,
  createSubjectAndViewer,
  createUser,
  getBody,
  inviteToFamily,
  listItems,
  listLocationShares,
  listPeople,
  offerLocation,
  setUpTestServer,
  shareItem,
  type TestUser,
} from '../../../../test';

const server = setUpTestServer({ invitationsPerHour: 3 });

async function sendEveryInvitation(sender: TestUser, email: string) {
  await offerLocation(sender, email);
  await shareItem(sender, await createItem(sender), email);
  await inviteToFamily(sender, email);
}

async function listInvitations(user: TestUser) {
  const { invitations } = await getBody(user.get('/family'));
  return [...(await listLocationShares(user)), ...(await listItems(user)), ...invitations];
}

async function createBlock() {
  const [user, sender] = await Promise.all([createUser(server), createUser(server)]);
  return { user, sender, block: await getBody(user.post('/blocks', { email: sender.email })) };
}

describe('a block', () => {
  it('drops new invitations silently', async () => {
    const { user, sender } = await createBlock();

    await sendEveryInvitation(sender, user.email);

    expect(await listInvitations(user)).toEqual([]);
    expect(server.listPushes(user.id)).toEqual([]);
  });

  it('drops earlier invitations', async () => {
    const [user, sender] = await Promise.all([createUser(server), createUser(server)]);
    await sendEveryInvitation(sender, user.email);

    await user.post('/blocks', { email: sender.email });

    expect(await listInvitations(user)).toEqual([]);
  });

  it("withdraws the user's own shares and invitations", async () => {
    const [user, blockedUser] = await Promise.all([createUser(server), createUser(server)]);
    await sendEveryInvitation(user, blockedUser.email);

    await user.post('/blocks', { email: blockedUser.email });

    expect(await listInvitations(blockedUser)).toEqual([]);
  });

  it('shows the sender what an address with no account would', async () => {
    const { user, sender } = await createBlock();
    await user.post('/account-key', { publicKey: createRandomBase64() });

    await sendEveryInvitation(sender, user.email);

    expect(await listLocationShares(sender)).toMatchObject([{ state: 'pending' }]);
    expect((await sender.get('/item-shares')).body.shares).toMatchObject([
      { recipientPublicKey: null },
    ]);
  });

  it('stops an active location share', async () => {
    const { subject, viewer } = await createSubjectAndViewer(server);

    await subject.post('/blocks', { email: viewer.email });

    expect(await listPeople(viewer)).toEqual([]);
  });

  it('lets repeated invitations through once it is removed', async () => {
    const { user, sender, block } = await createBlock();
    await offerLocation(sender, user.email);

    await user.delete(`/blocks/${block.id}`);
    await offerLocation(sender, user.email);

    expect(await listLocationShares(user)).toHaveLength(1);
  });

  it('still applies when the sender makes a new account with the same address', async () => {
    const { user, sender } = await createBlock();
    await sender.delete('/me');

    await sendEveryInvitation(await createUser(server, { email: sender.email }), user.email);

    expect(await listInvitations(user)).toEqual([]);
  });
});

describe('the invitation rate limit', () => {
  it.each([
    [0, 429],
    [HOUR_MS, 200],
  ])('%i ms after it is reached gives status %i', async (elapsedMs, status) => {
    const sender = await createUser(server);
    await sendEveryInvitation(sender, createEmail());
    server.clock.advanceTime(elapsedMs);

    expect((await sender.post('/location-shares', { email: createEmail() })).status).toBe(status);
  });

  it('counts cancelled invitations', async () => {
    const sender = await createUser(server);
    await sendEveryInvitation(sender, createEmail());
    await sender.delete('/people');

    expect((await sender.post('/location-shares', { email: createEmail() })).status).toBe(429);
  });
});
