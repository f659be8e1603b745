import { MAX_ITEM_SHARES, type Item } from '@nearhand/core';
import type { PropsWithChildren, ReactElement } from 'react';

import { DestructiveRow } from '../../components/DestructiveRow';
import { SheetRow } from '../../components/SheetRow';
import { Row } from '../../components/ui/Row';
import { useDeleteItem } from '../../hooks/items/useItemMutations';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { LostModeRow } from '../lostMode/LostModeRow';
import { HistoryRow } from '../targets/HistoryRow';
import { RenameItemSheet } from './RenameItemSheet';

export function OwnedItemRows({ item, children }: PropsWithChildren<{ item: Item }>): ReactElement {
  const navigation = useAppNavigation();
  const deleteItem = useDeleteItem();

  return (
    <>
      <LostModeRow target={item} effect="Whoever scans its QR label sees your message." />
      <Row
        icon="people-outline"
        title="Share"
        subtitle={`${item.shareCount} of ${MAX_ITEM_SHARES} people`}
        onPress={() => navigation.navigate('ShareItem', { itemId: item.id })}
      />
      {children}
      <HistoryRow type="item" id={item.id} />
      <Row
        icon="qr-code-outline"
        title="QR label"
        subtitle="Print it and stick it on"
        onPress={() => navigation.navigate('ItemLabel', { itemId: item.id })}
      />
      <SheetRow
        icon="pencil"
        title="Rename"
        renderSheet={(closeSheet) => <RenameItemSheet item={item} onClose={closeSheet} />}
      />
      <DestructiveRow
        icon="remove-circle-outline"
        title="Remove"
        confirmation={{
          title: `Remove ${item.name}?`,
          description:
            'Its history is deleted, nobody can see it any more, and anyone can add its tag as their own.',
          confirmLabel: 'Remove',
          mutation: deleteItem,
          variables: { params: { id: item.id } },
        }}
      />
    </>
  );
}
