import { HOUR_MS } from '@nearhand/core';

import { getTimestamp } from '../../clock';
import type { TransactionContext } from '../../context';
import { createConflictError, createRateLimitError } from '../../http/httpError';
import { getRetryDelayMs } from '../../http/slidingWindow';
import { lockEmail } from '../auth/signInCodeRepository';
import { getUser, type UserRow } from '../users/userRepository';
import { findRecipientId, insertSentInvitation, listInvitationTimes } from './invitationRepository';

export const INVITATION_WINDOW_MS = HOUR_MS;

/**
 * The first step of a location share, an item share or a family invitation. `recipientId` is null
 * for an address that has no account or has blocked the sender, so the sender cannot tell which.
 */
export async function prepareInvitation(
  { db, clock, config }: TransactionContext,
  senderId: string,
  email: string,
): Promise<{ sender: UserRow; recipientId: string | null }> {
  // A concurrent sign-up or block by the recipient either sees this invitation or is seen by it.
  await lockEmail(db, email);
  const sender = await getUser(db, senderId);
  if (sender.email === email) {
    throw createConflictError('own_address', "That's your own e-mail address.");
  }

  const retryDelayMs = getRetryDelayMs(
    await listInvitationTimes(db, senderId),
    { maxCount: config.rateLimits.invitationsPerHour, windowMs: INVITATION_WINDOW_MS },
    clock.getNowMs(),
  );
  if (retryDelayMs > 0) {
    throw createRateLimitError("You've sent a lot of invitations.", retryDelayMs);
  }

  await insertSentInvitation(db, senderId, getTimestamp(clock));
  return { sender, recipientId: await findRecipientId(db, email, sender.email) };
}
