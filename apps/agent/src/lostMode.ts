import { createFailedResult, SECOND_MS, type Command, type CommandResult } from '@nearhand/core';

import type { AgentContext } from './agentContext';
import { waitForDelay } from './delay';

// The message program runs until it is dismissed. One that survives this long is on screen.
const MESSAGE_START_TIMEOUT_MS = 2 * SECOND_MS;

export interface LostModeController {
  runLostCommand: (command: Command) => Promise<CommandResult>;
  /** Locks the session and shows the message if the stored lost mode is on. */
  applyLostMode: () => Promise<CommandResult>;
  closeMessage: () => void;
}

export function createLostModeController({ store, system }: AgentContext): LostModeController {
  let messageController = new AbortController();

  function closeMessage(): void {
    messageController.abort();
    messageController = new AbortController();
  }

  async function applyLostMode(): Promise<CommandResult> {
    closeMessage();
    const { signal } = messageController;

    const lostMode = store.get('latestLostCommand')?.lostMode;
    if (!lostMode?.enabled) {
      return { state: 'done' };
    }
    if (!(await system.canLockSession())) {
      return createFailedResult('unsupported');
    }

    await system.lockSession();

    const body = `${lostMode.message}\n${lostMode.contact}`.trim();
    const dismissal = system.showMessage({ title: 'This computer is lost', body }, signal);
    await Promise.race([dismissal, waitForDelay(MESSAGE_START_TIMEOUT_MS)]);
    return { state: 'done' };
  }

  async function runLostCommand({ createdAt, lostMode }: Command): Promise<CommandResult> {
    const latestCommand = store.get('latestLostCommand');
    if (latestCommand && Date.parse(createdAt) < Date.parse(latestCommand.createdAt)) {
      return createFailedResult('superseded');
    }

    store.set('latestLostCommand', { createdAt, lostMode });
    return applyLostMode();
  }

  return { runLostCommand, applyLostMode, closeMessage };
}
