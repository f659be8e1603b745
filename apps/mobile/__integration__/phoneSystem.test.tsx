import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal, Platform } from 'react-native';

import { buildDevice, buildNotification } from '../../../dev/memoryServer/builders';
import {
  changePhoneState,
  fillField,
  pressControls,
  renderSignedInApp,
  runExternalEvent,
} from './renderApp';
import { onMapRender } from './TestMapView';

it("closes a detail with Android's back button", async () => {
  await renderSignedInApp({ otherDevices: [buildDevice()] });
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControls('Tablet');
  platform.restore();

  await runExternalEvent(addListener.mock.lastCall[1]);

  expect(screen.queryByText('Directions')).not.toBeOnTheScreen();
});

it('asks before the back button discards typed text', async () => {
  await renderSignedInApp({ otherDevices: [buildDevice()] });
  await pressControls('Tablet', 'Lost mode');
  await fillField('Message', 'Please call');

  await runExternalEvent(screen.UNSAFE_getByType(Modal).props.onRequestClose);
  await pressControls('Keep editing');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Please call');
});

it('hides the lost-mode preview to make room for the keyboard', async () => {
  await renderSignedInApp({ otherDevices: [buildDevice()] });
  await pressControls('Tablet', 'Lost mode');
  expect(screen.getByText('Your message')).toBeOnTheScreen();

  await runExternalEvent(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }),
  );

  expect(screen.queryByText('Your message')).not.toBeOnTheScreen();
});

it('shows what changed while the app was in the background', async () => {
  const { controls, server } = await renderSignedInApp();
  await runExternalEvent(() => controls.setState({ isInForeground: false }));
  server.state.devices.push(buildDevice());

  await runExternalEvent(() => controls.setState({ isInForeground: true }));

  expect(screen.getByText('Tablet')).toBeOnTheScreen();
});

it('disables Share my location when the permission is revoked in system settings', async () => {
  const phone = await renderSignedInApp();
  await pressControls('People');

  await changePhoneState(phone, {
    permissions: { location: 'denied', backgroundLocation: 'denied' },
  });

  expect(screen.getByRole('switch')).toBeDisabled();
  expect(screen.getByText('Open Settings')).toBeOnTheScreen();
});

it('says when location access is only approximate', async () => {
  await renderSignedInApp({}, { state: { isLocationPrecise: false } });

  await pressControls('People');

  expect(screen.getByText('Your location is approximate')).toBeOnTheScreen();
});

it.each([
  ['people', 'People'],
  ['keyRequests', 'Items'],
  ['family', 'Family'],
  ['privacy', 'Privacy'],
])('opens the right screen for a tap on a %s notification', async (type, expectedScreenName) => {
  const { controls, server } = await renderSignedInApp();
  const notification = buildNotification({ link: { type } });
  await runExternalEvent(() => server.emitEvent({ type: 'notificationCreated', notification }));
  await pressControls('Settings');

  await runExternalEvent(() => controls.tapNotification(notification.id));

  expect(controls.getRecords().screenName).toBe(expectedScreenName);
});

describe('a render error', () => {
  const renderError = new Error('The map failed to render.');

  async function renderFailingApp() {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    onMapRender.mockImplementation(() => {
      throw renderError;
    });
    const phone = await renderSignedInApp();
    onMapRender.mockReset();
    consoleError.mockRestore();
    return phone;
  }

  it('is reported', async () => {
    const { controls } = await renderFailingApp();

    expect(controls.getRecords().errors).toEqual([renderError]);
  });

  it('is recovered from with Try again', async () => {
    await renderFailingApp();

    await pressControls('Try again');

    expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
  });
});
