import { fileURLToPath } from 'node:url';

import { SOUND_FILE_PATH, type DesktopSystem } from './computerSystem';
import { parseFixOutput } from './fixOutput';
import { matchOutput, type ProgramOptions, type ProgramRunner } from './programRunner';

const POWERSHELL_FLAGS = ['-NoProfile', '-NonInteractive', '-ExecutionPolicy', 'Bypass', '-File'];

export function createWindowsSystem(runProgram: ProgramRunner): DesktopSystem {
  /** Scripts take their input from the environment, which PowerShell never parses as code. */
  function runScript(scriptName: string, options?: ProgramOptions): Promise<string> {
    const scriptPath = fileURLToPath(new URL(`powershell/${scriptName}.ps1`, import.meta.url));
    return runProgram('powershell.exe', [...POWERSHELL_FLAGS, scriptPath], options);
  }

  return {
    platform: 'windows',

    getCurrentFix: async () => parseFixOutput(await runScript('Get-Fix')),

    // Every interactive session can be locked. Lock-Session fails in any other.
    canLockSession: () => Promise.resolve(true),

    lockSession: async () => {
      await runScript('Lock-Session');
    },

    getVolume: async () => {
      const [level, muted] = matchOutput(await runScript('Get-Volume'), /^(\d+) (True|False)/m);
      return { levelPercent: Number(level), isMuted: muted === 'True' };
    },

    setVolume: async ({ levelPercent, isMuted }) => {
      const env = { NEARHAND_LEVEL_PERCENT: `${levelPercent}`, NEARHAND_IS_MUTED: `${isMuted}` };
      await runScript('Set-Volume', { env });
    },

    playSound: async () => {
      await runScript('Start-Sound', { env: { NEARHAND_SOUND_PATH: SOUND_FILE_PATH } });
    },

    showMessage: async ({ title, body }, signal) => {
      const env = { NEARHAND_TITLE: title, NEARHAND_BODY: body };
      await runScript('Show-Message', { env, signal });
    },
  };
}
