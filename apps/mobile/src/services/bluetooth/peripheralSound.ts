import { createFailedResult, type CommandResult } from '@nearhand/core';

import type { BluetoothAdapter } from '../../platform/bluetooth';
import { sendCommand } from '../outbox/sendCommand';
import type { AccountContext } from '../serviceContext';

export async function playPeripheralSound(
  bluetooth: BluetoothAdapter,
  peripheralId: string,
): Promise<CommandResult> {
  try {
    const outcome = await bluetooth.playAlert(peripheralId);
    return outcome === 'played' ? { state: 'done' } : createFailedResult('unsupported');
  } catch {
    return createFailedResult('unreachable');
  }
}

/** An item or earbuds fetch no commands, so this phone plays the sound and records the result. */
export async function playTargetSound(
  { adapters, outbox }: AccountContext,
  targetId: string,
  peripheralId: string,
): Promise<CommandResult> {
  const result = await playPeripheralSound(adapters.bluetooth, peripheralId);

  const commandId = await sendCommand(outbox, { targetId, type: 'sound' });
  await outbox.enqueueRequest({ type: 'commandResult', commandId, result });
  return result;
}
