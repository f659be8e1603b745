import { normalizeIP } from '@fastify/rate-limit';
import { routes } from '@nearhand/core';

import type { Router } from '../../http/router';
import { signIn, signOut } from './authService';
import { sendSignInCode } from './signInCodeService';

export function addAuthRoutes(router: Router): void {
  router.add(
    routes.requestCode,
    (context, { body, ip }) => sendSignInCode(context, body.email, normalizeIP(ip)),
    { ipRateLimit: 'signInRequestsPerMinute' },
  );
  router.add(routes.verifyCode, (context, { body, ip }) => signIn(context, body, normalizeIP(ip)), {
    ipRateLimit: 'signInRequestsPerMinute',
  });
  router.addTransactional(routes.signOut, (context, { session }) => signOut(context, session));
}
