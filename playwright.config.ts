import { existsSync } from 'node:fs';

import { defineConfig } from '@playwright/test';
import which from 'which';

import { LOOPBACK_HOST } from './dev/devConfig';
import { PHONE_MODELS } from './dev/preview/phone/phoneModels';
import type { ProjectOptions } from './e2e/support/fixtures';

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const commands = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Found none of: ${commands.join(', ')}. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export default defineConfig<ProjectOptions>({
  globalSetup: './e2e/support/exportPreview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: PHONE_MODELS.phone.screenSize,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-angle=swiftshader',
        '--disable-gpu-compositing',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 180_000,
      use: { deviceScaleFactor: 2, hasStreetMap: true },
    },
  ],
});
