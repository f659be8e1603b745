import { randomUUID } from 'node:crypto';

import {
  routes,
  type Command,
  type CommandInput,
  type Coordinates,
  type Device,
  type LocationReport,
  type LostModeChange,
} from '@nearhand/core';

import { interpolatePath } from '../simulators/pathGeometry';
import { createTimestamp } from '../timestamp';
import type { DeviceSession } from './deviceSession';

const HISTORY_STEP_M = 40;

export interface ReportOptions extends Partial<
  Pick<LocationReport, 'accuracyM' | 'label' | 'source'>
> {
  ageMs?: number;
}

export function buildReport(
  { lat, lng }: Coordinates,
  { ageMs, ...fields }: ReportOptions = {},
): LocationReport {
  return {
    id: randomUUID(),
    lat,
    lng,
    accuracyM: 15,
    observedAt: createTimestamp(ageMs),
    ...fields,
  };
}

export async function reportLocation(
  { api }: DeviceSession,
  position: Coordinates,
  { battery, ...options }: ReportOptions & { battery?: number } = {},
): Promise<void> {
  await api.request(routes.createReports, {
    body: { reports: [buildReport(position, options)], battery },
  });
}

/** Returns the steps of a walk along `waypoints` that began `durationMs` ago, oldest first. */
export function listHistorySteps(
  waypoints: Coordinates[],
  durationMs: number,
): { position: Coordinates; ageMs: number }[] {
  const positions = interpolatePath(waypoints, HISTORY_STEP_M);
  return positions.map((position, index) => ({
    position,
    ageMs: durationMs * (1 - index / positions.length),
  }));
}

export async function reportHistory(
  { api }: DeviceSession,
  waypoints: Coordinates[],
  durationMs: number,
): Promise<void> {
  const reports = listHistorySteps(waypoints, durationMs).map(({ position, ageMs }) =>
    buildReport(position, { ageMs }),
  );
  await api.request(routes.createReports, { body: { reports } });
}

/** Adds earbuds that are paired with the device of `session` and were last seen at `position`. */
export async function addEarbuds(
  { api }: DeviceSession,
  earbuds: { name: string; peripheralId: string },
  position: Coordinates,
  options: ReportOptions = {},
): Promise<Device> {
  const device = await api.request(routes.createEarbuds, {
    body: { ...earbuds, canPlaySound: false },
  });
  await api.request(routes.createEarbudsReports, {
    params: { id: device.id },
    body: { reports: [buildReport(position, options)] },
  });
  return device;
}

export function sendCommand(
  { api }: DeviceSession,
  command: Omit<CommandInput, 'id'>,
): Promise<Command> {
  return api.request(routes.createCommand, { body: { id: randomUUID(), ...command } });
}

/** `targetId` is a device or an item. */
export function enableLostMode(
  session: DeviceSession,
  targetId: string,
  details: Omit<LostModeChange, 'enabled'> = {},
): Promise<Command> {
  const lostMode = {
    enabled: true,
    message: 'Please call',
    contact: '+1 415 555 0142',
    ...details,
  };
  return sendCommand(session, { targetId, type: 'lost', lostMode });
}
