import { once } from 'node:events';

import type { Route } from '@nearhand/core';
import type { BrowserContext, Route as InterceptedRequest } from '@playwright/test';

import { matchPath } from '../../dev/memoryServer/requestParser';

async function interceptRoute(
  context: BrowserContext,
  route: Route,
  handleRequest: (request: InterceptedRequest) => Promise<void>,
): Promise<void> {
  await context.route(
    (url) => matchPath(route, url.pathname) !== null,
    (request) =>
      request.request().method() === route.method ? handleRequest(request) : request.fallback(),
  );
}

/** Answers every phone's requests for `route` with 500, until the returned function is called. */
export async function failRoute(context: BrowserContext, route: Route): Promise<() => void> {
  const response = { status: 500, json: { code: 'internal', message: 'Something went wrong.' } };
  let isFailing = true;

  await interceptRoute(context, route, (request) =>
    isFailing ? request.fulfill(response) : request.fallback(),
  );
  return () => {
    isFailing = false;
  };
}

/** Leaves every phone's requests for `route` pending, until the returned function is called. */
export async function suspendRoute(context: BrowserContext, route: Route): Promise<() => void> {
  const controller = new AbortController();
  const resumption = once(controller.signal, 'abort');

  await interceptRoute(context, route, async (request) => {
    await resumption;
    await request.fallback();
  });
  return () => controller.abort();
}
