import {
  MAX_ITEM_SHARES,
  type ItemShare,
  type OutgoingItemShare,
  type RouteRequest,
  type routes,
} from '@nearhand/core';

import { getTimestamp } from '../../clock';
import type { AppContext, TransactionContext } from '../../context';
import { createConflictError, createNotFoundError } from '../../http/httpError';
import { publishChanges } from '../../realtime/eventBus';
import { deleteFoundAlerts } from '../foundAlerts/foundAlertRepository';
import { prepareInvitation } from '../invitations/invitationService';
import { publishTargetChange, requireItem } from '../targets/targetService';
import { lockUser } from '../users/userRepository';
import * as shareRepository from './itemShareRepository';

type EnvelopeRequest = RouteRequest<typeof routes.setShareEnvelope>;
type ShareParams = EnvelopeRequest['params'];

export async function listSharesOfItem(
  context: AppContext,
  userId: string,
  itemId: string,
): Promise<ItemShare[]> {
  await requireItem(context, userId, itemId, 'share');
  return shareRepository.listItemShares(context.db, itemId);
}

export function listOutgoingItemShares(
  { db }: AppContext,
  userId: string,
): Promise<OutgoingItemShare[]> {
  return shareRepository.listSharesByOwner(db, userId);
}

export async function createItemShare(
  context: TransactionContext,
  userId: string,
  itemId: string,
  email: string,
): Promise<ItemShare> {
  const { db, clock } = context;
  // The lock on the item keeps concurrent requests within MAX_ITEM_SHARES.
  const item = await requireItem(context, userId, itemId, 'share');
  const shares = await shareRepository.listItemShares(db, itemId);
  const existingShare = shares.find((share) => share.email === email);
  if (existingShare === undefined && shares.length >= MAX_ITEM_SHARES) {
    const message = `Items can be shared with up to ${MAX_ITEM_SHARES} people.`;
    throw createConflictError('share_limit', message);
  }

  const { sender, recipientId } = await prepareInvitation(context, userId, email);
  const createdAt = getTimestamp(clock);
  const share = await shareRepository.upsertItemShare(db, {
    itemId,
    email,
    recipientId,
    createdAt,
  });

  if (recipientId !== null && recipientId !== existingShare?.recipientId) {
    const body = `${sender.displayName} shared ${item.name} with you, and can see where it is.`;
    await context.pushSender.send(recipientId, 'New shared item', body, {
      type: 'item',
      id: itemId,
    });
  }
  await publishTargetChange(context, item);
  publishChanges(context, [userId], ['itemShares']);
  return share;
}

export async function removeItemShare(
  context: TransactionContext,
  userId: string,
  { id: itemId, shareId }: ShareParams,
): Promise<void> {
  const share = await shareRepository.findItemShare(context.db, itemId, shareId);
  const isLeaving = share?.recipientId === userId;
  const item = await requireItem(context, userId, itemId, isLeaving ? 'view' : 'share');
  if (share === undefined) {
    throw createNotFoundError('share');
  }

  await publishTargetChange(context, item);
  publishChanges(context, [item.ownerId], ['itemShares']);
  await shareRepository.deleteItemShare(context.db, shareId);
  if (share.recipientId !== null) {
    await deleteFoundAlerts(context.db, itemId, [share.recipientId]);
  }
}

/** Removes the shares of the user's items: all of them, or those with `email`. */
export async function removeOutgoingItemShares(
  context: TransactionContext,
  userId: string,
  email?: string,
): Promise<void> {
  for (const share of await listOutgoingItemShares(context, userId)) {
    if (email === undefined || share.email === email) {
      await removeItemShare(context, userId, { id: share.itemId, shareId: share.id });
    }
  }
}

export async function setShareEnvelope(
  context: TransactionContext,
  userId: string,
  { id: itemId, shareId }: ShareParams,
  { keyEnvelope, itemPublicKey, recipientPublicKey }: EnvelopeRequest['body'],
): Promise<void> {
  const item = await requireItem(context, userId, itemId, 'share');
  const share = await shareRepository.findItemShare(context.db, itemId, shareId);
  if (share === undefined) {
    throw createNotFoundError('share');
  }

  const recipient =
    share.recipientId === null ? null : await lockUser(context.db, share.recipientId);
  if (item.publicKey !== itemPublicKey || recipient?.accountPublicKey !== recipientPublicKey) {
    throw createConflictError('key_changed', "This item's keys have changed. Try again.");
  }

  await shareRepository.updateShareEnvelope(context.db, shareId, keyEnvelope);
  publishChanges(context, [recipient.id], ['items']);
  publishChanges(context, [userId], ['itemShares']);
}
