import {
  createFailedResult,
  getAgeMs,
  MAX_SOUND_COMMAND_AGE_MS,
  routes,
  SECOND_MS,
  type Command,
  type CommandResult,
  type RouteResponse,
} from '@nearhand/core';

import type { ApiClient } from './apiClient';
import { coalesceCalls } from './coalesceCalls';

// While the socket announces commands, polling only keeps the device inside ONLINE_WINDOW_MS.
const CONNECTED_POLL_INTERVAL_MS = 75 * SECOND_MS;
const DISCONNECTED_POLL_INTERVAL_MS = 10 * SECOND_MS;

/** The interval at which the owner of a `CommandPoller` calls `pollIfDue`. */
export const POLL_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Durable storage, so that a redelivered command is acknowledged again but never run again. */
export interface CommandResultStore {
  getResult: (commandId: string) => Promise<CommandResult | null>;
  saveResult: (commandId: string, result: CommandResult) => Promise<void>;
}

export interface CommandPollerOptions {
  api: ApiClient;
  resultStore: CommandResultStore;
  isSocketConnected: () => boolean;
  runCommand: (command: Command) => Promise<CommandResult>;
  /** Receives what `runCommand` throws. The command is acknowledged as failed. */
  onCommandError: (error: unknown) => void;
  onAcknowledged?: (command: Command) => Promise<void>;
  onPolled?: (response: RouteResponse<typeof routes.fetchCommands>) => Promise<void>;
}

/** Both functions reject with an `ApiError` when a request fails. The next poll recovers. */
export interface CommandPoller {
  pollNow: () => Promise<void>;
  pollIfDue: () => Promise<void>;
}

export function createCommandPoller(options: CommandPollerOptions): CommandPoller {
  const { api, resultStore } = options;
  let lastPollAtMs = -Infinity;
  let didLastPollSucceed = false;

  async function executeCommand(command: Command, serverTimeMs: number): Promise<CommandResult> {
    const ageMs = getAgeMs(command.createdAt, serverTimeMs);
    if (command.type === 'sound' && ageMs > MAX_SOUND_COMMAND_AGE_MS) {
      return createFailedResult('expired');
    }

    try {
      return await options.runCommand(command);
    } catch (error) {
      options.onCommandError(error);
      return createFailedResult('error');
    }
  }

  async function handleCommand(command: Command, serverTimeMs: number): Promise<Command> {
    let result = await resultStore.getResult(command.id);
    if (result === null) {
      result = await executeCommand(command, serverTimeMs);
      await resultStore.saveResult(command.id, result);
    }

    return api.request(routes.acknowledgeCommand, { params: { id: command.id }, body: result });
  }

  const pollNow = coalesceCalls(async () => {
    lastPollAtMs = Date.now();
    didLastPollSucceed = false;

    const response = await api.request(routes.fetchCommands, {});
    for (const command of response.commands) {
      const acknowledgedCommand = await handleCommand(command, Date.parse(response.serverTime));
      await options.onAcknowledged?.(acknowledgedCommand);
      // A completed erase revokes the session, so no further request can succeed.
      if (acknowledgedCommand.type === 'erase' && acknowledgedCommand.state === 'done') {
        return;
      }
    }

    didLastPollSucceed = true;
    await options.onPolled?.(response);
  });

  async function pollIfDue(): Promise<void> {
    const intervalMs =
      didLastPollSucceed && options.isSocketConnected()
        ? CONNECTED_POLL_INTERVAL_MS
        : DISCONNECTED_POLL_INTERVAL_MS;
    // Math.abs keeps polling alive after the system clock is set back.
    if (Math.abs(Date.now() - lastPollAtMs) >= intervalMs) {
      await pollNow();
    }
  }

  return { pollNow, pollIfDue };
}
