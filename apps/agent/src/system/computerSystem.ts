import { fileURLToPath } from 'node:url';

import type { LocationFix } from '@nearhand/core';

export const SOUND_FILE_PATH = fileURLToPath(new URL('../../assets/locator.wav', import.meta.url));

export interface OutputVolume {
  levelPercent: number;
  isMuted: boolean;
}

export interface DesktopMessage {
  title: string;
  body: string;
}

/** The functions that differ by operating system. Each rejects when it did not happen. */
export interface DesktopSystem {
  platform: 'linux' | 'macos' | 'windows';
  getCurrentFix: () => Promise<LocationFix>;
  canLockSession: () => Promise<boolean>;
  lockSession: () => Promise<void>;
  getVolume: () => Promise<OutputVolume>;
  setVolume: (volume: OutputVolume) => Promise<void>;
  /** Plays `SOUND_FILE_PATH` once. */
  playSound: () => Promise<void>;
  /** Resolves when the user dismisses the message or `signal` closes it. */
  showMessage: (message: DesktopMessage, signal: AbortSignal) => Promise<void>;
}

export interface ComputerSystem extends DesktopSystem {
  /** Resolves with null on a computer without a battery. */
  getBatteryPercent: () => Promise<number | null>;
}
