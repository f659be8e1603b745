import type { Block } from '@nearhand/core';

import type { AppContext, TransactionContext } from '../../context';
import { createConflictError, createNotFoundError } from '../../http/httpError';
import { publishChanges } from '../../realtime/eventBus';
import { lockEmail } from '../auth/signInCodeRepository';
import { cancelFamilyInvitations } from '../family/familyInvitationService';
import { detachInvitations } from '../invitations/invitationRepository';
import { removeOutgoingItemShares } from '../itemShares/itemShareService';
import { stopSharesBetween } from '../people/locationShareService';
import { findUserByEmail, getUser } from '../users/userRepository';
import * as blockRepository from './blockRepository';

export function listBlocks({ db }: AppContext, userId: string): Promise<Block[]> {
  return blockRepository.listBlocks(db, userId);
}

export async function createBlock(
  context: TransactionContext,
  userId: string,
  email: string,
): Promise<Block> {
  const { db } = context;
  const user = await getUser(db, userId);
  if (user.email === email) {
    throw createConflictError('own_address', "You can't block your own e-mail address.");
  }

  await lockEmail(db, user.email);
  const blockedUser = await findUserByEmail(db, email);
  if (blockedUser) {
    await detachInvitations(db, blockedUser.id, userId);
  }
  await stopSharesBetween(context, userId, [email]);
  await removeOutgoingItemShares(context, userId, email);
  await cancelFamilyInvitations(context, userId, email);

  publishChanges(context, [userId], ['blocks', 'family', 'items']);
  return blockRepository.upsertBlock(db, userId, email);
}

export async function removeBlock(context: AppContext, userId: string, id: string): Promise<void> {
  if (!(await blockRepository.deleteBlock(context.db, userId, id))) {
    throw createNotFoundError('blocked address');
  }
  publishChanges(context, [userId], ['blocks']);
}
