import { userInfo } from 'node:os';

import { SECOND_MS } from '@nearhand/core';

import { waitForDelay } from '../delay';
import { SOUND_FILE_PATH, type DesktopSystem } from './computerSystem';
import { parseFixOutput } from './fixOutput';
import { matchOutput, type ProgramRunner } from './programRunner';

const GEOCLUE_CLIENT_PATH = '/usr/libexec/geoclue-2.0/demos/where-am-i';
// The greedy prefix selects the last location, which is the most refined.
const GEOCLUE_OUTPUT_PATTERN =
  /^.*Latitude: +(-?[\d.]+).*Longitude: +(-?[\d.]+).*Accuracy: +([\d.]+).*\((\d+) seconds/s;
const GRAPHICAL_SESSION_TYPES = ['x11', 'wayland'];
const LOCK_POLL_INTERVAL_MS = 250;
const MAX_LOCK_POLL_COUNT = 20;

/** notify-send expands backslash escapes in a body, and the desktop renders its markup. */
function escapeNotificationBody(body: string): string {
  return body
    .replaceAll('\\', '\\\\')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

function createSessionLock(
  runProgram: ProgramRunner,
): Pick<DesktopSystem, 'canLockSession' | 'lockSession'> {
  function getSessionId(): Promise<string> {
    return runProgram('loginctl', ['show-user', `${userInfo().uid}`, '-p', 'Display', '--value']);
  }

  async function getSessionProperty(name: string): Promise<string> {
    return runProgram('loginctl', ['show-session', await getSessionId(), '-p', name, '--value']);
  }

  return {
    canLockSession: async () => GRAPHICAL_SESSION_TYPES.includes(await getSessionProperty('Type')),

    lockSession: async () => {
      await runProgram('loginctl', ['lock-session', await getSessionId()]);

      // lock-session only signals the desktop, which sets LockedHint once it has locked.
      for (let pollCount = 0; pollCount < MAX_LOCK_POLL_COUNT; pollCount += 1) {
        if ((await getSessionProperty('LockedHint')) === 'yes') {
          return;
        }
        await waitForDelay(LOCK_POLL_INTERVAL_MS);
      }
      throw new Error('The desktop did not set LockedHint after lock-session.');
    },
  };
}

export function createLinuxSystem(runProgram: ProgramRunner): DesktopSystem {
  return {
    platform: 'linux',
    ...createSessionLock(runProgram),

    getCurrentFix: async () => {
      const output = await runProgram(GEOCLUE_CLIENT_PATH, ['--timeout=10']);
      return parseFixOutput(output, GEOCLUE_OUTPUT_PATTERN, (time) => Number(time) * SECOND_MS);
    },

    getVolume: async () => {
      const output = await runProgram('amixer', ['sget', 'Master']);
      const [level, playbackSwitch] = matchOutput(output, /\[(\d+)%\].*\[(on|off)\]/);
      return { levelPercent: Number(level), isMuted: playbackSwitch === 'off' };
    },

    setVolume: async ({ levelPercent, isMuted }) => {
      const playbackSwitch = isMuted ? 'mute' : 'unmute';
      await runProgram('amixer', ['sset', 'Master', `${levelPercent}%`, playbackSwitch]);
    },

    playSound: async () => {
      await runProgram('aplay', ['--quiet', SOUND_FILE_PATH]);
    },

    showMessage: async ({ title, body }, signal) => {
      const flags = ['--app-name=Nearhand', '--urgency=critical', '--wait', '--'];
      await runProgram('notify-send', [...flags, title, escapeNotificationBody(body)], { signal });
    },
  };
}
