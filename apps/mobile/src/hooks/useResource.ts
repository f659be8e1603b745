import type { ResourceName } from '@nearhand/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useViewer } from '../context/serviceContexts';
import type { Resources } from '../services/cache/resources';

/** The live sync keeps every resource current, so mounting a component causes no refetch. */
export function useResource<Name extends ResourceName>(
  name: Name,
): UseQueryResult<Resources[Name]> {
  return useQuery({
    ...useViewer().cache.getQueryOptions(name),
    refetchOnMount: false,
    retryOnMount: false,
  });
}
