import { routes, type KeyRequest } from '@nearhand/core';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '../../context/serviceContexts';
import { queryKeys } from '../../services/cache/queryKeys';
import { approveKeyRequest, requestAccountKey } from '../../services/keys/keyRequests';
import { loadCrypto } from '../../services/keys/loadCrypto';
import { useResource } from '../useResource';
import { useRouteMutation, type Mutation, type RouteMutation } from '../useRouteMutation';
import { useAccountKeyState, useAccountKeyStatus } from './useAccountKey';

/** Returns this device's pending request. It is matched by the key that only this device holds. */
export function useOwnKeyRequest(): KeyRequest | undefined {
  const { requestKey } = useAccountKeyState();
  return useResource('keyRequests').data?.find(
    ({ publicKey }) => publicKey === requestKey?.publicKey,
  );
}

/** Returns the requests that this device is able to approve. */
export function useIncomingKeyRequests(): KeyRequest[] {
  const account = useAccount();
  const keyRequests = useResource('keyRequests').data ?? [];
  const isUnlocked = useAccountKeyStatus() === 'unlocked';

  return keyRequests.filter(
    ({ deviceId, keyEnvelope }) =>
      isUnlocked && deviceId !== account.deviceId && keyEnvelope === null,
  );
}

export function useApprovalCode(publicKey: string): string | undefined {
  return useQuery({
    queryKey: queryKeys.getApprovalCodeKey(publicKey),
    queryFn: async () => (await loadCrypto()).getApprovalCode(publicKey),
  }).data;
}

export function useRequestAccountKey(): Mutation {
  const account = useAccount();
  return useMutation({
    mutationFn: () => requestAccountKey(account),
    onSuccess: () => account.cache.refreshResources(['keyRequests']),
  });
}

export function useApproveKeyRequest(): Mutation<KeyRequest> {
  const account = useAccount();
  return useMutation({
    mutationFn: (keyRequest) => approveKeyRequest(account, keyRequest),
    onSuccess: () => account.cache.refreshResources(['keyRequests']),
  });
}

export function useDeleteKeyRequest(): RouteMutation<typeof routes.deleteKeyRequest> {
  return useRouteMutation(routes.deleteKeyRequest, ['keyRequests']);
}
