import { coalesceCalls, type Transport } from '@nearhand/client';

import type { BackgroundTaskHandlers } from '../platform/location';
import type { ServiceAdapters } from '../platform/platformAdapters';
import type { AccountServices } from './accountServices';
import { createConnectionMonitor } from './connectionMonitor';
import { createPermissionService } from './permissionService';
import type { AppContext } from './serviceContext';
import { createGuestService, type GuestService } from './session/guestService';
import { createSessionService, type SessionService } from './session/sessionService';
import { createTaskScope } from './taskScope';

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

export function createAppServices(adapters: ServiceAdapters, transport: Transport): AppServices {
  const scope = createTaskScope(adapters.crashReporter);
  const connection = createConnectionMonitor(adapters.connectivity, transport, scope);
  const permissions = createPermissionService(adapters, scope);
  const context = { adapters, connection, permissions, transport: connection.transport };
  const session = createSessionService(context);
  const guestSession = createGuestService(context);

  const startServices = coalesceCalls(async () => {
    const { status } = session.store.getState();
    if (status === 'notStarted' || status === 'storageUnavailable') {
      await permissions.refreshStatuses().catch(adapters.crashReporter.reportError);
      await session.restoreSession();
    }
  });

  async function runInBackground(
    task: (account: AccountServices) => Promise<void> | void,
  ): Promise<void> {
    await startServices();
    const account = session.getAccount();
    if (account === null) {
      return;
    }

    await task(account);
    account.scope.runPeriodicTasks();
    await account.scope.waitForTasks();
  }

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
