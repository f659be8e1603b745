import type { ReactElement } from 'react';

import { DestructiveRow } from '../components/DestructiveRow';
import { QueryFallback } from '../components/QueryFallback';
import { ScreenLinkRow } from '../components/ScreenLinkRow';
import { StackScreen } from '../components/StackScreen';
import { RowGroup } from '../components/ui/RowGroup';
import { SharingCard } from '../features/people/SharingCard';
import { FAMILY_ACCESS_TEXT } from '../features/people/sharingStatus';
import { AccessList } from '../features/privacy/AccessList';
import { useEnqueueRequest } from '../hooks/useOutbox';
import { useResource } from '../hooks/useResource';

const STOP_ALL_EFFECT =
  "Nobody will see where you, your devices or your items are, and you won't see where they are. To share again, you'll have to invite them.";

export function PrivacyScreen(): ReactElement {
  const people = useResource('people');
  const geofences = useResource('geofences');
  const itemShares = useResource('itemShares');
  const items = useResource('items');
  const devices = useResource('devices');
  const family = useResource('family');
  const enqueueRequest = useEnqueueRequest();

  return (
    <StackScreen title="Who can see me">
      <SharingCard />
      {people.data &&
      family.data &&
      geofences.data &&
      itemShares.data &&
      items.data &&
      devices.data ? (
        <AccessList
          people={people.data}
          family={family.data.family}
          geofences={geofences.data}
          itemShares={itemShares.data}
          items={items.data}
          devices={devices.data}
        />
      ) : (
        <QueryFallback queries={[people, family, geofences, itemShares, items, devices]} />
      )}
      <RowGroup>
        <ScreenLinkRow icon="ban-outline" title="Blocked addresses" screen="BlockedAddresses" />
        <DestructiveRow
          icon="hand-left-outline"
          title="Stop all sharing"
          confirmation={{
            title: 'Stop all sharing?',
            description: family.data?.family
              ? `${STOP_ALL_EFFECT} ${FAMILY_ACCESS_TEXT}`
              : STOP_ALL_EFFECT,
            confirmLabel: 'Stop all sharing',
            mutation: enqueueRequest,
            variables: { type: 'stopAllSharing' },
          }}
        />
      </RowGroup>
    </StackScreen>
  );
}
