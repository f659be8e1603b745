import { AppState, type AppStateStatus } from 'react-native';

import { appStateAdapter } from '../appState';

function emitAppState(status: AppStateStatus) {
  AppState.currentState = status;
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(status));
}

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
] as const)('maps the state %s to isInForeground %s', (status, expected) => {
  emitAppState(status);

  expect(appStateAdapter.isInForeground()).toBe(expected);
});

it('reports only transitions between foreground and background', () => {
  const onChange = jest.fn();
  emitAppState('active');
  appStateAdapter.watchForegroundState(onChange);

  (['inactive', 'background', 'inactive', 'active'] as const).forEach(emitAppState);

  expect(onChange.mock.calls).toEqual([[false], [true]]);
});
