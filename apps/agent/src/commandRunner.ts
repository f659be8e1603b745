import type { Command, CommandResult } from '@nearhand/core';

import type { AgentContext } from './agentContext';
import { createLostModeController } from './lostMode';
import { createSoundPlayer } from './soundPlayer';

export interface CommandRunner {
  runCommand: (command: Command) => Promise<CommandResult>;
  /** Applies a lost mode that was on when the agent last ran. */
  restoreLostMode: () => Promise<unknown>;
  /** Stops the sound and closes every message. */
  stopEffects: () => Promise<void>;
}

export function createCommandRunner(context: AgentContext): CommandRunner {
  const soundPlayer = createSoundPlayer(context);
  const lostMode = createLostModeController(context);

  async function runCommand(command: Command): Promise<CommandResult> {
    switch (command.type) {
      case 'sound':
        context.printLine('Playing a sound.');
        await soundPlayer.playSound();
        return { state: 'done' };
      case 'lost':
        context.printLine(`Turning lost mode ${command.lostMode?.enabled ? 'on' : 'off'}.`);
        return lostMode.runLostCommand(command);
      case 'erase':
        // The session stays until the server has the acknowledgement.
        context.store.delete('fixedLocation');
        context.store.delete('latestLostCommand');
        return { state: 'done' };
    }
  }

  return {
    runCommand,
    restoreLostMode: lostMode.applyLostMode,
    stopEffects: () => {
      lostMode.closeMessage();
      return soundPlayer.stopSound();
    },
  };
}
