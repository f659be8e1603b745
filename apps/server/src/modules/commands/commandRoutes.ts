import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import { acknowledgeCommand } from './acknowledgementService';
import { cancelCommand, createCommand, getVisibleCommand, listCommands } from './commandService';
import { fetchCommands } from './deliveryService';

export function addCommandRoutes(router: Router): void {
  router.addTransactional(routes.createCommand, (context, { session, body }) =>
    createCommand(context, session, body),
  );
  router.add(routes.listCommands, async (context, { session, query }) => ({
    commands: await listCommands(context, session, query.targetId),
  }));
  router.add(routes.getCommand, (context, { session, params }) =>
    getVisibleCommand(context, session, params.id),
  );
  router.addTransactional(routes.cancelCommand, (context, { session, params }) =>
    cancelCommand(context, session, params.id),
  );
  router.add(routes.fetchCommands, (context, { session }) => fetchCommands(context, session));
  router.addTransactional(routes.acknowledgeCommand, (context, { session, params, body }) =>
    acknowledgeCommand(context, session, params.id, body),
  );
}
