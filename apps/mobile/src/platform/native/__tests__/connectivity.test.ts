import { MINUTE_MS } from '@nearhand/core';
import { DeviceEventEmitter } from 'react-native';

import { createConnectivityAdapter } from '../connectivity';
import { waitForDelay } from '../delay';
import { createAppStateMock } from './platformMocks';

// Only the native half is mocked, so the library's own probe loop runs.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  configure: () => {},
  addListener: () => {},
  removeListeners: () => {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
}));

const PROBE_LATENCY_MS = 20;
const fetchMock = jest.fn();

async function startAdapter({ isServerHealthy = true } = {}) {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock.mockImplementation(async () => {
    await waitForDelay(PROBE_LATENCY_MS);
    return { ok: isServerHealthy };
  });
  const appState = createAppStateMock(true);
  const onChange = jest.fn();

  createConnectivityAdapter('https://find.example.com', appState).watchNetworkState(onChange);
  await jest.advanceTimersByTimeAsync(PROBE_LATENCY_MS);
  return { appState, getNetworkState: () => onChange.mock.lastCall[0] };
}

async function emitNativeState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(PROBE_LATENCY_MS);
}

it('probes only the health route of the server', async () => {
  await startAdapter();

  const urls = new Set(fetchMock.mock.calls.map(([url]) => url));

  expect([...urls]).toEqual(['https://find.example.com/health']);
});

it.each([true, false])('reports isServerReachable %s from the probe', async (isServerHealthy) => {
  const { getNetworkState } = await startAdapter({ isServerHealthy });

  expect(getNetworkState()).toEqual({ hasNetwork: true, isServerReachable: isServerHealthy });
});

it('reports the loss of the network', async () => {
  const { getNetworkState } = await startAdapter();

  await emitNativeState({ type: 'none', isConnected: false });

  expect(getNetworkState().hasNetwork).toBe(false);
});

it('keeps a local server reachable when Android finds no internet', async () => {
  const { getNetworkState } = await startAdapter();

  await emitNativeState({ type: 'wifi', isConnected: true, isInternetReachable: false });

  expect(getNetworkState().isServerReachable).toBe(true);
});

describe('in the background', () => {
  async function startInBackground() {
    const adapter = await startAdapter();
    fetchMock.mockClear();
    adapter.appState.setIsInForeground(false);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    return adapter;
  }

  it('sends no probe', async () => {
    await startInBackground();

    expect(fetchMock).not.toHaveBeenCalled();
  });

  it('reports reachability as unknown', async () => {
    const { getNetworkState } = await startInBackground();

    expect(getNetworkState().isServerReachable).toBeNull();
  });

  it('probes again on the return to the foreground', async () => {
    const { appState, getNetworkState } = await startInBackground();

    appState.setIsInForeground(true);
    await jest.advanceTimersByTimeAsync(PROBE_LATENCY_MS);

    expect(getNetworkState().isServerReachable).toBe(true);
  });
});
