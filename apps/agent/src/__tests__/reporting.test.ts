import { statSync } from 'node:fs';

import { ApiError } from '@nearhand/client';
import { MINUTE_MS, routes } from '@nearhand/core';
import { describe, expect, it, vi } from 'vitest';

import { createAgentFixture } from './agentFixture';

describe('reports', () => {
  it('use the fixed location instead of the location service', async () => {
    const { store, startAgent, listRequestBodies } = createAgentFixture();
    store.set('fixedLocation', { lat: 1, lng: 2 });

    await startAgent();

    expect(listRequestBodies(routes.createReports)[0].reports).toMatchObject([{ lat: 1, lng: 2 }]);
  });

  it('carry the battery level without a location', async () => {
    const getCurrentFix = vi.fn().mockRejectedValue(new Error('No service.'));
    const { startAgent, listRequestBodies } = createAgentFixture({ getCurrentFix });

    await startAgent();

    expect(listRequestBodies(routes.createReports)).toEqual([{ reports: [], battery: 54 }]);
  });

  it('send an unchanged fix once', async () => {
    const { startAgent, listRequestBodies } = createAgentFixture();
    await startAgent();

    await vi.advanceTimersByTimeAsync(4 * MINUTE_MS);

    const bodies = listRequestBodies(routes.createReports);
    expect(bodies.map(({ reports }) => reports.length)).toEqual([1, 0, 0]);
  });
});

describe('capabilities', () => {
  it('exclude what the computer cannot do', async () => {
    const rejectCall = vi.fn().mockRejectedValue(new Error('Not installed.'));
    const fixture = createAgentFixture({ getVolume: rejectCall, canLockSession: rejectCall });

    await fixture.startAgent();

    expect(fixture.listRequestBodies(routes.updateCapabilities)).toEqual([
      { platform: 'linux', canPlaySound: false, lock: 'none', erase: 'appData' },
    ]);
  });

  it('are declared again only when they change', async () => {
    const canLockSession = vi.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
    const { startAgent, listRequestBodies } = createAgentFixture({ canLockSession });
    await startAgent();

    await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);

    const bodies = listRequestBodies(routes.updateCapabilities);
    expect(bodies.map(({ lock }) => lock)).toEqual(['none', 'screen']);
  });
});

describe('session', () => {
  it.each([
    [401, false],
    [403, true],
    [503, true],
    [null, true],
  ])('after the status %s, is stored: %s', async (status, expected) => {
    const { transport, store, startAgent } = createAgentFixture();
    transport.sendRequest.mockRejectedValue(new ApiError(status, 'code', 'Message.'));

    await startAgent();

    expect(store.has('session')).toBe(expected);
  });

  it('prints an outage once', async () => {
    const { transport, printLine, startAgent } = createAgentFixture();
    transport.sendRequest.mockRejectedValue(new ApiError(null, 'network', 'ECONNREFUSED'));
    await startAgent();

    await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(printLine.mock.calls).toEqual([["Can't reach Nearhand. ECONNREFUSED"]]);
  });

  it.skipIf(process.platform === 'win32')('is in a file that only its user can read', () => {
    const { store } = createAgentFixture();

    expect(statSync(store.path).mode & 0o777).toBe(0o600);
  });
});
