import type { RouteResponse, routes } from '@nearhand/core';

import type { AppContext, TransactionContext } from '../../context';
import { createForbiddenError, createNotFoundError } from '../../http/httpError';
import { publishChanges } from '../../realtime/eventBus';
import { stopSharesBetween } from '../people/locationShareService';
import { getUser, updateUser } from '../users/userRepository';
import { listReceivedInvitations } from './familyInvitationRepository';
import { deleteFamilyGroup, getFamilyGroup, type Family } from './familyRepository';

export async function findUserFamily({ db }: AppContext, userId: string): Promise<Family | null> {
  const { familyId } = await getUser(db, userId);
  return familyId === null ? null : getFamilyGroup(db, familyId);
}

export function publishFamilyChange(context: AppContext, family: Family): void {
  const memberIds = family.members.map((member) => member.userId);
  const inviteeIds = family.invitations.map((invitation) => invitation.recipientId);
  publishChanges(context, memberIds, ['family', 'devices', 'people']);
  publishChanges(context, inviteeIds, ['family']);
}

/** An organiser with no members and no invitations is free to join another family. */
export async function deleteFamilyIfEmpty({ db }: TransactionContext, id: string): Promise<void> {
  const { members, invitations } = await getFamilyGroup(db, id);
  if (members.length === 1 && invitations.length === 0) {
    await deleteFamilyGroup(db, id);
  }
}

export async function getFamily(
  context: AppContext,
  userId: string,
): Promise<RouteResponse<typeof routes.getFamily>> {
  const family = await findUserFamily(context, userId);
  const sentInvitations = family?.organiserId === userId ? family.invitations : [];

  return {
    family: family && {
      ...family,
      invitations: sentInvitations.map(({ id, email }) => ({ id, email })),
    },
    invitations: await listReceivedInvitations(context.db, userId),
  };
}

async function endFamily(context: TransactionContext, family: Family): Promise<void> {
  const memberEmails = family.members.map((member) => member.email);
  const { displayName } = await getUser(context.db, family.organiserId);
  const body = `${displayName} ended your family group. Its members no longer share locations.`;

  for (const { userId } of family.members) {
    await stopSharesBetween(context, userId, memberEmails);
    if (userId !== family.organiserId) {
      await context.pushSender.send(userId, 'Family group ended', body, { type: 'family' });
    }
  }
  await deleteFamilyGroup(context.db, family.id);
}

export async function removeFamilyMember(
  context: TransactionContext,
  userId: string,
  memberId: string,
): Promise<void> {
  const family = await findUserFamily(context, userId);
  if (!family?.members.some((member) => member.userId === memberId)) {
    throw createNotFoundError('family member');
  }
  if (userId !== memberId && userId !== family.organiserId) {
    throw createForbiddenError('Only the organiser can remove a family member.');
  }

  publishFamilyChange(context, family);
  if (memberId === family.organiserId) {
    await endFamily(context, family);
    return;
  }

  const memberEmails = family.members.map((member) => member.email);
  await stopSharesBetween(context, memberId, memberEmails);
  await updateUser(context.db, memberId, { familyId: null });
  await deleteFamilyIfEmpty(context, family.id);
  if (userId !== memberId) {
    const body = 'You no longer share locations or devices with its members.';
    await context.pushSender.send(memberId, 'Removed from family group', body, { type: 'family' });
  }
}
