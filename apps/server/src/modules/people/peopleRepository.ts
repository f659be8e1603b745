import type { Person } from '@nearhand/core';
import { sql } from 'kysely';

import type { Db } from '../../db/database';

interface LocationViewer {
  viewerId: string;
  shareId: string;
}

interface PersonRow extends Omit<Person, 'incomingShare' | 'outgoingShare'> {
  hasIncomingShare: boolean;
  incomingUntil: string | null;
  hasOutgoingShare: boolean;
  outgoingUntil: string | null;
}

export async function listPeopleOfViewer(db: Db, viewerId: string, now: string): Promise<Person[]> {
  const { rows } = await sql<PersonRow>`
    with incoming as (
      select sender_id as person_id, until from list_unexpired_shares(${now})
      where recipient_id = ${viewerId} and state = 'active'
    ), outgoing as (
      select recipient_id as person_id, until from list_unexpired_shares(${now})
      where sender_id = ${viewerId} and state = 'active'
    )
    select people.id as user_id, people.display_name, people.email, is_family_member,
      incoming.person_id is not null as has_incoming_share, incoming.until as incoming_until,
      outgoing.person_id is not null as has_outgoing_share, outgoing.until as outgoing_until,
      case when is_visible and is_family_member then people.home_place end as home_place,
      (select location from devices where is_visible and id = people.location_device_id)
    from incoming full join outgoing using (person_id)
    join users people on people.id = person_id
    cross join lateral (
      select
        exists (
          select from users where id = ${viewerId} and family_id = people.family_id
        ) as is_family_member,
        exists (
          select from list_location_viewers(${now})
          where subject_id = people.id and viewer_id = ${viewerId}
        ) as is_visible
    ) relation
    order by lower(people.display_name), people.id
  `.execute(db);

  return rows.map((row) => ({
    ...row,
    incomingShare: row.hasIncomingShare ? { until: row.incomingUntil } : null,
    outgoingShare: row.hasOutgoingShare ? { until: row.outgoingUntil } : null,
  }));
}

/** Returns the users who may see the subject's location at `now`. */
export async function listLocationViewers(
  db: Db,
  subjectId: string,
  now: string,
): Promise<LocationViewer[]> {
  const { rows } = await sql<LocationViewer>`
    select viewer_id, share_id from list_location_viewers(${now}) where subject_id = ${subjectId}
  `.execute(db);
  return rows;
}
