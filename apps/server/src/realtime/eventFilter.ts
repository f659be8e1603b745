import type { ServerEvent } from '@nearhand/core';

import type { Session } from '../modules/auth/sessionRepository';
import type { EventMessage } from './eventBus';

function filterGuestEvent({ event, isAboutItem }: EventMessage): ServerEvent | null {
  switch (event.type) {
    case 'deviceSeen':
      return event;
    case 'commandUpdated':
      return isAboutItem ? null : event;
    case 'resourcesChanged':
      return event.resources.includes('devices') ? { ...event, resources: ['devices'] } : null;
    default:
      return null;
  }
}

/** Returns the part of a message to its user that `session` may receive, or null. */
export function filterEvent(session: Session, message: EventMessage): ServerEvent | null {
  if (message.deviceId !== undefined && message.deviceId !== session.deviceId) {
    return null;
  }

  switch (session.scope) {
    case 'account':
      return message.event;
    case 'guest':
      return filterGuestEvent(message);
    case 'lostDevice':
      return message.event.type === 'commandQueued' ? message.event : null;
  }
}
