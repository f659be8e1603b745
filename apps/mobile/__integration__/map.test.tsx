import { offsetCoordinates, SECOND_MS } from '@nearhand/core';
import { screen } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../../dev/fakes/fakePhoneState';
import { buildDevice, buildLocation } from '../../../dev/memoryServer/builders';
import { createTimestamp } from '../../../dev/timestamp';
import * as deviceStatus from '../src/features/devices/deviceStatus';
import { createPhone } from '../test/servicePhone';
import { advanceApp, renderApp, renderSignedInApp, runExternalEvent } from './renderApp';
import { getMapProps, onMarkerRender } from './TestMapView';

const SPACING_M = 200;

function buildDevices(count) {
  return Array.from({ length: count }, (_value, index) =>
    buildDevice({
      name: `Tablet ${index}`,
      location: buildLocation(offsetCoordinates(DEFAULT_POSITION, (index + 1) * SPACING_M, 90)),
    }),
  );
}

function moveDevice(server, device, distanceM) {
  const location = buildLocation(offsetCoordinates(device.location, distanceM, 0));
  return runExternalEvent(() =>
    server.emitEvent({
      type: 'deviceSeen',
      deviceId: device.id,
      lastSeenAt: createTimestamp(),
      battery: 50,
      location,
    }),
  );
}

describe.each([20, 500])('when one of %i devices moves', (deviceCount) => {
  it('renders only its own row and pin, without a request', async () => {
    const devices = buildDevices(deviceCount);
    const { server } = await renderSignedInApp({ otherDevices: devices });
    await runExternalEvent(() =>
      getMapProps().onCameraChange({ center: DEFAULT_POSITION, zoom: 17 }),
    );
    // A row calls getDeviceStatus once in each render.
    const onRowRender = jest.spyOn(deviceStatus, 'getDeviceStatus').mockClear();
    const requestCount = server.requests.length;
    onMarkerRender.mockClear();

    await moveDevice(server, devices[1], 30);

    expect(onRowRender.mock.calls.map(([device]) => device.id)).toEqual([devices[1].id]);
    expect(onMarkerRender.mock.calls).toEqual([[devices[1].id]]);
    expect(server.requests).toHaveLength(requestCount);
  });
});

it('draws cached pins at a cold start before any request returns', async () => {
  const phone = await renderSignedInApp({ otherDevices: [buildDevice()] });
  await advanceApp(2 * SECOND_MS);
  screen.unmount();
  const transport = { ...phone.server.transport, sendRequest: () => new Promise(() => {}) };

  await renderApp(createPhone({ ...phone.killProcess(), transport }));

  expect(screen.getByLabelText('Tablet on the map')).toBeOnTheScreen();
});

it('moves the camera when a pin leaves the visible map', async () => {
  const [device] = buildDevices(1);
  const { server } = await renderSignedInApp({ otherDevices: [device] });
  const { zoom } = getMapProps().camera;

  await moveDevice(server, device, 5000);

  expect(getMapProps().camera.zoom).toBeLessThan(zoom);
});

it('leaves the camera alone after the user has dragged the map', async () => {
  const [device] = buildDevices(1);
  const { server } = await renderSignedInApp({ otherDevices: [device] });
  const { camera, onPan } = getMapProps();
  await runExternalEvent(onPan);

  await moveDevice(server, device, 5000);

  expect(getMapProps().camera).toBe(camera);
});
