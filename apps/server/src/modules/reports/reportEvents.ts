import type { ServerEvent, TargetLocation } from '@nearhand/core';

import type { AppContext } from '../../context';
import { publishEvent } from '../../realtime/eventBus';
import type { UpdatedDevice } from './uploadRepository';

function createSeenEvent(device: UpdatedDevice, location: TargetLocation | null): ServerEvent {
  const { id: deviceId, lastSeenAt, battery } = device;
  return { type: 'deviceSeen', deviceId, lastSeenAt, battery, ...(location && { location }) };
}

/** Family members who may not see the owner's location still get the battery and online state. */
export function publishUpload(context: AppContext, device: UpdatedDevice): void {
  const { ownerId, familyMemberIds, locationViewerIds } = device;
  const location = device.isLocationNew ? device.location : null;
  const viewingMemberIds = familyMemberIds.filter((id) => locationViewerIds.includes(id));
  const otherMemberIds = familyMemberIds.filter((id) => !locationViewerIds.includes(id));

  publishEvent(context, [ownerId, ...viewingMemberIds], createSeenEvent(device, location));
  publishEvent(context, otherMemberIds, createSeenEvent(device, null));
  if (location && device.isLocationDevice) {
    publishEvent(context, locationViewerIds, { type: 'personMoved', userId: ownerId, location });
  }
}
