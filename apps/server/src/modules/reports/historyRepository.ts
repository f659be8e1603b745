import { sql } from 'kysely';

import type { Db } from '../../db/database';
import { deleteInBatches } from '../../db/deleteInBatches';
import type { Tables } from '../../db/tables';
import type { PageRange } from '../../http/pagination';

/** Returns the reports newest first. */
export function listDeviceReportPage(
  db: Db,
  deviceId: string,
  observedAfter: string,
  { after, limit }: PageRange,
): Promise<Tables['deviceReports'][]> {
  return db
    .selectFrom('deviceReports')
    .selectAll()
    .where('deviceId', '=', deviceId)
    .where('observedAt', '>', observedAfter)
    .$if(after !== undefined, (query) =>
      query.where(sql<boolean>`(observed_at, id) < (${after?.observedAt}, ${after?.id})`),
    )
    .orderBy('observedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

/** Keeps the report of each device's latest location. */
export function deleteDeviceReports(
  db: Db,
  deviceIds: string[],
  observedUntil: string,
): Promise<void> {
  return deleteInBatches(
    db,
    'deviceReports',
    sql`device_id = any(${deviceIds})
      and observed_at <= ${observedUntil}
      and observed_at < (select located_at from devices where devices.id = device_id)`,
  );
}
