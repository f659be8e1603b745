import { coalesceCalls, type Transport } from '@nearhand/client';
import { SECOND_MS } from '@nearhand/core';
import pTimeout from 'p-timeout';

import type { BackgroundTaskHandlers } from '../platform/location';
import type { ServiceAdapters } from '../platform/platformAdapters';
import type { AccountServices } from './accountServices';
import { createConnectionMonitor } from './connectionMonitor';
import { createPermissionService } from './permissionService';
import type { AppContext } from './serviceContext';
import { createGuestService, type GuestService } from './session/guestService';
import { stopBackgroundTasks } from './session/sessionCleanup';
import { createSessionService, type SessionService } from './session/sessionService';
import { createTaskScope } from './taskScope';

// Android ends a background job after 15 s. Work that is unfinished by then is stored or
// redelivered.
const BACKGROUND_TASK_TIMEOUT_MS = 13 * SECOND_MS;

type BackgroundTask = (account: AccountServices) => Promise<void> | void;

/** The app without its user interface. The screens and the background tasks share one instance. */
export interface AppServices extends AppContext {
  session: SessionService;
  guestSession: GuestService;
  backgroundTaskHandlers: BackgroundTaskHandlers;
  /** Restores the stored session. Once that has succeeded, further calls do nothing. */
  start: () => Promise<void>;
  /** Stops every timer and subscription, as the end of the process would. */
  stop: () => void;
}

async function runBackgroundTask(account: AccountServices, task: BackgroundTask): Promise<void> {
  // The poll does not wait for `task`, which may be waiting for a fix.
  account.scope.trackTask(Promise.resolve(task(account)));
  account.scope.runPeriodicTasks();
  await pTimeout(account.scope.waitForTasks(), {
    milliseconds: BACKGROUND_TASK_TIMEOUT_MS,
    message: false,
  });
}

export function createAppServices(adapters: ServiceAdapters, transport: Transport): AppServices {
  const scope = createTaskScope(adapters.crashReporter);
  const connection = createConnectionMonitor(adapters.connectivity, transport, scope);
  const permissions = createPermissionService(adapters, scope);
  const context = { adapters, connection, permissions, transport: connection.transport };
  const session = createSessionService(context);
  const guestSession = createGuestService(context, session);

  const startServices = coalesceCalls(async () => {
    const { status } = session.store.getState();
    if (status === 'notStarted' || status === 'storageUnavailable') {
      await permissions.refreshStatuses().catch(adapters.crashReporter.reportError);
      await session.restoreSession();
    }
  });

  async function runInBackground(task: BackgroundTask): Promise<void> {
    await startServices();

    const state = session.store.getState();
    if (state.status === 'signedIn') {
      await runBackgroundTask(state.account, task);
    } else if (state.status === 'signedOut') {
      // A registration that was in flight during the sign-out outlives it.
      await stopBackgroundTasks(adapters);
    }
  }

  // Storage that a launch before the first unlock could not read is readable once the app is
  // opened.
  scope.addCleanup(adapters.appState.watchForegroundState(() => scope.trackTask(startServices())));

  return {
    ...context,
    session,
    guestSession,
    start: startServices,
    backgroundTaskHandlers: {
      onLocationUpdate: (fixes) => runInBackground(({ position }) => position.addFixes(fixes)),
      onGeofenceCrossing: () =>
        runInBackground(({ locationReporter }) => locationReporter.reportNow()),
    },
    stop: () => {
      session.getAccount()?.scope.dispose();
      guestSession.store.getState().guest?.scope.dispose();
      scope.dispose();
    },
  };
}
