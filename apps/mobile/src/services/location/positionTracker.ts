import {
  getAgeMs,
  getFixRejectionCode,
  isNewerObservation,
  MINUTE_MS,
  SECOND_MS,
  type LocationFix,
} from '@nearhand/core';
import { createStore } from 'zustand/vanilla';

import { createEmitter } from '../../lib/emitter';
import type { Unsubscribe } from '../../platform/subscription';
import type { AppContext } from '../serviceContext';
import type { ReadonlyStore } from '../storage/persistentStore';

const MAX_RECENT_FIX_AGE_MS = 45 * SECOND_MS;
// Well above the request timeout, so that latency is never mistaken for a wrong clock.
const MIN_CLOCK_OFFSET_MS = MINUTE_MS;

export interface PositionState {
  currentFix: LocationFix | null;
}

/** The single entry for this phone's fixes, from the foreground and the background alike. */
export interface PositionTracker {
  store: ReadonlyStore<PositionState>;
  addFixes: (fixes: LocationFix[]) => void;
  clearFix: () => void;
  /** `fixes` are valid, in time order, and newer than every earlier fix. */
  watchFixes: (listener: (fixes: LocationFix[]) => void) => Unsubscribe;
  /** Asks the platform for one fix and adds it. */
  requestFix: () => Promise<void>;
  /** Resolves with null when the phone does not know where it is now. */
  getRecentFix: () => Promise<LocationFix | null>;
  getFixAgeMs: (fix: LocationFix) => number;
  /** Takes the server's time minus the phone's. Later fixes are dated on the server's clock. */
  setClockOffset: (offsetMs: number) => void;
}

/** A fix that the satellites dated is already nearer to the server's clock, and stays as it is. */
function convertToServerTime(fix: LocationFix, clockOffsetMs: number): LocationFix {
  const ageMs = getAgeMs(fix.observedAt, Date.now());
  if (Math.abs(ageMs + clockOffsetMs) <= Math.abs(ageMs)) {
    return fix;
  }
  return { ...fix, observedAt: new Date(Date.parse(fix.observedAt) + clockOffsetMs).toISOString() };
}

function selectNewFixes(
  fixes: LocationFix[],
  currentFix: LocationFix | null,
  nowMs: number,
): LocationFix[] {
  // After the clock is set back, `currentFix` would be newer than every fix that follows it.
  const wasClockSetBack =
    currentFix && getAgeMs(currentFix.observedAt, nowMs) < -MAX_RECENT_FIX_AGE_MS;

  return fixes
    .filter((fix) => getFixRejectionCode(fix, nowMs) === null)
    .filter((fix) => wasClockSetBack || isNewerObservation(fix, currentFix))
    .sort((first, second) => Date.parse(first.observedAt) - Date.parse(second.observedAt));
}

export function createPositionTracker({ adapters, permissions }: AppContext): PositionTracker {
  const store = createStore<PositionState>(() => ({ currentFix: null }));
  const fixEvents = createEmitter<LocationFix[]>();
  let activeRequest: Promise<LocationFix | null> | null = null;
  let clockOffsetMs = 0;

  function getFixAgeMs(fix: LocationFix): number {
    return getAgeMs(fix.observedAt, Date.now() + clockOffsetMs);
  }

  function addFixes(fixes: LocationFix[]): void {
    const newFixes = selectNewFixes(
      fixes.map((fix) => convertToServerTime(fix, clockOffsetMs)),
      store.getState().currentFix,
      Date.now() + clockOffsetMs,
    );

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
    const isRecent = currentFix && Math.abs(getFixAgeMs(currentFix)) <= MAX_RECENT_FIX_AGE_MS;
    return isRecent ? currentFix : null;
  }

  return {
    store,
    addFixes,
    requestFix,
    getFixAgeMs,
    clearFix: () => store.setState({ currentFix: null }),
    watchFixes: fixEvents.subscribe,
    setClockOffset: (offsetMs) => {
      clockOffsetMs = Math.abs(offsetMs) >= MIN_CLOCK_OFFSET_MS ? offsetMs : 0;
    },
    getRecentFix: async () => {
      if (findRecentFix() === null) {
        await requestFix();
      }
      return findRecentFix();
    },
  };
}
