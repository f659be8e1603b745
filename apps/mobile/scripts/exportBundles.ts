import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import * as z from 'zod';

import { listRuleViolations, type BundleContents } from './bundleRules';

const PROJECT_DIRECTORY = join(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'dist');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const platformMetadataSchema = z.object({ bundle: z.string() });
const exportMetadataSchema = z.object({
  fileMetadata: z.object({ ios: platformMetadataSchema, android: platformMetadataSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function readBundleContents(bundlePath: string): BundleContents {
  return {
    sizeBytes: statSync(join(OUTPUT_DIRECTORY, bundlePath)).size,
    sourcePaths: sourceMapSchema.parse(readOutputJson(`${bundlePath}.map`)).sources,
  };
}

execFileSync(
  process.execPath,
  [EXPO_CLI_PATH, 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...OFFLINE_VARIABLES }, stdio: 'inherit' },
);

const { fileMetadata } = exportMetadataSchema.parse(readOutputJson('metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const contents = readBundleContents(bundle);
  console.log(`${platform}: ${(contents.sizeBytes / 1e6).toFixed(2)} MB of Hermes bytecode`);

  for (const violation of listRuleViolations(contents)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
