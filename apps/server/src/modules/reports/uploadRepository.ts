import type { LocationFix, TargetLocation } from '@nearhand/core';

import { getTimestamp, type Clock } from '../../clock';
import { batchCalls } from '../../db/batchCalls';
import type { Database } from '../../db/database';
import { prepareStatement } from '../../db/prepareStatement';
import type { Tables } from '../../db/tables';
import type { GeofenceStatus } from '../geofences/geofenceRules';

export interface NewReport extends Omit<Tables['deviceReports'], 'observedAt'> {
  observedAtMs: number;
}

export interface Upload {
  deviceId: string;
  /** Null is an unknown level. Undefined keeps the stored level. */
  battery: number | null | undefined;
  /** Must be valid, because an invalid report would fail the uploads of other devices too. */
  reports: NewReport[];
}

export interface GeofencingInput {
  geofences: GeofenceStatus[];
  /** The newly stored fixes that are newer than the device's previous location, oldest first. */
  newFixes: LocationFix[];
}

export interface UpdatedDevice {
  id: string;
  ownerId: string;
  name: string;
  battery: number | null;
  lastSeenAt: string;
  location: TargetLocation | null;
  isLocationNew: boolean;
  isLocationDevice: boolean;
  familyMemberIds: string[];
  locationViewerIds: string[];
  /** Null unless this is the owner's location device and a geofence is in force. */
  geofencing: GeofencingInput | null;
  hasFoundAlerts: boolean;
}

/** Resolves after the commit, with undefined when the device no longer exists. */
export type UploadWriter = (upload: Upload) => Promise<UpdatedDevice | undefined>;

// $1 device ids, $2 reports, $3 battery levels by device id, $4 the current time.
const STORE_UPLOADS_SQL = `
  with locked as (
    -- In id order, so that concurrent batches cannot deadlock.
    select id as device_id, located_at from devices where id = any($1) order by id for no key update
  ), inserted as (
    insert into device_reports (device_id, id, observed_at, lat, lng, accuracy_m, source, label)
    select "deviceId", id, to_timestamp("observedAtMs" / 1000), lat, lng, "accuracyM", source, label
    from json_to_recordset($2) as reports (
      "deviceId" uuid, id uuid, "observedAtMs" float8, lat float8, lng float8,
      "accuracyM" float8, source text, label text
    )
    where "deviceId" in (select device_id from locked)
    on conflict do nothing
    returning *
  ), newer as (
    select inserted.* from inserted join locked using (device_id)
    where located_at is null or observed_at > located_at
  ), newest as (
    select distinct on (device_id) * from newer order by device_id, observed_at desc
  ), result as (
    update devices set
      -- A phone reports for its earbuds, possibly long after it lost contact with them.
      last_seen_at = case
        when peripheral_id is null then $4
        else coalesce(observed_at, last_seen_at, devices.created_at)
      end,
      battery = case
        when $3::jsonb ? device_id::text then ($3 ->> device_id::text)::smallint
        else battery
      end,
      located_at = coalesce(observed_at, devices.located_at),
      location = case
        when observed_at is null then location
        else json_build_object(
          'lat', lat, 'lng', lng, 'accuracyM', accuracy_m, 'label', label, 'source', source,
          'observedAt', format_timestamp(observed_at)
        )
      end
    from locked left join newest using (device_id), users owners
    where devices.id = device_id and owners.id = owner_id
    returning devices.id, owner_id as "ownerId", name, battery, location,
      format_timestamp(last_seen_at) as "lastSeenAt",
      observed_at is not null as "isLocationNew",
      devices.id is not distinct from owners.location_device_id as "isLocationDevice",
      array(
        select id from users where family_id = owners.family_id and id <> owners.id
      ) as "familyMemberIds",
      array(
        select viewer_id from list_location_viewers($4) where subject_id = owners.id
      ) as "locationViewerIds",
      (
        select json_build_object(
          'geofences', json_agg(json_build_object(
            'lat', lat, 'lng', lng, 'radiusM', radius_m, 'trigger', trigger,
            'lastState', last_state, 'evaluatedUntil', format_timestamp(evaluated_until)
          )),
          'newFixes', array(
            select json_build_object(
              'lat', lat, 'lng', lng, 'accuracyM', accuracy_m,
              'observedAt', format_timestamp(observed_at)
            )
            from newer where device_id = devices.id order by observed_at
          )
        )
        from geofences join list_location_viewers($4) using (share_id, subject_id)
        where subject_id = owners.id and devices.id = owners.location_device_id
        having count(*) > 0
      ) as geofencing,
      exists (select from found_alerts where target_id = devices.id) as "hasFoundAlerts"
  )
`;

export function createUploadWriter(database: Database, clock: Clock): UploadWriter {
  const storeUploads = prepareStatement<UpdatedDevice>(
    database,
    'store_uploads',
    STORE_UPLOADS_SQL,
  );

  return batchCalls(async (uploads) => {
    const batteryEntries = uploads
      .filter(({ battery }) => battery !== undefined)
      .map(({ deviceId, battery }) => [deviceId, battery]);
    const rows = await storeUploads(
      uploads.map((upload) => upload.deviceId),
      JSON.stringify(uploads.flatMap((upload) => upload.reports)),
      JSON.stringify(Object.fromEntries(batteryEntries)),
      getTimestamp(clock),
    );

    const devices = new Map(rows.map((device) => [device.id, device]));
    return uploads.map((upload) => devices.get(upload.deviceId));
  });
}
