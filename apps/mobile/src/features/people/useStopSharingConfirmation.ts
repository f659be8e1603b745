import type { Person } from '@nearhand/core';

import type { ConfirmationProps } from '../../components/ConfirmationSheet';
import { useEnqueueRequest } from '../../hooks/useOutbox';
import type { OutboxRequest } from '../../services/outbox/outboxRequest';
import { FAMILY_ACCESS_TEXT } from './sharingStatus';

const STOP_EFFECT =
  "Neither of you will see the other's location, and the arrival alerts between you are deleted.";

export function useStopSharingConfirmation({
  displayName,
  isFamilyMember,
  userId,
}: Person): ConfirmationProps<void, OutboxRequest> {
  return {
    title: `Stop sharing with ${displayName}?`,
    description: isFamilyMember ? `${STOP_EFFECT} ${FAMILY_ACCESS_TEXT}` : STOP_EFFECT,
    confirmLabel: 'Stop sharing',
    mutation: useEnqueueRequest(),
    variables: { type: 'stopSharing', userId },
  };
}
