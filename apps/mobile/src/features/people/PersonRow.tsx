import type { Person } from '@nearhand/core';
import { memo, type ReactElement } from 'react';

import { Avatar } from '../../components/ui/Avatar';
import { Row } from '../../components/ui/Row';
import { useIsStopPending } from '../../hooks/people/useSharingState';
import { DistanceLabel } from '../targets/DistanceLabel';
import { LocationLine } from '../targets/LocationLine';
import { SOURCE_LABELS } from '../targets/target';
import { describeHiddenLocation, STOP_PENDING_TEXT } from './sharingStatus';

interface PersonRowProps {
  person: Person;
  onSelect: (userId: string) => void;
}

export const PersonRow = memo(function PersonRow({
  person,
  onSelect,
}: PersonRowProps): ReactElement {
  const { displayName, location, userId } = person;
  const isStopPending = useIsStopPending(userId);
  const sourceLabel = location?.source === 'satellite' ? SOURCE_LABELS.satellite : undefined;
  const subtitle = location ? (
    <LocationLine location={location} sourceLabel={sourceLabel} />
  ) : (
    describeHiddenLocation(person)
  );

  return (
    <Row
      isTitleTruncated
      leading={<Avatar displayName={displayName} />}
      title={displayName}
      subtitle={isStopPending ? STOP_PENDING_TEXT : subtitle}
      titleAccessory={<DistanceLabel location={location} />}
      onPress={() => onSelect(userId)}
    />
  );
});
