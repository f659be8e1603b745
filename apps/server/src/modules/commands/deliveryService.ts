import { randomUUID } from 'node:crypto';

import type { Command, RouteResponse, routes } from '@nearhand/core';

import { getTimestamp } from '../../clock';
import { runInTransaction, type AppContext, type TransactionContext } from '../../context';
import type { Session } from '../auth/sessionRepository';
import { requireDeviceId } from '../auth/sessionService';
import { updateDevice } from '../devices/deviceRepository';
import { getLatestNotificationTime } from '../notifications/notificationService';
import { markDeviceSeen } from '../reports/reportService';
import type { DeviceTarget } from '../targets/targetRepository';
import { requireDevice } from '../targets/targetService';
import { hasPendingDelivery, insertCommand, listUnacknowledgedCommands } from './commandRepository';
import { expireCommands, transitionCommands } from './commandStateService';

async function queueOwnerCommand(
  { db, clock }: TransactionContext,
  device: DeviceTarget,
  command: Pick<Command, 'type' | 'lostMode'>,
): Promise<void> {
  const now = getTimestamp(clock);
  await insertCommand(db, device, {
    ...command,
    id: randomUUID(),
    senderId: device.ownerId,
    state: 'queued',
    createdAt: now,
    updatedAt: now,
  });
}

/** Lost mode and a pending erase are the device's state, so they outlive an expired command. */
async function reissueCommands(context: TransactionContext, device: DeviceTarget): Promise<void> {
  const commands = await listUnacknowledgedCommands(context.db, device.id);

  const isLostModeQueued = commands.some(
    ({ type, state }) => type === 'lost' && state === 'queued',
  );
  if (!device.isLostModeDelivered && !isLostModeQueued) {
    const { enabled = false, message = '', contact = '' } = device.lostMode ?? {};
    const lostMode = { enabled, message, contact };
    await queueOwnerCommand(context, device, { type: 'lost', lostMode });
  }
  if (device.eraseState === 'pending' && !commands.some(({ type }) => type === 'erase')) {
    await queueOwnerCommand(context, device, { type: 'erase', lostMode: null });
  }
}

async function deliverCommands(context: TransactionContext, session: Session): Promise<Command[]> {
  // Cancelling locks the device too, so a command is cancelled or delivered, never both.
  const device = await requireDevice(context, session.userId, requireDeviceId(session), 'view');
  const targetId = device.id;

  await expireCommands(context, { targetId });
  await reissueCommands(context, device);
  await transitionCommands(context, { targetId, states: ['queued'] }, { state: 'delivered' });
  await updateDevice(context.db, targetId, { isLostModeDelivered: true });
  return listUnacknowledgedCommands(context.db, targetId);
}

export async function fetchCommands(
  context: AppContext,
  session: Session,
): Promise<RouteResponse<typeof routes.fetchCommands>> {
  const { db, clock } = context;
  const deviceId = requireDeviceId(session);
  const [isDeliveryPending, latestNotificationAt] = await Promise.all([
    hasPendingDelivery(db, deviceId),
    session.scope === 'account' ? getLatestNotificationTime(context, session.userId) : null,
    markDeviceSeen(context, deviceId),
  ]);

  // Almost every poll finds nothing, and needs no transaction.
  const commands = isDeliveryPending
    ? await runInTransaction(context, (transactionContext) =>
        deliverCommands(transactionContext, session),
      )
    : [];
  return { commands, serverTime: getTimestamp(clock), latestNotificationAt };
}
