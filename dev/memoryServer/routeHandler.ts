import { ApiError } from '@nearhand/client';
import type { PageQuery, RouteName, RouteRequest, RouteResponse, routes } from '@nearhand/core';

import type { MemoryServerState } from './memoryServerState';

export type RouteRequests = { [Name in RouteName]: RouteRequest<(typeof routes)[Name]> };
export type RouteResponses = { [Name in RouteName]: RouteResponse<(typeof routes)[Name]> };

/** A handler that returns nothing answers with an empty object. */
export type RouteHandlers = {
  [Name in RouteName]: (
    state: MemoryServerState,
    request: RouteRequests[Name],
  ) => RouteResponses[Name] | Promise<RouteResponses[Name]> | undefined;
};

export function requireValue<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new ApiError(404, 'not_found', 'Not found.');
  }
  return value;
}

export function getById<Entity extends { id: string }>(entities: Entity[], id: string): Entity {
  return requireValue(entities.find((entity) => entity.id === id));
}

export function updateById<Entity extends { id: string }>(
  entities: Entity[],
  id: string,
  changes: Partial<NoInfer<Entity>>,
): Entity {
  return Object.assign(getById(entities, id), changes);
}

export function deleteById(entities: { id: string }[], id: string): undefined {
  entities.splice(entities.indexOf(getById(entities, id)), 1);
}

export function insertEntity<Entity>(entities: Entity[], entity: NoInfer<Entity>): Entity {
  entities.push(entity);
  return entity;
}

/** The cursor is the index of the page's first entry. */
export function getPage<Entry>(
  allEntries: Entry[],
  { cursor = '0', limit }: PageQuery,
): { entries: Entry[]; nextCursor: string | null } {
  const endIndex = Number(cursor) + limit;

  return {
    entries: allEntries.slice(Number(cursor), endIndex),
    nextCursor: endIndex < allEntries.length ? String(endIndex) : null,
  };
}
