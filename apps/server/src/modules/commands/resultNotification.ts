import type { Command, UserNotification } from '@nearhand/core';

import type { DeviceRow } from '../devices/deviceRepository';

type NotificationText = Pick<UserNotification, 'title' | 'body'>;

function describeLock({ name, capabilities }: DeviceRow, isDone: boolean): NotificationText {
  if (!isDone) {
    return { title: `${name} couldn't be locked`, body: 'Lost mode is still on.' };
  }
  if (capabilities.lock === 'screen') {
    return { title: `${name} is locked`, body: 'Its screen is locked and shows your message.' };
  }
  return {
    title: `Nearhand is locked on ${name}`,
    body: "It shows your message. The rest of the device isn't locked.",
  };
}

function describeErase({ name, capabilities }: DeviceRow, isDone: boolean): NotificationText {
  if (!isDone) {
    return { title: `${name} couldn't be erased`, body: 'Your data may still be on it.' };
  }
  if (capabilities.erase === 'factoryReset') {
    return { title: `${name} was erased`, body: 'It is going back to its factory settings.' };
  }
  return {
    title: `Nearhand was erased from ${name}`,
    body: "Nearhand's data and keys are gone. The rest of the device wasn't erased.",
  };
}

/** Returns what the owner is told of an acknowledged command, or null for nothing. */
export function describeResult(device: DeviceRow, command: Command): NotificationText | null {
  const isDone = command.state === 'done';
  if (command.type === 'erase') {
    return describeErase(device, isDone);
  }
  return command.lostMode?.enabled ? describeLock(device, isDone) : null;
}
