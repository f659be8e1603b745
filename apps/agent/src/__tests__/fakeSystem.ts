import { once } from 'node:events';

import { waitForDelay } from '../delay';
import type { ComputerSystem } from '../system/computerSystem';

export const INITIAL_VOLUME = { levelPercent: 10, isMuted: true };

/** Calls no operating system function. `onEffect` receives what a user would notice. */
export function createFakeSystem(onEffect: (effect: string) => void): ComputerSystem {
  const fix = { lat: 10, lng: 20, accuracyM: 30, observedAt: new Date().toISOString() };
  let volume = INITIAL_VOLUME;

  return {
    platform: 'linux',
    getBatteryPercent: async () => 54,
    getCurrentFix: async () => fix,
    canLockSession: async () => true,
    lockSession: async () => onEffect('locked'),
    getVolume: async () => volume,
    setVolume: async (newVolume) => {
      volume = newVolume;
    },
    playSound: async () => {
      onEffect(volume.isMuted ? 'muted sound' : 'audible sound');
      await waitForDelay(100);
    },
    showMessage: async ({ body }, signal) => {
      onEffect(`message: ${body}`);
      await once(signal, 'abort');
      onEffect('message closed');
    },
  };
}
