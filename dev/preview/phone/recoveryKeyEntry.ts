import type { AppServices } from '../../../apps/mobile/src/services/appServices';
import { unlockWithRecoveryKey } from '../../../apps/mobile/src/services/keys/accountKeyActions';

/** Tries `recoveryKey` on each account that signs in locked. One with another key stays locked. */
export function enterRecoveryKeyOnSignIn({ session }: AppServices, recoveryKey: string): void {
  session.store.subscribe(() => {
    const account = session.getAccount();

    account?.scope.addCleanup(
      account.cache.watchResource('accountKey', () => {
        if (account.keyStore.getStatus() === 'locked') {
          account.scope.trackTask(unlockWithRecoveryKey(account, recoveryKey));
        }
      }),
    );
  });
}
