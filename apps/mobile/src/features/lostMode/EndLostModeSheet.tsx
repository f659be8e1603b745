import type { ReactElement } from 'react';

import { ModalSheet } from '../../components/ui/ModalSheet';
import { useAccount } from '../../context/serviceContexts';
import { useEndLostMode } from '../../hooks/session/useSession';
import { CodeForm } from '../signIn/CodeForm';

/** Names no address, since whoever holds a lost device may not be its owner. */
export function EndLostModeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { email } = useAccount();
  const endLostMode = useEndLostMode();

  return (
    <ModalSheet
      title="Turn off lost mode"
      description="We sent a six-digit code to the owner's e-mail address."
      onClose={onClose}
    >
      <CodeForm email={email} submitLabel="Unlock" verification={endLostMode} />
    </ModalSheet>
  );
}
