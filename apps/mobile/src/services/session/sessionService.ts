import { createApiClient } from '@nearhand/client';
import { routes, type User } from '@nearhand/core';

import type { AccountServices } from '../accountServices';
import { queryKeys } from '../cache/queryKeys';
import { deviceStateSchema } from '../device/deviceState';
import { sendCommand } from '../outbox/sendCommand';
import type { AppContext } from '../serviceContext';
import { createSessionStorage } from '../storage/sessionStorage';
import {
  getDeviceRegistration,
  readCredentials,
  writeCredentials,
  type Credentials,
} from './credentials';
import { removeSessionData } from './sessionCleanup';
import { createSessionLifecycle, type SessionLifecycle } from './sessionLifecycle';

export interface SessionService extends Pick<SessionLifecycle, 'store' | 'getAccount'> {
  restoreSession: () => Promise<void>;
  requestCode: (email: string) => Promise<void>;
  signIn: (email: string, code: string) => Promise<void>;
  /** Signs this lost device in again with `code`, and queues the command that ends lost mode. */
  endLostMode: (account: AccountServices, code: string) => Promise<void>;
  /** Rejects, and changes nothing, when the server cannot revoke the session. */
  signOut: (account: AccountServices) => Promise<void>;
  deleteAccount: (account: AccountServices) => Promise<void>;
}

async function verifyCode(
  { adapters, transport }: AppContext,
  email: string,
  code: string,
): Promise<{ credentials: Credentials; user: User }> {
  const body = { email, code, device: await getDeviceRegistration(adapters) };
  const { token, user, deviceId } = await createApiClient(transport).request(routes.verifyCode, {
    body,
  });
  if (deviceId === null) {
    throw new Error('POST /auth/verify returned no deviceId for a request with a device.');
  }

  return { user, credentials: { token, deviceId, userId: user.id, email: user.email } };
}

async function restoreSession(
  { adapters }: AppContext,
  lifecycle: SessionLifecycle,
): Promise<void> {
  try {
    const credentials = await readCredentials(adapters);
    if (credentials) {
      await lifecycle.startSession(credentials);
      return;
    }

    // Data without credentials is from an interrupted sign-out or erase, or another phone's backup.
    const storage = createSessionStorage(adapters);
    const { isErased } = (await storage.openStore('deviceState', deviceStateSchema)).getState();
    await removeSessionData(adapters, storage, isErased);
    lifecycle.setState({ status: 'signedOut', reason: isErased ? 'erased' : null });
  } catch (error) {
    adapters.crashReporter.reportError(error);
    lifecycle.setState({ status: 'storageUnavailable' });
  }
}

export function createSessionService(context: AppContext): SessionService {
  const { adapters, transport } = context;
  const lifecycle = createSessionLifecycle(context);

  return {
    store: lifecycle.store,
    getAccount: lifecycle.getAccount,
    restoreSession: () => restoreSession(context, lifecycle),
    requestCode: async (email) => {
      await createApiClient(transport).request(routes.requestCode, { body: { email } });
    },
    signIn: async (email, code) => {
      // An account must not inherit the data of an earlier one whose removal failed.
      await createSessionStorage(adapters).removeAll();
      const { credentials, user } = await verifyCode(context, email, code);
      await writeCredentials(adapters, credentials);
      const { cache } = await lifecycle.startSession(credentials);
      // The first screen depends on `isProfileComplete`, and must not wait for another request.
      cache.queryClient.setQueryData(queryKeys.getResourceKey('user'), user);
    },
    endLostMode: async (account, code) => {
      const { credentials } = await verifyCode(context, account.email, code);
      await writeCredentials(adapters, credentials);
      const { deviceId, outbox } = await lifecycle.startSession(credentials);
      await sendCommand(outbox, { targetId: deviceId, type: 'lost', lostMode: { enabled: false } });
    },
    signOut: (account) =>
      lifecycle.runRevokingRequest(async () => {
        await account.outbox.flushNow();
        await account.api.request(routes.signOut, {});
        await lifecycle.endSession('requested');
      }),
    deleteAccount: (account) =>
      lifecycle.runRevokingRequest(async () => {
        await account.api.request(routes.deleteUser, {});
        await lifecycle.endSession('accountDeleted');
      }),
  };
}
