import { createApiClient, type Transport } from '@nearhand/client';
import { MINUTE_MS } from '@nearhand/core';

import type { AgentContext } from './agentContext';
import { createAgentLifecycle, type StopReason } from './agentLifecycle';
import { clearAccountData } from './agentStore';
import { createCapabilitySync } from './capabilities';
import { startCommandReceiver } from './commandReceiver';
import { createCommandRunner } from './commandRunner';
import { createStatusReporter } from './statusReporter';

const REPORT_INTERVAL_MS = 2 * MINUTE_MS;

export interface AgentOptions {
  transport: Transport;
  token: string;
  interruptSignal: AbortSignal;
}

/** Reports and runs commands until it is interrupted or the session ends. */
export async function runAgent(
  context: AgentContext,
  { transport, token, interruptSignal }: AgentOptions,
): Promise<StopReason> {
  const lifecycle = createAgentLifecycle(context.printLine, interruptSignal);
  const api = createApiClient(transport, () => token);
  const commandRunner = createCommandRunner(context);
  const reportStatus = createStatusReporter(context, api);
  const syncCapabilities = createCapabilitySync(context, api);

  function sendUpdates(): void {
    lifecycle.trackTask(reportStatus());
    lifecycle.trackTask(syncCapabilities());
  }

  lifecycle.trackTask(commandRunner.restoreLostMode());
  sendUpdates();
  const reportTimer = setInterval(sendUpdates, REPORT_INTERVAL_MS);
  const stopCommandReceiver = startCommandReceiver(context, {
    api,
    lifecycle,
    connectEventStream: (handlers) => transport.connectEventStream(token, handlers),
    runCommand: commandRunner.runCommand,
    onConnected: sendUpdates,
  });

  const stopReason = await lifecycle.pendingStop;

  clearInterval(reportTimer);
  stopCommandReceiver();
  if (stopReason !== 'interrupted') {
    clearAccountData(context.store);
  }
  await commandRunner.stopEffects();
  return stopReason;
}
