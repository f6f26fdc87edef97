import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTileGridSurface } from '@/device/tileGrid/createTileGridSurface';
import { CityPicker } from '@/features/cities/CityPicker';
import { ClusterMap } from '@/features/map/ClusterMap';
import { PinPickerMap } from '@/features/map/PinPickerMap';
import { StaticPinMap } from '@/features/map/StaticPinMap';
import { renderComponent } from '@tests/support/render';

const MONTEVIDEO = { lat: -34.9, lng: -56.18 };
const MUNICH = { lat: 48.14, lng: 11.58 };
const POINTS = [
  { ...MONTEVIDEO, count: 5 },
  { lat: -34.9, lng: -56.17, count: 2 },
  { lat: -34.85, lng: -56.05, count: 1 },
];

async function renderMap(element) {
  await renderComponent(element, {
    deviceServices: { MapSurface: createTileGridSurface('/tiles') },
  });
  const layout = { width: 390, height: 700 };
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

test('dragging the picker to the left moves the pin east', async () => {
  const onChange = jest.fn();
  await renderMap(<PinPickerMap position={MONTEVIDEO} onChange={onChange} />);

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
  await renderMap(<PinPickerMap position={MONTEVIDEO} onChange={onChange} />);

  await userEvent.press(screen.getByRole('button', { name: 'Zoom out' }));

  expect(onChange).not.toHaveBeenCalled();
});

test('choosing a district in the city picker selects its city', async () => {
  const onSelect = jest.fn();
  await renderComponent(<CityPicker onSelect={onSelect} />);

  await userEvent.paste(screen.getByRole('searchbox'), 'Brooklyn');
  await userEvent.press(await screen.findByRole('radio', { name: /New York City/ }));

  expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ id: 5128581 }));
});
