import assert from 'node:assert/strict';

import { createApiClient } from '@nearhand/client';
import {
  floorToMinute,
  routes,
  type Coordinates,
  type Item,
  type ItemReport,
} from '@nearhand/core';
import { encryptLocation, openItemKey, sealItemKey } from '@nearhand/core/crypto';

import type { ItemDraft } from '../../apps/mobile/src/services/items/createItem';
import { generateItemKeyFields } from '../../apps/mobile/src/services/keys/accountKeyActions';
import { buildReport, type ReportOptions } from './deviceActions';
import type { DeviceSession } from './deviceSession';

const DEFAULT_DRAFT: ItemDraft = { kind: 'tag', serial: 'TAG-001', name: 'Keys', emoji: '🔑' };

interface ItemReportOptions extends Pick<ReportOptions, 'accuracyM' | 'ageMs'> {
  source?: ItemReport['source'];
}

export async function addItem(
  { api, secret }: DeviceSession,
  draft: Partial<ItemDraft> = {},
): Promise<Item> {
  const keyFields = await generateItemKeyFields(secret.accountKey.publicKey);
  return api.request(routes.createItem, { body: { ...DEFAULT_DRAFT, ...draft, ...keyFields } });
}

/** Shares `item` and supplies the key envelope, as the owner's phone would. */
export async function shareItem(
  owner: DeviceSession,
  item: Item,
  sharee: DeviceSession,
): Promise<void> {
  const itemKey = await openItemKey(
    item.keyEnvelope ?? '',
    item.publicKey,
    owner.secret.accountKey,
  );
  assert(itemKey !== null, `${owner.email} cannot open the key of item ${item.id}.`);

  const share = await owner.api.request(routes.createItemShare, {
    params: { id: item.id },
    body: { email: sharee.email },
  });
  const recipientPublicKey = sharee.secret.accountKey.publicKey;
  const keyEnvelope = await sealItemKey(itemKey, recipientPublicKey);
  await owner.api.request(routes.setShareEnvelope, {
    params: { id: item.id, shareId: share.id },
    body: { keyEnvelope, itemPublicKey: item.publicKey, recipientPublicKey },
  });
}

/** Posts an encrypted location: anonymously by default, or from `session` with `source: 'self'`. */
export async function reportItemLocation(
  session: DeviceSession,
  item: Item,
  position: Coordinates,
  { source = 'network', ...options }: ItemReportOptions = {},
): Promise<void> {
  const fix = buildReport(position, options);
  const encryptedBlob = await encryptLocation(fix, item.publicKey);

  if (source === 'self') {
    await session.api.request(routes.createDirectReport, {
      params: { id: item.id },
      body: { id: fix.id, encryptedBlob, observedAt: fix.observedAt },
    });
    return;
  }

  const report = {
    beaconId: item.beaconId,
    encryptedBlob,
    observedAt: floorToMinute(fix.observedAt),
  };
  await createApiClient(session.server.transport).request(routes.createNetworkReports, {
    body: { reports: [report] },
  });
}
