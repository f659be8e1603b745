import type { Db } from '../../db/database';
import { hashText } from '../../hashText';
import type { UserRow } from '../users/userRepository';

/** The tables whose rows are addressed by `email`, with a nullable `recipientId`. */
export const INVITATION_TABLES = ['locationShares', 'itemShares', 'familyInvitations'] as const;

/** Returns null when `email` has no account, or has blocked `senderEmail`. */
export async function findRecipientId(
  db: Db,
  email: string,
  senderEmail: string,
): Promise<string | null> {
  const blockerIds = db
    .selectFrom('blocks')
    .select('userId')
    .where('emailHash', '=', hashText(senderEmail));
  const recipient = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('id', 'not in', blockerIds)
    .executeTakeFirst();
  return recipient?.id ?? null;
}

/** Returns the times newest first. */
export async function listInvitationTimes(db: Db, userId: string): Promise<string[]> {
  const invitations = await db
    .selectFrom('sentInvitations')
    .select('createdAt')
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
  return invitations.map((invitation) => invitation.createdAt);
}

export async function insertSentInvitation(
  db: Db,
  userId: string,
  createdAt: string,
): Promise<void> {
  await db.insertInto('sentInvitations').values({ userId, createdAt }).execute();
}

/** Gives a new user everything that was sent to the address before the account existed. */
export async function claimInvitations(db: Db, { id, email }: UserRow): Promise<void> {
  for (const table of INVITATION_TABLES) {
    await db.updateTable(table).set({ recipientId: id }).where('email', '=', email).execute();
  }
}

/** Hides the sender's invitations and item shares from the recipient only. */
export async function detachInvitations(
  db: Db,
  senderId: string,
  recipientId: string,
): Promise<void> {
  const itemIds = db.selectFrom('items').select('id').where('ownerId', '=', senderId);
  const familyIds = db.selectFrom('familyGroups').select('id').where('organiserId', '=', senderId);

  await db
    .updateTable('locationShares')
    .set({ recipientId: null })
    .where((eb) => eb.and({ senderId, recipientId, state: 'pending' }))
    .execute();
  await db
    .updateTable('itemShares')
    .set({ recipientId: null, keyEnvelope: null })
    .where('recipientId', '=', recipientId)
    .where('itemId', 'in', itemIds)
    .execute();
  await db
    .updateTable('familyInvitations')
    .set({ recipientId: null })
    .where('recipientId', '=', recipientId)
    .where('familyId', 'in', familyIds)
    .execute();
}
