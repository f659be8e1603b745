import { useState, type ReactElement } from 'react';

import { QueryFallback } from '../components/QueryFallback';
import { StackScreen } from '../components/StackScreen';
import { Button } from '../components/ui/Button';
import { CenteredMessage } from '../components/ui/CenteredMessage';
import { RowGroup } from '../components/ui/RowGroup';
import { useAccount } from '../context/serviceContexts';
import { FamilyInvitationCard } from '../features/family/FamilyInvitationCard';
import { FamilyMembers } from '../features/family/FamilyMembers';
import { InviteFamilySheet } from '../features/family/InviteFamilySheet';
import { LeaveFamilyRow } from '../features/family/LeaveFamilyRow';
import { useResource } from '../hooks/useResource';

export function FamilyScreen(): ReactElement {
  const { userId } = useAccount();
  const query = useResource('family');
  const [isInviting, setIsInviting] = useState(false);
  if (!query.data) {
    return (
      <StackScreen title="Family">
        <QueryFallback queries={[query]} />
      </StackScreen>
    );
  }

  const { family, invitations } = query.data;
  const canInvite = family ? family.organiserId === userId : invitations.length === 0;

  return (
    <StackScreen
      title="Family"
      description={
        family
          ? "Family members see each other and each other's devices, and can ring them or mark them as lost."
          : undefined
      }
      footer={
        canInvite && (
          <Button icon="add" label="Invite someone" onPress={() => setIsInviting(true)} />
        )
      }
    >
      {invitations.map((invitation) => (
        <FamilyInvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {family && <FamilyMembers family={family} />}
      {family && (
        <RowGroup>
          <LeaveFamilyRow family={family} />
        </RowGroup>
      )}
      {!family && invitations.length === 0 && (
        <CenteredMessage
          icon="people"
          emojis={['🏠', '📱', '💙']}
          title="Start your family"
          description="Up to six people can see each other on the map and help find each other's devices."
        />
      )}
      {isInviting && <InviteFamilySheet onClose={() => setIsInviting(false)} />}
    </StackScreen>
  );
}
