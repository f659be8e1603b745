import { routes, type Item } from '@nearhand/core';
import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../../context/serviceContexts';
import { createItem, type ItemDraft } from '../../services/items/createItem';
import { useRouteMutation, type Mutation, type RouteMutation } from '../useRouteMutation';

export function useCreateItem(): Mutation<ItemDraft, Item> {
  const account = useAccount();

  return useMutation({
    mutationFn: (draft) => createItem(account, draft),
    onSuccess: () => account.cache.refreshResources(['items']),
  });
}

export function useUpdateItem(): RouteMutation<typeof routes.updateItem> {
  return useRouteMutation(routes.updateItem, ['items']);
}

export function useDeleteItem(): RouteMutation<typeof routes.deleteItem> {
  return useRouteMutation(routes.deleteItem, ['items', 'itemShares']);
}

export function useCreateItemShare(): RouteMutation<typeof routes.createItemShare> {
  return useRouteMutation(routes.createItemShare, ['items', 'itemShares']);
}

export function useDeleteItemShare(): RouteMutation<typeof routes.deleteItemShare> {
  return useRouteMutation(routes.deleteItemShare, ['items', 'itemShares']);
}
