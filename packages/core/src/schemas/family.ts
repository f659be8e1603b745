import * as z from 'zod';

import { idSchema } from './primitives';

export const familyMemberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  email: z.string(),
});
export type FamilyMember = z.output<typeof familyMemberSchema>;

export const familyInvitationSchema = z.object({ id: idSchema, email: z.string() });
export type FamilyInvitation = z.output<typeof familyInvitationSchema>;

export const incomingFamilyInvitationSchema = z.object({
  id: idSchema,
  organiserName: z.string(),
  organiserEmail: z.string(),
  memberNames: z.array(z.string()),
});
export type IncomingFamilyInvitation = z.output<typeof incomingFamilyInvitationSchema>;

export const familyGroupSchema = z.object({
  id: idSchema,
  organiserId: idSchema,
  members: z.array(familyMemberSchema).describe('Includes the organiser.'),
  invitations: z.array(familyInvitationSchema).describe('Empty except for the organiser.'),
});
export type FamilyGroup = z.output<typeof familyGroupSchema>;
