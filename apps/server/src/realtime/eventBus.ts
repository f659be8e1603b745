import { EventEmitter } from 'node:events';

import type { ResourceName, ServerEvent } from '@nearhand/core';

interface EventRestrictions {
  /** Limits the event to the sockets of one device. */
  deviceId?: string;
  /** Withholds the event from guest sessions, which see only devices. */
  isAboutItem?: boolean;
}

export interface EventMessage extends EventRestrictions {
  type: 'event';
  userIds: string[];
  event: ServerEvent;
}

export type BusMessage = EventMessage | { type: 'sessionsChanged'; userIds: string[] };

/** Carries messages from the services to the socket server of the same process. */
export interface EventBus {
  publish: (message: BusMessage) => void;
  subscribe: (listener: (message: BusMessage) => void) => void;
}

interface Publisher {
  eventBus: EventBus;
}

export function createEventBus(): EventBus {
  const emitter = new EventEmitter<{ message: [BusMessage] }>();

  return {
    publish: (message) => emitter.emit('message', message),
    subscribe: (listener) => emitter.on('message', listener),
  };
}

/** Ignores duplicates and nulls in `userIds`. A null stands for an address with no account. */
export function publishEvent(
  { eventBus }: Publisher,
  userIds: (string | null)[],
  event: ServerEvent,
  restrictions?: EventRestrictions,
): void {
  const recipientIds = [...new Set(userIds)].filter((userId) => userId !== null);
  if (recipientIds.length > 0) {
    eventBus.publish({ type: 'event', userIds: recipientIds, event, ...restrictions });
  }
}

export function publishChanges(
  publisher: Publisher,
  userIds: (string | null)[],
  resources: ResourceName[],
): void {
  publishEvent(publisher, userIds, { type: 'resourcesChanged', resources });
}

/** Makes each socket of the user reload its session before it gets another event. */
export function publishSessionChange({ eventBus }: Publisher, userId: string): void {
  eventBus.publish({ type: 'sessionsChanged', userIds: [userId] });
}
