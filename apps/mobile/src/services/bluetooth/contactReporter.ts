import { ONLINE_WINDOW_MS, type Item, type LocationFix } from '@nearhand/core';

import { generateId } from '../../lib/generateId';
import { REPORT_POLICIES, shouldReportFix } from '../../lib/reportPolicy';
import type { ItemLocator } from '../items/itemLocator';
import { loadCrypto } from '../keys/loadCrypto';
import { createLocationReport } from '../location/locationReport';
import type { AccountContext } from '../serviceContext';
import type { Contact, ContactMonitor } from './contactMonitor';

interface ContactRecord {
  latestContact: Contact;
  reportedFix: LocationFix;
}

/**
 * Reports the phone's position for each item and each pair of earbuds that it is in contact with.
 */
export function startContactReporter(
  { adapters, cache, outbox, scope }: AccountContext,
  contactMonitor: ContactMonitor,
  itemLocator: ItemLocator,
): void {
  const records = new Map<string, ContactRecord>();

  async function reportItem(item: Item, fix: LocationFix): Promise<void> {
    const { encryptLocation } = await loadCrypto();
    const encryptedBlob = await encryptLocation(fix, item.publicKey);
    const report = { id: generateId(), encryptedBlob, observedAt: fix.observedAt };

    await Promise.all([
      outbox.enqueueRequest({ type: 'itemReport', targetId: item.id, report }),
      itemLocator.saveDirectLocation(item, fix),
    ]);
  }

  function reportContact({ target, fix }: Contact): Promise<void> {
    return target.type === 'item'
      ? reportItem(target, fix)
      : outbox.enqueueRequest({
          type: 'earbudsReport',
          targetId: target.id,
          report: createLocationReport(fix, cache),
        });
  }

  function handleContact(contact: Contact): void {
    const record = records.get(contact.target.id);
    const policy = adapters.appState.isInForeground()
      ? REPORT_POLICIES.foregroundContact
      : REPORT_POLICIES.backgroundContact;

    if (record && !shouldReportFix(contact.fix, record.reportedFix, policy)) {
      records.set(contact.target.id, { ...record, latestContact: contact });
    } else {
      records.set(contact.target.id, { latestContact: contact, reportedFix: contact.fix });
      scope.trackTask(reportContact(contact));
    }
  }

  /** Reports the last contact, so that the pin stays exactly where contact was lost. */
  async function reportEndedContacts(): Promise<void> {
    for (const [targetId, { latestContact, reportedFix }] of records) {
      if (contactMonitor.isOutOfContact(targetId, ONLINE_WINDOW_MS)) {
        records.delete(targetId);
        if (latestContact.fix !== reportedFix) {
          await reportContact(latestContact);
        }
      }
    }
  }

  scope.addCleanup(contactMonitor.watchContacts(handleContact));
  scope.addPeriodicTask(reportEndedContacts);
}
