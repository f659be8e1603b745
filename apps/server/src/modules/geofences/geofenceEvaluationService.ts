import { GEOFENCE_COOLDOWN_MS, getAgeMs, type LocationFix } from '@nearhand/core';

import { getTimestamp } from '../../clock';
import { runInTransaction, type AppContext, type TransactionContext } from '../../context';
import { listLocationViewers } from '../people/peopleRepository';
import type { GeofencingInput, UpdatedDevice } from '../reports/uploadRepository';
import { getUser } from '../users/userRepository';
import { lockSubjectGeofences, updateGeofence, type GeofenceRow } from './geofenceRepository';
import { applyFixes } from './geofenceRules';

async function fireGeofence(context: TransactionContext, geofence: GeofenceRow): Promise<void> {
  const { db, clock } = context;
  const { lastFiredAt, subjectId } = geofence;
  if (lastFiredAt !== null && getAgeMs(lastFiredAt, clock.getNowMs()) < GEOFENCE_COOLDOWN_MS) {
    return;
  }

  await updateGeofence(db, geofence.id, { lastFiredAt: getTimestamp(clock) });
  const { displayName } = await getUser(db, subjectId);
  const locationName = geofence.name ?? 'the place you chose';
  const [title, body] =
    geofence.trigger === 'arrive'
      ? [`${displayName} arrived`, `${displayName} arrived at ${locationName}.`]
      : [`${displayName} left`, `${displayName} left ${locationName}.`];
  await context.pushSender.send(geofence.watcherId, title, body, { type: 'person', id: subjectId });
}

/** The lock makes concurrent reports of one arrival send one push. */
async function storeTransitions(
  context: TransactionContext,
  subjectId: string,
  fixes: LocationFix[],
): Promise<void> {
  const { db, clock } = context;
  const geofences = await lockSubjectGeofences(db, subjectId);
  const viewers = await listLocationViewers(db, subjectId, getTimestamp(clock));

  for (const geofence of geofences) {
    const change = applyFixes(geofence, fixes);
    if (change === null || viewers.every((viewer) => viewer.shareId !== geofence.shareId)) {
      continue;
    }

    const { isTriggered, ...status } = change;
    await updateGeofence(db, geofence.id, status);
    if (isTriggered) {
      await fireGeofence(context, geofence);
    }
  }
}

/** Almost no upload crosses a boundary, and only one that does costs a further statement. */
export async function evaluateGeofences(
  context: AppContext,
  device: UpdatedDevice,
  { geofences, newFixes }: GeofencingInput,
): Promise<void> {
  // If a process ended between a commit and its evaluation, the next poll completes it.
  const fixes = newFixes.length === 0 && device.location ? [device.location] : newFixes;

  if (geofences.some((geofence) => applyFixes(geofence, fixes) !== null)) {
    await runInTransaction(context, (transactionContext) =>
      storeTransitions(transactionContext, device.ownerId, fixes),
    );
  }
}
