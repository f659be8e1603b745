import type { Route } from '@nearhand/core';

import { connectEventStream, type EventStream, type EventStreamHandlers } from './eventStream';
import { sendHttpRequest } from './httpRequest';

export interface HttpRequest {
  method: Route['method'];
  path: string;
  query?: unknown;
  body?: unknown;
  token: string | null;
}

/** All traffic between a client and one server. */
export interface Transport {
  baseUrl: string;
  /** Resolves with the response body, or rejects with an `ApiError`. */
  sendRequest: (request: HttpRequest) => Promise<unknown>;
  connectEventStream: (token: string, handlers: EventStreamHandlers) => EventStream;
}

export function createTransport(serverUrl: string): Transport {
  const baseUrl = serverUrl.trim().replace(/\/$/, '');

  return {
    baseUrl,
    sendRequest: (request) => sendHttpRequest(baseUrl, request),
    connectEventStream: (token, handlers) => connectEventStream(baseUrl, token, handlers),
  };
}
