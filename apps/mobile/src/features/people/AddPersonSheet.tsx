import { useState, type ReactElement } from 'react';

import { showToast } from '../../components/ui/toasts';
import { useCreateLocationShare } from '../../hooks/people/usePeopleMutations';
import { EMAIL_FIELD } from '../forms/promptFields';
import { TextPromptSheet } from '../forms/TextPromptSheet';
import { DurationPicker } from './DurationPicker';
import { getShareExpiry, type ShareDuration } from './shareDuration';

export function AddPersonSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [duration, setDuration] = useState<ShareDuration>('indefinite');
  const createShare = useCreateLocationShare();

  function sendInvitation(email: string): void {
    createShare.mutate(
      { body: { email, until: getShareExpiry(duration, Date.now()) } },
      {
        onSuccess: ({ state }) => {
          onClose();
          showToast(state === 'active' ? 'Sharing updated' : 'Invitation sent');
        },
      },
    );
  }

  return (
    <TextPromptSheet
      title="Add person"
      description="They see your invitation when they sign in to Nearhand with this address, and your location once they accept."
      field={EMAIL_FIELD}
      submitLabel="Send invitation"
      status={createShare}
      onSubmit={sendInvitation}
      onClose={onClose}
    >
      <DurationPicker selectedDuration={duration} onChange={setDuration} />
    </TextPromptSheet>
  );
}
