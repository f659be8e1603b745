import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import { createGeofence, listGeofences, removeGeofence } from './geofenceService';

export function addGeofenceRoutes(router: Router): void {
  router.add(routes.listGeofences, async (context, { session }) => ({
    geofences: await listGeofences(context, session.userId),
  }));
  router.addTransactional(routes.createGeofence, (context, { session, body }) =>
    createGeofence(context, session.userId, body),
  );
  router.add(routes.deleteGeofence, (context, { session, params }) =>
    removeGeofence(context, session.userId, params.id),
  );
}
