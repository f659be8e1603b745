import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import {
  createEarbuds,
  listDevices,
  removeDevice,
  renameDevice,
  updateCapabilities,
} from './deviceService';

export function addDeviceRoutes(router: Router): void {
  router.add(routes.listDevices, async (context, { session }) => ({
    devices: await listDevices(context, session.userId),
  }));
  router.add(routes.createEarbuds, (context, { session, body }) =>
    createEarbuds(context, session, body),
  );
  router.add(routes.renameDevice, (context, { session, params, body }) =>
    renameDevice(context, session.userId, params.id, body.name),
  );
  router.addTransactional(routes.deleteDevice, (context, { session, params }) =>
    removeDevice(context, session.userId, params.id),
  );
  router.add(routes.updateCapabilities, (context, { session, body }) =>
    updateCapabilities(context, session, body),
  );
}
