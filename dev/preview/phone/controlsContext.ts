import { createContext, use, useSyncExternalStore } from 'react';

import type { FakePhoneControls } from '../../fakes/fakePhone';
import type { FakePhoneRecords } from '../../fakes/fakePhoneRecords';
import type { FakePhoneState } from '../../fakes/fakePhoneState';

export const ControlsContext = createContext<FakePhoneControls | null>(null);

export function useControls(): FakePhoneControls {
  const controls = use(ControlsContext);
  if (controls === null) {
    throw new Error('useControls requires a ControlsContext provider.');
  }
  return controls;
}

export function usePhoneState(): FakePhoneState {
  const { watchState, getState } = useControls();
  return useSyncExternalStore(watchState, getState);
}

export function usePhoneRecords(): FakePhoneRecords {
  const { watchRecords, getRecords } = useControls();
  return useSyncExternalStore(watchRecords, getRecords);
}
