import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTileGridSurface } from '@/device/tileGrid/createTileGridSurface';
import { ClusterMap } from '@/features/map/ClusterMap';
import { PinPickerMap } from '@/features/map/PinPickerMap';
import { StaticPinMap } from '@/features/map/StaticPinMap';
import { getOffsetPosition } from '@/lib/mercator';
import { renderComponent } from '@tests/support/render';

const MONTEVIDEO = { lat: -34.9, lng: -56.18 };
const MUNICH = { lat: 48.14, lng: 11.58 };
const POINTS = [
  { ...MONTEVIDEO, count: 5 },
  { lat: -34.9, lng: -56.17, count: 2 },
  { lat: -34.85, lng: -56.05, count: 1 },
];

async function renderMap(element, height = 700, MapSurface = createTileGridSurface('/tiles')) {
  await renderComponent(element, { deviceServices: { MapSurface } });
  const layout = { width: 390, height };
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } });
}

async function renderClusterMap(props = {}) {
  const onSelect = jest.fn();
  await renderMap(
    <ClusterMap
      center={MONTEVIDEO}
      radiusKm={25}
      points={POINTS}
      selectedPoints={[]}
      onSelect={onSelect}
      {...props}
    />,
  );
  return onSelect;
}

test('pressing a cluster zooms in until it splits', async () => {
  await renderClusterMap();

  fireEvent.press(screen.getByRole('button', { name: '7 books in this area' }));

  expect(screen.getByRole('button', { name: '5 books here' })).toBeOnTheScreen();
});

test('pressing a single point selects it', async () => {
  const onSelect = await renderClusterMap();

  fireEvent.press(screen.getByRole('button', { name: '1 book here' }));

  expect(onSelect).toHaveBeenCalledWith([POINTS[2]]);
});

test('zooming out merges clusters', async () => {
  await renderClusterMap();

  for (let pressCount = 0; pressCount < 3; pressCount += 1) {
    await userEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
  }

  expect(screen.getByRole('button', { name: '8 books in this area' })).toBeOnTheScreen();
});

test('a map with tiles credits OpenStreetMap', async () => {
  await renderMap(<StaticPinMap position={MONTEVIDEO} accessibilityLabel="Meeting point" />);

  expect(screen.getByRole('link', { name: '© OpenStreetMap contributors' })).toBeOnTheScreen();
});

test('a city with no pack shows place names and distance rings', async () => {
  await renderClusterMap({ center: MUNICH, points: [] });

  expect(screen.getByText('Munich')).toBeOnTheScreen();
  expect(screen.getAllByText('25 km')).toHaveLength(2);
});

test.each([
  [700, 2],
  [150, 0],
])('a static map that is %d high has %d labels on its 2 km ring', async (height, expectedCount) => {
  await renderMap(<StaticPinMap position={MUNICH} accessibilityLabel="Meeting point" />, height);

  expect(screen.queryAllByText('2 km')).toHaveLength(expectedCount);
});

test('a selected point stays between the insets when the bottom inset grows', async () => {
  const MapSurface = jest.fn(createTileGridSurface('/tiles'));
  function MapWithCard() {
    const [points, setPoints] = useState([]);
    const insets = { top: 0, bottom: points.length > 0 ? 300 : 0 };
    return (
      <ClusterMap
        center={MONTEVIDEO}
        radiusKm={25}
        points={POINTS}
        selectedPoints={points}
        onSelect={setPoints}
        insets={insets}
      />
    );
  }
  await renderMap(<MapWithCard />, 700, MapSurface);

  fireEvent.press(screen.getByRole('button', { name: '1 book here' }));

  const { camera } = MapSurface.mock.lastCall[0];
  expect(getOffsetPosition(camera, { x: 0, y: -150 }).lat).toBeCloseTo(POINTS[2].lat, 5);
});

test('dragging the picker to the left moves the pin east', async () => {
  const onChange = jest.fn();
  await renderMap(<PinPickerMap initialPosition={MONTEVIDEO} onChange={onChange} />);

  await act(async () =>
    fireGestureHandler(getByGestureTestId('map-pan'), [
      { translationX: 0, velocityX: 0, velocityY: 0 },
      { translationX: -100, velocityX: 0, velocityY: 0 },
      { translationX: -100, velocityX: 0, velocityY: 0 },
    ]),
  );

  expect(onChange.mock.lastCall[0].lng).toBeGreaterThan(MONTEVIDEO.lng);
});

test('zooming the picker leaves the pin in place', async () => {
  const onChange = jest.fn();
  await renderMap(<PinPickerMap initialPosition={MONTEVIDEO} onChange={onChange} />);

  await userEvent.press(screen.getByRole('button', { name: 'Zoom out' }));

  expect(onChange).not.toHaveBeenCalled();
});
