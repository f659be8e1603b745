import {
  createApiClient,
  hasStatus,
  type ApiClient,
  type HttpRequest,
  type Transport,
} from '@nearhand/client';

import { DisplayableError } from '../../lib/errors';
import type { TaskScope } from '../taskScope';

/**
 * Returns a client that sends `token`, and calls `onUnauthorized` when the server rejects it.
 * Once `scope` is disposed every request rejects, so a late response has no effect.
 */
export function createSessionApi(
  transport: Transport,
  token: string,
  scope: TaskScope,
  onUnauthorized: () => void,
): ApiClient {
  function assertSessionActive(): void {
    if (scope.isDisposed()) {
      throw new DisplayableError("You're signed out.");
    }
  }

  async function sendRequest(request: HttpRequest): Promise<unknown> {
    assertSessionActive();
    try {
      return await transport.sendRequest(request).finally(assertSessionActive);
    } catch (error) {
      if (hasStatus(error, 401)) {
        onUnauthorized();
      }
      throw error;
    }
  }

  return createApiClient({ sendRequest }, () => token);
}
