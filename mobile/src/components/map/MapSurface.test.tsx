import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { MapAdapter } from '@/adapters/map/types';
import { renderScreen, setOnline } from '@/testing';

import { MapSurface } from './MapSurface';
import { TILE_TIMEOUT_MS } from './use-tile-status';

const LISBON = { lat: 38.72, lng: -9.14 };
// The camera's margin makes this 390-point map 13 km wide: 30 points a kilometre.
const MAP_LAYOUT = { nativeEvent: { layout: { width: 390, height: 600 } } };

const MapWithoutTiles = () => <View testID="map" />;
const STALLED_MAP: MapAdapter = { InteractiveMap: MapWithoutTiles, StaticMap: MapWithoutTiles };

function renderSurface(map?: MapAdapter, pin = LISBON) {
  const onPinChange = jest.fn();
  const onTagPress = jest.fn();
  renderScreen(
    <MapSurface
      accessibilityLabel="Map"
      camera={{ center: pin, radiusKm: 5 }}
      pin={pin}
      radiusKm={5}
      onPinChange={onPinChange}
      priceTags={[{ id: 'a', coordinate: pin, label: '€78', accessibilityLabel: 'Casa, €78' }]}
      onTagPress={onTagPress}
    />,
    { adapters: map && { map } },
  );
  return { onPinChange, onTagPress };
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function renderGrid(pin = LISBON) {
  const callbacks = renderSurface(STALLED_MAP, pin);
  advanceTime(TILE_TIMEOUT_MS);
  fireEvent(screen.getByTestId('grid-map'), 'layout', MAP_LAYOUT);
  advanceTime(1000);
  return callbacks;
}

function fireGesture(testId: string, events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('MapSurface', () => {
  it('wraps a longitude that the map reports beyond the antimeridian', () => {
    const { onPinChange } = renderSurface();

    fireEvent(screen.getByTestId('map'), 'pinChange', { lat: -16.8, lng: 180.02 });

    expect(onPinChange).toHaveBeenCalledWith({ lat: -16.8, lng: -179.98 });
  });

  it('keeps a map whose tiles loaded', () => {
    renderSurface();

    advanceTime(TILE_TIMEOUT_MS);

    expect(screen.queryByTestId('grid-map')).toBeNull();
  });

  it('shows the grid with a scale when tiles time out', () => {
    renderGrid();

    expect(screen.getByLabelText('Map scale: 2 km')).toBeOnTheScreen();
  });

  it('does not time out while another screen covers it', () => {
    renderSurface(STALLED_MAP);
    act(() => router.push('/activity'));

    advanceTime(TILE_TIMEOUT_MS);

    expect(screen.queryByTestId('grid-map', { includeHiddenElements: true })).toBeNull();
  });

  it('shows the grid at once while offline', () => {
    renderSurface();

    setOnline(false);

    expect(screen.getByTestId('grid-map')).toBeOnTheScreen();
  });

  it('tries the tiles again on request', async () => {
    renderGrid();

    await userEvent.press(screen.getByRole('button', { name: 'Map unavailable · Retry' }));

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});

describe('the grid map', () => {
  it('draws the circle to scale', () => {
    renderGrid();

    expect(screen.getByTestId('map-circle').props.r).toBeCloseTo(150);
  });

  it('drops the pin at a tap', () => {
    const { onPinChange } = renderGrid();

    fireGesture('map-tap', [{ state: State.ACTIVE, x: 195, y: 270 }]);

    expect(onPinChange).toHaveBeenCalledWith({ lat: expect.closeTo(38.729, 3), lng: -9.14 });
  });

  it('drops the pin across the antimeridian', () => {
    const { onPinChange } = renderGrid({ lat: 0, lng: 179.99 });

    fireGesture('map-tap', [{ state: State.ACTIVE, x: 345, y: 300 }]);

    expect(onPinChange.mock.lastCall[0].lng).toBeCloseTo(-179.965, 3);
  });

  it('moves the pin by a drag', () => {
    const { onPinChange } = renderGrid();

    fireGesture('pin-drag', [{}, {}, { translationX: 0, translationY: 60 }]);

    expect(onPinChange).toHaveBeenCalledWith({ lat: expect.closeTo(38.702, 3), lng: -9.14 });
  });

  it('pans the circle with the map', () => {
    renderGrid();

    fireGesture('map-pan', [{ translationX: 0 }, { translationX: 0 }, { translationX: 40 }]);

    expect(screen.getByTestId('map-circle').props.cx).toBeCloseTo(235);
  });

  it('doubles the circle on zooming in', async () => {
    renderGrid();

    await userEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

    expect(screen.getByTestId('map-circle').props.r).toBeCloseTo(300);
  });

  it('reports a pressed price tag', async () => {
    const { onTagPress } = renderGrid();

    await userEvent.press(screen.getByRole('button', { name: 'Casa, €78' }));

    expect(onTagPress).toHaveBeenCalledWith('a');
  });
});
