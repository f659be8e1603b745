import type { AccountKeyState } from '../../apps/mobile/src/services/keys/accountKeyState';
import type { Preferences } from '../../apps/mobile/src/services/preferences';
import type { Credentials } from '../../apps/mobile/src/services/session/credentials';
import { getStorageKey } from '../../apps/mobile/src/services/storage/storageKeys';
import type { StorageSnapshot } from '../fakes/fakeStorage';
import type { DeviceSession } from './deviceSession';

export interface StoredStateOverrides {
  preferences?: Partial<Preferences>;
  /** `{ secret: null }` gives a phone whose items are locked. */
  accountKeyState?: Partial<AccountKeyState>;
}

/** Returns the storage of an app that has signed in as `session`, onboarded and unlocked its items. */
export function createStorageSnapshot(
  session: DeviceSession,
  overrides: StoredStateOverrides = {},
): StorageSnapshot {
  const { token, userId, deviceId, email, secret } = session;
  const credentials: Credentials = { token, userId, deviceId, email };
  const preferences: Partial<Preferences> = {
    isOnboardingComplete: true,
    ...overrides.preferences,
  };
  const accountKeyState: Partial<AccountKeyState> = {
    secret,
    isRecoveryKeySaved: true,
    ...overrides.accountKeyState,
  };

  return {
    storage: { [getStorageKey('preferences')]: JSON.stringify(preferences) },
    secureStorage: {
      [getStorageKey('installationId')]: session.registration.installationId,
      [getStorageKey('credentials')]: JSON.stringify(credentials),
      [getStorageKey('accountKey')]: JSON.stringify(accountKeyState),
    },
  };
}
