import type { FamilyGroup } from '@nearhand/core';
import { sql, type RawBuilder } from 'kysely';

import type { Db } from '../../db/database';
import { listFamilyInvitations, type FamilyInvitationRow } from './familyInvitationRepository';

export interface Family extends FamilyGroup {
  invitations: FamilyInvitationRow[];
}

/** A subquery for the ids of the user and of the members of the user's family. */
export function selectFamilyUserIds(userId: string): RawBuilder<{ id: string }> {
  return sql`(
    select id from users
    where id = ${userId} or family_id = (select family_id from users where id = ${userId})
  )`;
}

export async function listFamilyUserIds(db: Db, userId: string): Promise<string[]> {
  const { rows } = await selectFamilyUserIds(userId).execute(db);
  return rows.map((user) => user.id);
}

/** Inside a transaction, also locks the group, so that its members and invitations stay as read. */
export async function getFamilyGroup(db: Db, id: string): Promise<Family> {
  const { organiserId } = await db
    .selectFrom('familyGroups')
    .select('organiserId')
    .where('id', '=', id)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow();
  const members = await db
    .selectFrom('users')
    .select(['id as userId', 'displayName', 'email'])
    .where('familyId', '=', id)
    .orderBy((eb) => eb('id', '<>', organiserId))
    .orderBy('displayName')
    .execute();

  return { id, organiserId, members, invitations: await listFamilyInvitations(db, id) };
}

/** Makes the organiser the first member, and returns the id of the group. */
export async function insertFamilyGroup(db: Db, organiserId: string): Promise<string> {
  const { id } = await db
    .insertInto('familyGroups')
    .values({ organiserId })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.updateTable('users').set({ familyId: id }).where('id', '=', organiserId).execute();
  return id;
}

export async function deleteFamilyGroup(db: Db, id: string): Promise<void> {
  await db.deleteFrom('familyGroups').where('id', '=', id).execute();
}
