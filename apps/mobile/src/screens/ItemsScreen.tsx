import type { ReactElement } from 'react';

import { ItemDetail } from '../features/items/ItemDetail';
import { ItemList } from '../features/items/ItemList';
import { useItemDecryption } from '../hooks/items/useItemLocations';
import { useResource } from '../hooks/useResource';
import { useTabSelection } from '../navigation/useTabSelection';

export function ItemsScreen(): ReactElement {
  const { selectedId, selectTarget, clearSelection } = useTabSelection();
  const item = useResource('items').data?.find(({ id }) => id === selectedId);
  useItemDecryption();

  return item ? (
    <ItemDetail key={item.id} item={item} onClose={clearSelection} />
  ) : (
    <ItemList onSelect={selectTarget} />
  );
}
