import type { ApiClient } from '@nearhand/client';
import {
  resourceNameSchema,
  routes,
  type Block,
  type Device,
  type Geofence,
  type Item,
  type KeyRequest,
  type LocationShare,
  type OutgoingItemShare,
  type Person,
  type ResourceName,
  type RouteResponse,
  type SavedLocation,
  type User,
  type UserNotification,
} from '@nearhand/core';

export interface Resources {
  user: User;
  devices: Device[];
  items: Item[];
  itemShares: OutgoingItemShare[];
  accountKey: RouteResponse<typeof routes.getAccountKey>;
  keyRequests: KeyRequest[];
  people: Person[];
  locationShares: LocationShare[];
  geofences: Geofence[];
  family: RouteResponse<typeof routes.getFamily>;
  savedLocations: SavedLocation[];
  blocks: Block[];
  notifications: UserNotification[];
}

type ResourceLoaders = { [Name in ResourceName]: (api: ApiClient) => Promise<Resources[Name]> };

export const RESOURCE_LOADERS: ResourceLoaders = {
  user: (api) => api.request(routes.getUser, {}),
  devices: async (api) => (await api.request(routes.listDevices, {})).devices,
  items: async (api) => (await api.request(routes.listItems, {})).items,
  itemShares: async (api) => (await api.request(routes.listOutgoingItemShares, {})).shares,
  accountKey: (api) => api.request(routes.getAccountKey, {}),
  keyRequests: async (api) => (await api.request(routes.listKeyRequests, {})).keyRequests,
  people: async (api) => (await api.request(routes.listPeople, {})).people,
  locationShares: async (api) => (await api.request(routes.listLocationShares, {})).shares,
  geofences: async (api) => (await api.request(routes.listGeofences, {})).geofences,
  family: (api) => api.request(routes.getFamily, {}),
  savedLocations: async (api) => (await api.request(routes.listSavedLocations, {})).savedLocations,
  blocks: async (api) => (await api.request(routes.listBlocks, {})).blocks,
  notifications: async (api) => (await api.request(routes.listNotifications, {})).notifications,
};

/** A stored KeyRequest would ask for an approval that may no longer be needed. */
export const PERSISTED_RESOURCES: ResourceName[] = resourceNameSchema.exclude([
  'keyRequests',
]).options;

/** The resources that services read while no screen is visible. */
export const BACKGROUND_RESOURCES: ResourceName[] = [
  'user',
  'devices',
  'items',
  'geofences',
  'savedLocations',
];
