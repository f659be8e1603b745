import type { Coordinates } from '@nearhand/core';

import type { FakePhoneControls, FakePhoneProfile } from '../../fakes/fakePhone';
import type { StorageSnapshot } from '../../fakes/fakeStorage';

/** With this query the preview is the phone alone, which waits for a call of `launchPhone`. */
export const PHONE_PAGE_QUERY = '?screen';

/** A walk that began `durationMs` before the launch, and that the phone runs through in seconds. */
export interface AcceleratedWalk {
  waypoints: Coordinates[];
  durationMs: number;
}

export interface LaunchOptions extends FakePhoneProfile {
  apiUrl: string;
  streetsUrl: string | null;
  /** Phones with different namespaces share no storage. */
  storageNamespace: string;
  /** Written to the phone's storage before the app starts. */
  storageSnapshot?: StorageSnapshot;
  /** Entered for the user whenever an account with this recovery key is locked. */
  recoveryKey?: string;
  acceleratedWalk?: AcceleratedWalk;
}

declare global {
  interface Window {
    /** The panel calls this on its iframe, and Playwright on its page. It sets `phoneControls`. */
    launchPhone: (options: LaunchOptions) => void;
    phoneControls: FakePhoneControls;
  }
}
