import { createCommandPoller, type CommandResultStore } from '@nearhand/client';
import { commandResultSchema, type Command, type CommandResult } from '@nearhand/core';
import * as z from 'zod';

import type { NotificationInbox } from '../notificationInbox';
import type { EventChannel } from '../realtime/eventChannel';
import type { AccountContext } from '../serviceContext';
import type { PersistentStore } from '../storage/persistentStore';
import { runLostModeCommand } from './lostModeCommand';
import type { SoundPlayer } from './soundPlayer';

// Commands are acknowledged one at a time, so only the last few can be delivered again.
const MAX_STORED_RESULTS = 50;

export const commandResultsSchema = z.object({
  entries: z.array(z.object({ commandId: z.string(), result: commandResultSchema })).default([]),
});
type CommandResults = PersistentStore<z.output<typeof commandResultsSchema>>;

interface CommandReceiverOptions {
  channel: EventChannel;
  commandResults: CommandResults;
  inbox: NotificationInbox;
  soundPlayer: SoundPlayer;
  onEraseAcknowledged: () => Promise<void>;
}

function createResultStore(store: CommandResults): CommandResultStore {
  return {
    getResult: (commandId) => {
      const entry = store.getState().entries.find((candidate) => candidate.commandId === commandId);
      return Promise.resolve(entry?.result ?? null);
    },
    saveResult: (commandId, result) =>
      store.saveState({
        entries: [...store.getState().entries, { commandId, result }].slice(-MAX_STORED_RESULTS),
      }),
  };
}

/** Keeps only what the acknowledgement needs. The end of the session removes that. */
async function runEraseCommand(context: AccountContext): Promise<CommandResult> {
  const { adapters, deviceState, storage } = context;

  await storage.removeAll(['credentials', 'deviceState', 'commandResults']);
  // The data is gone, so the erase is done even when the flag cannot be stored.
  await deviceState.saveState({ isErased: true }).catch(adapters.crashReporter.reportError);
  return { state: 'done' };
}

/** Fetches, runs and acknowledges the commands whose target is this device. */
export function startCommandReceiver(
  context: AccountContext,
  options: CommandReceiverOptions,
): void {
  const { adapters, api, connection, position, scope } = context;
  const { channel } = options;

  function runCommand(command: Command): Promise<CommandResult> {
    switch (command.type) {
      case 'sound':
        return options.soundPlayer.playSound();
      case 'lost':
        return runLostModeCommand(context, command);
      case 'erase':
        return runEraseCommand(context);
    }
  }

  const poller = createCommandPoller({
    api,
    runCommand,
    resultStore: createResultStore(options.commandResults),
    isSocketConnected: channel.isConnected,
    onCommandError: adapters.crashReporter.reportError,
    onClockOffset: position.setClockOffset,
    onPolled: options.inbox.handlePollResponse,
    onAcknowledged: async (command) => {
      if (command.type === 'erase' && command.state === 'done') {
        await options.onEraseAcknowledged();
      }
    },
  });

  function pollNow(): void {
    scope.trackTask(poller.pollNow());
  }

  scope.addCleanup(
    channel.watchEvents((event) => {
      if (event.type === 'commandQueued') {
        pollNow();
      }
    }),
  );
  // The server closes the socket of a revoked session; the poll then gets the 401.
  scope.addCleanup(channel.watchConnection(pollNow));
  scope.addCleanup(connection.watchReconnection(pollNow));
  scope.addPeriodicTask(poller.pollIfDue);
}
