import { routes } from '@nearhand/core';

import { useRouteMutation, type RouteMutation } from '../useRouteMutation';

export function useCreateFamilyInvitation(): RouteMutation<typeof routes.createFamilyInvitation> {
  return useRouteMutation(routes.createFamilyInvitation, ['family']);
}

export function useAcceptFamilyInvitation(): RouteMutation<typeof routes.acceptFamilyInvitation> {
  return useRouteMutation(routes.acceptFamilyInvitation, ['family', 'people', 'devices']);
}

export function useDeleteFamilyInvitation(): RouteMutation<typeof routes.deleteFamilyInvitation> {
  return useRouteMutation(routes.deleteFamilyInvitation, ['family']);
}

export function useDeleteFamilyMember(): RouteMutation<typeof routes.deleteFamilyMember> {
  return useRouteMutation(routes.deleteFamilyMember, ['family', 'people', 'devices']);
}
