import type { FamilyGroup } from '@nearhand/core';
import type { ReactElement } from 'react';

import { DestructiveRow } from '../../components/DestructiveRow';
import { useAccount } from '../../context/serviceContexts';
import { useDeleteFamilyMember } from '../../hooks/people/useFamilyMutations';

export function LeaveFamilyRow({ family }: { family: FamilyGroup }): ReactElement {
  const { userId } = useAccount();
  const deleteMember = useDeleteFamilyMember();
  const isOrganiser = family.organiserId === userId;
  const label = isOrganiser ? 'End family' : 'Leave family';
  const description = isOrganiser
    ? "You're the organiser, so the family ends for everyone. Its members stop seeing each other and each other's devices."
    : "You and the others stop seeing each other and each other's devices.";

  return (
    <DestructiveRow
      icon="exit-outline"
      title={label}
      confirmation={{
        title: `${label}?`,
        description,
        confirmLabel: label,
        mutation: deleteMember,
        variables: { params: { userId } },
      }}
    />
  );
}
