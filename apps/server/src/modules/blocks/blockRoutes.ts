import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import { createBlock, listBlocks, removeBlock } from './blockService';

export function addBlockRoutes(router: Router): void {
  router.add(routes.listBlocks, async (context, { session }) => ({
    blocks: await listBlocks(context, session.userId),
  }));
  router.addTransactional(routes.createBlock, (context, { session, body }) =>
    createBlock(context, session.userId, body.email),
  );
  router.add(routes.deleteBlock, (context, { session, params }) =>
    removeBlock(context, session.userId, params.id),
  );
}
