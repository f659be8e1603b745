import { randomUUID } from 'node:crypto';

import type { DeviceRegistration } from '@nearhand/core';

import type { Clock } from '../src/clock';
import { createHttpClient, getBody } from './httpClient';

/** A server in this process or in another one. */
export interface ApiServer {
  url: string;
  clock: Clock;
  getLatestCode: (email: string) => string;
  createProxyHeaders?: () => Record<string, string>;
}

interface Credentials {
  id: string;
  email: string;
  token: string;
  deviceId: string;
}

export function createEmail() {
  return `user-${randomUUID().slice(-12)}@example.com`;
}

export function createAnonymousClient(server: ApiServer) {
  return createHttpClient(server.url, server.createProxyHeaders?.());
}

/** Returns a client that sends the session of `credentials` to `server`. */
export function connectUser(server: ApiServer, { id, email, token, deviceId }: Credentials) {
  const client = createHttpClient(server.url, { authorization: `Bearer ${token}` });
  return { ...client, server, id, email, token, deviceId };
}

export type TestUser = ReturnType<typeof connectUser>;

export async function requestCode(server: ApiServer, email: string) {
  await getBody(createAnonymousClient(server).post('/auth/code', { email }));
  return server.getLatestCode(email);
}

async function signIn(server: ApiServer, email: string, device?: Partial<DeviceRegistration>) {
  const code = await requestCode(server, email);
  const { token, user, deviceId } = await getBody(
    createAnonymousClient(server).post('/auth/verify', { email, code, device }),
  );
  return connectUser(server, { id: user.id, email, token, deviceId });
}

/** Signs in on a new phone, by default to a new account. */
export function createUser(
  server: ApiServer,
  { email = createEmail(), ...device }: Partial<DeviceRegistration> & { email?: string } = {},
) {
  return signIn(server, email, {
    installationId: randomUUID(),
    kind: 'phone',
    name: 'Phone',
    ...device,
  });
}

/** Signs the user in on another device, and returns that session. */
export function addDevice(user: TestUser, device: Partial<DeviceRegistration> = {}) {
  return createUser(user.server, { email: user.email, kind: 'tablet', name: 'Tablet', ...device });
}

export function createGuest(user: TestUser) {
  return signIn(user.server, user.email);
}
