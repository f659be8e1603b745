import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import { setFoundAlert } from './foundAlertService';

export function addFoundAlertRoutes(router: Router): void {
  router.add(routes.setFoundAlert, (context, { session, params, body }) =>
    setFoundAlert(context, session.userId, params.targetId, body.enabled),
  );
}
