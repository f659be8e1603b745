import {
  getAgeMs,
  getFixRejectionCode,
  isNewerObservation,
  SECOND_MS,
  type LocationFix,
} from '@nearhand/core';
import { createStore } from 'zustand/vanilla';

import { createEmitter } from '../../lib/emitter';
import type { Unsubscribe } from '../../platform/subscription';
import type { AppContext } from '../serviceContext';
import type { ReadonlyStore } from '../storage/persistentStore';

const MAX_RECENT_FIX_AGE_MS = 45 * SECOND_MS;

export interface PositionState {
  currentFix: LocationFix | null;
}

/** The single entry for this phone's fixes, from the foreground and the background alike. */
export interface PositionTracker {
  store: ReadonlyStore<PositionState>;
  addFixes: (fixes: LocationFix[]) => void;
  /** `fixes` are valid, in time order, and newer than every earlier fix. */
  watchFixes: (listener: (fixes: LocationFix[]) => void) => Unsubscribe;
  /** Asks the platform for one fix and adds it. */
  requestFix: () => Promise<void>;
  /** Resolves with null when the phone does not know where it is now. */
  getRecentFix: () => Promise<LocationFix | null>;
}

export function createPositionTracker({ adapters, permissions }: AppContext): PositionTracker {
  const store = createStore<PositionState>(() => ({ currentFix: null }));
  const fixEvents = createEmitter<LocationFix[]>();
  let activeRequest: Promise<LocationFix | null> | null = null;

  function addFixes(fixes: LocationFix[]): void {
    const newFixes = fixes
      .filter((fix) => getFixRejectionCode(fix, Date.now()) === null)
      .filter((fix) => isNewerObservation(fix, store.getState().currentFix))
      .sort((first, second) => Date.parse(first.observedAt) - Date.parse(second.observedAt));

    const currentFix = newFixes.at(-1);
    if (currentFix) {
      store.setState({ currentFix });
      fixEvents.emit(newFixes);
    }
  }

  async function requestFix(): Promise<void> {
    if (permissions.store.getState().location !== 'granted') {
      return;
    }

    activeRequest ??= adapters.location.getCurrentFix().finally(() => {
      activeRequest = null;
    });
    const fix = await activeRequest;
    addFixes(fix ? [fix] : []);
  }

  function findRecentFix(): LocationFix | null {
    const { currentFix } = store.getState();
    const isRecent =
      currentFix && getAgeMs(currentFix.observedAt, Date.now()) <= MAX_RECENT_FIX_AGE_MS;
    return isRecent ? currentFix : null;
  }

  return {
    store,
    addFixes,
    requestFix,
    watchFixes: fixEvents.subscribe,
    getRecentFix: async () => {
      if (findRecentFix() === null) {
        await requestFix();
      }
      return findRecentFix();
    },
  };
}
