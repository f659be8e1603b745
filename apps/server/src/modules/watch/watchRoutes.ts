import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import { listWatchDevices, listWatchItems, listWatchPeople } from './watchService';

export function addWatchRoutes(router: Router): void {
  router.add(routes.listWatchDevices, async (context, { session }) => ({
    devices: await listWatchDevices(context, session.userId),
  }));
  router.add(routes.listWatchItems, async (context, { session }) => ({
    items: await listWatchItems(context, session.userId),
  }));
  router.add(routes.listWatchPeople, async (context, { session }) => ({
    people: await listWatchPeople(context, session.userId),
  }));
}
