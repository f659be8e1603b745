import type { RouteRequest, RouteResponse, routes } from '@nearhand/core';

import { runInTransaction, type AppContext, type TransactionContext } from '../../context';
import { publishSessionChange } from '../../realtime/eventBus';
import { listSignedInDevices, type DeviceRow } from '../devices/deviceRepository';
import { registerDevice, signOutDevice } from '../devices/deviceService';
import { assignLocationDevice } from '../users/locationDeviceService';
import { getUser } from '../users/userRepository';
import { findOrCreateUser } from '../users/userService';
import { deleteSessions, type Session } from './sessionRepository';
import { createSession } from './sessionService';
import { checkSignInCode, consumeSignInCode } from './signInCodeService';

type SignInRequest = RouteRequest<typeof routes.verifyCode>['body'];
type SignInResponse = RouteResponse<typeof routes.verifyCode>;

async function notifyOtherDevices(
  context: TransactionContext,
  userId: string,
  device: DeviceRow | undefined,
): Promise<void> {
  const devices = await listSignedInDevices(context.db, userId);
  if (devices.every(({ id }) => id === device?.id)) {
    return;
  }

  const body = device
    ? `${device.name} signed in to your account.`
    : 'Someone used a code sent to your e-mail to look for your devices.';
  await context.pushSender.send(userId, 'New sign-in', body, { type: 'privacy' });
}

async function startSession(
  context: TransactionContext,
  request: SignInRequest,
): Promise<SignInResponse> {
  const { id: userId } = await findOrCreateUser(context, request.email);
  const device = request.device && (await registerDevice(context, userId, request.device));
  const deviceId = device?.id ?? null;
  const token = await createSession(context, userId, deviceId);

  await assignLocationDevice(context, userId);
  await notifyOtherDevices(context, userId, device);

  const user = await getUser(context.db, userId);
  const guestView = { ...user, homePlace: null, contactPhone: null };
  return { token, user: device ? user : guestView, deviceId };
}

export async function signIn(
  context: AppContext,
  request: SignInRequest,
  ipAddress: string,
): Promise<SignInResponse> {
  // Outside the transaction, so that a failed attempt stays counted.
  const codeId = await checkSignInCode(context, request, ipAddress);

  return runInTransaction(context, async (transactionContext) => {
    await consumeSignInCode(transactionContext, request.email, codeId);
    return startSession(transactionContext, request);
  });
}

export async function signOut(context: TransactionContext, session: Session): Promise<void> {
  if (session.deviceId === null) {
    await deleteSessions(context.db, { tokenHash: session.tokenHash });
    publishSessionChange(context, session.userId);
    return;
  }

  await signOutDevice(context, { id: session.deviceId, ownerId: session.userId });
}
