import { randomUUID } from 'node:crypto';

import { routes, SECOND_MS } from '@nearhand/core';
import { onTestFinished, vi } from 'vitest';

import { runAgent } from '../agent';
import { openAgentStore } from '../agentStore';
import { createFakeSystem } from './fakeSystem';
import { createTemporaryDirectory } from './temporaryDirectory';

// Longer than the slowest command, and shorter than any poll or report interval.
const SETTLE_DELAY_MS = 3 * SECOND_MS;

function createFakeTransport() {
  const unacknowledgedCommands = [];

  const sendRequest = vi.fn(async ({ path, body }) => {
    if (path === routes.fetchCommands.path) {
      const serverTime = new Date().toISOString();
      return { commands: unacknowledgedCommands, serverTime, latestNotificationAt: null };
    }
    if (path.endsWith('/ack')) {
      return Object.assign(unacknowledgedCommands.shift(), body);
    }
    return { rejected: [] };
  });
  const connectEventStream = vi.fn(() => ({ reconnect: vi.fn(), close: vi.fn() }));

  /** Resolves with the command after the agent has handled it. */
  async function sendCommand(fields: object) {
    const timestamp = new Date().toISOString();
    const command = {
      id: randomUUID(),
      targetId: randomUUID(),
      state: 'delivered',
      reason: null,
      lostMode: null,
      createdAt: timestamp,
      updatedAt: timestamp,
      ...fields,
    };

    unacknowledgedCommands.push(command);
    connectEventStream.mock.lastCall[1].onEvent({ type: 'commandQueued' });
    await vi.advanceTimersByTimeAsync(SETTLE_DELAY_MS);
    return command;
  }

  function listRequestBodies(route: { path: string }) {
    const requests = sendRequest.mock.calls.map(([request]) => request);
    return requests.filter(({ path }) => path === route.path).map(({ body }) => body);
  }

  return { transport: { sendRequest, connectEventStream }, sendCommand, listRequestBodies };
}

export function createAgentFixture(systemOverrides = {}) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());

  const effects: string[] = [];
  const fakeTransport = createFakeTransport();
  const context = {
    store: openAgentStore(createTemporaryDirectory()),
    system: { ...createFakeSystem((effect) => effects.push(effect)), ...systemOverrides },
    printLine: vi.fn(),
  };
  context.store.set('session', { serverUrl: '', email: 'ada@example.com', token: 'token' });

  async function startAgent() {
    const controller = new AbortController();
    const pendingStop = runAgent(context, {
      transport: fakeTransport.transport,
      token: 'token',
      interruptSignal: controller.signal,
    });
    await vi.advanceTimersByTimeAsync(SETTLE_DELAY_MS);

    function interruptAgent() {
      controller.abort();
      return pendingStop;
    }
    return { pendingStop, interruptAgent };
  }

  return { ...context, ...fakeTransport, effects, startAgent };
}
