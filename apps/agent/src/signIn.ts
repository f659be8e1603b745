import { hostname } from 'node:os';

import { createApiClient, createTransport, hasStatus } from '@nearhand/client';
import {
  emailSchema,
  MAX_NAME_LENGTH,
  routes,
  signInCodeSchema,
  type DeviceRegistration,
} from '@nearhand/core';

import type { AgentContext } from './agentContext';
import { clearAccountData, type AgentSession } from './agentStore';
import { detectCapabilities } from './capabilities';
import { describeError } from './errorMessage';
import { serverUrlSchema } from './inputSchemas';
import type { Prompter } from './prompter';

export interface SignInOptions {
  server?: string;
  email?: string;
  name?: string;
}

function getDefaultDeviceName(): string {
  return hostname().replace(/\..*/, '').slice(0, MAX_NAME_LENGTH);
}

/** Asks for whatever `options` omits, registers this computer and stores the session. */
export async function signIn(
  { store, system, printLine }: AgentContext,
  options: SignInOptions,
  { askQuestion }: Prompter,
): Promise<AgentSession> {
  const serverUrl = options.server ?? (await askQuestion('Server address', serverUrlSchema));
  const email = options.email ?? (await askQuestion('E-mail', emailSchema));
  const api = createApiClient(createTransport(serverUrl));
  const device: DeviceRegistration = {
    installationId: store.get('installationId'),
    kind: 'computer',
    name: options.name ?? getDefaultDeviceName(),
    capabilities: await detectCapabilities(system),
  };

  async function exchangeCodeForToken(): Promise<string> {
    const code = await askQuestion('Code', signInCodeSchema);
    try {
      const { token } = await api.request(routes.verifyCode, { body: { email, code, device } });
      return token;
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
      printLine(`${describeError(error)} For a new code, press Ctrl-C and start again.`);
      return exchangeCodeForToken();
    }
  }

  await api.request(routes.requestCode, { body: { email } });
  printLine(`We sent a six-digit code to ${email}.`);

  const session = { serverUrl, email, token: await exchangeCodeForToken() };
  store.set('session', session);
  return session;
}

export async function signOut({ store, printLine }: AgentContext): Promise<void> {
  const session = store.get('session');
  if (session === undefined) {
    printLine("This computer isn't signed in.");
    return;
  }

  const api = createApiClient(createTransport(session.serverUrl), () => session.token);
  try {
    await api.request(routes.signOut, {});
  } catch (error) {
    // 401: the session is already revoked.
    if (!hasStatus(error, 401)) {
      throw error;
    }
  }

  clearAccountData(store);
  printLine('Signed out.');
}
