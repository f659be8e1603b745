import {
  createCommandPoller,
  POLL_CHECK_INTERVAL_MS,
  type ApiClient,
  type EventStream,
  type EventStreamHandlers,
} from '@nearhand/client';

import type { AgentContext } from './agentContext';
import type { AgentLifecycle } from './agentLifecycle';
import { createCommandResultStore } from './commandResultStore';
import type { CommandRunner } from './commandRunner';
import { describeError } from './errorMessage';

interface CommandReceiverOptions {
  api: ApiClient;
  lifecycle: AgentLifecycle;
  connectEventStream: (handlers: EventStreamHandlers) => EventStream;
  runCommand: CommandRunner['runCommand'];
  onConnected: () => void;
}

/** Polls for commands, at once when the socket announces one. Returns a function that stops it. */
export function startCommandReceiver(
  { store, printLine }: AgentContext,
  { api, lifecycle, connectEventStream, runCommand, onConnected }: CommandReceiverOptions,
): () => void {
  let isSocketConnected = false;

  const poller = createCommandPoller({
    api,
    runCommand,
    resultStore: createCommandResultStore(store),
    isSocketConnected: () => isSocketConnected,
    onCommandError: (error) => printLine(`The command failed. ${describeError(error)}`),
    onAcknowledged: ({ type, state }) => {
      if (type === 'erase' && state === 'done') {
        lifecycle.requestStop('erased');
      }
      return Promise.resolve();
    },
  });

  const eventStream = connectEventStream({
    onEvent: (event) => {
      if (event.type === 'commandQueued') {
        lifecycle.trackTask(poller.pollNow());
      }
    },
    onConnectionChange: (isConnected) => {
      isSocketConnected = isConnected;
      printLine(isConnected ? 'Connected.' : 'Disconnected.');
      // Fetches what was queued meanwhile, or detects that the session was revoked.
      lifecycle.trackTask(poller.pollNow());
      if (isConnected) {
        onConnected();
      }
    },
  });

  lifecycle.trackTask(poller.pollNow());
  const pollTimer = setInterval(() => {
    eventStream.reconnect();
    lifecycle.trackTask(poller.pollIfDue());
  }, POLL_CHECK_INTERVAL_MS);

  return () => {
    clearInterval(pollTimer);
    eventStream.close();
  };
}
