import type { RouteRequest, routes } from '@nearhand/core';

import type { AppContext, TransactionContext } from '../../context';
import { createConflictError } from '../../http/httpError';
import { publishChanges } from '../../realtime/eventBus';
import type { Session } from '../auth/sessionRepository';
import { listSignedInDevices } from '../devices/deviceRepository';
import { deleteAllItemReports } from '../itemReports/itemReportRepository';
import { listVisibleItems } from '../items/itemListRepository';
import { listOwnedItems, updateItem } from '../items/itemRepository';
import { clearItemEnvelopes, clearRecipientEnvelopes } from '../itemShares/itemShareRepository';
import { publishTargetChange } from '../targets/targetService';
import { getUser, updateUser } from '../users/userRepository';
import { deleteKeyRequests } from './keyRequestRepository';

type ResetRequest = RouteRequest<typeof routes.resetAccountKey>['body'];

export async function getAccountKey({ db }: AppContext, userId: string): Promise<string | null> {
  const user = await getUser(db, userId);
  return user.accountPublicKey;
}

async function storeAccountKey(
  context: TransactionContext,
  userId: string,
  accountPublicKey: string,
): Promise<void> {
  await updateUser(context.db, userId, { accountPublicKey });
  const ownerIds = await clearRecipientEnvelopes(context.db, userId);

  publishChanges(context, ownerIds, ['itemShares']);
  publishChanges(context, [userId], ['accountKey', 'keyRequests', 'items', 'itemShares']);
}

export async function createAccountKey(
  context: TransactionContext,
  userId: string,
  publicKey: string,
): Promise<void> {
  const { accountPublicKey } = await getUser(context.db, userId);
  if (accountPublicKey === null) {
    await storeAccountKey(context, userId, publicKey);
  } else if (accountPublicKey !== publicKey) {
    throw createConflictError('account_key_exists', 'Another device has already set up your keys.');
  }
}

/** The app resets a key without asking when no item uses it and no other device can hold it. */
async function isResetNoticeable({ db }: TransactionContext, session: Session): Promise<boolean> {
  const items = await listVisibleItems(db, session.userId);
  const devices = await listSignedInDevices(db, session.userId);
  const keyHolders = devices.filter(({ kind }) => kind === 'phone' || kind === 'tablet');

  return items.length > 0 || keyHolders.some(({ id }) => id !== session.deviceId);
}

/** Deletes the reports of the user's items, which no new key can decrypt. */
export async function resetAccountKey(
  context: TransactionContext,
  session: Session,
  request: ResetRequest,
): Promise<void> {
  const { db } = context;
  const { userId } = session;
  const { accountPublicKey } = await getUser(db, userId);
  if (accountPublicKey === request.publicKey) {
    return;
  }

  for (const item of await listOwnedItems(db, userId)) {
    const itemKey = request.items.find(({ id }) => id === item.id);
    if (itemKey === undefined) {
      throw createConflictError('items_changed', 'Your items have just changed. Try again.');
    }

    await updateItem(db, item.id, {
      publicKey: itemKey.publicKey,
      keyEnvelope: itemKey.keyEnvelope,
    });
    await clearItemEnvelopes(db, item.id);
    await deleteAllItemReports(db, item.id);
    await publishTargetChange(context, { ...item, type: 'item' });
  }

  await deleteKeyRequests(db, { userId });
  await storeAccountKey(context, userId, request.publicKey);
  if (await isResetNoticeable(context, session)) {
    const body = 'One of your devices chose Start over. Unlock the others again to see your items.';
    await context.pushSender.send(userId, 'Your items have new keys', body, { type: 'privacy' });
  }
}
