import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { buildDevice } from '../../../dev/memoryServer/builders';
import { launchPhone } from '../test/servicePhone';
import { pressControls, renderApp, renderSignedInApp, runExternalEvent } from './renderApp';
import { getMapProps } from './TestMapView';

it('speaks a field error', async () => {
  await renderApp(await launchPhone());

  await pressControls('Send code');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a valid e-mail address.',
  );
});

it('stops animating the camera when Reduce Motion is turned on', async () => {
  await renderSignedInApp();
  const [, listener] = AccessibilityInfo.addEventListener.mock.calls.find(
    ([eventName]) => eventName === 'reduceMotionChanged',
  );

  await runExternalEvent(() => listener(true));

  expect(getMapProps().isCameraAnimated).toBe(false);
});

it.each([
  [1, 1],
  [2, undefined],
])('at a font scale of %i limits a name to %s lines', async (fontScale, expectedLineCount) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  await renderSignedInApp({ otherDevices: [buildDevice()] });

  expect(screen.getByText('Tablet').props.numberOfLines).toBe(expectedLineCount);
});
