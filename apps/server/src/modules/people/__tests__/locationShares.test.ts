import { HOUR_MS, SECOND_MS } from '@nearhand/core';
import { describe, expect, it } from 'vitest';

import {
  addDevice,
  connectSocket,
  createEmail,
  createGeofence,
  createSharedItem,
  createSubjectAndViewer,
  createUser,
  getBody,
  inviteToFamily,
  listGeofences,
  listItems,
  listLocationShares,
  listPeople,
  offerLocation,
  postReport,
  runConcurrently,
  setUpTestServer,
  shareLocation,
} from '../../../../test';
import { getTimestamp } from '../../../clock';

const server = setUpTestServer();

describe('an offer', () => {
  it('has the same reply whether or not the address has an account', async () => {
    const [sender, recipient] = await Promise.all([createUser(server), createUser(server)]);

    const knownShare = await offerLocation(sender, recipient.email);
    const unknownShare = await offerLocation(sender, createEmail());

    expect(knownShare).toEqual({ ...unknownShare, id: knownShare.id, toEmail: recipient.email });
  });

  it('waits for an address that signs up later', async () => {
    const share = await offerLocation(await createUser(server), createEmail());

    const recipient = await createUser(server, { email: share.toEmail });

    expect(await listLocationShares(recipient)).toEqual([share]);
  });

  it('cannot be accepted by its sender', async () => {
    const sender = await createUser(server);
    const share = await offerLocation(sender, createEmail());

    expect((await sender.post(`/location-shares/${share.id}/accept`)).status).toBe(403);
  });

  it("is refused for the sender's own address", async () => {
    const user = await createUser(server);

    expect((await user.post('/location-shares', { email: user.email })).status).toBe(409);
  });

  it('is refused with an end time in the past', async () => {
    const user = await createUser(server);

    const response = await user.post('/location-shares', {
      email: createEmail(),
      until: getTimestamp(server.clock, -1),
    });

    expect(response.status).toBe(400);
  });

  it('does not show the recipient to the sender once accepted', async () => {
    const { subject, viewer } = await createSubjectAndViewer(server);

    await postReport(viewer);

    expect(await listPeople(subject)).toMatchObject([
      { incomingShare: null, outgoingShare: { until: null }, location: null },
    ]);
  });

  it('changes only the end time of an active share', async () => {
    const { subject, viewer } = await createSubjectAndViewer(server);
    const until = getTimestamp(server.clock, HOUR_MS);

    expect(await offerLocation(subject, viewer.email, until)).toMatchObject({
      state: 'active',
      until,
    });
  });

  it('needs a new acceptance after the earlier share expired', async () => {
    const { subject, viewer } = await createSubjectAndViewer(
      server,
      getTimestamp(server.clock, HOUR_MS),
    );
    server.clock.advanceTime(HOUR_MS);

    expect(await offerLocation(subject, viewer.email)).toMatchObject({ state: 'pending' });
  });
});

describe("a person's location", () => {
  async function createPersonWithTablet() {
    const { subject: phone, viewer } = await createSubjectAndViewer(server);
    const tablet = await addDevice(phone);
    await postReport(phone, { lat: 11 });
    server.clock.advanceTime(SECOND_MS);
    await postReport(tablet, { lat: 12 });
    return { phone, tablet, viewer };
  }

  it('follows the phone although a tablet reported last', async () => {
    const { viewer } = await createPersonWithTablet();

    expect(await listPeople(viewer)).toMatchObject([{ location: { lat: 11 } }]);
  });

  it('follows the device that they choose', async () => {
    const { phone, tablet, viewer } = await createPersonWithTablet();

    await phone.patch('/me', { locationDeviceId: tablet.deviceId });

    expect(await listPeople(viewer)).toMatchObject([{ location: { lat: 12 } }]);
  });
});

describe('Stop sharing', () => {
  it('ends both directions', async () => {
    const { subject, viewer } = await createSubjectAndViewer(server);
    await shareLocation(viewer, subject);

    await viewer.delete(`/people/${subject.id}`);

    expect([await listPeople(subject), await listPeople(viewer)]).toEqual([[], []]);
  });

  it("tells the other person's open app", async () => {
    const { subject, viewer } = await createSubjectAndViewer(server);
    const socket = await connectSocket(viewer);

    await subject.delete(`/people/${viewer.id}`);

    await expect.poll(socket.listChangedResources).toContain('people');
  });

  it('withholds fixes from before the stop that are uploaded after it', async () => {
    const { subject, viewer } = await createSubjectAndViewer(server);
    await subject.delete(`/people/${viewer.id}`);
    const socket = await connectSocket(viewer);

    await runConcurrently(5, (index) =>
      postReport(subject, { observedAt: getTimestamp(server.clock, -index * SECOND_MS) }),
    );

    expect(await socket.flushEvents(server)).toEqual([]);
  });

  it('deletes the geofences for good', async () => {
    const { subject, viewer } = await createSubjectAndViewer(server);
    await createGeofence(viewer, subject);

    await subject.delete(`/people/${viewer.id}`);
    await shareLocation(subject, viewer);

    expect(await listGeofences(viewer)).toEqual([]);
  });
});

describe('Stop all sharing', () => {
  it('leaves no active or outgoing share', async () => {
    const { subject } = await createSubjectAndViewer(server);
    await offerLocation(subject, createEmail());

    await subject.delete('/people');

    expect(await listLocationShares(subject)).toEqual([]);
  });

  it("ends the shares of the user's items", async () => {
    const { owner, sharee } = await createSharedItem(server);

    await owner.delete('/people');

    expect(await listItems(sharee)).toEqual([]);
  });

  it('cancels family invitations', async () => {
    const [organiser, invitee] = await Promise.all([createUser(server), createUser(server)]);
    const acceptancePath = await inviteToFamily(organiser, invitee.email);

    await getBody(organiser.delete('/people'));

    expect((await invitee.post(acceptancePath)).status).toBe(404);
  });
});
