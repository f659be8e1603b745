import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import {
  acceptFamilyInvitation,
  createFamilyInvitation,
  removeFamilyInvitation,
} from './familyInvitationService';
import { getFamily, removeFamilyMember } from './familyService';

export function addFamilyRoutes(router: Router): void {
  router.add(routes.getFamily, (context, { session }) => getFamily(context, session.userId));
  router.addTransactional(routes.createFamilyInvitation, (context, { session, body }) =>
    createFamilyInvitation(context, session.userId, body.email),
  );
  router.addTransactional(routes.acceptFamilyInvitation, (context, { session, params }) =>
    acceptFamilyInvitation(context, session.userId, params.id),
  );
  router.addTransactional(routes.deleteFamilyInvitation, (context, { session, params }) =>
    removeFamilyInvitation(context, session.userId, params.id),
  );
  router.addTransactional(routes.deleteFamilyMember, (context, { session, params }) =>
    removeFamilyMember(context, session.userId, params.userId),
  );
}
