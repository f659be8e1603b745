import assert from 'node:assert/strict';

import { createApiClient, type ApiClient, type Transport } from '@nearhand/client';
import { routes, type DeviceRegistration } from '@nearhand/core';
import { deriveAccountKey } from '@nearhand/core/crypto';

import type { AccountSecret } from '../../apps/mobile/src/services/keys/accountKeyState';
import type { Credentials } from '../../apps/mobile/src/services/session/credentials';

/** A running server, and access to the codes that it mails. */
export interface ServerAccess {
  transport: Transport;
  takeCode: (email: string) => string | Promise<string>;
}

export interface Login {
  server: ServerAccess;
  email: string;
  secret: AccountSecret;
}

export type DeviceDescription = Omit<DeviceRegistration, 'installationId'>;

/** One device that is signed in to the real server. */
export interface DeviceSession extends Login, Credentials {
  registration: DeviceRegistration;
  api: ApiClient;
}

export async function createLogin(
  server: ServerAccess,
  email: string,
  recoveryKey: string,
): Promise<Login> {
  return {
    server,
    email,
    secret: { recoveryKey, accountKey: await deriveAccountKey(recoveryKey) },
  };
}

/** Signs a device in with a mailed code. The same `device.name` is always the same device. */
export async function signInDevice(
  { server, email, secret }: Login,
  device: DeviceDescription,
): Promise<DeviceSession> {
  const anonymousApi = createApiClient(server.transport);
  const { kind, name, capabilities } = device;
  const registration = { kind, name, capabilities, installationId: `simulated:${name}` };

  await anonymousApi.request(routes.requestCode, { body: { email } });
  const { token, user, deviceId } = await anonymousApi.request(routes.verifyCode, {
    body: { email, code: await server.takeCode(email), device: registration },
  });
  assert(deviceId !== null, 'A sign-in with a device returned no deviceId.');

  const api = createApiClient(server.transport, () => token);
  return { server, email, secret, token, userId: user.id, deviceId, registration, api };
}

/** Does what the app's first run does for a new account. */
export async function initializeAccount(
  { api, secret }: DeviceSession,
  displayName: string,
): Promise<void> {
  await api.request(routes.createAccountKey, { body: { publicKey: secret.accountKey.publicKey } });
  await api.request(routes.updateUser, { body: { displayName } });
}
