import { isOnline, type Device } from '@nearhand/core';

import { getTimestamp, type Clock } from '../../clock';
import { batchCalls } from '../../db/batchCalls';
import type { Database } from '../../db/database';
import { prepareStatement } from '../../db/prepareStatement';

/** Returns the viewer's own devices, then those of each family member. */
export type DeviceLoader = (viewerId: string) => Promise<Device[]>;

type VisibleDeviceRow = Omit<Device, 'online'> & { viewerId: string };

const LIST_DEVICES_SQL = `
  with result as (
    select viewers.id as "viewerId", devices.id, owners.id as "ownerId",
      owners.display_name as "ownerName", kind, name, battery, capabilities,
      format_timestamp(last_seen_at) as "lastSeenAt",
      lost_mode as "lostMode", erase_state as "eraseState",
      exists (
        select from sessions where device_id = coalesce(host_device_id, devices.id)
      ) as "isSignedIn",
      exists (
        select from found_alerts where target_id = devices.id and user_id = viewers.id
      ) as "notifyWhenFound",
      case when peripheral_id is not null then
        json_build_object('hostDeviceId', host_device_id, 'peripheralId', peripheral_id)
      end as pairing,
      case when owners.id = viewers.id or exists (
        select from list_location_viewers($2)
        where subject_id = owners.id and viewer_id = viewers.id
      ) then location end as location
    from users viewers
    cross join lateral (
      select viewers.id, viewers.display_name
      union all
      select id, display_name from users where family_id = viewers.family_id and id <> viewers.id
    ) owners
    join devices on owner_id = owners.id
    where viewers.id = any($1)
    order by owners.id <> viewers.id, owners.id, devices.created_at, devices.id
  )
`;

export function createDeviceLoader(database: Database, clock: Clock): DeviceLoader {
  const listDevices = prepareStatement<VisibleDeviceRow>(
    database,
    'list_devices',
    LIST_DEVICES_SQL,
  );

  return batchCalls(async (viewerIds) => {
    const rows = await listDevices(viewerIds, getTimestamp(clock));

    const nowMs = clock.getNowMs();
    const deviceLists = new Map<string, Device[]>(viewerIds.map((viewerId) => [viewerId, []]));
    for (const row of rows) {
      const device = Object.assign(row, { online: isOnline(row.lastSeenAt, nowMs) });
      deviceLists.get(row.viewerId)?.push(device);
    }
    return viewerIds.map((viewerId) => deviceLists.get(viewerId) ?? []);
  });
}
