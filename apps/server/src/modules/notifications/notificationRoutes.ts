import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import { listRecentNotifications } from './notificationService';

export function addNotificationRoutes(router: Router): void {
  router.add(routes.listNotifications, async (context, { session }) => ({
    notifications: await listRecentNotifications(context, session.userId),
  }));
}
