import type { Route, RouteInput, RouteResponse } from '@nearhand/core';
import * as z from 'zod';

import { ApiError } from './apiError';
import type { Transport } from './transport';

interface RequestParts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export type RequestInput<R extends Route> = RouteInput<R> & RequestParts;

export interface ApiClient {
  /** Example: `api.request(routes.renameDevice, { params: { id }, body: { name } })`. */
  request: <R extends Route>(route: R, input: RequestInput<R>) => Promise<RouteResponse<R>>;
}

function buildPath(pathTemplate: string, params: Record<string, string> = {}): string {
  return pathTemplate.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}

/** With the default `getToken`, the client is anonymous. */
export function createApiClient(
  transport: Pick<Transport, 'sendRequest'>,
  getToken: () => string | null = () => null,
): ApiClient {
  async function sendRouteRequest<R extends Route>(
    route: R,
    { params, query, body }: RequestParts,
  ): Promise<RouteResponse<R>> {
    const { method } = route;
    const path = buildPath(route.path, params);
    const data = await transport.sendRequest({ method, path, query, body, token: getToken() });

    const response = z.safeParse<R['response']>(route.response, data);
    if (!response.success) {
      const message = `The response of ${method} ${route.path} does not match its schema.`;
      throw new ApiError(null, 'invalid_response', message);
    }
    return response.data;
  }

  return { request: sendRouteRequest };
}
