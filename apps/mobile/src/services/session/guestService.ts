import { createApiClient } from '@nearhand/client';
import { GUEST_SESSION_TTL_MS, routes, type User } from '@nearhand/core';
import { createStore } from 'zustand/vanilla';

import { createEmitter } from '../../lib/emitter';
import type { Unsubscribe } from '../../platform/subscription';
import { createResourceCache } from '../cache/resourceCache';
import { isDeviceLocked } from '../device/deviceState';
import type { PositionState } from '../location/positionTracker';
import { createOutbox } from '../outbox/outbox';
import { outboxStateSchema } from '../outbox/outboxState';
import { openEventChannel } from '../realtime/eventChannel';
import { startLiveSync } from '../realtime/liveSync';
import type { AppContext, ViewerServices } from '../serviceContext';
import { createPersistentStore, type ReadonlyStore } from '../storage/persistentStore';
import { createTaskScope, type TaskScope } from '../taskScope';
import { createSessionApi } from './sessionApi';
import type { SessionService } from './sessionService';

export interface GuestServices extends ViewerServices {
  email: string;
  expiresAtMs: number;
  scope: TaskScope;
}

/** A guest session exists only in memory, beside the phone's own session. */
export interface GuestService {
  store: ReadonlyStore<{ guest: GuestServices | null }>;
  signIn: (email: string, code: string) => Promise<void>;
  signOut: () => void;
  /** Fires just before an expired session is removed, with whatever its outbox still holds. */
  watchExpiry: (listener: (guest: GuestServices) => void) => Unsubscribe;
}

function startGuestServices(
  context: AppContext,
  token: string,
  user: User,
  onExpired: () => void,
): GuestServices {
  const scope = createTaskScope(context.adapters.crashReporter);
  const api = createSessionApi(context.transport, token, scope, onExpired);
  const cache = createResourceCache(api);
  const memoryStore = createPersistentStore(outboxStateSchema.parse({}), () => Promise.resolve());
  const outbox = createOutbox({ api, cache, scope, store: memoryStore });
  // A guest never learns the position of the phone that they borrowed.
  const position = { store: createStore<PositionState>(() => ({ currentFix: null })) };
  const expiresAtMs = Date.now() + GUEST_SESSION_TTL_MS;

  startLiveSync({ ...context, cache, scope }, openEventChannel(context, token, scope), ['devices']);
  scope.addCleanup(context.connection.watchReconnection(outbox.retryNow));
  scope.addPeriodicTask(() => {
    if (Date.now() >= expiresAtMs) {
      onExpired();
    }
  });

  return {
    userId: user.id,
    email: user.email,
    deviceId: null,
    api,
    cache,
    outbox,
    position,
    scope,
    expiresAtMs,
  };
}

/** A command that is still in the outbox gets one last attempt. */
async function revokeSession({ api, outbox, scope }: GuestServices): Promise<void> {
  try {
    await outbox.flushNow();
    await api.request(routes.signOut, {});
  } finally {
    scope.dispose();
  }
}

export function createGuestService(context: AppContext, session: SessionService): GuestService {
  const store = createStore<{ guest: GuestServices | null }>(() => ({ guest: null }));
  const expiries = createEmitter<GuestServices>();

  function handleExpiry(guest: GuestServices): void {
    guest.scope.dispose();
    if (store.getState().guest === guest) {
      expiries.emit(guest);
      store.setState({ guest: null });
    }
  }

  function signOut(): void {
    const { guest } = store.getState();
    if (guest) {
      store.setState({ guest: null });
      guest.scope.trackTask(revokeSession(guest));
    }
  }

  /** A guest's screens would cover the lost-mode message, and show their devices to a thief. */
  function signOutIfLocked(): void {
    const deviceState = session.getAccount()?.deviceState.getState();
    if (deviceState && isDeviceLocked(deviceState)) {
      signOut();
    }
  }

  async function signIn(email: string, code: string): Promise<void> {
    const { token, user } = await createApiClient(context.transport).request(routes.verifyCode, {
      body: { email, code },
    });
    const guest = startGuestServices(context, token, user, () => handleExpiry(guest));
    store.setState({ guest });

    const account = session.getAccount();
    if (account) {
      guest.scope.addCleanup(account.deviceState.subscribe(signOutIfLocked));
      signOutIfLocked();
    }
  }

  return { store, signIn, signOut, watchExpiry: expiries.subscribe };
}
