import { hasElapsed } from '@nearhand/client';
import { MINUTE_MS } from '@nearhand/core';

import { formatTime } from '../../lib/format';
import { getMinDistanceM } from '../../lib/nearby';
import { isInsideCircle } from '../../lib/savedLocations';
import type { BeaconScanner } from '../bluetooth/beaconScanner';
import type { Contact, ContactMonitor } from '../bluetooth/contactMonitor';
import { getCachedSavedLocations } from '../cache/savedLocationCache';
import type { NotificationInbox } from '../notificationInbox';
import type { AccountContext } from '../serviceContext';

const MIN_SEPARATION_MS = 3 * MINUTE_MS;
const MIN_SEPARATION_M = 200;

interface SeparationAlertDependencies {
  contactMonitor: ContactMonitor;
  inbox: NotificationInbox;
  scanner: BeaconScanner;
}

function isAlertAllowed({ cache, preferences }: AccountContext, { target, fix }: Contact): boolean {
  const targets = cache.getResource(target.type === 'item' ? 'items' : 'devices') ?? [];
  return (
    preferences.getState().areSeparationAlertsEnabled &&
    targets.some(({ id }) => id === target.id) &&
    !getCachedSavedLocations(cache).some((savedLocation) => isInsideCircle(fix, savedLocation))
  );
}

/** Raises one alert each time that the phone moves away from an item or earbuds. */
export function startSeparationAlerts(
  context: AccountContext,
  { contactMonitor, inbox, scanner }: SeparationAlertDependencies,
): void {
  const { position, scope } = context;
  const lastContacts = new Map<string, Contact>();
  let scanningSinceMs = Date.now();
  let lastCheckAtMs = Date.now();

  function isSeparated({ target, fix }: Contact): boolean {
    const { currentFix } = position.store.getState();
    return (
      currentFix !== null &&
      hasElapsed(MIN_SEPARATION_MS, scanningSinceMs) &&
      contactMonitor.isOutOfContact(target.id, MIN_SEPARATION_MS) &&
      getMinDistanceM(fix, currentFix) >= MIN_SEPARATION_M
    );
  }

  async function checkSeparations(): Promise<void> {
    // Missing contact means nothing while Bluetooth is off or the app is suspended.
    const wasSuspended = hasElapsed(MIN_SEPARATION_MS, lastCheckAtMs);
    if (wasSuspended || scanner.statusStore.getState().status !== 'on') {
      scanningSinceMs = Date.now();
    }
    lastCheckAtMs = Date.now();

    for (const [targetId, contact] of lastContacts) {
      if (!isSeparated(contact)) {
        continue;
      }

      lastContacts.delete(targetId);
      if (isAlertAllowed(context, contact)) {
        await inbox.showLocalAlert({
          title: `${contact.target.name} left behind`,
          body: `Last with you at ${formatTime(contact.fix.observedAt)}. Tap to see where.`,
          link: { type: contact.target.type, id: targetId },
        });
      }
    }
  }

  scope.addCleanup(
    contactMonitor.watchContacts((contact) => {
      lastContacts.set(contact.target.id, contact);
    }),
  );
  scope.addPeriodicTask(checkSeparations);
}
