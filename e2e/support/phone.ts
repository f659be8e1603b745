import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { DeviceSession } from '../../dev/accounts/deviceSession';
import {
  createStorageSnapshot,
  type StoredStateOverrides,
} from '../../dev/accounts/storageSnapshot';
import type { FakePhoneProfile } from '../../dev/fakes/fakePhone';
import type { FakePhoneRecords } from '../../dev/fakes/fakePhoneRecords';
import { createPermissionStatuses, type FakePhoneChanges } from '../../dev/fakes/fakePhoneState';
import { PHONE_PAGE_QUERY, type LaunchOptions } from '../../dev/preview/phone/launchOptions';
import { PHONE_MODELS, type PhoneModelName } from '../../dev/preview/phone/phoneModels';
import { captureScreen } from './captureScreen';

export interface PhoneOptions
  extends FakePhoneProfile, StoredStateOverrides, Pick<LaunchOptions, 'acceleratedWalk'> {
  modelName?: PhoneModelName;
}

export interface PhoneUrls extends Pick<LaunchOptions, 'apiUrl' | 'streetsUrl'> {
  previewUrl: string;
}

/** The real app on a fake phone, in its own page. */
export interface Phone {
  page: Page;
  setState: (changes: FakePhoneChanges) => Promise<void>;
  /** Like `setState`, for permissions, which the app rereads on its return to the foreground. */
  changeSystemSettings: (changes: FakePhoneChanges) => Promise<void>;
  /** Example: `await expect.poll(phone.getRecords).toMatchObject({ soundCount: 1 })`. */
  getRecords: () => Promise<FakePhoneRecords>;
  /** Waits for a notification whose title contains `title`, and taps it. */
  tapNotification: (title: string) => Promise<void>;
  /** Cold-starts the app, keeping the phone's storage and state. */
  restartApp: () => Promise<void>;
  captureScreen: (name: string) => Promise<void>;
}

async function launchApp(page: Page, previewUrl: string, options: LaunchOptions): Promise<void> {
  await page.goto(`${previewUrl}/${PHONE_PAGE_QUERY}`);
  await page.evaluate((launchOptions) => window.launchPhone(launchOptions), options);
}

async function tapNotification(page: Page, title: string): Promise<void> {
  const notificationId = await page.waitForFunction((expectedTitle) => {
    const { notifications } = window.phoneControls.getRecords();
    return (
      notifications.find((notification) => notification.title.includes(expectedTitle))?.id ?? ''
    );
  }, title);

  await notificationId.evaluate((id) => window.phoneControls.tapNotification(id));
}

/** With a `session` the phone is that device, with every permission. With null it is newly installed. */
export async function launchPhone(
  page: Page,
  urls: PhoneUrls,
  session: DeviceSession | null,
  options: PhoneOptions,
): Promise<Phone> {
  const { screenSize, deviceInfo } = PHONE_MODELS[options.modelName ?? 'phone'];
  const permissions = createPermissionStatuses(session === null ? 'undetermined' : 'granted');
  const launchOptions: LaunchOptions = {
    ...options,
    ...urls,
    storageNamespace: randomUUID(),
    deviceInfo: {
      ...deviceInfo,
      name: session?.registration.name ?? 'New phone',
      ...options.deviceInfo,
    },
    state: { ...options.state, permissions: { ...permissions, ...options.state?.permissions } },
  };

  const storageSnapshot = session === null ? undefined : createStorageSnapshot(session, options);
  await page.setViewportSize(screenSize);
  await launchApp(page, urls.previewUrl, { ...launchOptions, storageSnapshot });

  return {
    page,
    setState: (changes) => page.evaluate((value) => window.phoneControls.setState(value), changes),
    changeSystemSettings: (changes) =>
      page.evaluate((value) => window.phoneControls.changeSystemSettings(value), changes),
    getRecords: () => page.evaluate(() => window.phoneControls.getRecords()),
    tapNotification: (title) => tapNotification(page, title),
    restartApp: async () => {
      const state = await page.evaluate(() => window.phoneControls.getState());
      await launchApp(page, urls.previewUrl, {
        ...launchOptions,
        state,
        acceleratedWalk: undefined,
      });
    },
    captureScreen: (name) =>
      captureScreen(page, name, deviceInfo.kind === 'watch' ? [screenSize] : undefined),
  };
}
