import type { ReactElement } from 'react';

import { useCreateFamilyInvitation } from '../../hooks/people/useFamilyMutations';
import { EMAIL_FIELD } from '../forms/promptFields';
import { TextPromptSheet } from '../forms/TextPromptSheet';

export function InviteFamilySheet({ onClose }: { onClose: () => void }): ReactElement {
  const createInvitation = useCreateFamilyInvitation();

  return (
    <TextPromptSheet
      title="Invite to your family"
      description="They see your invitation when they sign in to Nearhand with this address. Once they join, you see each other and each other's devices."
      field={EMAIL_FIELD}
      submitLabel="Send invitation"
      status={createInvitation}
      onSubmit={(email) => createInvitation.mutate({ body: { email } }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
