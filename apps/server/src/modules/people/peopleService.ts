import type { Person } from '@nearhand/core';

import { getTimestamp } from '../../clock';
import type { AppContext, TransactionContext } from '../../context';
import { createNotFoundError } from '../../http/httpError';
import { cancelFamilyInvitations } from '../family/familyInvitationService';
import { removeOutgoingItemShares } from '../itemShares/itemShareService';
import { findUser } from '../users/userRepository';
import { deleteAllShares } from './locationShareRepository';
import { publishShareChange, stopSharesBetween } from './locationShareService';
import { listPeopleOfViewer } from './peopleRepository';

export function listPeople({ db, clock }: AppContext, userId: string): Promise<Person[]> {
  return listPeopleOfViewer(db, userId, getTimestamp(clock));
}

export async function stopSharing(
  context: AppContext,
  userId: string,
  personId: string,
): Promise<void> {
  const person = await findUser(context.db, personId);
  const stoppedCount = person ? await stopSharesBetween(context, userId, [person.email]) : 0;
  if (stoppedCount === 0) {
    throw createNotFoundError('person');
  }
}

export async function stopAllSharing(context: TransactionContext, userId: string): Promise<void> {
  // Accepting a family invitation would start a share.
  await cancelFamilyInvitations(context, userId);
  await removeOutgoingItemShares(context, userId);
  publishShareChange(context, userId, await deleteAllShares(context.db, userId));
}
