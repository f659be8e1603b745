import { randomUUID } from 'node:crypto';

import { buildFamily, buildGeofence, buildLocationShare } from './builders';
import { deleteById, insertEntity, updateById, type RouteHandlers } from './routeHandler';

export const peopleHandlers = {
  listPeople: ({ people }) => ({ people }),
  stopSharing: (state, { params }): undefined => {
    state.people = state.people.filter(({ userId }) => userId !== params.userId);
  },
  stopAllSharing: (state): undefined => {
    state.people = [];
    state.locationShares = [];
  },
  listLocationShares: ({ locationShares }) => ({ shares: locationShares }),
  createLocationShare: ({ locationShares }, { body: { email, until = null } }) =>
    insertEntity(locationShares, buildLocationShare({ toEmail: email, until })),
  acceptLocationShare: ({ locationShares }, { params }) =>
    updateById(locationShares, params.id, { state: 'active' }),
  deleteLocationShare: ({ locationShares }, { params }) => deleteById(locationShares, params.id),
  listGeofences: ({ geofences }) => ({ geofences }),
  createGeofence: ({ geofences }, { body }) => insertEntity(geofences, buildGeofence(body)),
  deleteGeofence: ({ geofences }, { params }) => deleteById(geofences, params.id),
} satisfies Partial<RouteHandlers>;

export const familyHandlers = {
  getFamily: ({ family, familyInvitations }) => ({ family, invitations: familyInvitations }),
  createFamilyInvitation: (state, { body }) => {
    state.family ??= buildFamily();
    return insertEntity(state.family.invitations, { id: randomUUID(), ...body });
  },
  acceptFamilyInvitation: ({ familyInvitations }, { params }) =>
    deleteById(familyInvitations, params.id),
  deleteFamilyInvitation: ({ family, familyInvitations }, { params }) => {
    const isIncoming = familyInvitations.some(({ id }) => id === params.id);
    return deleteById(isIncoming ? familyInvitations : (family?.invitations ?? []), params.id);
  },
  deleteFamilyMember: (state, { params }): undefined => {
    if (state.family === null || params.userId === state.user.id) {
      state.family = null;
    } else {
      state.family.members = state.family.members.filter(({ userId }) => userId !== params.userId);
    }
  },
} satisfies Partial<RouteHandlers>;
