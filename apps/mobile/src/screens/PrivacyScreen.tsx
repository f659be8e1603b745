import type { ReactElement } from 'react';

import { DestructiveRow } from '../components/DestructiveRow';
import { QueryFallback } from '../components/QueryFallback';
import { StackScreen } from '../components/StackScreen';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { LeaveFamilyRow } from '../features/family/LeaveFamilyRow';
import { SharingCard } from '../features/people/SharingCard';
import { AccessList } from '../features/privacy/AccessList';
import { useEnqueueRequest } from '../hooks/useOutbox';
import { useResource } from '../hooks/useResource';
import type { ScreenProps } from '../navigation/routeParams';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const people = useResource('people');
  const geofences = useResource('geofences');
  const itemShares = useResource('itemShares');
  const items = useResource('items');
  const devices = useResource('devices');
  const family = useResource('family').data?.family;
  const enqueueRequest = useEnqueueRequest();

  return (
    <StackScreen title="Who can see me">
      <SharingCard />
      {people.data && geofences.data && itemShares.data && items.data && devices.data ? (
        <AccessList
          people={people.data}
          geofences={geofences.data}
          itemShares={itemShares.data}
          items={items.data}
          devices={devices.data}
        />
      ) : (
        <QueryFallback queries={[people, geofences, itemShares, items, devices]} />
      )}
      <RowGroup>
        <Row
          icon="ban-outline"
          title="Blocked addresses"
          onPress={() => navigation.navigate('BlockedAddresses')}
        />
        {family && <LeaveFamilyRow family={family} />}
        <DestructiveRow
          icon="hand-left-outline"
          title="Stop all sharing"
          confirmation={{
            title: 'Stop all sharing?',
            description:
              "Nobody, family included, will see you, your devices' locations or your items, and you won't see where they are. To share again, you'll have to invite them.",
            confirmLabel: 'Stop all sharing',
            mutation: enqueueRequest,
            variables: { type: 'stopAllSharing' },
          }}
        />
      </RowGroup>
    </StackScreen>
  );
}
