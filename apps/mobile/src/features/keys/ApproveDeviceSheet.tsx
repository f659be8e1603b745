import type { KeyRequest } from '@nearhand/core';
import type { ReactElement } from 'react';

import { ModalSheet } from '../../components/ui/ModalSheet';
import { useApproveKeyRequest, useDeleteKeyRequest } from '../../hooks/keys/useKeyRequests';
import { ApprovalCodePanel } from './ApprovalCodePanel';

interface ApproveDeviceSheetProps {
  keyRequest: KeyRequest;
  onClose: () => void;
}

export function ApproveDeviceSheet({ keyRequest, onClose }: ApproveDeviceSheetProps): ReactElement {
  const approval = useApproveKeyRequest();
  const denial = useDeleteKeyRequest();

  return (
    <ModalSheet
      title={`Approve ${keyRequest.deviceName}?`}
      description="Approve only if that device is yours and shows exactly this code. It will be able to see where your items are."
      error={approval.error ?? denial.error}
      actions={[
        {
          label: 'Approve',
          isPending: approval.isPending,
          onPress: () => approval.mutate(keyRequest),
        },
        {
          label: 'Deny',
          variant: 'secondary',
          isPending: denial.isPending,
          onPress: () => denial.mutate({ params: { id: keyRequest.id } }),
        },
      ]}
      dismissLabel="Not now"
      onClose={onClose}
    >
      <ApprovalCodePanel publicKey={keyRequest.publicKey} />
    </ModalSheet>
  );
}
