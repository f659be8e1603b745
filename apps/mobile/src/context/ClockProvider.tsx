import { SECOND_MS } from '@nearhand/core';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { usePlatform } from './serviceContexts';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

const ClockContext = createContext(0);

/** Returns the current time, which advances often enough for ages shown in minutes. */
export function useNowMs(): number {
  return useContext(ClockContext);
}

export function ClockProvider({ children }: PropsWithChildren): ReactElement {
  const { appState } = usePlatform();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  useEffect(() => appState.watchForegroundState(() => setNowMs(Date.now())), [appState]);

  return <ClockContext value={nowMs}>{children}</ClockContext>;
}
