import type { Person } from '@nearhand/core';
import type { ReactElement } from 'react';

import { DestructiveRow } from '../../components/DestructiveRow';
import { SheetRow } from '../../components/SheetRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useIsStopPending, usePendingShares } from '../../hooks/people/useSharingState';
import { ShareBackSheet } from './ShareBackSheet';
import { STOP_PENDING_TEXT } from './sharingStatus';
import { useStopSharingConfirmation } from './useStopSharingConfirmation';

export function PersonSharingCard({ person }: { person: Person }): ReactElement {
  const isStopPending = useIsStopPending(person.userId);
  const isInvited = usePendingShares().outgoing.some(({ toEmail }) => toEmail === person.email);
  const confirmation = useStopSharingConfirmation(person);

  return (
    <RowGroup>
      {person.outgoingShare === null && (
        <SheetRow
          icon="location-outline"
          title="Share back"
          subtitle={isInvited ? 'Waiting for them to accept' : 'Let them see your location'}
          isDisabled={isInvited}
          renderSheet={(closeSheet) => <ShareBackSheet person={person} onClose={closeSheet} />}
        />
      )}
      <DestructiveRow
        icon="close-circle-outline"
        title="Stop sharing"
        subtitle={isStopPending ? STOP_PENDING_TEXT : undefined}
        isDisabled={isStopPending}
        confirmation={confirmation}
      />
    </RowGroup>
  );
}
