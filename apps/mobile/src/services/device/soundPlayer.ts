import { hasElapsed } from '@nearhand/client';
import { createFailedResult, MINUTE_MS, type CommandResult } from '@nearhand/core';
import { createStore } from 'zustand/vanilla';

import type { AccountContext } from '../serviceContext';
import type { ReadonlyStore } from '../storage/persistentStore';

const MAX_SOUND_DURATION_MS = 2 * MINUTE_MS;
const SOUND_NOTIFICATION_ID = 'sound';

export interface SoundPlayer {
  store: ReadonlyStore<{ isPlaying: boolean }>;
  playSound: () => Promise<CommandResult>;
  stopSound: () => Promise<void>;
}

export function createSoundPlayer({ adapters, scope }: AccountContext): SoundPlayer {
  const store = createStore(() => ({ isPlaying: false }));
  let startedAtMs = 0;

  async function playSound(): Promise<CommandResult> {
    if ((await adapters.sound.startSound()) === 'muted') {
      return createFailedResult('muted');
    }

    startedAtMs = Date.now();
    store.setState({ isPlaying: true });
    scope.trackTask(
      adapters.notifications.showNotification({
        id: SOUND_NOTIFICATION_ID,
        channel: 'alerts',
        title: 'Someone is looking for this device',
        body: 'Open Nearhand to stop the sound.',
        link: null,
      }),
    );
    return { state: 'done' };
  }

  async function stopSound(): Promise<void> {
    if (store.getState().isPlaying) {
      await adapters.sound.stopSound();
      store.setState({ isPlaying: false });
      await adapters.notifications.dismissNotification(SOUND_NOTIFICATION_ID);
    }
  }

  scope.addCleanup(() => scope.trackTask(stopSound()));
  scope.addPeriodicTask(async () => {
    if (hasElapsed(MAX_SOUND_DURATION_MS, startedAtMs)) {
      await stopSound();
    }
  });

  return { store, playSound, stopSound };
}
