import { MAX_PAGE_SIZE, routes, type TargetLocation } from '@nearhand/core';

import { DisplayableError } from '../lib/errors';
import { decryptReport } from './items/reportDecryption';
import type { KeyContext } from './keys/accountKeyActions';

// Small, so that the first part of the trail appears while the rest is being decrypted.
const ITEM_PAGE_SIZE = 25;

export interface HistoryTarget {
  type: 'device' | 'item';
  id: string;
}

export interface HistoryPage {
  locations: TargetLocation[];
  nextCursor: string | null;
}

async function loadItemHistoryPage(
  { api, cache, keyStore }: KeyContext,
  id: string,
  cursor: string | undefined,
): Promise<HistoryPage> {
  const item = cache.getResource('items')?.find((candidate) => candidate.id === id);
  const itemKey = item && (await keyStore.getItemKey(item));
  if (!itemKey) {
    throw new DisplayableError('Unlock your items on this device to see their history.');
  }

  const page = await api.request(routes.listItemReports, {
    params: { id },
    query: { cursor, limit: ITEM_PAGE_SIZE },
  });
  const locations: TargetLocation[] = [];
  for (const report of page.reports) {
    const location = await decryptReport(report, itemKey);
    if (location) {
      locations.push(location);
    }
  }
  return { locations, nextCursor: page.nextCursor };
}

export function loadHistoryPage(
  context: KeyContext,
  { type, id }: HistoryTarget,
  cursor: string | undefined,
): Promise<HistoryPage> {
  return type === 'item'
    ? loadItemHistoryPage(context, id, cursor)
    : context.api.request(routes.listDeviceHistory, {
        params: { id },
        query: { cursor, limit: MAX_PAGE_SIZE },
      });
}
