import { MINUTE_MS } from '@nearhand/core';
import { describe, expect, it, vi } from 'vitest';

import { createAgentFixture } from './agentFixture';
import { INITIAL_VOLUME } from './fakeSystem';

const LOST_MODE = { enabled: true, message: 'Please call', contact: '+1 415 555 0142' };
const LOST_MODE_OFF = { enabled: false, message: '', contact: '' };

async function startFixture(systemOverrides = {}) {
  const fixture = createAgentFixture(systemOverrides);
  return { ...fixture, ...(await fixture.startAgent()) };
}

describe('sound', () => {
  it('is audible on a muted computer', async () => {
    const { sendCommand, effects } = await startFixture();

    await sendCommand({ type: 'sound' });

    expect(effects[0]).toBe('audible sound');
  });

  it('fails when playback fails', async () => {
    const { sendCommand } = await startFixture({ playSound: vi.fn().mockRejectedValue('No card') });

    expect(await sendCommand({ type: 'sound' })).toMatchObject({ state: 'failed' });
  });

  it('stops when its message is dismissed', async () => {
    const { sendCommand, system } = await startFixture({ showMessage: async () => {} });

    await sendCommand({ type: 'sound' });

    expect(await system.getVolume()).toEqual(INITIAL_VOLUME);
  });

  it('restores the original volume after two overlapping commands', async () => {
    const { sendCommand, system } = await startFixture();
    await sendCommand({ type: 'sound' });
    await sendCommand({ type: 'sound' });

    await vi.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await system.getVolume()).toEqual(INITIAL_VOLUME);
  });
});

describe('lost mode', () => {
  it('shows the message after locking the session', async () => {
    const { sendCommand, effects } = await startFixture();

    await sendCommand({ type: 'lost', lostMode: LOST_MODE });

    expect(effects).toEqual(['locked', 'message: Please call\n+1 415 555 0142']);
  });

  it.each(['lockSession', 'showMessage'])('fails when %s fails', async (functionName) => {
    const { sendCommand } = await startFixture({ [functionName]: vi.fn().mockRejectedValue('No') });

    const command = await sendCommand({ type: 'lost', lostMode: LOST_MODE });

    expect(command).toMatchObject({ state: 'failed', reason: 'error' });
  });

  it('fails as unsupported when the session can no longer be locked', async () => {
    const { sendCommand } = await startFixture({ canLockSession: async () => false });

    const command = await sendCommand({ type: 'lost', lostMode: LOST_MODE });

    expect(command).toMatchObject({ state: 'failed', reason: 'unsupported' });
  });

  it('closes the message when it is turned off', async () => {
    const { sendCommand, effects } = await startFixture();
    await sendCommand({ type: 'lost', lostMode: LOST_MODE });

    await sendCommand({ type: 'lost', lostMode: LOST_MODE_OFF });

    expect(effects.at(-1)).toBe('message closed');
  });

  it('is not undone by an older command', async () => {
    const { sendCommand } = await startFixture();
    const createdAt = new Date(Date.now() - MINUTE_MS).toISOString();
    await sendCommand({ type: 'lost', lostMode: LOST_MODE });

    const command = await sendCommand({ type: 'lost', lostMode: LOST_MODE_OFF, createdAt });

    expect(command).toMatchObject({ state: 'failed', reason: 'superseded' });
  });

  it('locks again after a restart', async () => {
    const { sendCommand, effects, startAgent, interruptAgent } = await startFixture();
    await sendCommand({ type: 'lost', lostMode: LOST_MODE });
    await interruptAgent();

    await startAgent();

    expect(effects.filter((effect) => effect === 'locked')).toHaveLength(2);
  });
});

describe('erase', () => {
  it('leaves only the installationId', async () => {
    const { sendCommand, store } = await startFixture();
    store.set('fixedLocation', { lat: 1, lng: 2 });

    await sendCommand({ type: 'erase' });

    expect(Object.keys(store.store)).toEqual(['installationId']);
  });
});
