import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { PREVIEW_DIRECTORY_URL, runExpoCli } from '../../dev/expoCli';

export function getExportDirectory(): string {
  return fileURLToPath(new URL(`dist/${process.env.PREVIEW_EXPORT}`, PREVIEW_DIRECTORY_URL));
}

/**
 * Exports the preview once for all workers. `PREVIEW_EXPORT` names an export to keep, and
 * `REUSE_PREVIEW_EXPORT=1` uses that export as it is.
 */
export default async function exportPreview(): Promise<() => Promise<void>> {
  const isTemporary = process.env.PREVIEW_EXPORT === undefined;
  process.env.PREVIEW_EXPORT ??= `run-${process.pid}`;

  if (isTemporary || process.env.REUSE_PREVIEW_EXPORT !== '1') {
    await runExpoCli([
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      getExportDirectory(),
    ]);
  }

  return async () => {
    if (isTemporary) {
      await rm(getExportDirectory(), { recursive: true });
    }
  };
}
