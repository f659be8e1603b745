import type { Transport } from '@nearhand/client';
import { offsetCoordinates, SECOND_MS, type Command, type LocationFix } from '@nearhand/core';

import {
  createFakePhone,
  type FakePhone,
  type FakePhoneProfile,
} from '../../../dev/fakes/fakePhone';
import { DEFAULT_POSITION } from '../../../dev/fakes/fakePhoneState';
import { createFakeStorage, type StorageSnapshot } from '../../../dev/fakes/fakeStorage';
import { buildCommand } from '../../../dev/memoryServer/builders';
import { createMemoryServer, type MemoryServer } from '../../../dev/memoryServer/memoryServer';
import type { AccountServices } from '../src/services/accountServices';
import { createAppServices, type AppServices } from '../src/services/appServices';

// The app's real services on a fake phone, without a user interface. Importing this file turns on
// fake timers.

export const EMAIL = 'ada@example.com';
export const SIGN_IN_CODE = '123456';
export const START_TIME = '2026-03-02T12:00:00.000Z';
export const LOST_MODE = { enabled: true, message: 'Please call', contact: '+1 415 555 0100' };

const STEP_DURATION_MS = 10 * SECOND_MS;

export interface PhoneOptions extends FakePhoneProfile {
  server?: MemoryServer;
  /** Replaces `server.transport`. */
  transport?: Transport;
  snapshot?: Partial<StorageSnapshot>;
}

export interface ServicePhone extends Pick<FakePhone, 'adapters' | 'controls'> {
  server: MemoryServer;
  services: AppServices;
  /** Null while signed out. */
  readonly account: AccountServices;
  takeSnapshot: () => StorageSnapshot;
  /** Ends the process at once, and returns the options with which the phone launches again. */
  killProcess: () => PhoneOptions;
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(START_TIME) });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Without `durationMs`, runs what is pending. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Advances the clock a millisecond at a time, for work that yields between its steps. */
export async function runToCompletion<Result>(task: Promise<Result>): Promise<Result> {
  let isSettled = false;
  void Promise.allSettled([task]).then(() => (isSettled = true));
  while (!isSettled) {
    await advanceTime(1);
  }
  return task;
}

/** Creates the services without starting them, as a headless launch does. */
export function createPhone(options: PhoneOptions = {}): ServicePhone {
  const { server = createMemoryServer(), snapshot } = options;
  const storage = createFakeStorage(snapshot?.storage);
  const secureStorage = createFakeStorage(snapshot?.secureStorage);
  const { adapters, controls, transport } = createFakePhone({
    transport: server.transport,
    ...options,
    storage,
    secureStorage,
  });
  const services = createAppServices(adapters, transport);
  controls.setBackgroundTaskHandlers(services.backgroundTaskHandlers);

  function takeSnapshot(): StorageSnapshot {
    return { storage: storage.getEntries(), secureStorage: secureStorage.getEntries() };
  }

  return {
    adapters,
    controls,
    server,
    services,
    takeSnapshot,
    get account() {
      return services.session.getAccount();
    },
    killProcess: () => {
      const nextOptions = {
        ...options,
        server,
        state: controls.getState(),
        snapshot: takeSnapshot(),
      };
      services.stop();
      controls.stopHardware();
      return nextOptions;
    },
  };
}

export async function launchPhone(options?: PhoneOptions): Promise<ServicePhone> {
  const phone = createPhone(options);
  await phone.services.start();
  await advanceTime();
  return phone;
}

export async function signInPhone(options?: PhoneOptions): Promise<ServicePhone> {
  const phone = await launchPhone(options);
  await phone.services.session.signIn(EMAIL, SIGN_IN_CODE);
  await advanceTime();
  return phone;
}

export function restartPhone(phone: ServicePhone): Promise<ServicePhone> {
  return launchPhone(phone.killProcess());
}

export function listStoredKeys(phone: ServicePhone): string[] {
  const { storage, secureStorage } = phone.takeSnapshot();
  return Object.keys({ ...storage, ...secureStorage });
}

export function listNotificationTitles({ controls }: ServicePhone): string[] {
  return controls.getRecords().notifications.map(({ title }) => title);
}

export function listUploadedReports(server: MemoryServer) {
  return server.listRequests('createReports').flatMap(({ body }) => body.reports);
}

/** Queues a command for the phone and announces it. Returns the server's record of it. */
export async function queueCommand(
  server: MemoryServer,
  overrides: Partial<Command> = {},
): Promise<Command> {
  const command = buildCommand(overrides);
  server.state.commands.push(command);
  server.emitEvent({ type: 'commandQueued' });
  await advanceTime();
  return command;
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return { ...DEFAULT_POSITION, accuracyM: 10, observedAt: new Date().toISOString(), ...overrides };
}

/** Moves the phone north at a steady speed. */
export async function movePhone(
  { controls }: ServicePhone,
  distanceM: number,
  durationMs: number,
): Promise<void> {
  const stepCount = durationMs / STEP_DURATION_MS;
  for (let index = 0; index < stepCount; index += 1) {
    await advanceTime(STEP_DURATION_MS);
    const position = offsetCoordinates(controls.getState().position, distanceM / stepCount, 0);
    controls.setState({ position });
  }
  await advanceTime();
}
