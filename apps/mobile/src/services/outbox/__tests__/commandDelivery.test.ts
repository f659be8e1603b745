import { ApiError } from '@nearhand/client';
import { MINUTE_MS, SECOND_MS } from '@nearhand/core';
import fc from 'fast-check';

import { CURRENT_DEVICE_ID } from '../../../../../../dev/memoryServer/builders';
import { createMemoryServer } from '../../../../../../dev/memoryServer/memoryServer';
import { advanceTime, restartPhone, signInPhone } from '../../../../test/servicePhone';
import { sendCommand } from '../sendCommand';

const COMMAND_PATH_PATTERN = /^\/commands/;

const faultArbitrary = fc.constantFrom('none', 'lostRequest', 'lostReply', 'duplicate', 'noReply');
const stepArbitrary = fc.constantFrom('sendCommand', 'advanceTime', 'restart', 'announceCommand');

/** Each command request takes the next of `faults`. With none left, the transport is reliable. */
function createFaultyTransport({ transport }, faults) {
  async function sendRequest(request) {
    const fault = COMMAND_PATH_PATTERN.test(request.path) ? faults.shift() : 'none';
    if (fault === 'lostRequest') {
      throw new ApiError(null, 'network', 'The request was lost.');
    }

    const response = await transport.sendRequest(request);
    if (fault === 'lostReply') {
      throw new ApiError(null, 'network', 'The reply was lost.');
    }
    if (fault === 'noReply') {
      await new Promise((resolve) => setTimeout(resolve, 10 * SECOND_MS));
      throw new ApiError(null, 'timeout', 'The request timed out.');
    }
    return fault === 'duplicate' ? transport.sendRequest(request) : response;
  }

  return { ...transport, sendRequest };
}

/** The phone sends sounds to itself, so each passes through its outbox and its command poller. */
async function runScenario(steps, faults) {
  const server = createMemoryServer();
  const remainingFaults = [...faults];
  const transport = createFaultyTransport(server, remainingFaults);
  const state = { isInForeground: false, isBluetoothOn: false };
  const phones = [await signInPhone({ server, transport, state })];
  const commandIds = [];

  for (const step of steps) {
    const phone = phones.at(-1);
    if (step === 'sendCommand') {
      const draft = { targetId: CURRENT_DEVICE_ID, type: 'sound' };
      commandIds.push(await sendCommand(phone.account.outbox, draft));
    } else if (step === 'restart') {
      phones.push(await restartPhone(phone));
    } else if (step === 'announceCommand') {
      server.emitEvent({ type: 'commandQueued' });
    }
    await advanceTime(step === 'advanceTime' ? 5 * SECOND_MS : 0);
  }

  // Polling recovers, and does so before a sound is 2 minutes old.
  remainingFaults.length = 0;
  phones.at(-1).controls.setState({ network: 'socketOutage' });
  await advanceTime(MINUTE_MS);

  const soundCount = phones.reduce(
    (sum, { controls }) => sum + controls.getRecords().soundCount,
    0,
  );
  return { commandIds, commands: server.state.commands, soundCount };
}

it('runs every command exactly once under network faults and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 8, maxLength: 16 }),
    fc.array(faultArbitrary, { minLength: 20, maxLength: 40 }),
    async (steps, faults) => {
      const { commandIds, commands, soundCount } = await runScenario(steps, faults);

      expect(commands).toMatchObject(commandIds.map((id) => ({ id, state: 'done' })));
      expect(soundCount).toBe(commandIds.length);
    },
  );

  await fc.assert(property.afterEach(jest.clearAllTimers), { seed: 20260302, numRuns: 60 });
});
