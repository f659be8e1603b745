import { SECOND_MS } from '@nearhand/core';

import type { AgentContext } from './agentContext';
import { describeError } from './errorMessage';
import type { DesktopMessage, OutputVolume } from './system/computerSystem';

const MAX_SOUND_DURATION_MS = 30 * SECOND_MS;
const SOUND_VOLUME: OutputVolume = { levelPercent: 80, isMuted: false };
const SOUND_MESSAGE: DesktopMessage = {
  title: 'Someone is looking for this computer',
  body: 'Close this message to stop the sound.',
};

export interface SoundPlayer {
  /** Resolves once the sound has played through. It then repeats until stopped or dismissed. */
  playSound: () => Promise<void>;
  /** Resolves when the volume is restored. */
  stopSound: () => Promise<void>;
}

export function createSoundPlayer({ system, printLine }: AgentContext): SoundPlayer {
  let playback: { controller: AbortController; completion: Promise<void> } | null = null;

  function printError(error: unknown): void {
    printLine(describeError(error));
  }

  async function repeatSound(controller: AbortController): Promise<void> {
    const deadlineMs = Date.now() + MAX_SOUND_DURATION_MS;
    system.showMessage(SOUND_MESSAGE, controller.signal).then(() => controller.abort(), printError);

    while (!controller.signal.aborted && Date.now() < deadlineMs) {
      await system.playSound();
    }
  }

  async function stopSound(): Promise<void> {
    playback?.controller.abort();
    await playback?.completion;
  }

  async function playSound(): Promise<void> {
    await stopSound();

    const originalVolume = await system.getVolume();
    const controller = new AbortController();
    const firstPlayback = system.setVolume(SOUND_VOLUME).then(system.playSound);
    const completion = firstPlayback
      .then(() => repeatSound(controller))
      .finally(() => {
        controller.abort();
        return system.setVolume(originalVolume);
      })
      .catch(printError);

    playback = { controller, completion };
    await firstPlayback;
  }

  return { playSound, stopSound };
}
