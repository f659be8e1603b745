import { createStore } from 'zustand/vanilla';

import { startAccountServices, type AccountServices } from '../accountServices';
import type { AppContext } from '../serviceContext';
import type { ReadonlyStore } from '../storage/persistentStore';
import type { Credentials } from './credentials';
import { removeSessionData } from './sessionCleanup';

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
  startSession: (credentials: Credentials) => Promise<AccountServices>;
  /** Stops the account services and removes everything that they stored. */
  endSession: (reason: SignOutReason) => Promise<void>;
  /** Runs a request that revokes the current token, ignoring the 401s that it causes meanwhile. */
  runRevokingRequest: (sendRequest: () => Promise<void>) => Promise<void>;
}

export function createSessionLifecycle(context: AppContext): SessionLifecycle {
  const store = createStore<SessionState>(() => ({ status: 'notStarted' }));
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

    const { isErased } = account.deviceState.getState();
    account.scope.dispose();
    setState({ status: 'signedOut', reason: isErased ? 'erased' : reason });
    await removeSessionData(context.adapters, account.storage, isErased);
  }

  async function startSession(credentials: Credentials): Promise<AccountServices> {
    getAccount()?.scope.dispose();
    setState({ status: 'loading' });

    const account = await startAccountServices(context, credentials, async () => {
      if (!isRevocationExpected) {
        await endSession('revoked');
      }
    }).catch((error: unknown) => {
      setState({ status: 'storageUnavailable' });
      throw error;
    });
    setState({ status: 'signedIn', account });
    account.scope.runPeriodicTasks();
    return account;
  }

  async function runRevokingRequest(sendRequest: () => Promise<void>): Promise<void> {
    isRevocationExpected = true;
    await sendRequest().finally(() => {
      isRevocationExpected = false;
    });
  }

  return { store, getAccount, setState, startSession, endSession, runRevokingRequest };
}
