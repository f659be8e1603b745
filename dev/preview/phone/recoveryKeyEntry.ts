import type { AccountServices } from '../../../apps/mobile/src/services/accountServices';
import type { AppServices } from '../../../apps/mobile/src/services/appServices';
import { unlockWithRecoveryKey } from '../../../apps/mobile/src/services/keys/accountKeyActions';

async function enterRecoveryKey(account: AccountServices, recoveryKey: string): Promise<void> {
  await unlockWithRecoveryKey(account, recoveryKey);
  await account.keyStore.store.saveState({ isRecoveryKeySaved: true });
}

/** Tries `recoveryKey` on each account that signs in locked. One with another key stays locked. */
export function enterRecoveryKeyOnSignIn({ session }: AppServices, recoveryKey: string): void {
  session.store.subscribe(() => {
    const account = session.getAccount();

    account?.scope.addCleanup(
      account.cache.watchResource('accountKey', () => {
        if (account.keyStore.getStatus() === 'locked') {
          account.scope.trackTask(enterRecoveryKey(account, recoveryKey));
        }
      }),
    );
  });
}
