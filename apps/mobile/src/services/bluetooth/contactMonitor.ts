import { hasElapsed } from '@nearhand/client';
import { getBeaconId, type Device, type Item, type LocationFix } from '@nearhand/core';

import { createEmitter } from '../../lib/emitter';
import type { Unsubscribe } from '../../platform/subscription';
import type { AccountContext } from '../serviceContext';
import type { BeaconScanner } from './beaconScanner';

export type ContactTarget = ({ type: 'item' } & Item) | ({ type: 'device' } & Device);

/** Bluetooth contact between this phone and one of the user's items or earbuds. */
export interface Contact {
  target: ContactTarget;
  /** The phone's position at the time. */
  fix: LocationFix;
}

export interface ContactMonitor {
  /** Fires only while the phone knows its position. */
  watchContacts: (listener: (contact: Contact) => void) => Unsubscribe;
  /** Contact without a position counts too, as in a tunnel. */
  isOutOfContact: (targetId: string, durationMs: number) => boolean;
}

export function startContactMonitor(
  context: AccountContext,
  scanner: BeaconScanner,
): ContactMonitor {
  const { adapters, cache, position, scope, userId } = context;
  const contacts = createEmitter<Contact>();
  const contactTimesMs = new Map<string, number>();

  function listEarbuds(): Device[] {
    const devices = cache.getResource('devices') ?? [];
    return devices.filter(({ ownerId, pairing }) => ownerId === userId && pairing !== null);
  }

  function findTarget(beaconId: string): ContactTarget | null {
    const item = cache.getResource('items')?.find((candidate) => candidate.beaconId === beaconId);
    if (item) {
      return { type: 'item', ...item };
    }

    const earbuds = listEarbuds().find(
      ({ pairing }) => pairing && getBeaconId(pairing.peripheralId) === beaconId,
    );
    return earbuds ? { type: 'device', ...earbuds } : null;
  }

  async function recordContact(beaconId: string): Promise<void> {
    const target = findTarget(beaconId);
    if (target === null) {
      return;
    }

    contactTimesMs.set(target.id, Date.now());
    const fix = await position.getRecentFix();
    if (fix) {
      contacts.emit({ target, fix });
    }
  }

  async function recordConnectedEarbuds(): Promise<void> {
    if (listEarbuds().length > 0 && scanner.statusStore.getState().status === 'on') {
      const peripherals = await adapters.bluetooth.listConnectedPeripherals();
      await Promise.all(
        peripherals.map(({ peripheralId }) => recordContact(getBeaconId(peripheralId))),
      );
    }
  }

  scope.addCleanup(
    scanner.watchSamples(({ beaconId }) => scope.trackTask(recordContact(beaconId))),
  );
  scope.addPeriodicTask(recordConnectedEarbuds);

  return {
    watchContacts: contacts.subscribe,
    isOutOfContact: (targetId, durationMs) =>
      hasElapsed(durationMs, contactTimesMs.get(targetId) ?? -Infinity),
  };
}
