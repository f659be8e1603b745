import { hasStatus, type ApiClient } from '@nearhand/client';
import {
  commandInputSchema,
  commandResultSchema,
  directReportSchema,
  locationReportSchema,
  MAX_COMMAND_DELAY_MS,
  routes,
  type Command,
} from '@nearhand/core';
import * as z from 'zod';

export const outboxRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('command'), command: commandInputSchema, queuedAtMs: z.number() }),
  z.object({ type: z.literal('cancelCommand'), commandId: z.string() }),
  z.object({
    type: z.literal('commandResult'),
    commandId: z.string(),
    result: commandResultSchema,
  }),
  z.object({ type: z.literal('stopSharing'), userId: z.string() }),
  z.object({ type: z.literal('stopAllSharing') }),
  z.object({ type: z.literal('setSharing'), isSharingLocation: z.boolean() }),
  z.object({ type: z.literal('itemReport'), targetId: z.string(), report: directReportSchema }),
  z.object({
    type: z.literal('earbudsReport'),
    targetId: z.string(),
    report: locationReportSchema,
  }),
]);

export type OutboxRequest = z.output<typeof outboxRequestSchema>;

/** These are sent before everything else, so that no queued fix reaches a removed viewer. */
export function isSharingRequest({ type }: OutboxRequest): boolean {
  return type === 'stopSharing' || type === 'stopAllSharing' || type === 'setSharing';
}

export function isUserRequest(request: OutboxRequest): boolean {
  return (
    request.type === 'command' || request.type === 'cancelCommand' || isSharingRequest(request)
  );
}

/** True when sending `request` makes `queuedRequest` unnecessary. */
export function supersedesRequest(request: OutboxRequest, queuedRequest: OutboxRequest): boolean {
  if (request.type === 'cancelCommand') {
    return queuedRequest.type === 'command' && queuedRequest.command.id === request.commandId;
  }
  if ('targetId' in request) {
    return 'targetId' in queuedRequest && queuedRequest.targetId === request.targetId;
  }
  return request.type === 'setSharing' && queuedRequest.type === 'setSharing';
}

/** A deletion whose subject is already gone has succeeded. */
async function ignoreNotFound<Response>(deletion: Promise<Response>): Promise<Response | null> {
  try {
    return await deletion;
  } catch (error) {
    if (hasStatus(error, 404)) {
      return null;
    }
    throw error;
  }
}

/** Every request is idempotent. Returns the command that it created or changed, if any. */
export async function sendOutboxRequest(
  api: ApiClient,
  request: OutboxRequest,
): Promise<Command | null> {
  switch (request.type) {
    case 'command': {
      const delayMs = Math.min(Math.max(0, Date.now() - request.queuedAtMs), MAX_COMMAND_DELAY_MS);
      return api.request(routes.createCommand, { body: { ...request.command, delayMs } });
    }
    case 'cancelCommand':
      return ignoreNotFound(
        api.request(routes.cancelCommand, { params: { id: request.commandId } }),
      );
    case 'commandResult':
      return api.request(routes.acknowledgeCommand, {
        params: { id: request.commandId },
        body: request.result,
      });
    case 'stopSharing':
      await ignoreNotFound(api.request(routes.stopSharing, { params: { userId: request.userId } }));
      return null;
    case 'stopAllSharing':
      await api.request(routes.stopAllSharing, {});
      return null;
    case 'setSharing':
      await api.request(routes.updateUser, {
        body: { isSharingLocation: request.isSharingLocation },
      });
      return null;
    case 'itemReport':
      await api.request(routes.createDirectReport, {
        params: { id: request.targetId },
        body: request.report,
      });
      return null;
    case 'earbudsReport':
      await api.request(routes.createEarbudsReports, {
        params: { id: request.targetId },
        body: { reports: [request.report] },
      });
      return null;
  }
}
