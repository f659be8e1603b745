import { SOUND_FILE_PATH, type DesktopSystem } from './computerSystem';
import { parseFixOutput } from './fixOutput';
import { matchOutput, type ProgramRunner } from './programRunner';

// --json would also send the position to a geocoder.
const LOCATION_ARGUMENTS = ['--format', '%latitude %longitude %h_accuracy %time'];

const ALERT_SCRIPT = `on run argv
  activate
  display alert (item 1 of argv) message (item 2 of argv) as critical
end run`;

export function createMacosSystem(runProgram: ProgramRunner): DesktopSystem {
  return {
    platform: 'macos',

    getCurrentFix: async () =>
      parseFixOutput(await runProgram('CoreLocationCLI', LOCATION_ARGUMENTS)),

    // Display sleep locks the session only when waking requires the password at once.
    canLockSession: async () => {
      const output = await runProgram('/usr/sbin/sysadminctl', ['-screenLock', 'status']);
      return output.includes('delay is immediate');
    },

    lockSession: async () => {
      await runProgram('pmset', ['displaysleepnow']);
    },

    getVolume: async () => {
      const output = await runProgram('osascript', ['-e', 'get volume settings']);
      const [level, muted] = matchOutput(output, /output volume:(\d+).*output muted:(true|false)/);
      return { levelPercent: Number(level), isMuted: muted === 'true' };
    },

    setVolume: async ({ levelPercent, isMuted }) => {
      const script = `set volume output volume ${levelPercent} output muted ${isMuted}`;
      await runProgram('osascript', ['-e', script]);
    },

    playSound: async () => {
      await runProgram('afplay', [SOUND_FILE_PATH]);
    },

    showMessage: async ({ title, body }, signal) => {
      await runProgram('osascript', ['-e', ALERT_SCRIPT, '--', title, body], { signal });
    },
  };
}
