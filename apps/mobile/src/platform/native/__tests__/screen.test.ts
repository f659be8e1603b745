import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createScreenAdapter } from '../screen';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake');
jest.mock('expo-splash-screen');

it('holds the splash screen from its creation', () => {
  createScreenAdapter();

  expect(preventAutoHideAsync).toHaveBeenCalled();
});

it('keeps the screen awake while another caller still needs it', async () => {
  const activeTags = new Set();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
  const adapter = createScreenAdapter();
  const releaseFirst = adapter.keepAwake();
  adapter.keepAwake();

  releaseFirst();
  await Promise.resolve();

  expect(activeTags.size).toBe(1);
});
