import type { IncomingFamilyInvitation } from '@nearhand/core';
import { sql, type Insertable, type Selectable } from 'kysely';

import type { Db } from '../../db/database';
import type { FamilyInvitationsTable } from '../../db/tables';

export type FamilyInvitationRow = Selectable<FamilyInvitationsTable>;

export function findInvitation(db: Db, id: string): Promise<FamilyInvitationRow | undefined> {
  return db.selectFrom('familyInvitations').selectAll().where('id', '=', id).executeTakeFirst();
}

export function listFamilyInvitations(db: Db, familyId: string): Promise<FamilyInvitationRow[]> {
  return db
    .selectFrom('familyInvitations')
    .selectAll()
    .where('familyId', '=', familyId)
    .orderBy('email')
    .execute();
}

export async function listReceivedInvitations(
  db: Db,
  recipientId: string,
): Promise<IncomingFamilyInvitation[]> {
  const { rows } = await sql<IncomingFamilyInvitation>`
    select invitations.id, organisers.display_name as organiser_name,
      organisers.email as organiser_email,
      array(
        select display_name from users where family_id = invitations.family_id
        order by id <> organiser_id, display_name
      ) as member_names
    from family_invitations invitations
    join family_groups on family_groups.id = invitations.family_id
    join users organisers on organisers.id = organiser_id
    where recipient_id = ${recipientId}
    order by organiser_email
  `.execute(db);
  return rows;
}

export function upsertInvitation(
  db: Db,
  invitation: Insertable<FamilyInvitationsTable>,
): Promise<FamilyInvitationRow> {
  return db
    .insertInto('familyInvitations')
    .values(invitation)
    .onConflict((conflict) => conflict.columns(['familyId', 'email']).doUpdateSet(invitation))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteInvitation(db: Db, id: string): Promise<void> {
  await db.deleteFrom('familyInvitations').where('id', '=', id).execute();
}
