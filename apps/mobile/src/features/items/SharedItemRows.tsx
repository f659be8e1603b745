import type { Item } from '@nearhand/core';
import type { PropsWithChildren, ReactElement } from 'react';

import { DestructiveRow } from '../../components/DestructiveRow';
import { useDeleteItemShare } from '../../hooks/items/useItemMutations';

export function SharedItemRows({
  item,
  children,
}: PropsWithChildren<{ item: Item }>): ReactElement {
  const deleteItemShare = useDeleteItemShare();

  return (
    <>
      {children}
      {item.shareId !== null && (
        <DestructiveRow
          icon="exit-outline"
          title="Leave"
          confirmation={{
            title: `Leave ${item.name}?`,
            description: `You won't see it again unless ${item.ownerName} adds you back.`,
            confirmLabel: 'Leave',
            mutation: deleteItemShare,
            variables: { params: { id: item.id, shareId: item.shareId } },
          }}
        />
      )}
    </>
  );
}
