import type { Coordinates } from '@nearhand/core';
import { useMutation } from '@tanstack/react-query';

import { usePlatform } from '../../context/serviceContexts';
import { DisplayableError } from '../../lib/errors';
import type { Mutation } from '../useRouteMutation';

function throwMissingAppError(cause: unknown): never {
  throw new DisplayableError('No app on this device can open that.', { cause });
}

export function useOpenUrl(): Mutation<string> {
  const { links } = usePlatform();
  return useMutation({ mutationFn: (url) => links.openUrl(url).catch(throwMissingAppError) });
}

export function useOpenDirections(): Mutation<Coordinates> {
  const { links } = usePlatform();
  return useMutation({
    mutationFn: ({ lat, lng }) => links.openDirections({ lat, lng }).catch(throwMissingAppError),
  });
}
