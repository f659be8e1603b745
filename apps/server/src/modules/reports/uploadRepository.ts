import type { TargetLocation } from '@nearhand/core';

import { getTimestamp, type Clock } from '../../clock';
import { batchCalls } from '../../db/batchCalls';
import type { Database } from '../../db/database';

export interface StoredReport extends TargetLocation {
  id: string;
}

export interface Upload {
  deviceId: string;
  /** Null is an unknown level. Undefined keeps the stored level. */
  battery: number | null | undefined;
  /** Valid reports, oldest first. An invalid one would fail the uploads of other devices too. */
  reports: StoredReport[];
}

export interface UpdatedDevice {
  id: string;
  ownerId: string;
  name: string;
  battery: number | null;
  lastSeenAt: string;
  /** Null unless the device's latest location changed. */
  newLocation: TargetLocation | null;
  isLocationDevice: boolean;
  familyMemberIds: string[];
  locationViewerIds: string[];
  hasGeofences: boolean;
  hasFoundAlerts: boolean;
}

/** Resolves after the commit, with undefined when the device no longer exists. */
export type UploadWriter = (upload: Upload) => Promise<UpdatedDevice | undefined>;

// $1 device ids, $2 one status for each device, $3 reports, $4 the present.
const STORE_UPLOADS_SQL = `
  with locked as (
    -- In id order, so that concurrent batches cannot deadlock.
    select id, located_at from devices where id = any($1) order by id for no key update
  ), inserted as (
    insert into device_reports (device_id, id, observed_at, lat, lng, accuracy_m, source, label)
    select * from json_to_recordset($3) as reports (
      "deviceId" uuid, id uuid, "observedAt" timestamptz, lat float8, lng float8,
      "accuracyM" float8, source text, label text
    )
    where "deviceId" in (select id from locked)
    on conflict do nothing
    returning device_id, id
  ), statuses as (
    select statuses.*, coalesce(
      "observedAt" > coalesce(locked.located_at, '-infinity')
        and ("deviceId", "reportId") in (select * from inserted),
      false
    ) as is_newer
    from json_to_recordset($2) as statuses (
      "deviceId" uuid, "hasBattery" boolean, battery smallint,
      "reportId" uuid, "observedAt" timestamptz, location json
    )
    join locked on locked.id = "deviceId"
  )
  update devices set
    last_seen_at = $4,
    battery = case when "hasBattery" then statuses.battery else devices.battery end,
    located_at = case when is_newer then "observedAt" else located_at end,
    location = case when is_newer then statuses.location else devices.location end
  from statuses, users owners
  where devices.id = "deviceId" and owners.id = owner_id
  returning devices.id, owner_id as "ownerId", name, devices.battery,
    last_seen_at as "lastSeenAt",
    case when is_newer then devices.location end as "newLocation",
    devices.id is not distinct from owners.location_device_id as "isLocationDevice",
    to_json(array(
      select id from users where family_id = owners.family_id and id <> owners.id
    )) as "familyMemberIds",
    to_json(array(
      select viewer_id from list_location_viewers($4) where subject_id = owners.id
    )) as "locationViewerIds",
    devices.id is not distinct from owners.location_device_id
      and exists (select from geofences where subject_id = owners.id) as "hasGeofences",
    exists (select from found_alerts where target_id = devices.id) as "hasFoundAlerts"
`;

/** One statement can update a row only once, so the uploads of one device become one upload. */
function mergeUploads(uploads: readonly Upload[]): Upload[] {
  const mergedUploads = new Map<string, Upload>();
  for (const upload of uploads) {
    const { deviceId, battery, reports } = upload;
    const earlierUpload = mergedUploads.get(deviceId);
    if (earlierUpload === undefined) {
      mergedUploads.set(deviceId, upload);
      continue;
    }

    mergedUploads.set(deviceId, {
      deviceId,
      battery: battery === undefined ? earlierUpload.battery : battery,
      reports: [...earlierUpload.reports, ...reports].sort(
        (first, second) => Date.parse(first.observedAt) - Date.parse(second.observedAt),
      ),
    });
  }
  return [...mergedUploads.values()];
}

function getStatus({ deviceId, battery, reports }: Upload): object {
  const status = { deviceId, hasBattery: battery !== undefined, battery };
  const newestReport = reports.at(-1);
  if (newestReport === undefined) {
    return status;
  }

  const { id: reportId, ...location } = newestReport;
  return { reportId, observedAt: location.observedAt, location, ...status };
}

export function createUploadWriter({ pool }: Database, clock: Clock): UploadWriter {
  return batchCalls(async (uploads) => {
    const mergedUploads = mergeUploads(uploads);
    const reports = mergedUploads.flatMap(({ deviceId, reports }) =>
      reports.map((report) => ({ deviceId, ...report })),
    );
    const { rows } = await pool.query<UpdatedDevice>({
      name: 'store_uploads',
      text: STORE_UPLOADS_SQL,
      values: [
        mergedUploads.map((upload) => upload.deviceId),
        JSON.stringify(mergedUploads.map(getStatus)),
        JSON.stringify(reports),
        getTimestamp(clock),
      ],
    });

    const devices = new Map(rows.map((device) => [device.id, device]));
    return uploads.map((upload) => devices.get(upload.deviceId));
  });
}
