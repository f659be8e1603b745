import { randomUUID } from 'node:crypto';

import { HOUR_MS, routes, SECOND_MS } from '@nearhand/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createCommandPoller } from '../commandPoller';

const SERVER_TIME = '2026-03-02T03:00:00.000Z';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function buildCommand(type: string, createdAt = SERVER_TIME) {
  return { id: randomUUID(), type, createdAt };
}

/** Every fetch delivers `commands` again. */
function createPoller(commands = [], { isSocketConnected = true } = {}) {
  const results = new Map();
  const runCommand = vi.fn().mockResolvedValue({ state: 'done' });
  const fetchCommands = vi.fn().mockResolvedValue({ commands, serverTime: SERVER_TIME });
  const acknowledgeCommand = vi.fn(async (id, result) => ({
    ...commands.find((command) => command.id === id),
    ...result,
  }));

  const poller = createCommandPoller({
    api: {
      request: (route, { params, body }) =>
        route === routes.fetchCommands ? fetchCommands() : acknowledgeCommand(params.id, body),
    },
    resultStore: {
      getResult: async (id) => results.get(id) ?? null,
      saveResult: async (id, result) => void results.set(id, result),
    },
    isSocketConnected: () => isSocketConnected,
    runCommand,
    onCommandError: vi.fn(),
  });
  return { poller, runCommand, fetchCommands, acknowledgeCommand };
}

describe('pollNow', () => {
  it('runs commands in the order of delivery', async () => {
    const commands = [buildCommand('lost'), buildCommand('sound')];
    const { poller, runCommand } = createPoller(commands);

    await poller.pollNow();

    expect(runCommand.mock.calls.flat()).toEqual(commands);
  });

  it('acknowledges a redelivered command without running it again', async () => {
    const { poller, runCommand, acknowledgeCommand } = createPoller([buildCommand('lost')]);
    acknowledgeCommand.mockRejectedValueOnce(new Error('The reply was lost.'));

    await Promise.allSettled([poller.pollNow(), poller.pollNow()]);

    expect(runCommand).toHaveBeenCalledTimes(1);
    expect(acknowledgeCommand).toHaveBeenCalledTimes(2);
  });

  it('fails a sound queued at 18:00 without playing it at 03:00', async () => {
    const command = buildCommand('sound', '2026-03-01T18:00:00.000Z');
    const { poller, runCommand, acknowledgeCommand } = createPoller([command]);

    await poller.pollNow();

    expect(runCommand).not.toHaveBeenCalled();
    expect(acknowledgeCommand.mock.lastCall[1]).toEqual({ state: 'failed', reason: 'expired' });
  });

  it("measures a sound's age on the server's clock", async () => {
    vi.setSystemTime(Date.parse(SERVER_TIME) + HOUR_MS);
    const { poller, runCommand } = createPoller([buildCommand('sound')]);

    await poller.pollNow();

    expect(runCommand).toHaveBeenCalled();
  });

  it('fails a command that throws', async () => {
    const { poller, runCommand, acknowledgeCommand } = createPoller([buildCommand('lost')]);
    runCommand.mockRejectedValue(new Error('The lock failed.'));

    await poller.pollNow();

    expect(acknowledgeCommand.mock.lastCall[1]).toEqual({ state: 'failed', reason: 'error' });
  });

  it('runs nothing after a completed erase', async () => {
    const { poller, runCommand } = createPoller([buildCommand('erase'), buildCommand('sound')]);

    await poller.pollNow();

    expect(runCommand).toHaveBeenCalledTimes(1);
  });
});

describe('pollIfDue', () => {
  it.each([
    { isSocketConnected: true, elapsedS: 74, fetchCount: 1 },
    { isSocketConnected: true, elapsedS: 75, fetchCount: 2 },
    { isSocketConnected: false, elapsedS: 9, fetchCount: 1 },
    { isSocketConnected: false, elapsedS: 10, fetchCount: 2 },
    { isSocketConnected: true, elapsedS: -3600, fetchCount: 2 },
  ])(
    'has fetched $fetchCount times after $elapsedS s with isSocketConnected $isSocketConnected',
    async ({ isSocketConnected, elapsedS, fetchCount }) => {
      const { poller, fetchCommands } = createPoller([], { isSocketConnected });
      await poller.pollIfDue();
      vi.setSystemTime(Date.now() + elapsedS * SECOND_MS);

      await poller.pollIfDue();

      expect(fetchCommands).toHaveBeenCalledTimes(fetchCount);
    },
  );

  it('uses the short interval after a failed poll', async () => {
    const { poller, fetchCommands } = createPoller();
    fetchCommands.mockRejectedValueOnce(new Error('The network is down.'));
    await Promise.allSettled([poller.pollIfDue()]);
    vi.advanceTimersByTime(10 * SECOND_MS);

    await poller.pollIfDue();

    expect(fetchCommands).toHaveBeenCalledTimes(2);
  });
});
