import { randomUUID } from 'node:crypto';

import type { Command, CommandInput, Device, LocationReport } from '@nearhand/core';

import { getTimestamp } from '../src/clock';
import { getBody } from './httpClient';
import { addDevice, createUser, type ApiServer, type TestUser } from './users';

export const LOST_MODE = { enabled: true, message: 'Please call', contact: '+1 415 555 0142' };

export function buildReport({ clock }: ApiServer, overrides: Partial<LocationReport> = {}) {
  const observedAt = getTimestamp(clock);
  return { id: randomUUID(), lat: 10, lng: 20, accuracyM: 20, observedAt, ...overrides };
}

export function postReport(user: TestUser, overrides: Partial<LocationReport> = {}) {
  return getBody(user.post('/reports', { reports: [buildReport(user.server, overrides)] }));
}

export async function listDevices(user: TestUser): Promise<Device[]> {
  return (await getBody(user.get('/devices'))).devices;
}

export async function findDevice(viewer: TestUser, deviceId = viewer.deviceId) {
  return (await listDevices(viewer)).find((device) => device.id === deviceId);
}

export async function listHistory(user: TestUser) {
  return (await getBody(user.get(`/devices/${user.deviceId}/history`))).locations;
}

/** Returns two sessions of one new account: a phone, and a tablet to send commands to. */
export async function createOwnerAndTarget(server: ApiServer) {
  const owner = await createUser(server);
  return { owner, target: await addDevice(owner) };
}

export function buildCommand(
  targetId: string,
  type: string,
  overrides: Partial<CommandInput> = {},
) {
  const lostMode = type === 'lost' ? LOST_MODE : undefined;
  return { id: randomUUID(), targetId, type, lostMode, ...overrides };
}

export function sendCommand(
  sender: TestUser,
  ...command: Parameters<typeof buildCommand>
): Promise<Command> {
  return getBody(sender.post('/commands', buildCommand(...command)));
}

export function endLostMode(sender: TestUser, targetId: string) {
  return sendCommand(sender, targetId, 'lost', { lostMode: { enabled: false } });
}

export function getCommand(viewer: TestUser, command: Command): Promise<Command> {
  return getBody(viewer.get(`/commands/${command.id}`));
}

export async function fetchCommands(target: TestUser): Promise<Command[]> {
  return (await getBody(target.post('/commands/fetch'))).commands;
}

/** Fetches the command as its target, then acknowledges it. */
export async function completeCommand(target: TestUser, command: Command, state = 'done') {
  await fetchCommands(target);
  return getBody(target.post(`/commands/${command.id}/ack`, { state }));
}
