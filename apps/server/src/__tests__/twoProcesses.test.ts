import pg from 'pg';
import { afterAll, beforeAll, expect, it } from 'vitest';

import {
  buildDirectReport,
  connectSocket,
  connectUser,
  countStatus,
  createEmail,
  createGeofence,
  createHttpClient,
  createOwnerAndItem,
  createSubjectAndViewer,
  createUser,
  getBody,
  INSIDE_LAT,
  inviteToFamily,
  listHistory,
  OUTSIDE_LAT,
  postReport,
  runConcurrently,
  type TestUser,
} from '../../test';
import { createDeployment, type Deployment } from '../../test/deployment';
import type { ServerProcess } from '../../test/serverProcess';
import { MIGRATION_SCRIPTS } from '../db/migrate';

let deployment: Deployment;
let firstServer: ServerProcess;
let secondServer: ServerProcess;

beforeAll(async () => {
  deployment = await createDeployment({ isMigrated: false });
  [firstServer, secondServer] = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
});
afterAll(() => deployment.close());

/** Alternates between the two processes, as a load balancer does. */
function selectServer(index: number) {
  return index % 2 === 0 ? firstServer : secondServer;
}

function routeUser(user: TestUser, index: number) {
  return connectUser(selectServer(index), user);
}

it('applies each migration once when both start together', async () => {
  const pool = new pg.Pool({ connectionString: deployment.databaseUrl });

  const { rows } = await pool.query('select name from kysely_migration order by name');
  await pool.end();

  expect(rows.map((row) => row.name)).toEqual(Object.keys(MIGRATION_SCRIPTS));
});

it('delivers an event to a socket on the other process', async () => {
  const { subject, viewer } = await createSubjectAndViewer(firstServer);
  const socket = await connectSocket(connectUser(secondServer, viewer));

  await postReport(subject, { lat: 11 });

  await expect
    .poll(() => socket.listEvents('personMoved'))
    .toMatchObject([{ location: { lat: 11 } }]);
});

it('delivers events that together exceed the size limit of NOTIFY', async () => {
  const { owner, item } = await createOwnerAndItem(firstServer);
  const socket = await connectSocket(connectUser(secondServer, owner));
  const reports = Array.from({ length: 100 }, () => ({
    ...buildDirectReport(firstServer),
    beaconId: item.beaconId,
  }));

  await owner.post('/network/reports', { reports });

  await expect.poll(() => socket.listEvents('itemReported')).toHaveLength(100);
});

it('closes the socket of a session that the other process revokes', async () => {
  const user = await createUser(firstServer);
  const socket = await connectSocket(connectUser(secondServer, user));

  await user.post('/auth/sign-out');

  await expect.poll(socket.isConnected).toBe(false);
});

it('sends one push for an arrival that both receive', async () => {
  const { subject, viewer } = await createSubjectAndViewer(firstServer);
  await postReport(subject, { lat: OUTSIDE_LAT });
  await createGeofence(viewer, subject);

  await runConcurrently(20, (index) => postReport(routeUser(subject, index), { lat: INSIDE_LAT }));

  const { notifications } = await getBody(viewer.get('/notifications'));
  expect(
    notifications.filter(({ title }: { title: string }) => title.endsWith('arrived')),
  ).toHaveLength(1);
});

it('holds the limit of five item shares', async () => {
  const { owner, item } = await createOwnerAndItem(firstServer);

  const responses = await runConcurrently(20, (index) =>
    routeUser(owner, index).post(`/items/${item.id}/shares`, { email: createEmail() }),
  );

  expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([5, 15]);
});

it('holds the limit of six family members', async () => {
  const organiser = await createUser(firstServer);
  const invitations = await runConcurrently(8, async (index) => {
    const invitee = await createUser(selectServer(index));
    return { invitee, path: await inviteToFamily(organiser, invitee.email) };
  });

  const responses = await Promise.all(invitations.map(({ invitee, path }) => invitee.post(path)));

  expect(countStatus(responses, 200)).toBe(5);
});

it('holds the limit of five sign-in codes', async () => {
  const email = createEmail();

  const responses = await runConcurrently(12, (index) =>
    createHttpClient(selectServer(index).url).post('/auth/code', { email }),
  );

  expect([countStatus(responses, 200), countStatus(responses, 429)]).toEqual([5, 7]);
});

it('holds the limit of one satellite report', async () => {
  const user = await createUser(firstServer);

  await runConcurrently(8, (index) => postReport(routeUser(user, index), { source: 'satellite' }));

  expect(await listHistory(user)).toHaveLength(1);
});
