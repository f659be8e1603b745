import { isDeepStrictEqual } from 'node:util';

import { coalesceCalls, type ApiClient } from '@nearhand/client';
import { routes, type DeviceCapabilities } from '@nearhand/core';

import type { AgentContext } from './agentContext';
import type { ComputerSystem } from './system/computerSystem';

const SETUP_HINT = 'See docs/modules/agent.md.';

/** A check that rejects means a missing program, audio device or desktop session. */
export async function detectCapabilities(system: ComputerSystem): Promise<DeviceCapabilities> {
  const [volume, canLock] = await Promise.allSettled([system.getVolume(), system.canLockSession()]);

  return {
    platform: system.platform,
    canPlaySound: volume.status === 'fulfilled',
    lock: canLock.status === 'fulfilled' && canLock.value ? 'screen' : 'none',
    erase: 'appData',
  };
}

/** Returns a function that declares the capabilities whenever they have changed. */
export function createCapabilitySync(
  { store, system, printLine }: AgentContext,
  api: ApiClient,
): () => Promise<void> {
  let declaredCapabilities: DeviceCapabilities | null = null;

  return coalesceCalls(async () => {
    const capabilities = await detectCapabilities(system);
    // The session of a lost device may only report, poll and acknowledge.
    const isLost = store.get('latestLostCommand')?.lostMode?.enabled;
    if (isLost || isDeepStrictEqual(capabilities, declaredCapabilities)) {
      return;
    }

    await api.request(routes.updateCapabilities, { body: capabilities });
    declaredCapabilities = capabilities;

    if (!capabilities.canPlaySound) {
      printLine(`Play sound is unavailable: the agent can't use the speakers. ${SETUP_HINT}`);
    }
    if (capabilities.lock === 'none') {
      printLine(`Lost mode is unavailable: the agent can't lock the screen. ${SETUP_HINT}`);
    }
  });
}
