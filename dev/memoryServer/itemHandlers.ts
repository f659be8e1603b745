import { randomUUID } from 'node:crypto';

import { createTimestamp } from '../timestamp';
import { buildItem, buildItemShare, CURRENT_DEVICE_ID } from './builders';
import {
  deleteById,
  getById,
  getPage,
  insertEntity,
  requireValue,
  updateById,
  type RouteHandlers,
} from './routeHandler';

export const itemHandlers = {
  listItems: ({ items }) => ({ items }),
  createItem: ({ items }, { body }) => insertEntity(items, buildItem(body)),
  updateItem: ({ items }, { params, body }) => updateById(items, params.id, body),
  deleteItem: ({ items }, { params }) => deleteById(items, params.id),
  listItemReports: ({ items, itemHistories }, { params, query }) => {
    const history = itemHistories[params.id] ?? getById(items, params.id).reports;
    const { entries, nextCursor } = getPage(history, query);
    return { reports: entries, nextCursor };
  },
  createDirectReport: ({ items }, { params, body }): undefined => {
    getById(items, params.id).reports.unshift({ ...body, source: 'self' });
  },
  deleteItemHistory: ({ itemHistories }, { params }): undefined => {
    itemHistories[params.id] = [];
  },
  listItemShares: ({ itemShares }, { params }) => ({
    shares: itemShares.filter(({ itemId }) => itemId === params.id),
  }),
  createItemShare: ({ itemShares }, { params, body }) =>
    insertEntity(itemShares, buildItemShare(params.id, body.email)),
  deleteItemShare: (state, { params }): undefined => {
    state.itemShares = state.itemShares.filter(({ id }) => id !== params.shareId);
    state.items = state.items.filter(({ shareId }) => shareId !== params.shareId);
  },
  listOutgoingItemShares: ({ itemShares }) => ({ shares: itemShares }),
  setShareEnvelope: ({ itemShares }, { params }): undefined => {
    updateById(itemShares, params.shareId, { hasKeyEnvelope: true });
  },
  getBeaconKey: ({ beaconKeys }, { params }) => ({
    publicKey: requireValue(beaconKeys[params.beaconId]),
  }),
  createNetworkReports: () => undefined,
} satisfies Partial<RouteHandlers>;

export const keyHandlers = {
  getAccountKey: ({ accountPublicKey }) => ({ publicKey: accountPublicKey }),
  createAccountKey: (state, { body }): undefined => {
    state.accountPublicKey = body.publicKey;
  },
  resetAccountKey: (state, { body }): undefined => {
    state.accountPublicKey = body.publicKey;
    body.items.forEach((item) => updateById(state.items, item.id, { ...item, reports: [] }));
  },
  listKeyRequests: ({ keyRequests }) => ({ keyRequests }),
  createKeyRequest: ({ keyRequests }, { body }) =>
    insertEntity(keyRequests, {
      id: randomUUID(),
      deviceId: CURRENT_DEVICE_ID,
      deviceName: 'Phone',
      publicKey: body.publicKey,
      keyEnvelope: null,
      createdAt: createTimestamp(),
    }),
  approveKeyRequest: ({ keyRequests }, { params, body }): undefined => {
    updateById(keyRequests, params.id, body);
  },
  deleteKeyRequest: ({ keyRequests }, { params }) => deleteById(keyRequests, params.id),
} satisfies Partial<RouteHandlers>;
