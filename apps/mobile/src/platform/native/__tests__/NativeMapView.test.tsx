import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { NativeMapView } from '../map/NativeMapView';
import { mockAndroid } from './platformMocks';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const MAP_WIDTH = 512;
const CAMERA = { center: { lat: 10, lng: 20 }, zoom: 4 };
const CENTER = { latitude: 10, longitude: 20 };
const MARKER = {
  id: 'keys',
  coordinates: { lat: 10, lng: 20 },
  content: <Text>First content</Text>,
  appearanceKey: 'normal',
  width: 40,
  height: 50,
  anchor: 'bottom',
  zIndex: 1,
  accessibilityLabel: 'Keys',
};
const DEFAULT_PROPS = {
  camera: CAMERA,
  isCameraAnimated: true,
  padding: { top: 60, bottom: 300 },
  colorScheme: 'light',
  markers: [MARKER],
  circles: [],
  polylines: [],
};

function renderMap(props = {}) {
  jest.useFakeTimers();
  const map = {
    animateToRegion: jest.fn(),
    animateCamera: jest.fn(),
    setCamera: jest.fn(),
    getCamera: jest.fn(),
  };
  const buildElement = (changes = {}) => (
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <NativeMapView {...DEFAULT_PROPS} {...props} {...changes} />
    </SafeAreaInsetsContext>
  );

  render(buildElement(), { createNodeMock: () => map });
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: MAP_WIDTH } } });
  fireEvent(screen.root, 'mapReady');
  jest.runAllTimers();

  function updateProps(changes: object) {
    screen.rerender(buildElement(changes));
    jest.runAllTimers();
  }
  return { map, updateProps };
}

describe('camera', () => {
  it('converts the zoom to a region on iOS', () => {
    const { map } = renderMap();

    expect(map.animateToRegion.mock.lastCall[0]).toMatchObject({ ...CENTER, longitudeDelta: 45 });
  });

  it.each([
    [true, 'animateCamera'],
    [false, 'setCamera'],
  ] as const)('with isCameraAnimated %s calls %s on Android', (isCameraAnimated, method) => {
    mockAndroid();

    const { map } = renderMap({ isCameraAnimated });

    expect(map[method].mock.lastCall[0]).toMatchObject({ center: CENTER, zoom: 4 });
  });

  it('converts the region to a zoom after a movement on iOS', () => {
    const onCameraChange = jest.fn();
    renderMap({ onCameraChange });

    fireEvent(screen.root, 'regionChangeComplete', { ...CENTER, longitudeDelta: 45 });

    expect(onCameraChange).toHaveBeenCalledWith(CAMERA);
  });

  it('reads the native camera after a movement on Android', async () => {
    mockAndroid();
    const onCameraChange = jest.fn();
    renderMap({ onCameraChange }).map.getCamera.mockResolvedValue({ center: CENTER, zoom: 4 });

    await act(async () => fireEvent(screen.root, 'regionChangeComplete', {}));

    expect(onCameraChange).toHaveBeenCalledWith(CAMERA);
  });

  it('repeats the move after a padding change', () => {
    const { map, updateProps } = renderMap();

    updateProps({ padding: { top: 60, bottom: 100 } });

    expect(map.animateToRegion).toHaveBeenCalledTimes(2);
  });

  it("keeps the user's position after a padding change", () => {
    const { map, updateProps } = renderMap();
    fireEvent(screen.root, 'touchStart');

    updateProps({ padding: { top: 60, bottom: 100 } });

    expect(map.animateToRegion).toHaveBeenCalledTimes(1);
  });

  it('moves to a new camera object after the user touched the map', () => {
    const { map, updateProps } = renderMap();
    fireEvent(screen.root, 'touchStart');

    updateProps({ camera: { ...CAMERA } });

    expect(map.animateToRegion).toHaveBeenCalledTimes(2);
  });

  it('subtracts the safe area from the padding on iOS', () => {
    renderMap();

    expect(screen.root).toHaveProp('mapPadding', { top: 13, bottom: 266, left: 0, right: 0 });
  });
});

describe('markers', () => {
  it('puts the bottom edge of a pin on its coordinates', () => {
    renderMap();

    expect(screen.root.findByType('Marker').props).toMatchObject({
      anchor: { x: 0.5, y: 1 },
      centerOffset: { x: 0, y: -25 },
    });
  });

  it.each([
    ['normal', 'First content'],
    ['selected', 'Second content'],
  ])('after an update with the appearanceKey %s shows %j', (appearanceKey, expectedText) => {
    const { updateProps } = renderMap();

    updateProps({ markers: [{ ...MARKER, appearanceKey, content: <Text>Second content</Text> }] });

    expect(screen.getByLabelText('Keys')).toHaveTextContent(expectedText);
  });

  it('reports the id of a pressed marker', () => {
    const onMarkerPress = jest.fn();
    renderMap({ onMarkerPress });

    fireEvent(screen.root, 'markerPress', { nativeEvent: { id: 'keys' } });

    expect(onMarkerPress).toHaveBeenCalledWith('keys');
  });

  it('does not report a marker press as a map press', () => {
    const onMapPress = jest.fn();
    renderMap({ onMapPress });

    fireEvent.press(screen.root, { nativeEvent: { action: 'marker-press', coordinate: CENTER } });

    expect(onMapPress).not.toHaveBeenCalled();
  });
});
