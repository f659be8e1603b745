import type { TargetLocation } from '@nearhand/core';

import { getTimestamp, type Clock } from '../../clock';
import { batchCalls } from '../../db/batchCalls';
import type { Database } from '../../db/database';
import { prepareStatement } from '../../db/prepareStatement';
import type { Tables } from '../../db/tables';
import type { GeofenceStatus } from '../geofences/geofenceRules';

export type StoredReport = Tables['deviceReports'];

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
  location: TargetLocation | null;
  isLocationNew: boolean;
  /** The time of `location` before the upload. */
  previousObservedAt: string | null;
  isLocationDevice: boolean;
  familyMemberIds: string[];
  locationViewerIds: string[];
  /** Null unless this is the owner's location device and a geofence is in force. */
  geofences: GeofenceStatus[] | null;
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
    select statuses.*, locked.located_at as previous_located_at, coalesce(
      "observedAt" > coalesce(locked.located_at, '-infinity')
        and ("deviceId", "reportId") in (select * from inserted),
      false
    ) as is_newer
    from json_to_recordset($2) as statuses (
      "deviceId" uuid, "hasBattery" boolean, battery smallint,
      "reportId" uuid, "observedAt" timestamptz, location json
    )
    join locked on locked.id = "deviceId"
  ), result as (
    update devices set
      -- A phone reports for its earbuds, possibly long after it lost contact with them.
      last_seen_at = case
        when peripheral_id is null then $4 else greatest(last_seen_at, coalesce("observedAt", $4))
      end,
      battery = case when "hasBattery" then statuses.battery else devices.battery end,
      located_at = case when is_newer then "observedAt" else located_at end,
      location = case when is_newer then statuses.location else devices.location end
    from statuses, users owners
    where devices.id = "deviceId" and owners.id = owner_id
    returning devices.id, owner_id as "ownerId", name, devices.battery,
      format_timestamp(last_seen_at) as "lastSeenAt",
      devices.location, is_newer as "isLocationNew",
      format_timestamp(previous_located_at) as "previousObservedAt",
      devices.id is not distinct from owners.location_device_id as "isLocationDevice",
      to_json(array(
        select id from users where family_id = owners.family_id and id <> owners.id
      )) as "familyMemberIds",
      to_json(array(
        select viewer_id from list_location_viewers($4) where subject_id = owners.id
      )) as "locationViewerIds",
      (
        select json_agg(json_build_object(
          'lat', lat, 'lng', lng, 'radiusM', radius_m, 'trigger', trigger,
          'lastState', last_state, 'evaluatedUntil', evaluated_until
        ))
        from geofences join list_location_viewers($4) using (share_id, subject_id)
        where subject_id = owners.id and devices.id = owners.location_device_id
      ) as geofences,
      exists (select from found_alerts where target_id = devices.id) as "hasFoundAlerts"
  )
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

function buildLocation(report: StoredReport): TargetLocation {
  const { lat, lng, accuracyM, observedAt, label, source } = report;
  return { lat, lng, accuracyM, observedAt, label, source };
}

function buildStatus({ deviceId, battery, reports }: Upload): object {
  const newestReport = reports.at(-1);

  return {
    deviceId,
    hasBattery: battery !== undefined,
    battery,
    reportId: newestReport?.id,
    observedAt: newestReport?.observedAt,
    location: newestReport && buildLocation(newestReport),
  };
}

export function createUploadWriter(database: Database, clock: Clock): UploadWriter {
  const storeUploads = prepareStatement<UpdatedDevice>(
    database,
    'store_uploads',
    STORE_UPLOADS_SQL,
  );

  return batchCalls(async (uploads) => {
    const mergedUploads = mergeUploads(uploads);
    const rows = await storeUploads(
      mergedUploads.map((upload) => upload.deviceId),
      JSON.stringify(mergedUploads.map(buildStatus)),
      JSON.stringify(mergedUploads.flatMap((upload) => upload.reports)),
      getTimestamp(clock),
    );

    const devices = new Map(rows.map((device) => [device.id, device]));
    return uploads.map((upload) => devices.get(upload.deviceId));
  });
}
