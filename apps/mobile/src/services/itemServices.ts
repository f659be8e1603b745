import { startSeparationAlerts } from './alerts/separationAlerts';
import {
  startUnknownBeaconMonitor,
  type UnknownBeaconMonitor,
} from './alerts/unknownBeaconMonitor';
import { startBeaconScanner, type BeaconScanner } from './bluetooth/beaconScanner';
import { startContactMonitor } from './bluetooth/contactMonitor';
import { startContactReporter } from './bluetooth/contactReporter';
import { startCrowdReporter } from './bluetooth/crowdReporter';
import { createItemLocator, type ItemLocator } from './items/itemLocator';
import { openKeyStore, type KeyStore } from './keys/keyStore';
import { startKeySync } from './keys/keySync';
import type { NotificationInbox } from './notificationInbox';
import type { AccountContext } from './serviceContext';

export interface ItemServices {
  keyStore: KeyStore;
  syncKeys: () => Promise<void>;
  itemLocator: ItemLocator;
  scanner: BeaconScanner;
  unknownBeacons: UnknownBeaconMonitor;
}

/** Starts the services for keys, Bluetooth and the alerts that depend on it. */
export async function startItemServices(
  context: AccountContext,
  inbox: NotificationInbox,
): Promise<ItemServices> {
  const scanner = startBeaconScanner(context);
  const [keyStore, unknownBeacons] = await Promise.all([
    openKeyStore(context),
    startUnknownBeaconMonitor(context, scanner, inbox),
    startCrowdReporter(context, scanner),
  ]);
  const itemLocator = await createItemLocator({ ...context, keyStore });
  const syncKeys = startKeySync({ ...context, keyStore });

  const contactMonitor = startContactMonitor(context, scanner);
  startContactReporter(context, contactMonitor, itemLocator);
  startSeparationAlerts(context, { contactMonitor, inbox, scanner });

  return { keyStore, syncKeys, itemLocator, scanner, unknownBeacons };
}
