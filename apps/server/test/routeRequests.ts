import { DEFAULT_DEVICE_CAPABILITIES, routes, type Item, type RouteName } from '@nearhand/core';

import { buildCommand, buildReport, sendCommand } from './devices';
import { getBody, type HttpClient } from './httpClient';
import { buildDirectReport, buildItem, createRandomBase64, shareItem } from './items';
import {
  addFamilyMember,
  buildGeofence,
  CIRCLE,
  createGeofence,
  offerLocation,
  shareLocation,
} from './people';
import { addDevice, createEmail, createUser, requestCode, type TestUser } from './users';

export interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

type RequestFactory = (owner: TestUser, item: Item) => RequestParts | Promise<RequestParts>;

const PLACE = { ...CIRCLE, name: 'Work' };
const EARBUDS = { name: 'Earbuds', peripheralId: 'earbuds', canPlaySound: true };
const ACCOUNT_KEY = createRandomBase64();

function buildEmptyRequest() {
  return {};
}

function buildEmailRequest() {
  return { body: { email: createEmail() } };
}

async function buildIdRequest(resource: Item | Promise<{ id: string }>, body?: unknown) {
  return { params: { id: (await resource).id }, body };
}

async function createKeyRequest(owner: TestUser) {
  const newDevice = await addDevice(owner);
  return getBody(newDevice.post('/key-requests', { publicKey: createRandomBase64() }));
}

async function addVisibleFriend(owner: TestUser) {
  const friend = await createUser(owner.server);
  await shareLocation(friend, owner);
  return friend;
}

async function receiveLocationOffer(owner: TestUser) {
  return offerLocation(await createUser(owner.server), owner.email);
}

async function receiveFamilyInvitation(owner: TestUser) {
  const organiser = await createUser(owner.server);
  return getBody(organiser.post('/family/invitations', { email: owner.email }));
}

/** For each route, creates what a valid request about `owner` needs and returns that request. */
export const REQUEST_FACTORIES: Record<RouteName, RequestFactory> = {
  requestCode: buildEmailRequest,
  verifyCode: async ({ server, email }) => ({
    body: { email, code: await requestCode(server, email) },
  }),
  signOut: buildEmptyRequest,

  getUser: buildEmptyRequest,
  updateUser: () => ({ body: { displayName: 'Ada' } }),
  deleteUser: buildEmptyRequest,
  exportUserData: buildEmptyRequest,
  listNotifications: buildEmptyRequest,
  listSavedLocations: buildEmptyRequest,
  createSavedLocation: () => ({ body: PLACE }),
  updateSavedLocation: (owner) =>
    buildIdRequest(getBody(owner.post('/saved-locations', PLACE)), PLACE),
  deleteSavedLocation: (owner) => buildIdRequest(getBody(owner.post('/saved-locations', PLACE))),
  listBlocks: buildEmptyRequest,
  createBlock: buildEmailRequest,
  deleteBlock: (owner) => buildIdRequest(getBody(owner.post('/blocks', { email: createEmail() }))),
  setFoundAlert: (_owner, item) => ({ params: { targetId: item.id }, body: { enabled: true } }),

  listDevices: buildEmptyRequest,
  createEarbuds: () => ({ body: EARBUDS }),
  renameDevice: (owner) => ({ params: { id: owner.deviceId }, body: { name: 'Work phone' } }),
  deleteDevice: (owner) => ({ params: { id: owner.deviceId } }),
  updateCapabilities: () => ({ body: DEFAULT_DEVICE_CAPABILITIES }),
  listDeviceHistory: (owner) => ({ params: { id: owner.deviceId } }),
  deleteDeviceHistory: (owner) => ({ params: { id: owner.deviceId } }),
  createReports: (owner) => ({ body: { reports: [buildReport(owner.server)] } }),
  createEarbudsReports: (owner) =>
    buildIdRequest(getBody(owner.post('/devices', EARBUDS)), {
      reports: [buildReport(owner.server)],
    }),

  createCommand: (owner) => ({ body: buildCommand(owner.deviceId, 'sound') }),
  listCommands: (owner) => ({ query: { targetId: owner.deviceId } }),
  getCommand: (owner) => buildIdRequest(sendCommand(owner, owner.deviceId, 'sound')),
  cancelCommand: (owner) => buildIdRequest(sendCommand(owner, owner.deviceId, 'sound')),
  fetchCommands: buildEmptyRequest,
  acknowledgeCommand: (owner, item) =>
    buildIdRequest(sendCommand(owner, item.id, 'sound'), { state: 'done' }),

  listItems: buildEmptyRequest,
  createItem: () => ({ body: buildItem() }),
  updateItem: (_owner, item) => buildIdRequest(item, { name: 'Bag' }),
  deleteItem: (_owner, item) => buildIdRequest(item),
  listItemReports: (_owner, item) => buildIdRequest(item),
  createDirectReport: (owner, item) => buildIdRequest(item, buildDirectReport(owner.server)),
  deleteItemHistory: (_owner, item) => buildIdRequest(item),
  listItemShares: (_owner, item) => buildIdRequest(item),
  createItemShare: (_owner, item) => buildIdRequest(item, { email: createEmail() }),
  deleteItemShare: async (owner, item) => {
    const share = await shareItem(owner, item, createEmail());
    return { params: { id: item.id, shareId: share.id } };
  },
  listOutgoingItemShares: buildEmptyRequest,
  setShareEnvelope: async (owner, item) => {
    const sharee = await createUser(owner.server);
    await getBody(sharee.post('/account-key', { publicKey: ACCOUNT_KEY }));
    const share = await shareItem(owner, item, sharee.email);
    const keys = { itemPublicKey: item.publicKey, recipientPublicKey: ACCOUNT_KEY };
    return {
      params: { id: item.id, shareId: share.id },
      body: { ...keys, keyEnvelope: createRandomBase64() },
    };
  },

  getAccountKey: buildEmptyRequest,
  createAccountKey: () => ({ body: { publicKey: ACCOUNT_KEY } }),
  resetAccountKey: (_owner, { id, publicKey, keyEnvelope }) => ({
    body: { publicKey: createRandomBase64(), items: [{ id, publicKey, keyEnvelope }] },
  }),
  listKeyRequests: buildEmptyRequest,
  createKeyRequest: () => ({ body: { publicKey: createRandomBase64() } }),
  approveKeyRequest: (owner) =>
    buildIdRequest(createKeyRequest(owner), { keyEnvelope: createRandomBase64() }),
  deleteKeyRequest: (owner) => buildIdRequest(createKeyRequest(owner)),

  getBeaconKey: (_owner, { beaconId }) => ({ params: { beaconId } }),
  createNetworkReports: (owner, { beaconId }) => ({
    body: { reports: [{ ...buildDirectReport(owner.server), beaconId }] },
  }),

  listPeople: buildEmptyRequest,
  stopSharing: async (owner) => ({ params: { userId: (await addVisibleFriend(owner)).id } }),
  stopAllSharing: buildEmptyRequest,
  listLocationShares: buildEmptyRequest,
  createLocationShare: buildEmailRequest,
  acceptLocationShare: (owner) => buildIdRequest(receiveLocationOffer(owner)),
  deleteLocationShare: (owner) => buildIdRequest(receiveLocationOffer(owner)),
  listGeofences: buildEmptyRequest,
  createGeofence: async (owner) => ({ body: buildGeofence((await addVisibleFriend(owner)).id) }),
  deleteGeofence: async (owner) =>
    buildIdRequest(createGeofence(owner, await addVisibleFriend(owner))),

  getFamily: buildEmptyRequest,
  createFamilyInvitation: buildEmailRequest,
  acceptFamilyInvitation: (owner) => buildIdRequest(receiveFamilyInvitation(owner)),
  deleteFamilyInvitation: (owner) => buildIdRequest(receiveFamilyInvitation(owner)),
  deleteFamilyMember: async (owner) => ({ params: { userId: (await addFamilyMember(owner)).id } }),

  listWatchDevices: buildEmptyRequest,
  listWatchItems: buildEmptyRequest,
  listWatchPeople: buildEmptyRequest,
};

export const ROUTE_NAMES = Object.keys(routes) as RouteName[];

/** These change the owner in a way that invalidates the requests of other routes. */
export const FIXTURE_CHANGING_ROUTES: RouteName[] = [
  'signOut',
  'deleteUser',
  'deleteDevice',
  'createItem',
  'deleteItem',
  'resetAccountKey',
  'stopAllSharing',
  'createFamilyInvitation',
  'acceptFamilyInvitation',
  'deleteFamilyMember',
];

export function sendRouteRequest(client: HttpClient, routeName: RouteName, parts: RequestParts) {
  const { method, path } = routes[routeName];
  const resolvedPath = path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(parts.params?.[name] ?? ''),
  );
  const queryString = parts.query ? `?${new URLSearchParams(parts.query)}` : '';
  return client.sendRequest(method, `${resolvedPath}${queryString}`, parts.body);
}
