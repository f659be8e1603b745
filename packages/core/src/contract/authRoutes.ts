import * as z from 'zod';

import { deviceRegistrationSchema } from '../schemas/device';
import { emptyResponseSchema, idSchema } from '../schemas/primitives';
import { emailBodySchema, emailSchema, signInCodeSchema } from '../schemas/text';
import { userSchema } from '../schemas/user';
import type { Route } from './route';

export const authRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'E-mail a sign-in code',
    access: 'public',
    body: emailBodySchema,
    response: emptyResponseSchema,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a code for a session; without a device, a guest session',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: signInCodeSchema,
      device: deviceRegistrationSchema.optional(),
    }),
    response: z.object({ token: z.string(), user: userSchema, deviceId: idSchema.nullable() }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: "Revoke the guest session, or every session of the caller's device",
    access: ['account', 'guest'],
    response: emptyResponseSchema,
  },
} satisfies Record<string, Route>;
