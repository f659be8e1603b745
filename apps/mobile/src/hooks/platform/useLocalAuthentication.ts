import { useMutation } from '@tanstack/react-query';

import { usePlatform } from '../../context/serviceContexts';
import { DisplayableError } from '../../lib/errors';
import type { AuthenticationResult } from '../../platform/device';
import type { Mutation } from '../useRouteMutation';

/** Takes the prompt's message. A failed check is the mutation's error. */
export function useLocalAuthentication(): Mutation<
  string,
  Exclude<AuthenticationResult, 'failed'>
> {
  const { localAuthentication } = usePlatform();

  return useMutation({
    mutationFn: async (promptMessage) => {
      const result = await localAuthentication.authenticateUser(promptMessage);
      if (result === 'failed') {
        throw new DisplayableError("We couldn't confirm that it's you. Try again.");
      }
      return result;
    },
  });
}
