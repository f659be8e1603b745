import * as z from 'zod';

import {
  familyGroupSchema,
  familyInvitationSchema,
  incomingFamilyInvitationSchema,
} from '../schemas/family';
import { emptyResponseSchema, idParamsSchema, userIdParamsSchema } from '../schemas/primitives';
import { emailBodySchema } from '../schemas/text';
import type { Route } from './route';

export const familyRoutes = {
  getFamily: {
    method: 'GET',
    path: '/family',
    summary: "Get the user's family group and incoming invitations",
    access: ['account'],
    response: z.object({
      family: familyGroupSchema.nullable(),
      invitations: z.array(incomingFamilyInvitationSchema),
    }),
  },
  createFamilyInvitation: {
    method: 'POST',
    path: '/family/invitations',
    summary: 'Invite an address, creating the family group if needed',
    access: ['account'],
    body: emailBodySchema,
    response: familyInvitationSchema,
  },
  acceptFamilyInvitation: {
    method: 'POST',
    path: '/family/invitations/:id/accept',
    summary: 'Join a family group and share locations with its members',
    access: ['account'],
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  deleteFamilyInvitation: {
    method: 'DELETE',
    path: '/family/invitations/:id',
    summary: 'Decline or cancel an invitation',
    access: ['account'],
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  deleteFamilyMember: {
    method: 'DELETE',
    path: '/family/members/:userId',
    summary: 'Remove a member, or leave; the group ends when its organiser leaves',
    access: ['account'],
    params: userIdParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies Record<string, Route>;
