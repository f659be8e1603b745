import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import {
  createSavedLocation,
  listSavedLocations,
  removeSavedLocation,
  replaceSavedLocation,
} from './savedLocationService';

export function addSavedLocationRoutes(router: Router): void {
  router.add(routes.listSavedLocations, async (context, { session }) => ({
    savedLocations: await listSavedLocations(context, session.userId),
  }));
  router.addTransactional(routes.createSavedLocation, (context, { session, body }) =>
    createSavedLocation(context, session.userId, body),
  );
  router.add(routes.updateSavedLocation, (context, { session, params, body }) =>
    replaceSavedLocation(context, session.userId, { ...body, id: params.id }),
  );
  router.add(routes.deleteSavedLocation, (context, { session, params }) =>
    removeSavedLocation(context, session.userId, params.id),
  );
}
