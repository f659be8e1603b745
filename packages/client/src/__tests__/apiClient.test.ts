import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { routes } from '@nearhand/core';
import { describe, expect, it } from 'vitest';

import { ApiError, createApiClient, createTransport, isRetryableError } from '..';
import { listenOnLoopback } from './loopbackServer';

async function startServer({ status = 200, body = '{}', headers = {} } = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    response.writeHead(status, headers).end(body);
  });
  const transport = createTransport(`${await listenOnLoopback(server)}/`);
  return { requests, transport, api: createApiClient(transport, () => 'token') };
}

describe('requests', () => {
  it('carry the token as a bearer header', async () => {
    const { api, requests } = await startServer();

    await api.request(routes.signOut, {});

    expect(requests[0].headers.authorization).toBe('Bearer token');
  });

  it('carry no token from an anonymous client', async () => {
    const { transport, requests } = await startServer();

    await createApiClient(transport).request(routes.signOut, {});

    expect(requests[0].headers).not.toHaveProperty('authorization');
  });

  it('encode path parameters', async () => {
    const { api, requests } = await startServer();

    await api.request(routes.deleteDevice, { params: { id: 'a/b c' } });

    expect(requests[0].url).toBe('/devices/a%2Fb%20c');
  });

  it('encode the query', async () => {
    const { api, requests } = await startServer({ body: '{"commands":[]}' });

    await api.request(routes.listCommands, { query: { targetId: 'a&b' } });

    expect(requests[0].url).toBe('/commands?targetId=a%26b');
  });

  it('have a body on every POST', async () => {
    const { api, requests } = await startServer();

    await api.request(routes.signOut, {});

    expect(requests[0].body).toBe('{}');
  });
});

describe('errors', () => {
  it("keep the details of the server's refusal", async () => {
    const { api } = await startServer({
      status: 429,
      headers: { 'Retry-After': '30' },
      body: '{"code":"rate_limited","message":"Try again later."}',
    });

    await expect(api.request(routes.signOut, {})).rejects.toEqual(
      new ApiError(429, 'rate_limited', 'Try again later.', 30_000),
    );
  });

  it.each([200, 401, 502])("drop the status %d of a proxy's HTML page", async (status) => {
    const { api } = await startServer({ status, body: '<h1>Sign in to Wi-Fi</h1>' });

    await expect(api.request(routes.signOut, {})).rejects.toMatchObject({
      status: null,
      code: 'invalid_response',
    });
  });

  it('report a dropped connection as a network error', async () => {
    const url = await listenOnLoopback(createServer((request) => request.destroy()));

    const pendingResponse = createApiClient(createTransport(url)).request(routes.signOut, {});

    await expect(pendingResponse).rejects.toMatchObject({ status: null, code: 'network' });
  });

  it.each([
    [null, true],
    [408, true],
    [429, true],
    [503, true],
    [400, false],
    [401, false],
    [409, false],
  ])('with the status %s are retryable: %s', (status, expected) => {
    expect(isRetryableError(new ApiError(status, 'code', 'Message.'))).toBe(expected);
  });
});
