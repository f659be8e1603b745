import type { ReactElement } from 'react';

import { SheetRow } from '../components/SheetRow';
import { StackScreen } from '../components/StackScreen';
import { FailureNotice } from '../components/ui/FailureNotice';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { Spinner } from '../components/ui/Spinner';
import { useAccount } from '../context/serviceContexts';
import { IrreversibleActionSheet } from '../features/forms/IrreversibleActionSheet';
import { useExportUserData } from '../hooks/account/useAccountMutations';
import { useDeleteAccount } from '../hooks/session/useSession';

export function AccountDataScreen(): ReactElement {
  const { email } = useAccount();
  const exportUserData = useExportUserData();
  const deleteAccount = useDeleteAccount();

  return (
    <StackScreen
      title="Your data"
      description="Nearhand keeps 7 days of locations, and the latest location of each device and item."
    >
      <RowGroup>
        <Row
          icon="download-outline"
          title="Export my data"
          subtitle="Everything stored about you"
          trailing={exportUserData.isPending ? <Spinner /> : undefined}
          isDisabled={exportUserData.isPending}
          onPress={() => exportUserData.mutate()}
        />
      </RowGroup>
      <FailureNotice error={exportUserData.error} />
      <RowGroup>
        <SheetRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          subtitle="Removes everything, for good"
          trailing={null}
          renderSheet={(closeSheet) => (
            <IrreversibleActionSheet
              title="Delete your account?"
              description="Your devices, items, places and history are deleted, all sharing ends, and every device is signed out. This can't be undone."
              expectedText={email}
              actionLabel="Delete account"
              status={deleteAccount}
              onConfirm={() => deleteAccount.mutate()}
              onClose={closeSheet}
            />
          )}
        />
      </RowGroup>
    </StackScreen>
  );
}
