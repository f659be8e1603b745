import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import { createAccountKey, getAccountKey, resetAccountKey } from './accountKeyService';
import {
  approveKeyRequest,
  createKeyRequest,
  listKeyRequests,
  removeKeyRequest,
} from './keyRequestService';

export function addKeyRoutes(router: Router): void {
  router.add(routes.getAccountKey, async (context, { session }) => ({
    publicKey: await getAccountKey(context, session.userId),
  }));
  router.addTransactional(routes.createAccountKey, (context, { session, body }) =>
    createAccountKey(context, session.userId, body.publicKey),
  );
  router.addTransactional(routes.resetAccountKey, (context, { session, body }) =>
    resetAccountKey(context, session, body),
  );
  router.add(routes.listKeyRequests, async (context, { session }) => ({
    keyRequests: await listKeyRequests(context, session.userId),
  }));
  router.addTransactional(routes.createKeyRequest, (context, { session, body }) =>
    createKeyRequest(context, session, body.publicKey),
  );
  router.add(routes.approveKeyRequest, (context, { session, params, body }) =>
    approveKeyRequest(context, session, params.id, body.keyEnvelope),
  );
  router.add(routes.deleteKeyRequest, (context, { session, params }) =>
    removeKeyRequest(context, session.userId, params.id),
  );
}
