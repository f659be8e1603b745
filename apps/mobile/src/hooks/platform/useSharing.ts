import { useMutation } from '@tanstack/react-query';

import { usePlatform } from '../../context/serviceContexts';
import type { Mutation } from '../useRouteMutation';

/** Takes the document's HTML. */
export function usePrintDocument(): Mutation<string> {
  return useMutation({ mutationFn: usePlatform().sharing.printDocument });
}

/** Takes the document's HTML. */
export function useShareDocument(): Mutation<string> {
  return useMutation({ mutationFn: usePlatform().sharing.shareDocument });
}

export function useCopyText(): Mutation<string> {
  return useMutation({ mutationFn: usePlatform().sharing.copyText });
}
