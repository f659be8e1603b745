import { MAX_FAMILY_MEMBERS, type FamilyInvitation } from '@nearhand/core';

import type { TransactionContext } from '../../context';
import {
  createConflictError,
  createForbiddenError,
  createNotFoundError,
} from '../../http/httpError';
import { publishChanges } from '../../realtime/eventBus';
import { findRecipientId } from '../invitations/invitationRepository';
import { prepareInvitation } from '../invitations/invitationService';
import { upsertActiveShares } from '../people/locationShareRepository';
import { publishShareChange } from '../people/locationShareService';
import { getUser, updateUser, type UserRow } from '../users/userRepository';
import { deleteInvitation, findInvitation, upsertInvitation } from './familyInvitationRepository';
import { getFamilyGroup, insertFamilyGroup, type Family } from './familyRepository';
import { deleteFamilyIfEmpty, findUserFamily, publishFamilyChange } from './familyService';

function checkMemberLimit(family: Family): void {
  if (family.members.length >= MAX_FAMILY_MEMBERS) {
    const message = `A family group can have up to ${MAX_FAMILY_MEMBERS} people.`;
    throw createConflictError('family_limit', message);
  }
}

export async function createFamilyInvitation(
  context: TransactionContext,
  userId: string,
  email: string,
): Promise<FamilyInvitation> {
  const { db } = context;
  const { sender, recipientId } = await prepareInvitation(context, userId, email);
  const family = await getFamilyGroup(db, sender.familyId ?? (await insertFamilyGroup(db, userId)));
  if (family.organiserId !== userId) {
    throw createForbiddenError('Only the organiser can invite people to your family group.');
  }
  if (family.members.some((member) => member.email === email)) {
    throw createConflictError('already_in_family', "They're already in your family group.");
  }
  checkMemberLimit(family);

  const isNewRecipient = family.invitations.every((other) => other.recipientId !== recipientId);
  if (recipientId !== null && isNewRecipient) {
    const body = `${sender.displayName} invited you to their family group.`;
    await context.pushSender.send(recipientId, 'Family invitation', body, { type: 'family' });
  }
  publishChanges(context, [userId, recipientId], ['family']);
  return upsertInvitation(db, { familyId: family.id, email, recipientId });
}

/** Locks the family. An invitation is visible to its recipient and to the organiser. */
async function requireInvitation(
  { db }: TransactionContext,
  userId: string,
  invitationId: string,
): Promise<Family> {
  const familyId = (await findInvitation(db, invitationId))?.familyId;
  const family = familyId === undefined ? undefined : await getFamilyGroup(db, familyId);
  const invitation = family?.invitations.find(({ id }) => id === invitationId);
  if (!family || !invitation || ![invitation.recipientId, family.organiserId].includes(userId)) {
    throw createNotFoundError('invitation');
  }
  return family;
}

async function startFamilyShares(
  context: TransactionContext,
  user: UserRow,
  family: Family,
): Promise<void> {
  const { db } = context;

  for (const member of family.members) {
    const isBlocked =
      (await findRecipientId(db, member.email, user.email)) === null ||
      (await findRecipientId(db, user.email, member.email)) === null;
    if (!isBlocked) {
      const shares = [
        { senderId: user.id, recipientId: member.userId, email: member.email, until: null },
        { senderId: member.userId, recipientId: user.id, email: user.email, until: null },
      ];
      await upsertActiveShares(db, shares);
      publishShareChange(context, user.id, shares);
    }

    const title = `${user.displayName} joined your family group`;
    const body = isBlocked
      ? "You aren't sharing locations with each other."
      : "You can now see each other's location and devices.";
    await context.pushSender.send(member.userId, title, body, { type: 'family' });
  }
}

export async function acceptFamilyInvitation(
  context: TransactionContext,
  userId: string,
  invitationId: string,
): Promise<void> {
  const family = await requireInvitation(context, userId, invitationId);
  if (family.organiserId === userId) {
    throw createForbiddenError('Only the person you invited can accept.');
  }

  // When two people invited each other, this also deletes the group that the invitation created.
  const organiser = await getUser(context.db, family.organiserId);
  await cancelFamilyInvitations(context, userId, organiser.email);
  const user = await getUser(context.db, userId);
  if (user.familyId !== null) {
    throw createConflictError('already_in_family', 'Leave your family group to join another one.');
  }
  checkMemberLimit(family);

  await deleteInvitation(context.db, invitationId);
  await updateUser(context.db, userId, { familyId: family.id });
  await startFamilyShares(context, user, family);
  publishFamilyChange(context, await getFamilyGroup(context.db, family.id));
}

export async function removeFamilyInvitation(
  context: TransactionContext,
  userId: string,
  invitationId: string,
): Promise<void> {
  const family = await requireInvitation(context, userId, invitationId);
  publishFamilyChange(context, family);
  await deleteInvitation(context.db, invitationId);
  await deleteFamilyIfEmpty(context, family.id);
}

/** Cancels the invitations that the user has sent: all of them, or the one to `email`. */
export async function cancelFamilyInvitations(
  context: TransactionContext,
  userId: string,
  email?: string,
): Promise<void> {
  const family = await findUserFamily(context, userId);
  const invitations = family?.organiserId === userId ? family.invitations : [];
  for (const invitation of invitations) {
    if (email === undefined || invitation.email === email) {
      await removeFamilyInvitation(context, userId, invitation.id);
    }
  }
}
