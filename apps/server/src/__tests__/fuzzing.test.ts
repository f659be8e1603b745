import { routes, type Route } from '@nearhand/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildReport, createUser, listHistory, setUpTestServer } from '../../test';
import { createRoleFixture } from '../../test/roles';
import {
  REQUEST_FACTORIES,
  ROUTE_NAMES,
  sendRouteRequest,
  type RequestParts,
} from '../../test/routeRequests';
import { createArbitrary } from '../../test/schemaArbitrary';

const FUZZ_OPTIONS = { seed: 20300101, numRuns: 50, endOnFailure: true };

const server = setUpTestServer();

/** A URL carries only well-formed text. */
function convertToUrlValues(value: unknown) {
  const entries = Object.entries(typeof value === 'object' && value !== null ? value : {});
  return Object.fromEntries(
    entries.map(([name, field]) => {
      const text = typeof field === 'string' ? field : JSON.stringify(field);
      return [name, Buffer.from(text).toString()];
    }),
  );
}

function createRequestArbitrary(route: Route, validRequest: RequestParts) {
  return fc.record({
    ...(route.params && {
      params: createArbitrary(route.params, validRequest.params).map(convertToUrlValues),
    }),
    ...(route.body && { body: createArbitrary(route.body, validRequest.body) }),
    query: (route.query ? createArbitrary(route.query, validRequest.query) : fc.jsonValue()).map(
      convertToUrlValues,
    ),
  });
}

it.each(ROUTE_NAMES)('%s answers every generated request without a 5xx', async (routeName) => {
  const route: Route = routes[routeName];
  const { owner, item, actor } = await createRoleFixture(server, 'owner');
  const validRequest = await REQUEST_FACTORIES[routeName](owner, item);
  const hasInput = route.params ?? route.query ?? route.body;

  await fc.assert(
    fc.asyncProperty(createRequestArbitrary(route, validRequest), async (request) => {
      const { status } = await sendRouteRequest(actor, routeName, request);

      expect(status).toBeLessThan(500);
    }),
    { ...FUZZ_OPTIONS, numRuns: hasInput ? FUZZ_OPTIONS.numRuns : 3 },
  );
  // Whatever the route has stored must be readable.
  expect((await owner.get('/me/export')).status).toBeLessThan(500);
  expect((await owner.get('/devices')).status).toBeLessThan(500);
});

it('stores a valid report whatever another client sends at the same time', async () => {
  const [user, otherUser] = await Promise.all([createUser(server), createUser(server)]);
  const batches = createArbitrary(routes.createReports.body, { reports: [buildReport(server)] });

  await fc.assert(
    fc.asyncProperty(fc.array(batches, { minLength: 8, maxLength: 8 }), async (otherBatches) => {
      const [response] = await Promise.all([
        user.post('/reports', { reports: [buildReport(server)] }),
        ...otherBatches.map((batch) => otherUser.post('/reports', batch)),
      ]);

      expect(response.status).toBe(200);
    }),
    FUZZ_OPTIONS,
  );
  expect(await listHistory(user)).toHaveLength(FUZZ_OPTIONS.numRuns);
});
