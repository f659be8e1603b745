import type { Person } from '@nearhand/core';
import type { ReactElement } from 'react';

import { RevocableRow } from '../../components/RevocableRow';
import { Avatar } from '../../components/ui/Avatar';
import { Row } from '../../components/ui/Row';
import { useIsStopPending } from '../../hooks/people/useSharingState';
import { useResource } from '../../hooks/useResource';
import { joinDetails } from '../../lib/format';
import { describeOutgoingShare, STOP_PENDING_TEXT } from '../people/sharingStatus';
import { useStopSharingConfirmation } from '../people/useStopSharingConfirmation';

/** A person with whom the user shares their location. */
export function ViewerRow({ person }: { person: Person }): ReactElement {
  const isSharingLocation = useResource('user').data?.isSharingLocation ?? true;
  const isStopPending = useIsStopPending(person.userId);
  const confirmation = useStopSharingConfirmation(person);
  const rowProps = {
    leading: <Avatar displayName={person.displayName} />,
    title: person.displayName,
  };

  if (isStopPending) {
    return <Row {...rowProps} isTitleTruncated subtitle={STOP_PENDING_TEXT} />;
  }
  return (
    <RevocableRow
      {...rowProps}
      subtitle={joinDetails(
        person.isFamilyMember && 'Family',
        describeOutgoingShare(person, isSharingLocation),
      )}
      actionLabel="Stop"
      confirmation={confirmation}
    />
  );
}
