import { startCachePersistence } from './cache/cachePersistence';
import { createResourceCache } from './cache/resourceCache';
import { deviceStateSchema, isDeviceLocked } from './device/deviceState';
import { createPositionTracker } from './location/positionTracker';
import { createOutbox } from './outbox/outbox';
import { outboxStateSchema } from './outbox/outboxState';
import { preferencesSchema } from './preferences';
import type { AccountContext, AppContext } from './serviceContext';
import type { Credentials } from './session/credentials';
import { createSessionApi } from './session/sessionApi';
import { createSessionStorage } from './storage/sessionStorage';
import { createTaskScope } from './taskScope';

/** Loads what the account stored on this phone. Sends no request. */
export async function openAccountContext(
  appContext: AppContext,
  { token, ...identity }: Credentials,
  onRevoked: () => Promise<void>,
): Promise<AccountContext> {
  const storage = createSessionStorage(appContext.adapters);
  const [deviceState, preferences, outboxStore] = await Promise.all([
    storage.openStore('deviceState', deviceStateSchema),
    storage.openStore('preferences', preferencesSchema),
    storage.openStore('outbox', outboxStateSchema),
  ]);

  const scope = createTaskScope(appContext.adapters.crashReporter);
  const api = createSessionApi(appContext.transport, token, scope, () =>
    scope.trackTask(onRevoked()),
  );
  const cache = createResourceCache(api, () => isDeviceLocked(deviceState.getState()));
  const outbox = createOutbox({ api, cache, scope, store: outboxStore });
  const position = createPositionTracker(appContext);

  const context = {
    ...appContext,
    ...identity,
    api,
    cache,
    deviceState,
    outbox,
    position,
    preferences,
    scope,
    storage,
  };
  await startCachePersistence(context);
  return context;
}
