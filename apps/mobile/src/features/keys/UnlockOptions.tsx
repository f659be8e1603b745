import type { ReactElement } from 'react';

import { DestructiveRow } from '../../components/DestructiveRow';
import { SheetRow } from '../../components/SheetRow';
import { StackScreen } from '../../components/StackScreen';
import { FailureNotice } from '../../components/ui/FailureNotice';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Spinner } from '../../components/ui/Spinner';
import { useResetAccountKey } from '../../hooks/keys/useAccountKey';
import { useOwnKeyRequest, useRequestAccountKey } from '../../hooks/keys/useKeyRequests';
import { PendingApproval } from './PendingApproval';
import { RecoveryKeySheet } from './RecoveryKeySheet';

/** The three ways to get the account key onto this device. */
export function UnlockOptions(): ReactElement {
  const keyRequest = useOwnKeyRequest();
  const requestKey = useRequestAccountKey();
  const resetKey = useResetAccountKey();

  if (keyRequest) {
    return <PendingApproval keyRequest={keyRequest} />;
  }

  return (
    <StackScreen
      title="Unlock your items"
      description="Your items' locations are encrypted, and this device doesn't have the key yet."
    >
      <RowGroup>
        <Row
          icon="phone-portrait-outline"
          title="Approve from another device"
          subtitle="One that you signed in on earlier"
          trailing={requestKey.isPending ? <Spinner /> : undefined}
          isDisabled={requestKey.isPending}
          onPress={() => requestKey.mutate()}
        />
        <SheetRow
          icon="key-outline"
          title="Use your recovery key"
          subtitle="You got it with your first item"
          renderSheet={(closeSheet) => <RecoveryKeySheet onClose={closeSheet} />}
        />
      </RowGroup>
      <FailureNotice error={requestKey.error} />
      <RowGroup title="If you have neither">
        <DestructiveRow
          icon="refresh"
          title="Start over"
          subtitle="Keeps your items, loses their past locations"
          confirmation={{
            title: 'Start over with new keys?',
            description:
              'Your items stay, and appear on the map when they are next seen. Their past locations are lost, your old recovery key stops working, and your other devices need unlocking again.',
            confirmLabel: 'Start over',
            mutation: resetKey,
            variables: undefined,
          }}
        />
      </RowGroup>
    </StackScreen>
  );
}
