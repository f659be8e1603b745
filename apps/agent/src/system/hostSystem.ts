import { battery } from 'systeminformation';

import type { ComputerSystem, DesktopSystem } from './computerSystem';
import { createLinuxSystem } from './linux';
import { createMacosSystem } from './macos';
import { runProgram } from './programRunner';
import { createWindowsSystem } from './windows';

function createDesktopSystem(): DesktopSystem {
  switch (process.platform) {
    case 'linux':
      return createLinuxSystem(runProgram);
    case 'darwin':
      return createMacosSystem(runProgram);
    case 'win32':
      return createWindowsSystem(runProgram);
    default:
      throw new Error(`The agent runs on Linux, macOS and Windows, not on ${process.platform}.`);
  }
}

async function getBatteryPercent(): Promise<number | null> {
  const { hasBattery, percent } = await battery();
  return hasBattery ? Math.round(percent) : null;
}

export function createHostSystem(): ComputerSystem {
  return { ...createDesktopSystem(), getBatteryPercent };
}
