import type { RouteName } from '@nearhand/core';
import { describe, expect, it } from 'vitest';

import { buildCommand, buildGeofence, setUpTestServer } from '../../test';
import { createRoleFixture, ROLES, type Role } from '../../test/roles';
import {
  FIXTURE_CHANGING_ROUTES,
  REQUEST_FACTORIES,
  ROUTE_NAMES,
  sendRouteRequest,
} from '../../test/routeRequests';

type ExpectedStatuses = Partial<Record<Role, number>> & { others: number };

const RESTRICTED_SESSIONS = { guest: 403, lostDevice: 403, signedOut: 401 };
const PUBLIC = { others: 200 };
/** The route acts on the caller's own data. */
const ANY_ACCOUNT = { ...RESTRICTED_SESSIONS, others: 200 };
/** The route acts on a resource that only the owner can see. */
const OWNER_ONLY = { ...RESTRICTED_SESSIONS, owner: 200, others: 404 };
const DEVICE_OWNER = { ...OWNER_ONLY, family: 403 };
const DEVICE_VIEWER = { ...OWNER_ONLY, family: 200, guest: 200 };
const ITEM_OWNER = { ...OWNER_ONLY, sharee: 403 };
const ITEM_VIEWER = { ...OWNER_ONLY, sharee: 200 };

const EXPECTED_STATUSES: Record<RouteName, ExpectedStatuses> = {
  requestCode: PUBLIC,
  verifyCode: PUBLIC,
  signOut: { ...ANY_ACCOUNT, guest: 200 },
  getUser: ANY_ACCOUNT,
  updateUser: ANY_ACCOUNT,
  deleteUser: ANY_ACCOUNT,
  exportUserData: ANY_ACCOUNT,
  listNotifications: ANY_ACCOUNT,
  listSavedLocations: ANY_ACCOUNT,
  createSavedLocation: ANY_ACCOUNT,
  updateSavedLocation: OWNER_ONLY,
  deleteSavedLocation: OWNER_ONLY,
  listBlocks: ANY_ACCOUNT,
  createBlock: ANY_ACCOUNT,
  deleteBlock: OWNER_ONLY,
  setFoundAlert: ITEM_VIEWER,
  listDevices: { ...ANY_ACCOUNT, guest: 200 },
  createEarbuds: ANY_ACCOUNT,
  renameDevice: DEVICE_OWNER,
  deleteDevice: DEVICE_OWNER,
  updateCapabilities: ANY_ACCOUNT,
  listDeviceHistory: DEVICE_OWNER,
  deleteDeviceHistory: DEVICE_OWNER,
  createReports: { ...ANY_ACCOUNT, lostDevice: 200 },
  createEarbudsReports: DEVICE_OWNER,
  createCommand: DEVICE_VIEWER,
  listCommands: DEVICE_VIEWER,
  getCommand: { ...OWNER_ONLY, guest: 200 },
  cancelCommand: { ...OWNER_ONLY, guest: 200 },
  fetchCommands: { ...ANY_ACCOUNT, lostDevice: 200 },
  acknowledgeCommand: OWNER_ONLY,
  listItems: ANY_ACCOUNT,
  createItem: ANY_ACCOUNT,
  updateItem: ITEM_OWNER,
  deleteItem: ITEM_OWNER,
  listItemReports: ITEM_OWNER,
  createDirectReport: ITEM_VIEWER,
  deleteItemHistory: ITEM_OWNER,
  listItemShares: ITEM_OWNER,
  createItemShare: ITEM_OWNER,
  deleteItemShare: ITEM_OWNER,
  listOutgoingItemShares: ANY_ACCOUNT,
  setShareEnvelope: ITEM_OWNER,
  getAccountKey: ANY_ACCOUNT,
  createAccountKey: ANY_ACCOUNT,
  resetAccountKey: ANY_ACCOUNT,
  listKeyRequests: ANY_ACCOUNT,
  createKeyRequest: ANY_ACCOUNT,
  approveKeyRequest: OWNER_ONLY,
  deleteKeyRequest: OWNER_ONLY,
  getBeaconKey: PUBLIC,
  createNetworkReports: PUBLIC,
  listPeople: ANY_ACCOUNT,
  stopSharing: OWNER_ONLY,
  stopAllSharing: ANY_ACCOUNT,
  listLocationShares: ANY_ACCOUNT,
  createLocationShare: ANY_ACCOUNT,
  acceptLocationShare: OWNER_ONLY,
  deleteLocationShare: OWNER_ONLY,
  listGeofences: ANY_ACCOUNT,
  createGeofence: OWNER_ONLY,
  deleteGeofence: OWNER_ONLY,
  getFamily: ANY_ACCOUNT,
  createFamilyInvitation: { ...ANY_ACCOUNT, family: 403 },
  acceptFamilyInvitation: OWNER_ONLY,
  deleteFamilyInvitation: OWNER_ONLY,
  deleteFamilyMember: { ...OWNER_ONLY, family: 403 },
  listWatchDevices: ANY_ACCOUNT,
  listWatchItems: ANY_ACCOUNT,
  listWatchPeople: ANY_ACCOUNT,
};

const server = setUpTestServer();

it('has a row for every route that the server registers', async () => {
  const response = await fetch(`${server.url}/openapi.json`);
  const { paths } = (await response.json()) as { paths: Record<string, object> };
  const publicPages = ['/health', '/ready', '/finder/{serial}'];

  const operations = Object.entries(paths)
    .filter(([path]) => !publicPages.includes(path))
    .flatMap(([, methods]) => Object.keys(methods));

  expect(Object.keys(EXPECTED_STATUSES)).toHaveLength(operations.length);
});

describe.each(ROLES)('role %s', (role) => {
  function getExpectedStatus(statuses: ExpectedStatuses) {
    return statuses[role] ?? statuses.others;
  }

  it('gets the expected status from every route', async () => {
    let fixture = await createRoleFixture(server, role);

    for (const routeName of ROUTE_NAMES) {
      const request = await REQUEST_FACTORIES[routeName](fixture.owner, fixture.item);
      const { status } = await sendRouteRequest(fixture.actor, routeName, request);

      expect.soft(status, routeName).toBe(getExpectedStatus(EXPECTED_STATUSES[routeName]));
      if (FIXTURE_CHANGING_ROUTES.includes(routeName) && status === 200) {
        fixture = await createRoleFixture(server, role);
      }
    }
  });

  it('gets the expected status for every command', async () => {
    const { owner, item, actor } = await createRoleFixture(server, role);
    const rows = [
      { targetId: owner.deviceId, type: 'lost', statuses: DEVICE_VIEWER },
      { targetId: owner.deviceId, type: 'erase', statuses: { ...DEVICE_OWNER, guest: 200 } },
      { targetId: item.id, type: 'sound', statuses: ITEM_VIEWER },
      { targetId: item.id, type: 'lost', statuses: ITEM_OWNER },
      { targetId: item.id, type: 'erase', statuses: { ...ITEM_OWNER, owner: 409 } },
    ];

    for (const { targetId, type, statuses } of rows) {
      const { status } = await actor.post('/commands', buildCommand(targetId, type));

      expect.soft(status, type).toBe(getExpectedStatus(statuses));
    }
  });

  it('gets the expected status for a geofence on the owner', async () => {
    const { owner, actor } = await createRoleFixture(server, role);
    const statuses = { ...RESTRICTED_SESSIONS, family: 200, friend: 200, paused: 403, others: 404 };

    const { status } = await actor.post('/geofences', buildGeofence(owner.id));

    expect(status).toBe(getExpectedStatus(statuses));
  });
});
