import {
  createFailedResult,
  getAgeMs,
  MAX_SOUND_COMMAND_AGE_MS,
  REQUEST_TIMEOUT_MS,
  routes,
  SECOND_MS,
  type Command,
  type CommandResult,
  type RouteResponse,
} from '@nearhand/core';

import type { ApiClient } from './apiClient';
import { ignoreRefusal, isRetryableError } from './apiError';
import { coalesceCalls } from './coalesceCalls';
import { hasElapsed } from './hasElapsed';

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
  /** Receives what `runCommand` throws, which fails the command, and what `saveResult` throws. */
  onCommandError: (error: unknown) => void;
  onAcknowledged?: (command: Command) => Promise<void>;
  /** Receives the server's time minus this device's time. */
  onClockOffset?: (offsetMs: number) => void;
  onPolled?: (response: RouteResponse<typeof routes.fetchCommands>) => Promise<void>;
}

/** Both functions reject with an `ApiError` when a request fails. The next poll recovers. */
export interface CommandPoller {
  pollNow: () => Promise<void>;
  pollIfDue: () => Promise<void>;
}

async function executeCommand(
  options: CommandPollerOptions,
  command: Command,
  serverTimeMs: number,
): Promise<CommandResult> {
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

async function acknowledgeCommand(
  { api, onAcknowledged }: CommandPollerOptions,
  id: string,
  result: CommandResult,
): Promise<void> {
  const command = await api.request(routes.acknowledgeCommand, { params: { id }, body: result });
  await onAcknowledged?.(command);
}

/** While the session is valid, a failed acknowledgement never holds back a later lock or erase. */
async function handleCommands(
  options: CommandPollerOptions,
  commands: Command[],
  serverTimeMs: number,
): Promise<void> {
  const { resultStore } = options;
  const retryableErrors: unknown[] = [];

  for (const command of commands) {
    let result = await resultStore.getResult(command.id);
    if (result === null) {
      result = await executeCommand(options, command, serverTimeMs);
      await resultStore.saveResult(command.id, result).catch(options.onCommandError);
    }

    await acknowledgeCommand(options, command.id, result).catch((error: unknown) =>
      isRetryableError(error) ? retryableErrors.push(error) : ignoreRefusal(error),
    );
    if (command.type === 'erase' && result.state === 'done') {
      break;
    }
  }

  if (retryableErrors.length > 0) {
    throw retryableErrors[0];
  }
}

export function createCommandPoller(options: CommandPollerOptions): CommandPoller {
  let lastPollAtMs = -Infinity;
  let didLastPollSucceed = false;

  const pollNow = coalesceCalls(async () => {
    lastPollAtMs = Date.now();
    didLastPollSucceed = false;

    const response = await options.api.request(routes.fetchCommands, {});
    const serverTimeMs = Date.parse(response.serverTime);
    // A response that waited for a suspended process carries an old time.
    if (!hasElapsed(REQUEST_TIMEOUT_MS, lastPollAtMs)) {
      options.onClockOffset?.(serverTimeMs - Date.now());
    }

    await handleCommands(options, response.commands, serverTimeMs);
    didLastPollSucceed = true;
    await options.onPolled?.(response);
  });

  async function pollIfDue(): Promise<void> {
    const intervalMs =
      didLastPollSucceed && options.isSocketConnected()
        ? CONNECTED_POLL_INTERVAL_MS
        : DISCONNECTED_POLL_INTERVAL_MS;
    if (hasElapsed(intervalMs, lastPollAtMs)) {
      await pollNow();
    }
  }

  return { pollNow, pollIfDue };
}
