import type { ReactElement } from 'react';

import { useAccount } from '../../context/serviceContexts';
import { useResource } from '../../hooks/useResource';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EMPTY_TAB_TITLES } from '../home/tabs';
import { TargetList } from '../targets/TargetList';
import { ItemBanners } from './ItemBanners';
import { ItemRow } from './ItemRow';
import { groupItems } from './itemStatus';

export function ItemList({ onSelect }: { onSelect: (itemId: string) => void }): ReactElement {
  const navigation = useAppNavigation();
  const { userId } = useAccount();
  const query = useResource('items');
  const addAction = { label: 'Add item', onPress: (): void => navigation.navigate('AddItem') };

  return (
    <TargetList
      title="Items"
      headerAction={query.data?.length ? { ...addAction, icon: 'add' } : undefined}
      header={<ItemBanners />}
      query={query}
      sections={groupItems(query.data ?? [], userId)}
      getKey={({ id }) => id}
      renderRow={(item) => <ItemRow item={item} onSelect={onSelect} />}
      emptyMessage={{
        icon: 'pricetag',
        emojis: ['🔑', '🎒', '🧳'],
        title: EMPTY_TAB_TITLES.item,
        description: 'Put a tag on your keys or bag and see it here on the map.',
        action: addAction,
      }}
    />
  );
}
