import type { Person } from '@nearhand/core';
import { useState } from 'react';

import type { ModalSheetProps } from '../../components/ui/ModalSheet';
import { showToast } from '../../components/ui/toasts';
import { useCreateLocationShare } from '../../hooks/people/usePeopleMutations';
import { DurationPicker } from './DurationPicker';
import { getShareExpiry, type ShareDuration } from './shareDuration';

/** Returns props, so that an open sheet can switch to them. iOS cannot swap one modal for another. */
export function useShareBackSheet(
  { displayName, email }: Pick<Person, 'displayName' | 'email'>,
  onClose: () => void,
): ModalSheetProps {
  const [duration, setDuration] = useState<ShareDuration>('indefinite');
  const createShare = useCreateLocationShare();

  function shareLocation(): void {
    createShare.mutate(
      { body: { email, until: getShareExpiry(duration, Date.now()) } },
      {
        onSuccess: () => {
          onClose();
          showToast(`${displayName} will see you once they accept`);
        },
      },
    );
  }

  return {
    title: `Share back with ${displayName}?`,
    description: "You can see their location. They can't see yours unless you share it.",
    error: createShare.error,
    actions: [{ label: 'Share back', isPending: createShare.isPending, onPress: shareLocation }],
    dismissLabel: 'Not now',
    children: <DurationPicker selectedDuration={duration} onChange={setDuration} />,
    onClose,
  };
}
