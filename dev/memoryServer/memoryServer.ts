import {
  ApiError,
  type EventStreamHandlers,
  type HttpRequest,
  type Transport,
} from '@nearhand/client';
import { routes, type RouteName, type ServerEvent } from '@nearhand/core';

import { accountHandlers } from './accountHandlers';
import { commandHandlers, deviceHandlers } from './deviceHandlers';
import { itemHandlers, keyHandlers } from './itemHandlers';
import { createInitialState, type MemoryServerState } from './memoryServerState';
import { familyHandlers, peopleHandlers } from './peopleHandlers';
import { findRouteName, parseRequest } from './requestParser';
import type { RouteHandlers, RouteRequests } from './routeHandler';
import { watchHandlers } from './watchHandlers';

export interface RouteFailure {
  /** Null: no response arrives. */
  status: number | null;
  code?: string;
  message?: string;
  retryAfterMs?: number;
  /** The number of requests that fail. Without it, all do until `restoreRoute`. */
  requestCount?: number;
}

export interface RecordedRequest extends HttpRequest {
  routeName: RouteName;
}

/** Stores and returns data through the real contract. It has no sessions, roles or limits. */
export interface MemoryServer {
  transport: Transport;
  state: MemoryServerState;
  /** Assign to one to replace a route's behaviour. */
  handlers: RouteHandlers;
  /** Every request that arrived, failed ones included, oldest first. */
  requests: RecordedRequest[];
  listRequests: <Name extends RouteName>(routeName: Name) => RouteRequests[Name][];
  failRoute: (routeName: RouteName, failure: RouteFailure) => void;
  /** Leaves the route's requests pending until the returned function is called. */
  suspendRoute: (routeName: RouteName) => () => void;
  restoreRoute: (routeName: RouteName) => void;
  /** Sends `event` to every connected event stream. No handler emits one by itself. */
  emitEvent: (event: ServerEvent) => void;
}

type Interceptor = () => Promise<void>;

const DEFAULT_HANDLERS: RouteHandlers = {
  ...accountHandlers,
  ...deviceHandlers,
  ...commandHandlers,
  ...itemHandlers,
  ...keyHandlers,
  ...peopleHandlers,
  ...familyHandlers,
  ...watchHandlers,
};

function createFailureInterceptor(failure: RouteFailure): Interceptor {
  const { status, code = 'failure', message = 'The request failed.', retryAfterMs } = failure;
  let remainingCount = failure.requestCount ?? Infinity;

  return () => {
    remainingCount -= 1;
    return remainingCount < 0
      ? Promise.resolve()
      : Promise.reject(new ApiError(status, code, message, retryAfterMs));
  };
}

function createStreamConnector(streams: Set<EventStreamHandlers>): Transport['connectEventStream'] {
  return (_token, stream) => {
    streams.add(stream);
    void Promise.resolve().then(() => {
      if (streams.has(stream)) {
        stream.onConnectionChange(true);
      }
    });

    return { reconnect: () => undefined, close: () => streams.delete(stream) };
  };
}

export function createMemoryServer(seed: Partial<MemoryServerState> = {}): MemoryServer {
  const state = { ...createInitialState(), ...seed };
  const handlers: RouteHandlers = { ...DEFAULT_HANDLERS };
  const requests: RecordedRequest[] = [];
  const interceptors = new Map<RouteName, Interceptor>();
  const streams = new Set<EventStreamHandlers>();

  async function handleRequest<Name extends RouteName>(
    routeName: Name,
    request: RouteRequests[Name],
  ): Promise<unknown> {
    await interceptors.get(routeName)?.();
    const response = await handlers[routeName](state, request);
    // Parsing copies the response, so the client never holds a reference into `state`.
    return routes[routeName].response.parse(response ?? {});
  }

  return {
    state,
    handlers,
    requests,
    transport: {
      baseUrl: 'https://nearhand.example.com',
      sendRequest: async (request) => {
        const routeName = findRouteName(request);
        requests.push({ ...request, routeName });
        return handleRequest(routeName, parseRequest(routeName, request));
      },
      connectEventStream: createStreamConnector(streams),
    },
    listRequests: (routeName) =>
      requests
        .filter((request) => request.routeName === routeName)
        .map((request) => parseRequest(routeName, request)),
    failRoute: (routeName, failure) =>
      interceptors.set(routeName, createFailureInterceptor(failure)),
    suspendRoute: (routeName) => {
      const resolvers: (() => void)[] = [];
      interceptors.set(routeName, () => new Promise((resolve) => resolvers.push(resolve)));

      return () => {
        interceptors.delete(routeName);
        resolvers.forEach((resolve) => resolve());
      };
    },
    restoreRoute: (routeName) => interceptors.delete(routeName),
    emitEvent: (event) => streams.forEach((stream) => stream.onEvent(event)),
  };
}
