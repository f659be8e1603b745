import {
  createApiClient,
  hasStatus,
  type ApiClient,
  type HttpRequest,
  type Transport,
} from '@nearhand/client';

/** Returns a client that sends `token`, and calls `onUnauthorized` when the server rejects it. */
export function createSessionApi(
  transport: Transport,
  token: string,
  onUnauthorized: () => void,
): ApiClient {
  async function sendRequest(request: HttpRequest): Promise<unknown> {
    try {
      return await transport.sendRequest(request);
    } catch (error) {
      if (hasStatus(error, 401)) {
        onUnauthorized();
      }
      throw error;
    }
  }

  return createApiClient({ sendRequest }, () => token);
}
