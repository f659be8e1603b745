import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { MAX_BATCH_SIZE, MAX_BLOB_BYTES, MAX_BODY_BYTES } from '@nearhand/core';
import { describe, expect, it } from 'vitest';

import {
  buildItem,
  buildReport,
  countStatus,
  createHttpClient,
  createRandomBase64,
  createUser,
  runConcurrently,
  setUpTestServer,
} from '../../test';

const REQUEST_LIMIT = 3;

const server = setUpTestServer({
  networkRequestsPerMinute: REQUEST_LIMIT,
  finderRequestsPerMinute: REQUEST_LIMIT,
});

async function postRawBody(path: string, body: string | undefined, contentType?: string) {
  const { token } = await createUser(server);
  const headers = {
    authorization: `Bearer ${token}`,
    ...(contentType && { 'content-type': contentType }),
  };
  const response = await fetch(`${server.url}${path}`, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

it.each([
  ['GET', '/health'],
  ['HEAD', '/health'],
  ['GET', '/ready'],
])('%s %s needs no session', async (method, path) => {
  expect((await createHttpClient(server.url).sendRequest(method, path)).status).toBe(200);
});

it('describes request bodies in the OpenAPI document', async () => {
  const { body } = await createHttpClient(server.url).get('/openapi.json');

  expect(body.paths['/reports'].post.requestBody.content['application/json'].schema).toMatchObject({
    properties: { reports: { maxItems: MAX_BATCH_SIZE } },
  });
});

it('forbids caching of API responses', async () => {
  const { headers } = await (await createUser(server)).get('/devices');

  expect(headers.get('cache-control')).toBe('no-store');
});

it.each([
  [undefined, undefined],
  ['', 'application/json'],
  ['{}', 'application/json'],
  ['', 'application/x-www-form-urlencoded'],
])('accepts the body %j of type %s on a route that takes none', async (body, contentType) => {
  expect((await postRawBody('/commands/fetch', body, contentType)).status).toBe(200);
});

describe('errors', () => {
  const ERROR_BODY = { code: expect.any(String), message: expect.any(String) };

  it.each([
    ['malformed JSON', 400, '{"reports":', 'application/json'],
    ['a missing body', 400, '', 'application/json'],
    ['a __proto__ key', 400, '{"__proto__":{},"reports":[]}', 'application/json'],
    ['an oversized body', 413, `"${'x'.repeat(MAX_BODY_BYTES)}"`, 'application/json'],
    ['an unsupported content type', 415, '<reports/>', 'application/xml'],
  ])('answers %s with %i', async (_description, status, body, contentType) => {
    expect(await postRawBody('/reports', body, contentType)).toEqual({ status, body: ERROR_BODY });
  });

  it.each([
    ['/me', 401],
    ['/unknown', 404],
    ['/finder/%E0%A4%A', 400],
  ])('answers GET %s with %i', async (path, expectedStatus) => {
    const { status, body } = await createHttpClient(server.url).get(path);

    expect({ status, body }).toEqual({ status: expectedStatus, body: ERROR_BODY });
  });

  it('answers text that is not HTTP with 400', async () => {
    const { hostname, port } = new URL(server.url);
    const socket = connect(Number(port), hostname);

    socket.write('not http\r\n\r\n');

    expect(await text(socket)).toMatch(/^HTTP\/1.1 400 .*\{"code":"invalid_request"/s);
  });

  it.each([
    ['reports.0.lat', '/reports', () => ({ reports: [{ ...buildReport(server), lat: '10' }] })],
    [
      'reports',
      '/reports',
      () => ({ reports: Array(MAX_BATCH_SIZE + 1).fill(buildReport(server)) }),
    ],
    ['reports', '/reports', () => ({ reports: Array(300_000).fill({}) })],
    [
      'keyEnvelope',
      '/items',
      () => buildItem({ keyEnvelope: createRandomBase64(MAX_BLOB_BYTES + 1) }),
    ],
    ['publicKey', '/items', () => buildItem({ publicKey: createRandomBase64(31) })],
  ])('names the invalid field %s', async (field, path, buildBody) => {
    const user = await createUser(server);

    const { status, body } = await user.post(path, buildBody());

    expect([status, body.message.split(':')[0]]).toEqual([400, field]);
  });
});

it.each([`/network/keys/${'0'.repeat(32)}`, '/finder/TAG-001'])(
  'limits %s by IP address',
  async (path) => {
    const responses = await runConcurrently(REQUEST_LIMIT + 1, () =>
      createHttpClient(server.url).get(path),
    );

    expect(countStatus(responses, 429)).toBe(1);
    expect(responses.filter(({ headers }) => headers.has('retry-after'))).toMatchObject([
      { body: { code: 'rate_limited' } },
    ]);
  },
);

it("shows a finder's browser the rate limit as a page", async () => {
  const browser = createHttpClient(server.url, {
    accept: 'text/html',
    'x-forwarded-for': '127.0.0.2',
  });
  await runConcurrently(REQUEST_LIMIT, () => browser.get('/finder/TAG-001'));

  expect(await browser.get('/finder/TAG-001')).toMatchObject({
    status: 429,
    body: expect.stringContaining('>Too many requests. Try again in a minute.<'),
  });
});
