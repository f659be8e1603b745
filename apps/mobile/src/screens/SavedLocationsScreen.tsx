import type { ReactElement } from 'react';

import { QueryFallback } from '../components/QueryFallback';
import { StackScreen } from '../components/StackScreen';
import { Button } from '../components/ui/Button';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { useResource } from '../hooks/useResource';
import { formatDistance } from '../lib/format';
import { HOME_LOCATION_ID } from '../lib/savedLocations';
import type { ScreenProps } from '../navigation/routeParams';

export function SavedLocationsScreen({ navigation }: ScreenProps<'SavedLocations'>): ReactElement {
  const userQuery = useResource('user');
  const locationsQuery = useResource('savedLocations');
  const homePlace = userQuery.data?.homePlace;

  function openEditor(savedLocationId?: string): void {
    navigation.navigate('EditSavedLocation', { savedLocationId });
  }

  return (
    <StackScreen
      title="Home and places"
      description="Places put a name to where you are, such as “At Home”. People who can see you see that name too."
      footer={
        locationsQuery.data && <Button icon="add" label="Add place" onPress={() => openEditor()} />
      }
    >
      {userQuery.data && locationsQuery.data ? (
        <RowGroup>
          <Row
            icon="home-outline"
            title="Home"
            subtitle={homePlace ? `Within ${formatDistance(homePlace.radiusM)}` : 'Not set'}
            onPress={() => openEditor(HOME_LOCATION_ID)}
          />
          {locationsQuery.data.map(({ id, name, radiusM }) => (
            <Row
              key={id}
              isTitleTruncated
              icon="location-outline"
              title={name}
              subtitle={`Within ${formatDistance(radiusM)}`}
              onPress={() => openEditor(id)}
            />
          ))}
        </RowGroup>
      ) : (
        <QueryFallback queries={[userQuery, locationsQuery]} />
      )}
    </StackScreen>
  );
}
