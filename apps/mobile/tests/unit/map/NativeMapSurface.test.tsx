import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { LocalTile, UrlTile } from 'react-native-maps';

import { NativeMapSurface } from '@/device/native/NativeMapSurface';

import tilePacks from '../../../assets/tiles/packs.json';

jest.mock('react-native-blob-util', () => require('@tests/fakes/nativeLibraries').blobUtil);
jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  class MockMapView extends Component {
    animateToRegion() {}
    render() {
      return this.props.children;
    }
  }
  const createOverlay = () => () => null;
  return {
    __esModule: true,
    default: MockMapView,
    LocalTile: createOverlay(),
    UrlTile: createOverlay(),
    Marker: createOverlay(),
    Circle: createOverlay(),
  };
});

function renderSurface() {
  const props = {
    camera: { center: { lat: -34.9, lng: -56.18 }, zoom: 13 },
    size: { width: 390, height: 600 },
    minZoom: 8,
    maxZoom: 16,
    colorScheme: 'dark' as const,
    tilePack: tilePacks.find(({ cityId }) => cityId === 3441575),
    markers: [],
    circles: [],
    isInteractive: true,
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
  };
  render(<NativeMapSurface {...props} />);
  const map = screen.UNSAFE_getByType(MapView);
  return { props, map, animateToRegion: jest.spyOn(map.instance, 'animateToRegion') };
}

afterEach(() => jest.restoreAllMocks());

test('iOS reads tiles from the app bundle', () => {
  renderSurface();

  expect(screen.UNSAFE_getAllByType(UrlTile).map(({ props }) => props.urlTemplate)).toEqual([
    'file:///bundle/tiles/background/dark.png',
    'file:///bundle/tiles/3441575/dark/{z}/{x}/{y}.png',
  ]);
});

test('Android reads tiles from its assets', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  renderSurface();

  expect(screen.UNSAFE_getAllByType(LocalTile)[1].props).toMatchObject({
    pathTemplate: 'tiles/3441575/dark/{z}/{x}/{y}.png',
    useAssets: true,
  });
});

test("Android stops at the pack's last zoom level", () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(renderSurface().map.props.maxZoomLevel).toBe(15);
});

test('a region that a gesture halved is reported as one more zoom level', () => {
  const { props, map } = renderSurface();
  const region = map.props.initialRegion;

  fireEvent(map, 'regionChangeComplete', {
    ...region,
    latitudeDelta: region.latitudeDelta / 2,
    longitudeDelta: region.longitudeDelta / 2,
  });

  expect(props.onCameraChange).toHaveBeenCalledWith({
    center: props.camera.center,
    zoom: expect.closeTo(14, 2),
  });
});

test('the end of an animation to a new camera is not reported', () => {
  const { props, map, animateToRegion } = renderSurface();
  screen.rerender(<NativeMapSurface {...props} camera={{ ...props.camera, zoom: 10 }} />);

  fireEvent(map, 'regionChangeComplete', animateToRegion.mock.calls[0][0]);

  expect(props.onCameraChange).not.toHaveBeenCalled();
});

test('a marker press is not a press on the map', () => {
  const { props, map } = renderSurface();

  map.props.onPress({ nativeEvent: { action: 'marker-press' } });

  expect(props.onPress).not.toHaveBeenCalled();
});
