import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import { requireDeviceId } from '../auth/sessionService';
import { deleteDeviceHistory, listDeviceHistory } from './historyService';
import { storeEarbudsReports, storeReports } from './reportService';

export function addReportRoutes(router: Router): void {
  router.add(routes.createReports, (context, { session, body }) =>
    storeReports(context, { id: requireDeviceId(session), ownerId: session.userId }, body),
  );
  router.add(routes.createEarbudsReports, (context, { session, params, body }) =>
    storeEarbudsReports(context, session.userId, params.id, body),
  );
  router.add(routes.listDeviceHistory, (context, { session, params, query }) =>
    listDeviceHistory(context, session.userId, params.id, query),
  );
  router.add(routes.deleteDeviceHistory, (context, { session, params }) =>
    deleteDeviceHistory(context, session.userId, params.id),
  );
}
