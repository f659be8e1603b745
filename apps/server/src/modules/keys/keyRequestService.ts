import type { KeyRequest } from '@nearhand/core';

import { getTimestamp } from '../../clock';
import type { AppContext, TransactionContext } from '../../context';
import { createForbiddenError, createNotFoundError } from '../../http/httpError';
import { publishChanges } from '../../realtime/eventBus';
import type { Session } from '../auth/sessionRepository';
import { requireDeviceId } from '../auth/sessionService';
import { requireDevice } from '../targets/targetService';
import * as requestRepository from './keyRequestRepository';

export function listKeyRequests({ db }: AppContext, userId: string): Promise<KeyRequest[]> {
  return requestRepository.listKeyRequests(db, userId);
}

async function requireKeyRequest(
  context: AppContext,
  userId: string,
  requestId: string,
): Promise<KeyRequest> {
  const requests = await listKeyRequests(context, userId);
  const request = requests.find(({ id }) => id === requestId);
  if (request === undefined) {
    throw createNotFoundError('request');
  }
  return request;
}

export async function createKeyRequest(
  context: TransactionContext,
  session: Session,
  publicKey: string,
): Promise<KeyRequest> {
  const { db, clock } = context;
  const { userId } = session;
  const device = await requireDevice(context, userId, requireDeviceId(session), 'view');

  // A new id, so that an approval of the earlier request cannot apply to a different publicKey.
  await requestRepository.deleteKeyRequests(db, { deviceId: device.id });
  const request = await requestRepository.insertKeyRequest(db, {
    userId,
    deviceId: device.id,
    publicKey,
    createdAt: getTimestamp(clock),
  });

  publishChanges(context, [userId], ['keyRequests']);
  const body = `${device.name} is asking to see where your items are.`;
  await context.pushSender.send(userId, 'Approve a device', body, { type: 'keyRequests' });
  return { ...request, deviceName: device.name };
}

export async function approveKeyRequest(
  context: AppContext,
  session: Session,
  requestId: string,
  keyEnvelope: string,
): Promise<void> {
  const request = await requireKeyRequest(context, session.userId, requestId);
  if (request.deviceId === session.deviceId) {
    throw createForbiddenError('Approve this request on one of your other devices.');
  }

  await requestRepository.updateRequestEnvelope(context.db, requestId, keyEnvelope);
  publishChanges(context, [session.userId], ['keyRequests']);
}

export async function removeKeyRequest(
  context: AppContext,
  userId: string,
  requestId: string,
): Promise<void> {
  await requireKeyRequest(context, userId, requestId);
  await requestRepository.deleteKeyRequests(context.db, { id: requestId });
  publishChanges(context, [userId], ['keyRequests']);
}
