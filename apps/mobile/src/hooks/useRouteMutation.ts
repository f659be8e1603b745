import type { RequestInput } from '@nearhand/client';
import type { ResourceName, Route, RouteResponse } from '@nearhand/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useViewer } from '../context/serviceContexts';

export type Mutation<Variables = void, Data = void> = UseMutationResult<Data, Error, Variables>;
export type RouteMutation<R extends Route> = Mutation<RequestInput<R>, RouteResponse<R>>;

/** Stays pending until `changedResources` are refetched, so a list shows the change on return. */
export function useRouteMutation<R extends Route>(
  route: R,
  changedResources: ResourceName[],
): RouteMutation<R> {
  const { api, cache } = useViewer();

  return useMutation({
    mutationFn: (input: RequestInput<R>) => api.request(route, input),
    onSuccess: () => cache.refreshResources(changedResources),
  });
}
