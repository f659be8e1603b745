import { routes } from '@nearhand/core';
import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../../context/serviceContexts';
import { useRouteMutation, type Mutation, type RouteMutation } from '../useRouteMutation';

export function useUpdateUser(): RouteMutation<typeof routes.updateUser> {
  return useRouteMutation(routes.updateUser, ['user']);
}

export function useCreateBlock(): RouteMutation<typeof routes.createBlock> {
  return useRouteMutation(routes.createBlock, [
    'blocks',
    'people',
    'locationShares',
    'family',
    'items',
  ]);
}

export function useDeleteBlock(): RouteMutation<typeof routes.deleteBlock> {
  return useRouteMutation(routes.deleteBlock, ['blocks']);
}

export function useSetFoundAlert(): RouteMutation<typeof routes.setFoundAlert> {
  return useRouteMutation(routes.setFoundAlert, ['devices', 'items']);
}

export function useExportUserData(): Mutation {
  const { adapters, api } = useAccount();

  return useMutation({
    mutationFn: async () => {
      const userData = await api.request(routes.exportUserData, {});
      await adapters.sharing.shareJsonFile(
        'nearhand-export.json',
        JSON.stringify(userData, null, 2),
      );
    },
  });
}
