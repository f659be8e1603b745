import type { ReactElement } from 'react';

import { QueryFallback } from '../components/QueryFallback';
import { StackScreen } from '../components/StackScreen';
import { RecoveryKeyViewer } from '../features/keys/RecoveryKeyViewer';
import { UnlockOptions } from '../features/keys/UnlockOptions';
import { useAccountKeyState, useAccountKeyStatus } from '../hooks/keys/useAccountKey';
import { useResource } from '../hooks/useResource';

export function RecoveryKeyScreen(): ReactElement {
  const keyQuery = useResource('accountKey');
  const keyStatus = useAccountKeyStatus();
  const { secret } = useAccountKeyState();

  if (keyStatus === 'locked') {
    return <UnlockOptions />;
  }
  if (keyStatus === 'unlocked' && secret) {
    return <RecoveryKeyViewer recoveryKey={secret.recoveryKey} />;
  }
  return (
    <StackScreen title="Recovery key">
      <QueryFallback queries={[keyQuery]} />
    </StackScreen>
  );
}
