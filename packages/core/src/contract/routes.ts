import { accountRoutes } from './accountRoutes';
import { authRoutes } from './authRoutes';
import { commandRoutes } from './commandRoutes';
import { deviceRoutes } from './deviceRoutes';
import { familyRoutes } from './familyRoutes';
import { itemRoutes } from './itemRoutes';
import { keyRoutes } from './keyRoutes';
import { networkRoutes } from './networkRoutes';
import { peopleRoutes } from './peopleRoutes';
import { watchRoutes } from './watchRoutes';

/** Every JSON route. The server, the clients and the OpenAPI document derive from this object. */
export const routes = {
  ...authRoutes,
  ...accountRoutes,
  ...deviceRoutes,
  ...commandRoutes,
  ...itemRoutes,
  ...keyRoutes,
  ...networkRoutes,
  ...peopleRoutes,
  ...familyRoutes,
  ...watchRoutes,
};

export type RouteName = keyof typeof routes;
