import { REQUEST_TIMEOUT_MS } from '@nearhand/core';
import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppStateAdapter, ConnectivityAdapter, NetworkState } from '../system';

/** Call it once: `NetInfo.configure` removes every earlier listener. */
export function createConnectivityAdapter(
  serverUrl: string,
  appState: AppStateAdapter,
): ConnectivityAdapter {
  const store = createStore<NetworkState>(() => ({ hasNetwork: true, isServerReachable: null }));

  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
    reachabilityShouldRun: appState.isInForeground,
    reachabilityTest: (response) => {
      // Android's events carry its own internet check, and netinfo reports a probe only when the
      // result changes. Without this, a server on a LAN without internet would stay unreachable.
      store.setState({ isServerReachable: response.ok });
      return Promise.resolve(response.ok);
    },
  });

  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    store.setState({
      hasNetwork: isConnected !== false,
      // netinfo reports false while `reachabilityShouldRun` is false.
      isServerReachable: appState.isInForeground() ? (isInternetReachable ?? null) : null,
    });
  });

  // The probe timer ignores `reachabilityShouldRun`. A refresh cancels or restarts it.
  appState.watchForegroundState(() => void NetInfo.refresh());

  return {
    watchNetworkState: (onChange) => {
      onChange(store.getState());
      return store.subscribe((state, previousState) => {
        if (!shallow(state, previousState)) {
          onChange(state);
        }
      });
    },
  };
}
