import type { Locator, Page } from '@playwright/test';

/** Matches a button whose name is `label`, or starts with it, as a row's name starts with its title. */
export function getButton(scope: Page | Locator, label: string): Locator {
  const escapedLabel = label.replace(/[.?+()]/g, '\\$&');
  return scope.getByRole('button', { name: new RegExp(`^${escapedLabel}( (?!on the map)|$)`) });
}

/** Taps each of `labels` in turn. */
export async function tapButtons(page: Page, ...labels: string[]): Promise<void> {
  for (const label of labels) {
    await getButton(page, label).last().click();
  }
}

export async function openTab(page: Page, name: 'People' | 'Devices' | 'Items'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function fillField(page: Page, label: string | RegExp, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Ignores the screens that lie hidden under the top one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await getVisibleText(page, text).first().waitFor();
}

/** Drags the sheet by the heading `title` to the screen position `toY`. */
export async function dragSheet(page: Page, title: string, toY: number): Promise<void> {
  await page.getByRole('heading', { name: title, exact: true }).hover();
  await page.mouse.down();
  await page.mouse.move(100, toY, { steps: 12 });
  await page.mouse.up();
}

/** Turns on lost mode for the target whose detail is open, with a number in its national form. */
export async function markAsLost(page: Page, message: string): Promise<void> {
  await tapButtons(page, 'Lost mode');
  await fillField(page, 'Message', message);
  await fillField(page, 'Phone or e-mail', '(415) 555-0142');
  await tapButtons(page, 'Continue', 'Turn on lost mode');
}
