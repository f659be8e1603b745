import type { KeyRequest } from '@nearhand/core';
import type { ReactElement } from 'react';

import { StackScreen } from '../../components/StackScreen';
import { Button } from '../../components/ui/Button';
import { FailureNotice } from '../../components/ui/FailureNotice';
import { MessageView } from '../../components/ui/MessageView';
import { useDeleteKeyRequest } from '../../hooks/keys/useKeyRequests';
import { ApprovalCodePanel } from './ApprovalCodePanel';

export function PendingApproval({ keyRequest }: { keyRequest: KeyRequest }): ReactElement {
  const cancellation = useDeleteKeyRequest();

  return (
    <StackScreen
      title="Unlock your items"
      footer={
        <Button
          variant="secondary"
          label="Cancel request"
          isPending={cancellation.isPending}
          onPress={() => cancellation.mutate({ params: { id: keyRequest.id } })}
        />
      }
    >
      <MessageView
        icon="phone-portrait"
        emojis={['🔑']}
        title="Waiting for approval"
        description="On your other device, open Nearhand's Items tab and check that it shows this code."
      />
      <ApprovalCodePanel publicKey={keyRequest.publicKey} />
      <FailureNotice error={cancellation.error} />
    </StackScreen>
  );
}
