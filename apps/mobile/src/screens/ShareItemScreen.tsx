import { MAX_ITEM_SHARES } from '@nearhand/core';
import type { ReactElement } from 'react';

import { QueryFallback } from '../components/QueryFallback';
import { StackScreen } from '../components/StackScreen';
import { CenteredMessage } from '../components/ui/CenteredMessage';
import { RowGroup } from '../components/ui/RowGroup';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { ItemShareRow } from '../features/items/ItemShareRow';
import { ShareItemForm } from '../features/items/ShareItemForm';
import { useResource } from '../hooks/useResource';
import type { ScreenProps } from '../navigation/routeParams';

export function ShareItemScreen({ route }: ScreenProps<'ShareItem'>): ReactElement {
  const item = useResource('items').data?.find(({ id }) => id === route.params.itemId);
  const sharesQuery = useResource('itemShares');
  if (!item) {
    return <UnavailableScreen title="Share" />;
  }

  const shares = sharesQuery.data?.filter(({ itemId }) => itemId === item.id);
  return (
    <StackScreen
      title={`Share ${item.name}`}
      description={`Up to ${MAX_ITEM_SHARES} people can see where it is, ring it and find it nearby. They sign in to Nearhand with the address you enter.`}
    >
      {shares ? <ShareItemForm itemId={item.id} /> : <QueryFallback queries={[sharesQuery]} />}
      {shares?.length === 0 && (
        <CenteredMessage
          icon="people"
          emojis={[item.emoji]}
          title="Only you can see it"
          description="Add someone who uses it too."
        />
      )}
      {shares && shares.length > 0 && (
        <RowGroup title={`${shares.length} of ${MAX_ITEM_SHARES} people`}>
          {shares.map((share) => (
            <ItemShareRow key={share.id} share={share} itemName={item.name} />
          ))}
        </RowGroup>
      )}
    </StackScreen>
  );
}
