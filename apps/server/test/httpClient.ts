export interface TestResponse {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- Tests assert on unvalidated JSON.
  body: any;
}

/** Sends raw requests as an outside client would, and never throws on an error status. */
export function createHttpClient(baseUrl: string, headers: Record<string, string> = {}) {
  async function sendRequest(method: string, path: string, body?: unknown): Promise<TestResponse> {
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: body === undefined ? headers : { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });

    const text = await response.text();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export type HttpClient = ReturnType<typeof createHttpClient>;

/** Returns the body of a request that a test expects to succeed. */
export async function getBody(request: Promise<TestResponse>) {
  const { status, body } = await request;
  if (status !== 200) {
    throw new Error(`Expected status 200, got ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

export function countStatus(responses: TestResponse[], status: number) {
  return responses.filter((response) => response.status === status).length;
}

/** Starts `count` calls at once. */
export function runConcurrently<Result>(count: number, call: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => call(index)));
}
