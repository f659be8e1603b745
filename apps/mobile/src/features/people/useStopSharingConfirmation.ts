import type { Person } from '@nearhand/core';

import type { ConfirmationProps } from '../../components/ConfirmationSheet';
import { useEnqueueRequest } from '../../hooks/useOutbox';
import type { OutboxRequest } from '../../services/outbox/outboxRequest';

export function useStopSharingConfirmation({
  displayName,
  userId,
}: Person): ConfirmationProps<void, OutboxRequest> {
  return {
    title: `Stop sharing with ${displayName}?`,
    description:
      "Neither of you will see the other's location, and the arrival alerts between you are deleted.",
    confirmLabel: 'Stop sharing',
    mutation: useEnqueueRequest(),
    variables: { type: 'stopSharing', userId },
  };
}
