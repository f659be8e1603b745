import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import {
  deleteItemHistory,
  getBeaconKey,
  listItemHistory,
  storeDirectReport,
  storeNetworkReports,
} from './itemReportService';

export function addItemReportRoutes(router: Router): void {
  router.add(routes.listItemReports, (context, { session, params, query }) =>
    listItemHistory(context, session.userId, params.id, query),
  );
  router.add(routes.createDirectReport, (context, { session, params, body }) =>
    storeDirectReport(context, session.userId, params.id, body),
  );
  router.add(routes.deleteItemHistory, (context, { session, params }) =>
    deleteItemHistory(context, session.userId, params.id),
  );
  router.add(
    routes.getBeaconKey,
    async (context, { params }) => ({ publicKey: await getBeaconKey(context, params.beaconId) }),
    { ipRateLimit: 'networkRequestsPerMinute' },
  );
  router.add(
    routes.createNetworkReports,
    (context, { body }) => storeNetworkReports(context, body.reports),
    { ipRateLimit: 'networkRequestsPerMinute' },
  );
}
