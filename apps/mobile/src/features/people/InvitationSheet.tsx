import type { LocationShare } from '@nearhand/core';
import type { ReactElement } from 'react';

import { ModalSheet } from '../../components/ui/ModalSheet';
import { useCreateBlock } from '../../hooks/account/useAccountMutations';
import {
  useAcceptLocationShare,
  useDeleteLocationShare,
} from '../../hooks/people/usePeopleMutations';
import { useResource } from '../../hooks/useResource';
import { formatTime } from '../../lib/format';
import { useShareBackSheet } from './useShareBackSheet';

interface InvitationSheetProps {
  share: LocationShare;
  onClose: () => void;
}

/** Answers an incoming invitation, and then offers to share back. */
export function InvitationSheet({ share, onClose }: InvitationSheetProps): ReactElement {
  const acceptance = useAcceptLocationShare();
  const refusal = useDeleteLocationShare();
  const block = useCreateBlock();
  const isSharingBack = useResource('people').data?.some(
    ({ userId, outgoingShare }) => userId === share.fromUserId && outgoingShare,
  );
  const shareBackSheetProps = useShareBackSheet(
    { displayName: share.fromName, email: share.fromEmail },
    onClose,
  );
  const params = { id: share.id };

  if (acceptance.isSuccess && !isSharingBack) {
    return <ModalSheet {...shareBackSheetProps} />;
  }

  const period = share.until === null ? '' : ` until ${formatTime(share.until)}`;
  return (
    <ModalSheet
      title={`${share.fromName} wants to share their location`}
      description={`Accept to see ${share.fromEmail} on your map${period}. Accepting doesn't share your own location.`}
      error={acceptance.error ?? refusal.error ?? block.error}
      actions={[
        {
          label: 'Accept',
          isPending: acceptance.isPending,
          onPress: () =>
            acceptance.mutate({ params }, { onSuccess: () => isSharingBack && onClose() }),
        },
        {
          label: 'Decline',
          variant: 'secondary',
          isPending: refusal.isPending,
          onPress: () => refusal.mutate({ params }, { onSuccess: onClose }),
        },
        {
          label: 'Block this address',
          variant: 'link',
          isPending: block.isPending,
          onPress: () => block.mutate({ body: { email: share.fromEmail } }, { onSuccess: onClose }),
        },
      ]}
      dismissLabel="Not now"
      onClose={onClose}
    />
  );
}
