import { randomUUID } from 'node:crypto';

import { CURRENT_DEVICE_ID } from './builders';
import { deleteById, insertEntity, updateById, type RouteHandlers } from './routeHandler';

export const accountHandlers = {
  requestCode: () => undefined,
  verifyCode: ({ user }, { body }) => ({
    token: randomUUID(),
    user,
    deviceId: body.device === undefined ? null : CURRENT_DEVICE_ID,
  }),
  signOut: () => undefined,
  getUser: ({ user }) => user,
  updateUser: ({ user }, { body }) => Object.assign(user, body),
  deleteUser: () => undefined,
  exportUserData: (state) => ({ ...state }),
  listNotifications: ({ notifications }) => ({ notifications }),
  listSavedLocations: ({ savedLocations }) => ({ savedLocations }),
  createSavedLocation: ({ savedLocations }, { body }) =>
    insertEntity(savedLocations, { id: randomUUID(), ...body }),
  updateSavedLocation: ({ savedLocations }, { params, body }) =>
    updateById(savedLocations, params.id, body),
  deleteSavedLocation: ({ savedLocations }, { params }) => deleteById(savedLocations, params.id),
  listBlocks: ({ blocks }) => ({ blocks }),
  createBlock: ({ blocks }, { body }) => insertEntity(blocks, { id: randomUUID(), ...body }),
  deleteBlock: ({ blocks }, { params }) => deleteById(blocks, params.id),
  setFoundAlert: ({ devices, items }, { params, body }): undefined => {
    updateById([...devices, ...items], params.targetId, { notifyWhenFound: body.enabled });
  },
} satisfies Partial<RouteHandlers>;
