import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import {
  createItemShare,
  listOutgoingItemShares,
  listSharesOfItem,
  removeItemShare,
  setShareEnvelope,
} from './itemShareService';

export function addItemShareRoutes(router: Router): void {
  router.add(routes.listItemShares, async (context, { session, params }) => ({
    shares: await listSharesOfItem(context, session.userId, params.id),
  }));
  router.add(routes.listOutgoingItemShares, async (context, { session }) => ({
    shares: await listOutgoingItemShares(context, session.userId),
  }));
  router.addTransactional(routes.createItemShare, (context, { session, params, body }) =>
    createItemShare(context, session.userId, params.id, body.email),
  );
  router.addTransactional(routes.deleteItemShare, (context, { session, params }) =>
    removeItemShare(context, session.userId, params),
  );
  router.addTransactional(routes.setShareEnvelope, (context, { session, params, body }) =>
    setShareEnvelope(context, session.userId, params, body),
  );
}
