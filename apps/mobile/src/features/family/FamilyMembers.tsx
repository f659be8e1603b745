import { MAX_FAMILY_MEMBERS, type FamilyGroup } from '@nearhand/core';
import type { ReactElement } from 'react';

import { RevocableRow } from '../../components/RevocableRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useDeleteFamilyInvitation } from '../../hooks/people/useFamilyMutations';
import { FamilyMemberRow } from './FamilyMemberRow';

export function FamilyMembers({ family }: { family: FamilyGroup }): ReactElement {
  const cancellation = useDeleteFamilyInvitation();

  return (
    <RowGroup title={`${family.members.length} of ${MAX_FAMILY_MEMBERS} people`}>
      {family.members.map((member) => (
        <FamilyMemberRow key={member.userId} member={member} organiserId={family.organiserId} />
      ))}
      {family.invitations.map(({ id, email }) => (
        <RevocableRow
          key={id}
          icon="mail-outline"
          tone="neutral"
          title={email}
          subtitle="Invited"
          actionLabel="Cancel"
          confirmation={{
            title: 'Withdraw this invitation?',
            description: `${email} will no longer be able to join.`,
            confirmLabel: 'Withdraw invitation',
            mutation: cancellation,
            variables: { params: { id } },
          }}
        />
      ))}
    </RowGroup>
  );
}
