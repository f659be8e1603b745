import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../../../dev/database';
import {
  addFamilyMember,
  connectUser,
  createGeofence,
  createSharedItem,
  dumpTables,
  fetchCommands,
  listPeople,
  postNetworkReport,
  postReport,
  sendCommand,
  setUpTestServer,
  startTestServer,
} from '../../test';
import { migrateDatabase } from '../db/migrate';

const runProgram = promisify(execFile);

const server = setUpTestServer();

/** Runs the two commands of docs/operations.md, and starts a server on the restored database. */
async function restoreBackup() {
  const directory = await mkdtemp(join(tmpdir(), 'nearhand-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const database = await createTemporaryDatabase({ isMigrated: false });
  onTestFinished(database.drop);
  const dumpPath = join(directory, 'nearhand.dump');

  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, server.database.url]);
  await runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${database.url}`,
    dumpPath,
  ]);
  await migrateDatabase(database.url);

  const restoredServer = await startTestServer(database.url);
  onTestFinished(restoredServer.close);
  return restoredServer;
}

it('restores every row', async () => {
  const { owner, item } = await createSharedItem(server);
  await createGeofence(owner, await addFamilyMember(owner));
  await postReport(owner);
  await postNetworkReport(server, item);
  await sendCommand(owner, item.id, 'lost');

  const restoredServer = await restoreBackup();

  expect(await dumpTables(restoredServer)).toEqual(await dumpTables(server));
});

it('lets existing sessions continue on the restored database', async () => {
  const { owner } = await createSharedItem(server);
  const member = await addFamilyMember(owner);
  await sendCommand(owner, member.deviceId, 'sound');

  const restoredServer = await restoreBackup();
  await postReport(connectUser(restoredServer, member), { lat: 11 });

  expect(await fetchCommands(connectUser(restoredServer, member))).toMatchObject([
    { type: 'sound' },
  ]);
  expect(await listPeople(connectUser(restoredServer, owner))).toMatchObject([
    { location: { lat: 11 } },
  ]);
});
