import { routes, type Item, type ItemInput } from '@nearhand/core';

import type { AccountServices } from '../accountServices';
import { generateItemKeyFields } from '../keys/accountKeyActions';

export type ItemDraft = Omit<ItemInput, 'publicKey' | 'keyEnvelope'>;

export async function createItem(account: AccountServices, draft: ItemDraft): Promise<Item> {
  const { api, cache, keyStore } = account;

  // An envelope sealed to a replaced account key could not be opened on any other device.
  await cache.queryClient.query(cache.getQueryOptions('accountKey'));
  await account.syncKeys();

  const keyFields = await generateItemKeyFields(keyStore.requireSecret().accountKey.publicKey);
  return api.request(routes.createItem, { body: { ...draft, ...keyFields } });
}
