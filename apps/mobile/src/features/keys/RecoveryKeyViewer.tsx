import type { ReactElement } from 'react';

import { StackScreen } from '../../components/StackScreen';
import { Button } from '../../components/ui/Button';
import { FailureNotice } from '../../components/ui/FailureNotice';
import { Notice } from '../../components/ui/Notice';
import { showToast } from '../../components/ui/toasts';
import { useMarkRecoveryKeySaved } from '../../hooks/keys/useAccountKey';
import { useLocalAuthentication } from '../../hooks/platform/useLocalAuthentication';
import { useCopyText } from '../../hooks/platform/useSharing';
import { splitIntoGroups } from '../../lib/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RecoveryKeyCard } from './RecoveryKeyCard';

/** Shows the key only after the passcode or biometric check, where the phone has one. */
export function RecoveryKeyViewer({ recoveryKey }: { recoveryKey: string }): ReactElement {
  const navigation = useAppNavigation();
  const authentication = useLocalAuthentication();
  const copyText = useCopyText();
  const markAsSaved = useMarkRecoveryKeySaved();
  const isRevealed = authentication.isSuccess && authentication.data !== 'cancelled';

  function revealKey(): void {
    authentication.mutate('Show your recovery key');
  }

  const footer = isRevealed ? (
    <>
      <Button
        label="I've saved it"
        onPress={() => markAsSaved.mutate(undefined, { onSuccess: () => navigation.goBack() })}
      />
      <Button
        variant="secondary"
        icon="copy-outline"
        label="Copy"
        onPress={() =>
          copyText.mutate(splitIntoGroups(recoveryKey).join('-'), {
            onSuccess: () => showToast('Recovery key copied'),
          })
        }
      />
    </>
  ) : (
    <Button label="Show my key" isPending={authentication.isPending} onPress={revealKey} />
  );

  return (
    <StackScreen
      title="Recovery key"
      description="Your items' locations are encrypted, so Nearhand can't read them. If you lose your devices, only this key unlocks them again."
      footer={footer}
    >
      <RecoveryKeyCard
        recoveryKey={recoveryKey}
        isRevealed={isRevealed}
        onPress={isRevealed ? authentication.reset : revealKey}
      />
      <FailureNotice error={authentication.error ?? copyText.error ?? markAsSaved.error} />
      <Notice text="Keep it in a password manager or on paper, somewhere other than this device." />
    </StackScreen>
  );
}
