import { createStore } from 'zustand/vanilla';

import { startAccountServices, type AccountServices } from '../accountServices';
import type { AppContext } from '../serviceContext';
import type { ReadonlyStore } from '../storage/persistentStore';
import type { Credentials } from './credentials';

export type SignOutReason = 'requested' | 'revoked' | 'erased' | 'accountDeleted';

export type SessionState =
  | { status: 'notStarted' }
  | { status: 'loading' }
  /** Storage could not be read, as before the phone's first unlock. The session may still exist. */
  | { status: 'storageUnavailable' }
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'signedIn'; account: AccountServices };

export interface SessionLifecycle {
  store: ReadonlyStore<SessionState>;
  getAccount: () => AccountServices | null;
  setState: (state: SessionState) => void;
  /** Replaces the running account services, if any. Stored data is kept. */
  startSession: (credentials: Credentials) => Promise<void>;
  /** Stops the account services and removes everything that they stored. */
  endSession: (reason: SignOutReason) => Promise<void>;
  /** Runs a request that revokes the current token, ignoring the 401s that it causes meanwhile. */
  runRevokingRequest: (sendRequest: () => Promise<void>) => Promise<void>;
}

async function removeAccountData({
  adapters,
  storage,
  deviceState,
}: AccountServices): Promise<void> {
  try {
    await Promise.all([
      storage.removeAll(),
      adapters.location.stopBackgroundUpdates(),
      adapters.location.setGeofenceRegions([]),
      adapters.notifications.dismissAllNotifications(),
    ]);
  } finally {
    const { isErased } = deviceState.getState();
    if (isErased && (await adapters.deviceControl.getCapabilities()).erase === 'factoryReset') {
      await adapters.deviceControl.resetToFactorySettings();
    }
  }
}

export function createSessionLifecycle(context: AppContext): SessionLifecycle {
  const store = createStore<SessionState>(() => ({ status: 'notStarted' }));
  let activeToken: string | null = null;
  let isRevocationExpected = false;

  function setState(state: SessionState): void {
    store.setState(state, true);
  }

  function getAccount(): AccountServices | null {
    const state = store.getState();
    return state.status === 'signedIn' ? state.account : null;
  }

  async function endSession(reason: SignOutReason): Promise<void> {
    const account = getAccount();
    if (account === null) {
      return;
    }

    activeToken = null;
    account.scope.dispose();
    setState({
      status: 'signedOut',
      reason: account.deviceState.getState().isErased ? 'erased' : reason,
    });
    await removeAccountData(account);
  }

  async function startSession(credentials: Credentials): Promise<void> {
    getAccount()?.scope.dispose();
    activeToken = credentials.token;
    setState({ status: 'loading' });

    const account = await startAccountServices(context, credentials, async () => {
      if (credentials.token === activeToken && !isRevocationExpected) {
        await endSession('revoked');
      }
    }).catch((error: unknown) => {
      setState({ status: 'storageUnavailable' });
      throw error;
    });
    setState({ status: 'signedIn', account });
    account.scope.runPeriodicTasks();
  }

  async function runRevokingRequest(sendRequest: () => Promise<void>): Promise<void> {
    isRevocationExpected = true;
    await sendRequest().finally(() => {
      isRevocationExpected = false;
    });
  }

  return { store, getAccount, setState, startSession, endSession, runRevokingRequest };
}
