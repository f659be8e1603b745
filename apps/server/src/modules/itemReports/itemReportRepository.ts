import { MAX_CLOCK_SKEW_MS, type ItemReport } from '@nearhand/core';
import { sql, type Insertable } from 'kysely';

import type { Db } from '../../db/database';
import { deleteInBatches } from '../../db/deleteInBatches';
import type { ItemReportsTable } from '../../db/tables';
import type { PageRange } from '../../http/pagination';

// Anyone can post a network report, so the newest one may not decrypt.
const LATEST_NETWORK_REPORT_COUNT = 5;
const COLUMNS = ['id', 'encryptedBlob', 'source', 'observedAt'] as const;

export type NewItemReport = Insertable<ItemReportsTable>;

interface ReportedItem {
  id: string;
  ownerId: string;
  name: string;
  shareeIds: (string | null)[];
  /** False for a delayed report, which was observed before the alert was set. */
  isFoundAlertDue: boolean;
}

/** Returns the reports that were not already stored. */
export function insertItemReports(
  db: Db,
  reports: NewItemReport[],
): Promise<(ItemReport & { item: ReportedItem })[]> {
  const item = sql<ReportedItem>`(
    select json_build_object(
      'id', items.id, 'ownerId', owner_id, 'name', name,
      'shareeIds', array(select recipient_id from item_shares where item_id = items.id),
      'isFoundAlertDue', exists (
        select from found_alerts alerts
        where target_id = items.id
          and observed_at > alerts.created_at - ${MAX_CLOCK_SKEW_MS} * interval '1 ms'
      )
    )
    from items where items.id = item_reports.item_id
  )`;

  return db
    .insertInto('itemReports')
    .values(reports)
    .onConflict((conflict) => conflict.doNothing())
    .returning([...COLUMNS, item.as('item')])
    .execute();
}

/** Returns each item's newest direct report and newest few network reports, newest first. */
export async function listLatestReports(
  db: Db,
  itemIds: string[],
): Promise<(ItemReport & { itemId: string })[]> {
  const { rows } = await sql<ItemReport & { itemId: string }>`
    select item_id, reports.id, encrypted_blob, source, observed_at
    from unnest(${itemIds}::uuid[]) as items (id)
    cross join (
      values ('self', 1), ('network', ${sql.lit(LATEST_NETWORK_REPORT_COUNT)})
    ) as sources (name, report_count)
    cross join lateral (
      select * from item_reports where item_id = items.id and source = sources.name
      order by observed_at desc, sequence_number desc limit report_count
    ) reports
    order by observed_at desc, sequence_number desc
  `.execute(db);
  return rows;
}

/** Returns the reports newest first. */
export function listItemReportPage(
  db: Db,
  itemId: string,
  { after, limit }: PageRange,
): Promise<ItemReport[]> {
  const isAfterCursor = sql<boolean>`(observed_at, sequence_number) < (
    ${after?.observedAt},
    (select sequence_number from item_reports where item_id = ${itemId} and id = ${after?.id})
  )`;

  return db
    .selectFrom('itemReports')
    .select(COLUMNS)
    .where('itemId', '=', itemId)
    .$if(after !== undefined, (query) => query.where(isAfterCursor))
    .orderBy('observedAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(limit)
    .execute();
}

/** Keeps each item's newest direct report and its `keptNetworkCount` newest network reports. */
export function deleteItemReports(
  db: Db,
  itemIds: string[],
  observedUntil: string,
  keptNetworkCount = LATEST_NETWORK_REPORT_COUNT,
): Promise<void> {
  return deleteInBatches(
    db,
    'itemReports',
    sql`item_id = any(${itemIds}) and observed_at <= ${observedUntil} and sequence_number not in (
      select sequence_number from item_reports newest
      where newest.item_id = item_reports.item_id and newest.source = item_reports.source
      order by observed_at desc, sequence_number desc
      limit case item_reports.source when 'network' then ${keptNetworkCount} else 1 end
    )`,
  );
}

export function deleteAllItemReports(db: Db, itemId: string): Promise<void> {
  return deleteInBatches(db, 'itemReports', sql`item_id = ${itemId}`);
}
