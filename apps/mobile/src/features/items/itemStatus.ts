import type { Item } from '@nearhand/core';

import { formatCount } from '../../lib/format';
import type { AccountKeyStatus } from '../../services/keys/accountKeyState';
import type { ListSection } from '../targets/listEntries';

/** Says why an item has no location to show. */
export function describeMissingLocation(item: Item, keyStatus: AccountKeyStatus): string {
  if (keyStatus === 'locked') {
    return 'Locked on this device';
  }
  return item.keyEnvelope === null ? `Waiting for ${item.ownerName}'s phone` : 'No location yet';
}

export function describeSharing({ shareId, ownerName, shareCount }: Item): string | null {
  if (shareId !== null) {
    return `Shared by ${ownerName}`;
  }
  return shareCount > 0 ? `Shared with ${formatCount(shareCount, 'person', 'people')}` : null;
}

export function groupItems(items: Item[], userId: string): ListSection<Item>[] {
  const sections = [
    { key: 'owned', values: items.filter(({ ownerId }) => ownerId === userId) },
    {
      key: 'shared',
      title: 'Shared with you',
      values: items.filter(({ ownerId }) => ownerId !== userId),
    },
  ];
  return sections.filter(({ values }) => values.length > 0);
}
