import { fileURLToPath } from 'node:url';

import { expect, type Page, type ViewportSize } from '@playwright/test';

import { PHONE_MODELS } from '../../dev/preview/phone/phoneModels';

const OUTPUT_DIRECTORY_URL = new URL('../../screenshots/', import.meta.url);
const PHONE_SIZES = [PHONE_MODELS.phone.screenSize, PHONE_MODELS.smallPhone.screenSize];
const STABLE_FRAME_COUNT = 6;
// A screen with a continuous animation never becomes stable.
const MAX_FRAME_COUNT = 60;

function waitForStableDom(page: Page): Promise<void> {
  return page.evaluate(
    async ({ stableFrameCount, maxFrameCount }) => {
      let unchangedCount = 0;
      const observer = new MutationObserver(() => (unchangedCount = 0));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });

      await document.fonts.ready;
      for (let index = 0; index < maxFrameCount && unchangedCount < stableFrameCount; index += 1) {
        await new Promise(requestAnimationFrame);
        unchangedCount += 1;
      }
      observer.disconnect();
    },
    { stableFrameCount: STABLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}

/** Chromium drops the change event when a render reads the media query first, hence the retry. */
async function switchColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  const previousScheme = colorScheme === 'dark' ? 'light' : 'dark';

  await expect(async () => {
    await page.emulateMedia({ colorScheme: previousScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await waitForStableDom(page);
    expect(await page.locator(`[data-color-scheme=${previousScheme}]`).count()).toBe(0);
  }).toPass();
}

async function waitForMaps(page: Page): Promise<void> {
  await page.waitForFunction(() => document.querySelector('[data-map-busy]') === null);
}

/** Saves `screenshots/NAME-SCHEME-WIDTHxHEIGHT.png` for both colour schemes at each of `sizes`. */
export async function captureScreen(
  page: Page,
  name: string,
  sizes: ViewportSize[] = PHONE_SIZES,
): Promise<void> {
  const initialSize = page.viewportSize() ?? PHONE_MODELS.phone.screenSize;

  for (const size of sizes) {
    await page.setViewportSize(size);
    for (const colorScheme of ['dark', 'light'] as const) {
      const fileName = `${name}-${colorScheme}-${size.width}x${size.height}.png`;
      await switchColorScheme(page, colorScheme);
      await waitForMaps(page);
      await page.screenshot({ path: fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY_URL)) });
    }
  }

  await page.setViewportSize(initialSize);
  await waitForStableDom(page);
}
