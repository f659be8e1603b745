import type { Person } from '@nearhand/core';
import { useState, type ReactElement } from 'react';

import { ModalSheet } from '../../components/ui/ModalSheet';
import { useCreateLocationShare } from '../../hooks/people/usePeopleMutations';
import { DurationPicker } from './DurationPicker';
import { getShareExpiry, type ShareDuration } from './shareDuration';

interface ShareBackSheetProps extends Pick<Person, 'displayName' | 'email'> {
  onClose: () => void;
}

export function ShareBackSheet({ displayName, email, onClose }: ShareBackSheetProps): ReactElement {
  const [duration, setDuration] = useState<ShareDuration>('indefinite');
  const createShare = useCreateLocationShare();

  function shareLocation(): void {
    createShare.mutate(
      { body: { email, until: getShareExpiry(duration, Date.now()) } },
      { onSuccess: onClose },
    );
  }

  return (
    <ModalSheet
      title={`Share back with ${displayName}?`}
      description="You can see their location. They can't see yours unless you share it."
      error={createShare.error}
      actions={[{ label: 'Share back', isPending: createShare.isPending, onPress: shareLocation }]}
      dismissLabel="Not now"
      onClose={onClose}
    >
      <DurationPicker selectedDuration={duration} onChange={setDuration} />
    </ModalSheet>
  );
}
