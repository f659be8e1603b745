import { routes } from '@nearhand/core';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '../../context/serviceContexts';
import { resetAccountKey, unlockWithRecoveryKey } from '../../services/keys/accountKeyActions';
import {
  getAccountKeyStatus,
  type AccountKeyState,
  type AccountKeyStatus,
} from '../../services/keys/accountKeyState';
import { useResource } from '../useResource';
import type { Mutation } from '../useRouteMutation';

export function useAccountKeyState(): AccountKeyState {
  return useStore(useAccount().keyStore.store);
}

export function useAccountKeyStatus(): AccountKeyStatus {
  return getAccountKeyStatus(useAccountKeyState().secret, useResource('accountKey').data);
}

/** True when losing this device's keys could lose the locations of the user's items. */
export function useIsRecoveryKeyUnsaved(): boolean {
  const { userId } = useAccount();
  const { isRecoveryKeySaved } = useAccountKeyState();
  const isUnlocked = useAccountKeyStatus() === 'unlocked';
  const ownsItems = useResource('items').data?.some(({ ownerId }) => ownerId === userId) ?? false;

  return isUnlocked && ownsItems && !isRecoveryKeySaved;
}

export function useMarkRecoveryKeySaved(): Mutation {
  const { keyStore } = useAccount();
  return useMutation({ mutationFn: () => keyStore.store.saveState({ isRecoveryKeySaved: true }) });
}

export function useUnlockWithRecoveryKey(): Mutation<string> {
  const account = useAccount();

  return useMutation({
    mutationFn: async (recoveryKey) => {
      await unlockWithRecoveryKey(account, recoveryKey);
      await account.keyStore.store.saveState({ isRecoveryKeySaved: true });
      account.scope.trackTask(account.syncKeys());
    },
  });
}

export function useResetAccountKey(): Mutation {
  const account = useAccount();

  return useMutation({
    mutationFn: async () => {
      const { items } = await account.api.request(routes.listItems, {});
      const ownedItems = items.filter(({ ownerId }) => ownerId === account.userId);
      await resetAccountKey(
        account,
        ownedItems.map(({ id }) => id),
      );
      await account.cache.refreshResources(['items', 'itemShares']);
    },
  });
}
