import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { createAppContext, type AppDependencies } from './context';
import { createHttpServer } from './http/httpServer';
import { registerOpenApi } from './http/openApi';
import { createRouter, RATE_LIMIT_OPTIONS } from './http/router';
import { addAuthRoutes } from './modules/auth/authRoutes';
import { addBlockRoutes } from './modules/blocks/blockRoutes';
import { addCommandRoutes } from './modules/commands/commandRoutes';
import { addDeviceRoutes } from './modules/devices/deviceRoutes';
import { addFamilyRoutes } from './modules/family/familyRoutes';
import { registerFinderRoutes } from './modules/finder/finderRoutes';
import { addFoundAlertRoutes } from './modules/foundAlerts/foundAlertRoutes';
import { addGeofenceRoutes } from './modules/geofences/geofenceRoutes';
import { registerHealthRoutes } from './modules/health/healthRoutes';
import { addItemReportRoutes } from './modules/itemReports/itemReportRoutes';
import { addItemRoutes } from './modules/items/itemRoutes';
import { addItemShareRoutes } from './modules/itemShares/itemShareRoutes';
import { addKeyRoutes } from './modules/keys/keyRoutes';
import { scheduleMaintenance } from './modules/maintenance/maintenanceSchedule';
import { addNotificationRoutes } from './modules/notifications/notificationRoutes';
import { addPeopleRoutes } from './modules/people/peopleRoutes';
import { addReportRoutes } from './modules/reports/reportRoutes';
import { addSavedLocationRoutes } from './modules/savedLocations/savedLocationRoutes';
import { addUserRoutes } from './modules/users/userRoutes';
import { addWatchRoutes } from './modules/watch/watchRoutes';
import { attachSocketServer } from './realtime/socketServer';

const ROUTE_MODULES = [
  addAuthRoutes,
  addUserRoutes,
  addDeviceRoutes,
  addReportRoutes,
  addCommandRoutes,
  addItemRoutes,
  addItemReportRoutes,
  addItemShareRoutes,
  addKeyRoutes,
  addPeopleRoutes,
  addGeofenceRoutes,
  addFamilyRoutes,
  addSavedLocationRoutes,
  addBlockRoutes,
  addFoundAlertRoutes,
  addNotificationRoutes,
  addWatchRoutes,
];

/** Expects a migrated database. The caller closes the app first and the database after it. */
export function createApp(dependencies: AppDependencies): FastifyInstance {
  const context = createAppContext(dependencies);
  const app = createHttpServer(context);

  app.register(rateLimit, RATE_LIMIT_OPTIONS);
  registerOpenApi(app, context.config);
  app.register((scope) => registerFinderRoutes(scope, context));
  app.register((scope, _options, done) => {
    registerHealthRoutes(scope, context);
    const router = createRouter(scope, context);
    for (const addRoutes of ROUTE_MODULES) {
      addRoutes(router);
    }
    done();
  });

  attachSocketServer(app, context, dependencies.database.url);
  scheduleMaintenance(app, context);
  return app;
}
