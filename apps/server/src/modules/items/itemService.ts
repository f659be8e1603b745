import {
  getBeaconId,
  MAX_BATCH_SIZE,
  type Item,
  type ItemAppearance,
  type ItemInput,
} from '@nearhand/core';

import { getTimestamp } from '../../clock';
import type { AppContext, TransactionContext } from '../../context';
import { createConflictError, createNotFoundError } from '../../http/httpError';
import { publishChanges } from '../../realtime/eventBus';
import { publishTargetChange, requireItem } from '../targets/targetService';
import { listVisibleItems } from './itemListRepository';
import { deleteItem, insertItem, listOwnedItems, updateItem } from './itemRepository';

// resetAccountKey replaces the keys of all items in one request.
const MAX_ITEMS_PER_OWNER = MAX_BATCH_SIZE;

export function listItems({ db }: AppContext, userId: string): Promise<Item[]> {
  return listVisibleItems(db, userId);
}

async function getItem({ db }: AppContext, userId: string, itemId: string): Promise<Item> {
  const [item] = await listVisibleItems(db, userId, itemId);
  if (item === undefined) {
    throw createNotFoundError('item');
  }
  return item;
}

export async function createItem(
  context: TransactionContext,
  ownerId: string,
  input: ItemInput,
): Promise<Item> {
  const { db, clock } = context;
  const ownedItems = await listOwnedItems(db, ownerId);
  if (ownedItems.length >= MAX_ITEMS_PER_OWNER) {
    throw createConflictError('item_limit', `You can add up to ${MAX_ITEMS_PER_OWNER} items.`);
  }

  const beaconId = getBeaconId(input.serial);
  const item = await insertItem(db, {
    ...input,
    ownerId,
    beaconId,
    createdAt: getTimestamp(clock),
  });
  if (item === undefined) {
    const ownedItem = ownedItems.find((candidate) => candidate.beaconId === beaconId);
    const message = ownedItem
      ? `You've already added this one as ${ownedItem.name}.`
      : 'That serial number is already in use. Its owner needs to remove it first.';
    throw createConflictError('serial_in_use', message);
  }

  publishChanges(context, [ownerId], ['items']);
  return getItem(context, ownerId, item.id);
}

export async function changeItemAppearance(
  context: TransactionContext,
  userId: string,
  itemId: string,
  changes: Partial<ItemAppearance>,
): Promise<Item> {
  const item = await requireItem(context, userId, itemId, 'rename');
  await updateItem(context.db, itemId, { name: item.name, emoji: item.emoji, ...changes });

  await publishTargetChange(context, item);
  return getItem(context, userId, itemId);
}

export async function removeItem(
  context: TransactionContext,
  userId: string,
  itemId: string,
): Promise<void> {
  const item = await requireItem(context, userId, itemId, 'remove');
  await publishTargetChange(context, item);
  publishChanges(context, [userId], ['itemShares']);
  await deleteItem(context.db, itemId);
}
