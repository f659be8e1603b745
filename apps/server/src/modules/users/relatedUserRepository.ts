import { sql } from 'kysely';

import type { Db } from '../../db/database';

/** Returns everyone who has a share, a family or an invitation in common with the user. */
export async function listRelatedUserIds(db: Db, userId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with relations (first_id, second_id) as not materialized (
      select sender_id, recipient_id from location_shares
      union all
      select owner_id, recipient_id from item_shares join items on items.id = item_id
      union all
      select organiser_id, recipient_id
      from family_invitations join family_groups on family_groups.id = family_id
      union all
      select users.id, members.id from users join users members using (family_id)
    )
    select second_id as id from relations where first_id = ${userId} and second_id <> ${userId}
    union
    select first_id from relations where second_id = ${userId} and first_id <> ${userId}
  `.execute(db);

  return rows.map((row) => row.id);
}
