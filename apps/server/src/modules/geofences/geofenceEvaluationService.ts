import { GEOFENCE_COOLDOWN_MS, getAgeMs, type LocationFix } from '@nearhand/core';

import { getTimestamp } from '../../clock';
import { runInTransaction, type AppContext, type TransactionContext } from '../../context';
import { listLocationViewers } from '../people/peopleRepository';
import { getUser } from '../users/userRepository';
import {
  advanceGeofences,
  listUnevaluatedFixes,
  lockSubjectGeofences,
  updateGeofence,
  type GeofenceRow,
} from './geofenceRepository';
import { applyFixes } from './geofenceRules';

async function fireGeofence(context: TransactionContext, geofence: GeofenceRow): Promise<void> {
  const { db, clock } = context;
  const { lastFiredAt, subjectId } = geofence;
  if (lastFiredAt !== null && getAgeMs(lastFiredAt, clock.getNowMs()) < GEOFENCE_COOLDOWN_MS) {
    return;
  }

  await updateGeofence(db, geofence.id, { lastFiredAt: getTimestamp(clock) });
  const { displayName } = await getUser(db, subjectId);
  const place = geofence.name ?? 'the place you chose';
  const [title, body] =
    geofence.trigger === 'arrive'
      ? [`${displayName} arrived`, `${displayName} arrived at ${place}.`]
      : [`${displayName} left`, `${displayName} left ${place}.`];
  await context.pushSender.send(geofence.watcherId, title, body, { type: 'person', id: subjectId });
}

async function evaluateGeofence(
  context: TransactionContext,
  geofence: GeofenceRow,
  fixes: LocationFix[],
): Promise<void> {
  const { evaluatedUntil } = geofence;
  const newFixes = fixes.filter(
    (fix) => evaluatedUntil === null || fix.observedAt > evaluatedUntil,
  );
  const { state, isTriggered } = applyFixes(geofence, newFixes);

  if (state !== geofence.lastState) {
    await updateGeofence(context.db, geofence.id, { lastState: state });
  }
  if (isTriggered) {
    await fireGeofence(context, geofence);
  }
}

/**
 * Applies the stored reports that the subject's geofences have not seen. Reading them under a lock
 * makes concurrent, repeated and late uploads safe, and completes an evaluation that was cut off.
 */
export function evaluateGeofences(appContext: AppContext, subjectId: string): Promise<void> {
  return runInTransaction(appContext, async (context) => {
    const { db, clock } = context;
    const geofences = await lockSubjectGeofences(db, subjectId);
    const fixes = await listUnevaluatedFixes(db, subjectId);
    const newestFix = fixes.at(-1);
    if (newestFix === undefined) {
      return;
    }

    const viewers = await listLocationViewers(db, subjectId, getTimestamp(clock));
    for (const geofence of geofences) {
      if (viewers.some((viewer) => viewer.shareId === geofence.shareId)) {
        await evaluateGeofence(context, geofence, fixes);
      }
    }
    await advanceGeofences(db, subjectId, newestFix.observedAt);
  });
}
