import type { LocationShare, RouteRequest, routes } from '@nearhand/core';

import { getTimestamp } from '../../clock';
import type { AppContext, TransactionContext } from '../../context';
import {
  createForbiddenError,
  createInvalidFieldError,
  createNotFoundError,
} from '../../http/httpError';
import { publishChanges } from '../../realtime/eventBus';
import { prepareInvitation } from '../invitations/invitationService';
import { getUser } from '../users/userRepository';
import * as shareRepository from './locationShareRepository';
import type { LocationShareRow, ShareParties } from './locationShareRepository';

type ShareRequest = RouteRequest<typeof routes.createLocationShare>['body'];

/** A share also governs geofences and the locations of family devices. */
export function publishShareChange(
  context: AppContext,
  actorId: string | null,
  shares: ShareParties[],
): void {
  const userIds = [actorId, ...shares.flatMap((share) => [share.senderId, share.recipientId])];
  publishChanges(context, userIds, ['people', 'locationShares', 'geofences', 'devices']);
}

export function listLocationShares(
  { db, clock }: AppContext,
  userId: string,
): Promise<LocationShareRow[]> {
  return shareRepository.listUnexpiredShares(db, userId, getTimestamp(clock));
}

async function requireShare(
  context: AppContext,
  userId: string,
  shareId: string,
): Promise<LocationShareRow> {
  const shares = await listLocationShares(context, userId);
  const share = shares.find(({ id }) => id === shareId);
  if (share === undefined) {
    throw createNotFoundError('invitation');
  }
  return share;
}

/** A repeat for the same address changes only `until`. */
export async function createLocationShare(
  context: TransactionContext,
  senderId: string,
  { email, until: requestedUntil }: ShareRequest,
): Promise<LocationShare> {
  const { db, clock } = context;
  const now = getTimestamp(clock);
  const until = requestedUntil ? new Date(requestedUntil).toISOString() : null;
  if (until !== null && until <= now) {
    throw createInvalidFieldError('until', 'Must be in the future.');
  }

  const { sender, recipientId } = await prepareInvitation(context, senderId, email);
  publishShareChange(context, null, await shareRepository.deleteExpiredShares(db, now, senderId));
  const earlierShares = await listLocationShares(context, senderId);
  const id = await shareRepository.upsertPendingShare(db, { senderId, email, recipientId, until });

  const earlierShare = earlierShares.find((share) => share.id === id);
  if (recipientId !== null && recipientId !== earlierShare?.recipientId) {
    const body = `${sender.displayName} wants to share their location with you.`;
    await context.pushSender.send(recipientId, 'New invitation', body, { type: 'people' });
  }
  publishShareChange(context, senderId, [{ senderId, recipientId }]);
  return requireShare(context, senderId, id);
}

export async function acceptLocationShare(
  context: TransactionContext,
  userId: string,
  shareId: string,
): Promise<LocationShare> {
  const share = await requireShare(context, userId, shareId);
  if (share.recipientId !== userId) {
    throw createForbiddenError('Only the person you invited can accept.');
  }

  if (await shareRepository.activateShare(context.db, shareId, userId)) {
    const { displayName } = await getUser(context.db, userId);
    const body = `${displayName} can now see your location.`;
    publishShareChange(context, userId, [share]);
    await context.pushSender.send(share.senderId, 'Invitation accepted', body, {
      type: 'person',
      id: userId,
    });
  }
  return requireShare(context, userId, shareId);
}

/** Also ends a share that was accepted just before its sender cancelled it. */
export async function removeLocationShare(
  context: AppContext,
  userId: string,
  shareId: string,
): Promise<void> {
  const share = await requireShare(context, userId, shareId);
  await shareRepository.deleteShare(context.db, shareId);
  publishShareChange(context, userId, [share]);
}

/** Ends the shares in both directions, with their geofences, and returns their count. */
export async function stopSharesBetween(
  context: AppContext,
  userId: string,
  otherEmails: string[],
): Promise<number> {
  const shares = await shareRepository.deleteSharesBetween(context.db, userId, otherEmails);
  publishShareChange(context, userId, shares);
  return shares.length;
}
