import type { LocationShare } from '@nearhand/core';

import { useAccount } from '../../context/serviceContexts';
import { useQueuedRequests } from '../useOutbox';
import { useResource } from '../useResource';

/** Returns the value of "Share my location" that is still in the outbox, or null. */
export function usePendingSharingValue(): boolean | null {
  return (
    useQueuedRequests().find((request) => request.type === 'setSharing')?.isSharingLocation ?? null
  );
}

/** True while a request to stop sharing with `userId` is in the outbox. */
export function useIsStopPending(userId: string): boolean {
  return useQueuedRequests().some(
    (request) =>
      request.type === 'stopAllSharing' ||
      (request.type === 'stopSharing' && request.userId === userId),
  );
}

export function usePendingShares(): { incoming: LocationShare[]; outgoing: LocationShare[] } {
  const { userId } = useAccount();
  const shares =
    useResource('locationShares').data?.filter(({ state }) => state === 'pending') ?? [];

  return {
    incoming: shares.filter(({ fromUserId }) => fromUserId !== userId),
    outgoing: shares.filter(({ fromUserId }) => fromUserId === userId),
  };
}
