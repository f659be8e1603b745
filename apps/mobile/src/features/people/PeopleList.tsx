import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useResource } from '../../hooks/useResource';
import { useStateUntilBlur } from '../../hooks/useStateUntilBlur';
import { EMPTY_TAB_TITLES } from '../home/tabs';
import { SatelliteOffer } from '../satellite/SatelliteOffer';
import { TargetList } from '../targets/TargetList';
import { AddPersonSheet } from './AddPersonSheet';
import { InvitationBanners } from './InvitationBanners';
import { PersonRow } from './PersonRow';
import { SharingCard } from './SharingCard';

export function PeopleList({ onSelect }: { onSelect: (userId: string) => void }): ReactElement {
  const query = useResource('people');
  const [isAddingPerson, setIsAddingPerson] = useStateUntilBlur(false);

  return (
    <>
      <TargetList
        title="People"
        headerAction={{ label: 'Add person', icon: 'add', onPress: () => setIsAddingPerson(true) }}
        header={
          <>
            <SatelliteOffer />
            <View className="pb-3">
              <SharingCard />
            </View>
            <InvitationBanners />
          </>
        }
        query={query}
        sections={[{ key: 'people', values: query.data ?? [] }]}
        getKey={({ userId }) => userId}
        renderRow={(person) => <PersonRow person={person} onSelect={onSelect} />}
        emptyMessage={{
          icon: 'people',
          emojis: ['👋', '🏠', '📍'],
          title: EMPTY_TAB_TITLES.person,
          description: 'See friends and family on the map, and know when they get home.',
        }}
      />
      {isAddingPerson && <AddPersonSheet onClose={() => setIsAddingPerson(false)} />}
    </>
  );
}
