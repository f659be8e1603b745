import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import { changeItemAppearance, createItem, listItems, removeItem } from './itemService';

export function addItemRoutes(router: Router): void {
  router.add(routes.listItems, async (context, { session }) => ({
    items: await listItems(context, session.userId),
  }));
  router.addTransactional(routes.createItem, (context, { session, body }) =>
    createItem(context, session.userId, body),
  );
  router.addTransactional(routes.updateItem, (context, { session, params, body }) =>
    changeItemAppearance(context, session.userId, params.id, body),
  );
  router.addTransactional(routes.deleteItem, (context, { session, params }) =>
    removeItem(context, session.userId, params.id),
  );
}
