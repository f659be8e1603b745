import { describe, expect, it } from 'vitest';

import {
  addFamilyMember,
  CIRCLE,
  connectSocket,
  countStatus,
  createEmail,
  createUser,
  fetchCommands,
  findDevice,
  inviteToFamily,
  listDevices,
  listPeople,
  postReport,
  runConcurrently,
  sendCommand,
  setSharing,
  setUpTestServer,
  shareLocation,
} from '../../../../test';

const server = setUpTestServer();

async function createFamily() {
  const organiser = await createUser(server);
  return { organiser, member: await addFamilyMember(organiser) };
}

describe('joining', () => {
  it('shows nothing before the invitation is accepted', async () => {
    const [organiser, invitee] = await Promise.all([createUser(server), createUser(server)]);

    await inviteToFamily(organiser, invitee.email);

    expect(await findDevice(organiser, invitee.deviceId)).toBeUndefined();
    expect(await findDevice(invitee, organiser.deviceId)).toBeUndefined();
  });

  it('names the members in the invitation', async () => {
    const { organiser } = await createFamily();
    const invitee = await createUser(server);

    await inviteToFamily(organiser, invitee.email);

    expect((await invitee.get('/family')).body.invitations).toMatchObject([
      { organiserEmail: organiser.email, memberNames: [expect.any(String), expect.any(String)] },
    ]);
  });

  it('starts shares both ways with each member', async () => {
    const { organiser } = await createFamily();
    const mutualShare = {
      isFamilyMember: true,
      incomingShare: { until: null },
      outgoingShare: { until: null },
    };

    const newMember = await addFamilyMember(organiser);

    expect(await listPeople(newMember)).toMatchObject([mutualShare, mutualShare]);
  });

  it('notifies the members', async () => {
    const { organiser, member } = await createFamily();

    await addFamilyMember(organiser);

    expect(server.listPushTitles(member.id).at(-1)).toContain('joined your family group');
  });

  it('starts no share with a member who blocked the newcomer', async () => {
    const { organiser, member } = await createFamily();
    const newcomer = await createUser(server);
    await member.post('/blocks', { email: newcomer.email });

    await newcomer.post(await inviteToFamily(organiser, newcomer.email));

    expect(await listPeople(newcomer)).toMatchObject([{ userId: organiser.id }]);
  });

  it('admits five of eight concurrent invitees', async () => {
    const organiser = await createUser(server);
    const invitations = await runConcurrently(8, async () => {
      const invitee = await createUser(server);
      return { invitee, path: await inviteToFamily(organiser, invitee.email) };
    });

    const responses = await Promise.all(invitations.map(({ invitee, path }) => invitee.post(path)));

    expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([5, 3]);
  });

  it('refuses an invitation to a full family with 409', async () => {
    const organiser = await createUser(server);
    await runConcurrently(5, () => addFamilyMember(organiser));

    expect((await organiser.post('/family/invitations', { email: createEmail() })).status).toBe(
      409,
    );
  });

  it('works for two people who invited each other', async () => {
    const [organiser, invitee] = await Promise.all([createUser(server), createUser(server)]);
    await inviteToFamily(invitee, organiser.email);

    const response = await invitee.post(await inviteToFamily(organiser, invitee.email));

    expect(response.status).toBe(200);
  });

  it('refuses a second family with 409', async () => {
    const { member } = await createFamily();

    const response = await member.post(
      await inviteToFamily(await createUser(server), member.email),
    );

    expect(response.status).toBe(409);
  });
});

describe('visibility', () => {
  it('lists the device of a member who paused sharing, without its location', async () => {
    const { organiser, member } = await createFamily();
    await postReport(member);

    await setSharing(member, false);

    expect(await findDevice(organiser, member.deviceId)).toMatchObject({
      online: true,
      location: null,
    });
  });

  it('sends no location in the events of a member who paused sharing', async () => {
    const { organiser, member } = await createFamily();
    await setSharing(member, false);
    const socket = await connectSocket(organiser);

    await postReport(member);

    expect(await socket.flushEvents(server)).toEqual([
      {
        type: 'deviceSeen',
        deviceId: member.deviceId,
        lastSeenAt: expect.any(String),
        battery: null,
      },
    ]);
  });

  it('shows the home place to family but not to friends', async () => {
    const { organiser, member } = await createFamily();
    const friend = await createUser(server);
    await shareLocation(organiser, friend);

    await organiser.patch('/me', { homePlace: CIRCLE });

    expect(await listPeople(member)).toMatchObject([{ homePlace: CIRCLE }]);
    expect(await listPeople(friend)).toMatchObject([{ homePlace: null }]);
  });

  it("refuses a member's device as the source of one's own location", async () => {
    const { organiser, member } = await createFamily();

    expect((await organiser.patch('/me', { locationDeviceId: member.deviceId })).status).toBe(404);
  });
});

describe('leaving', () => {
  it.each(['member', 'organiser'] as const)(
    "at the %s's request ends what the member could see",
    async (role) => {
      const family = await createFamily();

      await family[role].delete(`/family/members/${family.member.id}`);

      expect(await listPeople(family.member)).toEqual([]);
      expect(await listDevices(family.member)).toHaveLength(1);
    },
  );

  it('happens once when a removal races with the member leaving', async () => {
    const { organiser, member } = await createFamily();
    const path = `/family/members/${member.id}`;

    const responses = await Promise.all([organiser.delete(path), member.delete(path)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  it("ends the events about the member's earlier commands", async () => {
    const { organiser, member } = await createFamily();
    await sendCommand(member, organiser.deviceId, 'sound');
    await organiser.delete(`/family/members/${member.id}`);
    const socket = await connectSocket(member);

    await fetchCommands(organiser);

    expect(await socket.flushEvents(server)).toEqual([]);
  });

  it('ends the family when the organiser leaves', async () => {
    const { organiser, member } = await createFamily();
    await addFamilyMember(organiser);

    await organiser.delete(`/family/members/${organiser.id}`);

    expect((await member.get('/family')).body.family).toBeNull();
    expect(await listPeople(member)).toEqual([]);
  });

  it('ends the family when the organiser deletes their account', async () => {
    const { organiser, member } = await createFamily();
    await addFamilyMember(organiser);

    await organiser.delete('/me');

    expect((await member.get('/family')).body.family).toBeNull();
    expect(await listPeople(member)).toEqual([]);
  });
});
