import { ApiError, type HttpRequest } from '@nearhand/client';
import { routes, type Route, type RouteName } from '@nearhand/core';
import * as z from 'zod';

import { requireValue, type RouteRequests } from './routeHandler';

function isRouteName(name: string): name is RouteName {
  return name in routes;
}

export function matchPath(route: Route, path: string): RegExpExecArray | null {
  return new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
}

export function findRouteName({ method, path }: HttpRequest): RouteName {
  const routeName = Object.keys(routes)
    .filter(isRouteName)
    .find((name) => routes[name].method === method && matchPath(routes[name], path) !== null);

  return requireValue(routeName);
}

/** Validates `request` against the contract, and throws a 400 `ApiError` when it does not match. */
export function parseRequest<Name extends RouteName>(
  routeName: Name,
  request: HttpRequest,
): RouteRequests[Name];
export function parseRequest(routeName: RouteName, request: HttpRequest): unknown {
  const route: Route = routes[routeName];
  const absentSchema = z.undefined().optional();
  const { params = absentSchema, query = absentSchema, body = absentSchema } = route;

  const result = z
    .object({ params, query, body })
    .safeParse({ ...request, params: matchPath(route, request.path)?.groups });
  if (!result.success) {
    throw new ApiError(400, 'invalid_request', z.prettifyError(result.error));
  }
  return result.data;
}
