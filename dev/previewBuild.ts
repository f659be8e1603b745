import assert from 'node:assert/strict';

import pRetry from 'p-retry';

const RETRY_OPTIONS = { retries: 600, factor: 1, minTimeout: 200 };

async function fetchText(url: URL): Promise<string> {
  const response = await fetch(url);
  return response.text();
}

/** Metro builds on the first request. Making it here spares the user a blank page. */
export async function waitForPreviewBuild(previewUrl: string): Promise<void> {
  const html = await pRetry(() => fetchText(new URL(previewUrl)), RETRY_OPTIONS);
  const scriptPath = /<script src="([^"]+)"/.exec(html)?.[1];
  assert(scriptPath !== undefined, `The page at ${previewUrl} has no script.`);

  await fetchText(new URL(scriptPath, previewUrl));
}
