import type { Item } from '@nearhand/core';
import { sql } from 'kysely';

import type { Db } from '../../db/database';
import { listLatestReports } from '../itemReports/itemReportRepository';

/** Returns the viewer's own items, then the shared ones. With `itemId`, only that item. */
export async function listVisibleItems(db: Db, viewerId: string, itemId?: string): Promise<Item[]> {
  const { rows: items } = await sql<Omit<Item, 'reports'>>`
    select items.id, owner_id, owners.display_name as owner_name, kind, serial, beacon_id, name,
      emoji, public_key, lost_mode, grants.key_envelope, grants.share_id,
      (select count(*)::int from item_shares where item_id = items.id) as share_count,
      exists (
        select from found_alerts where target_id = items.id and user_id = ${viewerId}
      ) as notify_when_found
    from (
      select id as item_id, key_envelope, null::uuid as share_id
      from items where owner_id = ${viewerId}
      union all
      select item_id, key_envelope, id from item_shares where recipient_id = ${viewerId}
    ) grants
    join items on items.id = grants.item_id
    join users owners on owners.id = owner_id
    where ${itemId === undefined ? sql`true` : sql`items.id = ${itemId}`}
    order by grants.share_id is not null, items.created_at, items.id
  `.execute(db);

  const itemIds = items.map((item) => item.id);
  const reports = await listLatestReports(db, itemIds);
  return items.map((item) => ({
    ...item,
    reports: reports.filter((report) => report.itemId === item.id),
  }));
}
