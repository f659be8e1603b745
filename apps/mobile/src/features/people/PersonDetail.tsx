import type { Person } from '@nearhand/core';
import type { ReactElement } from 'react';

import { useNowMs } from '../../context/ClockProvider';
import { usePlatform } from '../../context/serviceContexts';
import { useCurrentFix } from '../../hooks/location/useCurrentFix';
import { useResource } from '../../hooks/useResource';
import { formatAddress, formatDistance, joinDetails } from '../../lib/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CompassTile } from '../finder/CompassTile';
import { GeofenceCard } from '../geofences/GeofenceCard';
import { ActionTile } from '../targets/ActionTile';
import { DirectionsTile } from '../targets/DirectionsTile';
import { getLocationStatistics, UNKNOWN_VALUE } from '../targets/locationSummary';
import { SOURCE_LABELS } from '../targets/target';
import { TargetDetail } from '../targets/TargetDetail';
import { PersonSharingCard } from './PersonSharingCard';
import { describeHiddenLocation, describeOutgoingShare } from './sharingStatus';

interface PersonDetailProps {
  person: Person;
  onClose: () => void;
}

export function PersonDetail({ person, onClose }: PersonDetailProps): ReactElement {
  const { displayName, location, userId } = person;
  const navigation = useAppNavigation();
  const { ranging } = usePlatform();
  const nowMs = useNowMs();
  const currentFix = useCurrentFix();
  const isSharingLocation = useResource('user').data?.isSharingLocation ?? true;

  const precision =
    location?.source === 'satellite'
      ? { label: 'Source', value: SOURCE_LABELS.satellite }
      : { label: 'Accuracy', value: location ? formatDistance(location.accuracyM) : UNKNOWN_VALUE };

  return (
    <TargetDetail
      title={displayName}
      subtitle={joinDetails(
        location ? formatAddress(location) : describeHiddenLocation(person),
        describeOutgoingShare(person, isSharingLocation),
      )}
      statistics={[...getLocationStatistics(location, currentFix, nowMs), precision]}
      tiles={
        <>
          <DirectionsTile location={location} />
          <CompassTile type="person" id={userId} location={location} />
          {ranging && (
            <ActionTile
              icon="compass"
              label="Find in person"
              hint="Up close"
              disabledReason={location ? null : 'No location'}
              onPress={() =>
                navigation.navigate('Finder', {
                  target: { type: 'person', userId },
                  name: displayName,
                  isRangingEnabled: true,
                })
              }
            />
          )}
        </>
      }
      onClose={onClose}
    >
      {person.incomingShare && <GeofenceCard subjectId={userId} />}
      <PersonSharingCard person={person} />
    </TargetDetail>
  );
}
