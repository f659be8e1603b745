import { routes, type SavedLocation, type SavedLocationInput } from '@nearhand/core';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '../../context/serviceContexts';
import { HOME_LOCATION_ID, mergeHomePlace } from '../../lib/savedLocations';
import { useResource } from '../useResource';
import type { Mutation } from '../useRouteMutation';

/** Includes the user's `homePlace`, under `HOME_LOCATION_ID`. */
export function useSavedLocations(): SavedLocation[] {
  const homePlace = useResource('user').data?.homePlace;
  const savedLocations = useResource('savedLocations').data;
  return useMemo(() => mergeHomePlace(homePlace, savedLocations), [homePlace, savedLocations]);
}

/** Creates a saved location when `id` is undefined. */
export function useSaveLocation(id: string | undefined): Mutation<SavedLocationInput> {
  const { api, cache } = useAccount();

  return useMutation({
    mutationFn: async ({ name, ...circle }) => {
      if (id === HOME_LOCATION_ID) {
        await api.request(routes.updateUser, { body: { homePlace: circle } });
      } else if (id === undefined) {
        await api.request(routes.createSavedLocation, { body: { name, ...circle } });
      } else {
        await api.request(routes.updateSavedLocation, {
          params: { id },
          body: { name, ...circle },
        });
      }
    },
    onSuccess: () => cache.refreshResources(['user', 'savedLocations']),
  });
}

/** Takes the id of the saved location. */
export function useDeleteSavedLocation(): Mutation<string> {
  const { api, cache } = useAccount();

  return useMutation({
    mutationFn: async (id) => {
      if (id === HOME_LOCATION_ID) {
        await api.request(routes.updateUser, { body: { homePlace: null } });
      } else {
        await api.request(routes.deleteSavedLocation, { params: { id } });
      }
    },
    onSuccess: () => cache.refreshResources(['user', 'savedLocations']),
  });
}
