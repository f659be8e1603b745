import { generateRecoveryKey } from '@nearhand/core/crypto';
import { test as baseTest, expect } from '@playwright/test';

import {
  createLogin,
  initializeAccount,
  signInDevice,
  type DeviceSession,
} from '../../dev/accounts/deviceSession';
import { startTemporaryBackend, type Backend } from '../../dev/backend';
import { LOOPBACK_HOST } from '../../dev/devConfig';
import { startInbox, type Inbox } from '../../dev/inbox';
import { STREETS_PATH } from '../../dev/panelApi';
import { startDeviceSimulator, type DeviceSimulator } from '../../dev/simulators/deviceSimulator';
import { launchPhone, type Phone, type PhoneOptions } from './phone';
import { startPreviewServer } from './previewServer';

export interface ProjectOptions {
  /** Streets are slow to draw without a GPU, and only screenshots need them. */
  hasStreetMap: boolean;
}

interface TestFixtures {
  /** The real server, on a database that only this test uses. */
  backend: Backend;
  /** `createAccount('Ada')` creates ada@example.com, and returns the session of "Ada's phone". */
  createAccount: (displayName: string) => Promise<DeviceSession>;
  /** Opens the app as the device of `session`, or newly installed with null. */
  openPhone: (session: DeviceSession | null, options?: PhoneOptions) => Promise<Phone>;
  /** Brings a device online without a page: it reports its location and runs commands. */
  simulateDevice: typeof startDeviceSimulator;
}

interface WorkerFixtures {
  inbox: Inbox;
  previewUrl: string;
}

function isExternalUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return /^(http|ws)s?:$/.test(protocol) && hostname !== LOOPBACK_HOST;
}

export const test = baseTest.extend<ProjectOptions & TestFixtures, WorkerFixtures>({
  hasStreetMap: [false, { option: true }],

  inbox: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const inbox = await startInbox(0);
      await use(inbox);
      await inbox.close();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const server = await startPreviewServer();
      await use(server.url);
      await server.close();
    },
    { scope: 'worker' },
  ],

  backend: async ({ inbox }, use) => {
    const backend = await startTemporaryBackend(inbox);
    await use(backend);
    await backend.close();
  },

  context: async ({ context }, use) => {
    const pageErrors: string[] = [];
    const requestedUrls: string[] = [];
    context.on('weberror', (event) =>
      pageErrors.push(event.error().stack || event.error().message),
    );
    context.on('request', (request) => requestedUrls.push(request.url()));
    context.on('page', (page) =>
      page.on('websocket', (socket) => requestedUrls.push(socket.url())),
    );

    await use(context);

    expect(pageErrors, 'uncaught errors and crash reports').toEqual([]);
    expect(requestedUrls.filter(isExternalUrl), 'requests to other hosts').toEqual([]);
  },

  // `context` depends on this, so the browser's connections close before the server does.
  baseURL: ({ backend }, use) => use(backend.url),

  createAccount: ({ backend }, use) =>
    use(async (displayName) => {
      const [firstName = ''] = displayName.split(' ');
      const email = `${firstName.toLowerCase()}@example.com`;
      const login = await createLogin(backend, email, generateRecoveryKey());
      const session = await signInDevice(login, { kind: 'phone', name: `${firstName}'s phone` });

      await initializeAccount(session, displayName);
      return session;
    }),

  openPhone: ({ backend, context, previewUrl, hasStreetMap }, use) => {
    const streetsUrl = hasStreetMap ? previewUrl + STREETS_PATH : null;
    const urls = { apiUrl: backend.url, previewUrl, streetsUrl };

    return use(async (session, options = {}) =>
      launchPhone(await context.newPage(), urls, session, options),
    );
  },

  // Depends on `backend`, so that the simulators stop before the server does.
  simulateDevice: async ({ backend }, use) => {
    const simulators: DeviceSimulator[] = [];
    await use(async (session, state) => {
      const simulator = await startDeviceSimulator({ ...session, server: backend }, state);
      simulators.push(simulator);
      return simulator;
    });

    simulators.forEach((simulator) => simulator.stop());
    const errors = simulators.flatMap(({ controls }) => controls.getRecords().errors);
    expect(errors, 'crash reports of simulated devices').toEqual([]);
  },
});
