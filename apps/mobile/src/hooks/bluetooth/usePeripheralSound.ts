import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../../context/serviceContexts';
import { DisplayableError } from '../../lib/errors';
import { playPeripheralSound, playTargetSound } from '../../services/bluetooth/peripheralSound';
import type { Mutation } from '../useRouteMutation';

/** Takes the `peripheralId`. `targetId` is null for a tag that is not the user's. */
export function usePlayPeripheralSound(targetId: string | null): Mutation<string> {
  const account = useAccount();

  return useMutation({
    mutationFn: async (peripheralId) => {
      const { state, reason } = await (targetId === null
        ? playPeripheralSound(account.adapters.bluetooth, peripheralId)
        : playTargetSound(account, targetId, peripheralId));

      if (state === 'failed') {
        throw new DisplayableError(
          reason === 'unsupported'
            ? "This one can't ring. Try finding it by signal strength."
            : "Couldn't connect. Move closer and try again.",
        );
      }
    },
  });
}
