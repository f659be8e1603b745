import { openAccountContext } from './accountContext';
import { startCapabilitySync } from './device/capabilitySync';
import { commandResultsSchema, startCommandReceiver } from './device/commandReceiver';
import { syncLostModeNotification } from './device/lostModeCommand';
import { createSoundPlayer, type SoundPlayer } from './device/soundPlayer';
import { startItemServices, type ItemServices } from './itemServices';
import { startGeofenceRegistration } from './location/geofenceRegistration';
import { startLocationReporter, type LocationReporter } from './location/locationReporter';
import { startLocationUpdates } from './location/locationUpdates';
import { createSatelliteSender, type SatelliteSender } from './location/satelliteSender';
import { createNotificationInbox, type NotificationInbox } from './notificationInbox';
import { startAccountSync } from './realtime/accountSync';
import { openEventChannel } from './realtime/eventChannel';
import type { AccountContext, AppContext } from './serviceContext';
import type { Credentials } from './session/credentials';

/** Everything that runs from sign-in to sign-out. `scope.dispose()` stops it. */
export interface AccountServices extends AccountContext, ItemServices {
  inbox: NotificationInbox;
  locationReporter: LocationReporter;
  soundPlayer: SoundPlayer;
  /** Null on a phone without satellite hardware. */
  satelliteSender: SatelliteSender | null;
  syncCapabilities: () => Promise<void>;
}

async function startServices(
  context: AccountContext,
  token: string,
  onRevoked: () => Promise<void>,
): Promise<AccountServices> {
  const { adapters, scope, storage } = context;
  const inbox = await createNotificationInbox(context);
  const [itemServices, commandResults, satelliteSender] = await Promise.all([
    startItemServices(context, inbox),
    storage.openStore('commandResults', commandResultsSchema),
    adapters.satellite ? createSatelliteSender(context, adapters.satellite, token) : null,
  ]);

  // Every store is loaded before the first request, so no response finds a service missing.
  const channel = openEventChannel(context, token, scope);
  const soundPlayer = createSoundPlayer(context);
  startCommandReceiver(context, {
    channel,
    commandResults,
    inbox,
    soundPlayer,
    onEraseAcknowledged: onRevoked,
  });
  startAccountSync(context, { channel, inbox, ...itemServices });
  scope.trackTask(syncLostModeNotification(context));
  const syncCapabilities = startCapabilitySync(context);

  const locationReporter = startLocationReporter(context);
  startLocationUpdates(context);
  startGeofenceRegistration(context);

  return {
    ...context,
    ...itemServices,
    inbox,
    locationReporter,
    soundPlayer,
    satelliteSender,
    syncCapabilities,
  };
}

/** `onRevoked` is called when the server has ended the session: after a 401 or an erase. */
export async function startAccountServices(
  appContext: AppContext,
  credentials: Credentials,
  onRevoked: () => Promise<void>,
): Promise<AccountServices> {
  const context = await openAccountContext(appContext, credentials, onRevoked);

  try {
    return await startServices(context, credentials.token, onRevoked);
  } catch (error) {
    context.scope.dispose();
    throw error;
  }
}
