import type { Device } from '@nearhand/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { FakePhoneChanges } from '../../../dev/fakes/fakePhoneState';
import { createMemoryServer } from '../../../dev/memoryServer/memoryServer';
import type { MemoryServerState } from '../../../dev/memoryServer/memoryServerState';
import { App } from '../src/app/App';
import type { CodeScannerProps } from '../src/platform/camera';
import {
  advanceTime,
  signInPhone,
  type PhoneOptions,
  type ServicePhone,
} from '../test/servicePhone';
import { TestMapView } from './TestMapView';

const SETTLE_STEP_MS = 20;
const SETTLE_STEP_COUNT = 3;

function TestCodeScanner(props: CodeScannerProps) {
  return <View testID="codeScanner" {...props} />;
}

/** Advances the clock, then lets the resulting renders, effects and requests finish. */
export async function advanceApp(durationMs = 0) {
  await act(() => advanceTime(durationMs));
  for (let index = 0; index < SETTLE_STEP_COUNT; index += 1) {
    await act(() => advanceTime(SETTLE_STEP_MS));
  }
}

export async function renderApp(phone: ServicePhone) {
  render(
    <App
      adapters={{ ...phone.adapters, MapView: TestMapView, CodeScanner: TestCodeScanner }}
      services={phone.services}
    />,
  );
  await advanceApp();
  return phone;
}

/** `otherDevices` are listed after this phone. */
export async function renderSignedInApp(
  { otherDevices = [], ...seed }: Partial<MemoryServerState> & { otherDevices?: Device[] } = {},
  options: PhoneOptions = {},
) {
  const server = options.server ?? createMemoryServer(seed);
  server.state.devices.push(...otherDevices);
  const phone = await signInPhone({ ...options, server });
  await phone.account.preferences.saveState({ isOnboardingComplete: true });
  return renderApp(phone);
}

/** Runs something that happens outside the app, such as a server event. */
export async function runExternalEvent(triggerEvent: () => unknown) {
  await act(async () => {
    await triggerEvent();
  });
  await advanceApp();
}

export function changePhoneState({ controls }: ServicePhone, changes: FakePhoneChanges) {
  return runExternalEvent(() => controls.changeSystemSettings(changes));
}

/** Presses each of `labels` in turn: the last control with that text or accessibility label. */
export async function pressControls(...labels: string[]) {
  for (const label of labels) {
    fireEvent.press(screen.queryAllByLabelText(label).at(-1) ?? screen.getAllByText(label).at(-1));
    await advanceApp();
  }
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceApp();
}
