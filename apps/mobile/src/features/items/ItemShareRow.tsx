import type { OutgoingItemShare } from '@nearhand/core';
import type { ReactElement } from 'react';

import { RevocableRow } from '../../components/RevocableRow';
import { Avatar } from '../../components/ui/Avatar';
import { useDeleteItemShare } from '../../hooks/items/useItemMutations';

interface ItemShareRowProps {
  share: OutgoingItemShare;
  itemName: string;
}

export function ItemShareRow({ share, itemName }: ItemShareRowProps): ReactElement {
  const deleteItemShare = useDeleteItemShare();

  return (
    <RevocableRow
      leading={<Avatar displayName={share.email} />}
      title={share.email}
      subtitle={share.hasKeyEnvelope ? `Can find ${itemName}` : `Invited to find ${itemName}`}
      actionLabel="Remove"
      confirmation={{
        title: `Stop sharing ${itemName}?`,
        description: `${share.email} will no longer see where it is.`,
        confirmLabel: 'Stop sharing',
        mutation: deleteItemShare,
        variables: { params: { id: share.itemId, shareId: share.id } },
      }}
    />
  );
}
