import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import { deleteAccount, exportAccountData } from './accountDataService';
import { getProfile, updateProfile } from './userService';

export function addUserRoutes(router: Router): void {
  router.add(routes.getUser, (context, { session }) => getProfile(context, session.userId));
  router.addTransactional(routes.updateUser, (context, { session, body }) =>
    updateProfile(context, session.userId, body),
  );
  router.addTransactional(routes.deleteUser, (context, { session }) =>
    deleteAccount(context, session.userId),
  );
  router.add(routes.exportUserData, (context, { session }) =>
    exportAccountData(context, session.userId),
  );
}
