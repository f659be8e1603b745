import { createFailedResult, type Command, type CommandResult } from '@nearhand/core';

import type { AccountContext } from '../serviceContext';

const LOST_MODE_NOTIFICATION_ID = 'lostMode';

/** Shows or removes the message on the system lock screen. A reboot removes it, too. */
export async function syncLostModeNotification({
  adapters,
  deviceState,
}: AccountContext): Promise<void> {
  const { lostMode } = deviceState.getState();
  if (lostMode === null) {
    await adapters.notifications.dismissNotification(LOST_MODE_NOTIFICATION_ID);
    return;
  }

  await adapters.notifications.showNotification({
    id: LOST_MODE_NOTIFICATION_ID,
    channel: 'lostMode',
    title: `This ${adapters.deviceInfo.kind} is lost`,
    body: [lostMode.message, lostMode.contact].filter(Boolean).join('\n'),
    link: null,
  });
}

async function replaceNotifications(context: AccountContext): Promise<void> {
  // Earlier notifications can name people and places.
  await context.adapters.notifications.dismissAllNotifications();
  await syncLostModeNotification(context);
}

async function lockScreenIfCapable({ adapters }: AccountContext): Promise<void> {
  if ((await adapters.deviceControl.getCapabilities()).lock === 'screen') {
    await adapters.deviceControl.lockScreen();
  }
}

export async function runLostModeCommand(
  context: AccountContext,
  command: Command,
): Promise<CommandResult> {
  const { deviceState } = context;
  const lostModeChangedAtMs = Date.parse(command.createdAt);
  if (command.lostMode === null) {
    return createFailedResult('unsupported');
  }
  if (lostModeChangedAtMs < deviceState.getState().lostModeChangedAtMs) {
    return createFailedResult('superseded');
  }

  const { enabled, message, contact } = command.lostMode;
  const lostMode = enabled ? { message, contact } : null;
  const write = deviceState.saveState({ lostMode, lostModeChangedAtMs });

  // The steps run side by side, so a failed write or notification does not prevent the lock.
  await Promise.all(
    enabled
      ? [write, replaceNotifications(context), lockScreenIfCapable(context)]
      : [write, syncLostModeNotification(context)],
  );
  return { state: 'done' };
}
