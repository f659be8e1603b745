import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useViewer } from '../context/serviceContexts';
import type { OutboxRequest } from '../services/outbox/outboxRequest';
import type { Mutation } from './useRouteMutation';

export function useQueuedRequests(): OutboxRequest[] {
  return useStore(useViewer().outbox.store, ({ requests }) => requests);
}

/** Succeeds when the request is stored. The outbox sends it, now or when the connection returns. */
export function useEnqueueRequest(): Mutation<OutboxRequest> {
  return useMutation({ mutationFn: useViewer().outbox.enqueueRequest });
}
