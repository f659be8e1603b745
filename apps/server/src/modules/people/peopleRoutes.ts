import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import {
  acceptLocationShare,
  createLocationShare,
  listLocationShares,
  removeLocationShare,
} from './locationShareService';
import { listPeople, stopAllSharing, stopSharing } from './peopleService';

export function addPeopleRoutes(router: Router): void {
  router.add(routes.listPeople, async (context, { session }) => ({
    people: await listPeople(context, session.userId),
  }));
  router.add(routes.stopSharing, (context, { session, params }) =>
    stopSharing(context, session.userId, params.userId),
  );
  router.addTransactional(routes.stopAllSharing, (context, { session }) =>
    stopAllSharing(context, session.userId),
  );
  router.add(routes.listLocationShares, async (context, { session }) => ({
    shares: await listLocationShares(context, session.userId),
  }));
  router.addTransactional(routes.createLocationShare, (context, { session, body }) =>
    createLocationShare(context, session.userId, body),
  );
  router.addTransactional(routes.acceptLocationShare, (context, { session, params }) =>
    acceptLocationShare(context, session.userId, params.id),
  );
  router.add(routes.deleteLocationShare, (context, { session, params }) =>
    removeLocationShare(context, session.userId, params.id),
  );
}
