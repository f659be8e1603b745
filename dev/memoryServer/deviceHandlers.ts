import type { Command } from '@nearhand/core';

import { createTimestamp } from '../timestamp';
import { buildCommand, buildDevice, CURRENT_DEVICE_ID } from './builders';
import {
  deleteById,
  getById,
  getPage,
  insertEntity,
  updateById,
  type RouteHandlers,
} from './routeHandler';

export const deviceHandlers = {
  listDevices: ({ devices }) => ({ devices }),
  createEarbuds: ({ devices }, { body: { name, peripheralId, canPlaySound } }) =>
    insertEntity(
      devices,
      buildDevice({
        kind: 'earbuds',
        name,
        battery: null,
        capabilities: { platform: 'other', canPlaySound, lock: 'none', erase: 'none' },
        pairing: { hostDeviceId: CURRENT_DEVICE_ID, peripheralId },
        location: null,
      }),
    ),
  renameDevice: ({ devices }, { params, body }) => updateById(devices, params.id, body),
  deleteDevice: ({ devices }, { params }) => deleteById(devices, params.id),
  updateCapabilities: () => undefined,
  listDeviceHistory: ({ deviceHistories }, { params, query }) => {
    const { entries, nextCursor } = getPage(deviceHistories[params.id] ?? [], query);
    return { locations: entries, nextCursor };
  },
  deleteDeviceHistory: ({ deviceHistories }, { params }): undefined => {
    deviceHistories[params.id] = [];
  },
  createReports: () => ({ rejected: [] }),
  createEarbudsReports: () => ({ rejected: [] }),
} satisfies Partial<RouteHandlers>;

function updateCommand(commands: Command[], id: string, changes: Partial<Command>): Command {
  return updateById(commands, id, { ...changes, updatedAt: createTimestamp() });
}

export const commandHandlers = {
  createCommand: ({ commands }, { body: { id, targetId, type, lostMode } }) =>
    commands.find((command) => command.id === id) ??
    insertEntity(
      commands,
      buildCommand({
        id,
        targetId,
        type,
        lostMode: lostMode ? { message: '', contact: '', ...lostMode } : null,
      }),
    ),
  listCommands: ({ commands }, { query }) => ({
    commands: commands.filter(({ targetId }) => targetId === query.targetId).reverse(),
  }),
  getCommand: ({ commands }, { params }) => getById(commands, params.id),
  cancelCommand: ({ commands }, { params }) =>
    updateCommand(commands, params.id, { state: 'failed', reason: 'cancelled' }),
  fetchCommands: ({ commands, notifications }) => ({
    commands: commands
      .filter(({ targetId }) => targetId === CURRENT_DEVICE_ID)
      .filter(({ state }) => state === 'queued' || state === 'delivered')
      .map(({ id }) => updateCommand(commands, id, { state: 'delivered' })),
    serverTime: createTimestamp(),
    latestNotificationAt: notifications[0]?.createdAt ?? null,
  }),
  acknowledgeCommand: ({ commands }, { params, body }) => updateCommand(commands, params.id, body),
} satisfies Partial<RouteHandlers>;
