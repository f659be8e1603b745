import type { Coordinates } from '@nearhand/core';

import type { Unsubscribe } from './subscription';

export interface NetworkState {
  hasNetwork: boolean;
  /** The result of the last probe of `/health`, or null before the first. */
  isServerReachable: boolean | null;
}

export interface ConnectivityAdapter {
  /** Calls `onChange` with the current state, then on every change. */
  watchNetworkState: (onChange: (state: NetworkState) => void) => Unsubscribe;
}

export interface AppStateAdapter {
  /** False in the background and during a headless launch. */
  isInForeground: () => boolean;
  watchForegroundState: (onChange: (isInForeground: boolean) => void) => Unsubscribe;
}

export interface LinksAdapter {
  openUrl: (url: string) => Promise<void>;
  /** Hands `destination` to the phone's maps app. */
  openDirections: (destination: Coordinates) => Promise<void>;
}

export interface SharingAdapter {
  copyText: (text: string) => Promise<void>;
  /** Opens the system share sheet with a JSON file. */
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** Opens the system share sheet with `html` as a PDF. */
  shareDocument: (html: string) => Promise<void>;
  /** Opens the system print dialog. Resolves when the user cancels, too. */
  printDocument: (html: string) => Promise<void>;
}

export interface CrashReporterAdapter {
  reportError: (error: unknown) => void;
  setScreenName: (screenName: string) => void;
}
