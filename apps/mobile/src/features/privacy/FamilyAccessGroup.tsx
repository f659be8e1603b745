import type { FamilyGroup } from '@nearhand/core';
import type { ReactElement } from 'react';

import { RowGroup } from '../../components/ui/RowGroup';
import { useAccount } from '../../context/serviceContexts';
import { FamilyMemberRow } from '../family/FamilyMemberRow';
import { LeaveFamilyRow } from '../family/LeaveFamilyRow';
import { FAMILY_ACCESS_TEXT } from '../people/sharingStatus';

export function FamilyAccessGroup({ family }: { family: FamilyGroup }): ReactElement {
  const { userId } = useAccount();
  const otherMembers = family.members.filter((member) => member.userId !== userId);

  return (
    <RowGroup title="Family" footnote={FAMILY_ACCESS_TEXT}>
      {otherMembers.map((member) => (
        <FamilyMemberRow key={member.userId} member={member} organiserId={family.organiserId} />
      ))}
      <LeaveFamilyRow family={family} />
    </RowGroup>
  );
}
