import { HOUR_MS, MINUTE_MS } from '@nearhand/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../../dev/fakes/fakePhoneState';
import { buildDevice, buildPerson } from '../../../dev/memoryServer/builders';
import { MapCard } from '../src/features/map/MapCard';
import {
  changePhoneState,
  fillField,
  pressControls,
  renderSignedInApp,
  runExternalEvent,
} from './renderApp';
import { onMapRender } from './TestMapView';

function pressPickerMap(coordinates) {
  const layout = { width: 358, height: 300 };
  fireEvent(screen.UNSAFE_getByType(MapCard).children[0], 'layout', { nativeEvent: { layout } });
  const [{ onMapPress }] = onMapRender.mock.calls.findLast(([props]) => props.onMapPress);
  return runExternalEvent(() => onMapPress(coordinates));
}

describe('sharing', () => {
  it('says that nobody can see the user once sharing is off', async () => {
    await renderSignedInApp({ people: [buildPerson()] });

    await pressControls('People', '1 person can see you');

    expect(screen.getByText('Nobody can see you')).toBeOnTheScreen();
  });

  it('shows an offline change of the switch as not sent', async () => {
    const phone = await renderSignedInApp({ people: [buildPerson()] });
    await changePhoneState(phone, { network: 'airplaneMode' });

    await pressControls('People', 'Share my location');

    expect(screen.getByText('Turning off. Not sent yet.')).toBeOnTheScreen();
  });

  it('shows an offline Stop sharing as pending', async () => {
    const phone = await renderSignedInApp({ people: [buildPerson()] });
    await changePhoneState(phone, { network: 'airplaneMode' });

    await pressControls('People', 'Noor', 'Stop sharing', 'Stop sharing', 'Close');

    expect(screen.getByText('Stopping. Not sent yet.')).toBeOnTheScreen();
  });

  it('invites a person for one hour', async () => {
    const { server } = await renderSignedInApp();
    await pressControls('People', 'Add person');

    await fillField('E-mail', 'noor@example.com');
    await pressControls('For 1 hour', 'Send invitation');

    const [{ body }] = server.listRequests('createLocationShare');
    expect((Date.parse(body.until) - Date.now()) / MINUTE_MS).toBeCloseTo(HOUR_MS / MINUTE_MS, 1);
  });

  it('sets a leave alert at a point on the map', async () => {
    const { server } = await renderSignedInApp({ people: [buildPerson()] });
    await pressControls('People', 'Noor', 'Notify me', 'When they leave');

    await pressPickerMap({ lat: 10, lng: 20 });
    await pressControls('Add alert');

    expect(server.state.geofences).toMatchObject([{ lat: 10, lng: 20, trigger: 'leave' }]);
  });
});

describe('settings', () => {
  it("sets the home place at the phone's position", async () => {
    const { server } = await renderSignedInApp();

    await pressControls('Settings', 'Home and places', 'Not set', 'Save');

    expect(server.state.user.homePlace).toMatchObject(DEFAULT_POSITION);
  });

  it('lists a new place after it is saved', async () => {
    await renderSignedInApp();
    await pressControls('Settings', 'Home and places', 'Add place');

    await fillField('Name', 'Studio');
    await pressControls('Save');

    expect(screen.getByText('Studio')).toBeOnTheScreen();
  });

  it('changes the device that the user shares from', async () => {
    const tablet = buildDevice();
    const { server } = await renderSignedInApp({ otherDevices: [tablet] });

    await pressControls('Settings', 'Share location from', 'Tablet');

    expect(server.state.user.locationDeviceId).toBe(tablet.id);
  });

  it.each([
    ['(415) 555-0142', '+1 415 555 0142'],
    ['  ', null],
  ])('stores the phone number typed as "%s"', async (typedNumber, expectedNumber) => {
    const { server } = await renderSignedInApp();
    await pressControls('Settings', 'Edit profile');

    await fillField('Phone (optional)', typedNumber);
    await pressControls('Save');

    expect(server.listRequests('updateUser')).toMatchObject([
      { body: { contactPhone: expectedNumber } },
    ]);
  });

  it('names the problem with an incomplete phone number', async () => {
    await renderSignedInApp();
    await pressControls('Settings', 'Edit profile');

    await fillField('Phone (optional)', '415');
    await pressControls('Save');

    expect(screen.getByText(/valid phone number/)).toBeOnTheScreen();
  });
});
