import { routes, type TargetLocation } from '@nearhand/core';
import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '../../context/serviceContexts';
import { queryKeys } from '../../services/cache/queryKeys';
import { loadHistoryPage, type HistoryPage, type HistoryTarget } from '../../services/history';
import type { Mutation } from '../useRouteMutation';

function flattenPages({ pages }: InfiniteData<HistoryPage>): TargetLocation[] {
  return pages
    .flatMap(({ locations }) => locations)
    .sort((first, second) => Date.parse(first.observedAt) - Date.parse(second.observedAt));
}

/** Loads one page after another. The data is the locations so far, oldest first. */
export function useHistory(target: HistoryTarget): UseInfiniteQueryResult<TargetLocation[]> {
  const account = useAccount();
  const query = useInfiniteQuery({
    queryKey: queryKeys.getHistoryKey(target.id),
    queryFn: ({ pageParam }: { pageParam: string | undefined }) =>
      loadHistoryPage(account, target, pageParam),
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
    gcTime: 0,
  });

  const { hasNextPage, isFetching, isError, fetchNextPage, dataUpdatedAt } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [dataUpdatedAt, fetchNextPage, hasNextPage, isError, isFetching]);

  return query;
}

export function useDeleteHistory(): Mutation<HistoryTarget> {
  const { api, cache } = useAccount();

  return useMutation({
    mutationFn: async ({ type, id }) => {
      await api.request(type === 'item' ? routes.deleteItemHistory : routes.deleteDeviceHistory, {
        params: { id },
      });
      await cache.queryClient.resetQueries({ queryKey: queryKeys.getHistoryKey(id) });
    },
  });
}
