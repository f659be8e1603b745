import type { Geofence, GeofenceInput } from '@nearhand/core';

import { getTimestamp } from '../../clock';
import type { AppContext, TransactionContext } from '../../context';
import {
  createConflictError,
  createForbiddenError,
  createNotFoundError,
} from '../../http/httpError';
import { publishChanges } from '../../realtime/eventBus';
import { listLocationViewers } from '../people/peopleRepository';
import { listPeople } from '../people/peopleService';
import { getUser } from '../users/userRepository';
import { deleteGeofence, insertGeofence, listUserGeofences } from './geofenceRepository';
import { getGeofenceState } from './geofenceRules';

// Bounds the work that one watcher can add to each of the subject's reports.
const MAX_GEOFENCES_PER_PERSON = 100;

export function listGeofences({ db, clock }: AppContext, userId: string): Promise<Geofence[]> {
  return listUserGeofences(db, userId, getTimestamp(clock));
}

function notifySubject(context: AppContext, geofence: Geofence): Promise<void> {
  const action = geofence.trigger === 'arrive' ? 'arrive at' : 'leave';
  const locationName = geofence.name ?? 'a place they chose';
  const body = `${geofence.watcherName} will be told when you ${action} ${locationName}.`;
  return context.pushSender.send(geofence.subjectId, 'New alert about you', body, {
    type: 'privacy',
  });
}

async function checkGeofenceLimit(
  context: AppContext,
  watcherId: string,
  subjectId: string,
): Promise<void> {
  const geofences = await listGeofences(context, watcherId);
  const geofenceCount = geofences.filter((geofence) => geofence.subjectId === subjectId).length;
  if (geofenceCount >= MAX_GEOFENCES_PER_PERSON) {
    const message = `You can set up to ${MAX_GEOFENCES_PER_PERSON} alerts for one person.`;
    throw createConflictError('geofence_limit', message);
  }
}

export async function createGeofence(
  context: TransactionContext,
  watcherId: string,
  input: GeofenceInput,
): Promise<Geofence> {
  const { db } = context;
  const now = getTimestamp(context.clock);
  const watcher = await getUser(db, watcherId);

  const people = await listPeople(context, watcherId);
  const subject = people.find((person) => person.userId === input.subjectId);
  if (subject === undefined) {
    throw createNotFoundError('person');
  }

  const viewers = await listLocationViewers(db, subject.userId, now);
  const shareId = viewers.find((viewer) => viewer.viewerId === watcherId)?.shareId;
  if (shareId === undefined) {
    throw createForbiddenError(`${subject.displayName} isn't sharing their location with you.`);
  }
  await checkGeofenceLimit(context, watcherId, subject.userId);

  const { location } = subject;
  const row = await insertGeofence(db, {
    ...input,
    watcherId,
    shareId,
    lastState: location ? getGeofenceState(input, 'unknown', location) : 'unknown',
    evaluatedUntil: location?.observedAt,
    createdAt: now,
  });

  const geofence = { ...row, watcherName: watcher.displayName };
  publishChanges(context, [watcherId, subject.userId], ['geofences']);
  await notifySubject(context, geofence);
  return geofence;
}

export async function removeGeofence(
  context: AppContext,
  userId: string,
  geofenceId: string,
): Promise<void> {
  const geofence = await deleteGeofence(context.db, userId, geofenceId);
  if (geofence === undefined) {
    throw createNotFoundError('alert');
  }
  publishChanges(context, [geofence.watcherId, geofence.subjectId], ['geofences']);
}
