import { MAX_SAVED_LOCATIONS, type SavedLocation, type SavedLocationInput } from '@nearhand/core';

import type { AppContext, TransactionContext } from '../../context';
import { createConflictError, createNotFoundError } from '../../http/httpError';
import { publishChanges } from '../../realtime/eventBus';
import * as locationRepository from './savedLocationRepository';

export function listSavedLocations({ db }: AppContext, userId: string): Promise<SavedLocation[]> {
  return locationRepository.listSavedLocations(db, userId);
}

export async function createSavedLocation(
  context: TransactionContext,
  userId: string,
  input: SavedLocationInput,
): Promise<SavedLocation> {
  const savedLocations = await listSavedLocations(context, userId);
  if (savedLocations.length >= MAX_SAVED_LOCATIONS) {
    const message = `You can save up to ${MAX_SAVED_LOCATIONS} places.`;
    throw createConflictError('saved_location_limit', message);
  }

  publishChanges(context, [userId], ['savedLocations']);
  return locationRepository.insertSavedLocation(context.db, userId, input);
}

export async function replaceSavedLocation(
  context: AppContext,
  userId: string,
  savedLocation: SavedLocation,
): Promise<SavedLocation> {
  if (!(await locationRepository.updateSavedLocation(context.db, userId, savedLocation))) {
    throw createNotFoundError('place');
  }

  publishChanges(context, [userId], ['savedLocations']);
  return savedLocation;
}

export async function removeSavedLocation(
  context: AppContext,
  userId: string,
  id: string,
): Promise<void> {
  if (!(await locationRepository.deleteSavedLocation(context.db, userId, id))) {
    throw createNotFoundError('place');
  }
  publishChanges(context, [userId], ['savedLocations']);
}
