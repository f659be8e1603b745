import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ModalSheet } from '../../components/ui/ModalSheet';
import { usePlatform } from '../../context/serviceContexts';
import { useIsRecoveryKeyUnsaved } from '../../hooks/keys/useAccountKey';
import { useSignOut } from '../../hooks/session/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { kind } = usePlatform().deviceInfo;
  const signOut = useSignOut();

  function openRecoveryKey(): void {
    onClose();
    navigation.navigate('RecoveryKey');
  }

  if (useIsRecoveryKeyUnsaved()) {
    return (
      <ModalSheet
        title="Save your recovery key first"
        description={`Signing out removes your items' keys from this ${kind}. You'll need the recovery key to see where they are again.`}
        actions={[{ label: 'Save recovery key', onPress: openRecoveryKey }]}
        onClose={onClose}
      />
    );
  }

  return (
    <ConfirmationSheet
      title="Sign out?"
      description={`You won't be able to locate, ring or lock this ${kind} until you sign in again. Requests that aren't sent yet are dropped.`}
      confirmLabel="Sign out"
      mutation={signOut}
      variables={undefined}
      onClose={onClose}
    />
  );
}
