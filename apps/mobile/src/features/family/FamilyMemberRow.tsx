import type { FamilyMember } from '@nearhand/core';
import type { ReactElement } from 'react';

import { RevocableRow } from '../../components/RevocableRow';
import { Avatar } from '../../components/ui/Avatar';
import { Row } from '../../components/ui/Row';
import { useAccount } from '../../context/serviceContexts';
import { useDeleteFamilyMember } from '../../hooks/people/useFamilyMutations';
import { joinDetails } from '../../lib/format';

interface FamilyMemberRowProps {
  member: FamilyMember;
  organiserId: string;
}

export function FamilyMemberRow({
  member: { userId, displayName, email },
  organiserId,
}: FamilyMemberRowProps): ReactElement {
  const viewerId = useAccount().userId;
  const deleteMember = useDeleteFamilyMember();
  const rowProps = {
    leading: <Avatar displayName={displayName} />,
    title: displayName,
    subtitle:
      joinDetails(userId === viewerId && 'You', userId === organiserId && 'Organiser') || email,
  };

  if (viewerId !== organiserId || userId === viewerId) {
    return <Row {...rowProps} isTitleTruncated />;
  }
  return (
    <RevocableRow
      {...rowProps}
      actionLabel="Remove"
      confirmation={{
        title: `Remove ${displayName}?`,
        description: 'They stop sharing locations and devices with everyone in the family.',
        confirmLabel: 'Remove',
        mutation: deleteMember,
        variables: { params: { userId } },
      }}
    />
  );
}
