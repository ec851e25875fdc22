import { fireEvent, render, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { colorsByScheme } from '@/theme';

import { deviceMapAdapter } from './device-map';
import { createGoogleMapStyle } from './google-map-style';
import { toRegion } from './region';
import type { InteractiveMapProps, MapPriceTag, TileEventProps } from './types';

// The library's JavaScript runs for real. Only its native module is absent in Jest.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
// The library draws Google's circles and markers on iOS only if this says that they are linked.
jest.mock('react-native/Libraries/ReactNative/UIManager', () => ({
  __esModule: true,
  default: { hasViewManagerConfig: () => true, getViewManagerConfig: () => ({}) },
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));

const { InteractiveMap, StaticMap } = deviceMapAdapter;

const LISBON = { lat: 38.72, lng: -9.14 };
const PORTO = { lat: 41.15, lng: -8.61 };
const PORTO_EVENT = { nativeEvent: { coordinate: { latitude: 41.15, longitude: -8.61 } } };
const PRICE_TAGS: MapPriceTag[] = [
  { id: 'a', coordinate: LISBON, label: '€78', accessibilityLabel: 'Casa, €78' },
  { id: 'b', coordinate: PORTO, label: '€85', accessibilityLabel: 'Loft, €85' },
];

const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();

type MapProps = InteractiveMapProps & TileEventProps;

function getNativeMap() {
  return screen.getByLabelText('Map');
}

function finishMapSetup() {
  fireEvent(getNativeMap(), 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  fireEvent(getNativeMap(), 'mapReady');
}

function renderMap(overrides: Partial<MapProps> = {}) {
  const props = {
    accessibilityLabel: 'Map',
    camera: { center: LISBON, radiusKm: 10 },
    insets: { top: 100, bottom: 300 },
    pin: LISBON,
    radiusKm: 10,
    onPinChange: jest.fn(),
    onTagPress: jest.fn(),
    onTilesLoaded: jest.fn(),
    ...overrides,
  };
  render(<InteractiveMap {...props} />);
  const update = (changes: Partial<MapProps>) =>
    screen.rerender(<InteractiveMap {...props} {...changes} />);
  return { ...props, update };
}

function renderReadyMap(overrides?: Partial<MapProps>) {
  const map = renderMap(overrides);
  finishMapSetup();
  return map;
}

beforeEach(() => {
  animateToRegion.mockClear();
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
});

describe('the pin and circle', () => {
  it('gives the circle its new centre and its radius in metres', () => {
    const { update } = renderReadyMap();

    update({ pin: PORTO, radiusKm: 25 });

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
      center: { latitude: 41.15, longitude: -8.61 },
      radius: 25_000,
    });
  });

  it.each(['press', 'poiClick'])('sets the pin on %s, with no drag event', (eventName) => {
    const { onPinChange } = renderReadyMap();

    fireEvent(getNativeMap(), eventName, PORTO_EVENT);

    expect(onPinChange).toHaveBeenCalledWith(PORTO);
  });

  it('ignores the map press that a marker press causes', () => {
    const { onPinChange } = renderReadyMap();

    fireEvent.press(getNativeMap(), {
      nativeEvent: { ...PORTO_EVENT.nativeEvent, action: 'marker-press' },
    });

    expect(onPinChange).not.toHaveBeenCalled();
  });

  it('moves only the circle during a drag', () => {
    const { onPinChange } = renderReadyMap();

    fireEvent(screen.UNSAFE_getByType(Marker), 'drag', PORTO_EVENT);

    expect(screen.UNSAFE_getByType(Circle).props.center.latitude).toBe(41.15);
    expect(onPinChange).not.toHaveBeenCalled();
  });

  it('sets the pin when the drag ends', () => {
    const { onPinChange } = renderReadyMap();

    fireEvent(screen.UNSAFE_getByType(Marker), 'dragEnd', PORTO_EVENT);

    expect(onPinChange).toHaveBeenCalledWith(PORTO);
  });

  it('fixes the pin without onPinChange', () => {
    renderReadyMap({ onPinChange: undefined });

    expect(screen.UNSAFE_getByType(Marker).props.draggable).toBe(false);
  });
});

describe('the camera', () => {
  it('stays still until the map has a layout', () => {
    renderMap();

    fireEvent(getNativeMap(), 'mapReady');

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it('moves to a camera that changed before the map was ready', () => {
    const { update } = renderMap();
    update({ camera: { center: PORTO, radiusKm: 5 } });

    finishMapSetup();

    expect(animateToRegion.mock.lastCall?.[0]).toMatchObject({ latitude: 41.15, longitude: -8.61 });
  });

  it("keeps the user's pan when another prop changes", () => {
    const { update } = renderReadyMap();
    animateToRegion.mockClear();

    update({ radiusKm: 8, insets: { top: 100, bottom: 300 } });

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it("pads the map so that the panel covers neither the circle nor Google's logo", () => {
    renderReadyMap();

    expect(getNativeMap().props.mapPadding).toEqual({ top: 100, bottom: 300, left: 0, right: 0 });
  });

  it('spans more longitude than latitude away from the equator', () => {
    const region = toRegion({ center: { lat: 60, lng: 10 }, radiusKm: 10 });

    expect(region.latitudeDelta).toBeCloseTo(0.234);
    expect(region.longitudeDelta).toBeCloseTo(0.468);
  });

  it('spans less than the whole world at a pole', () => {
    expect(toRegion({ center: { lat: 90, lng: 0 }, radiusKm: 50 }).longitudeDelta).toBe(340);
  });
});

describe('tiles', () => {
  it("waits for Google's tile event, not for the map to be ready", () => {
    const { onTilesLoaded } = renderReadyMap();
    expect(onTilesLoaded).not.toHaveBeenCalled();

    fireEvent(getNativeMap(), 'mapLoaded');

    expect(onTilesLoaded).toHaveBeenCalledTimes(1);
  });

  it("uses Apple's map in Expo Go on iOS, where being ready counts as loaded", () => {
    jest.mocked(isRunningInExpoGo).mockReturnValue(true);

    const { onTilesLoaded } = renderReadyMap({ radiusKm: undefined });

    const isIos = Platform.OS === 'ios';
    expect(screen.UNSAFE_getByType(MapView).props.provider).toBe(isIos ? undefined : 'google');
    expect(onTilesLoaded).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });

  it('has a dark style', () => {
    expect(createGoogleMapStyle(colorsByScheme.dark)[0]).toEqual({
      elementType: 'geometry',
      stylers: [{ color: '#1B2536' }],
    });
  });

  it('draws a thumbnail in lite mode', () => {
    render(<StaticMap camera={{ center: LISBON, radiusKm: 5 }} onTilesLoaded={jest.fn()} />);

    expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
      liteMode: true,
      scrollEnabled: false,
      region: { latitude: 38.72, longitude: -9.14 },
    });
  });
});

describe('price tags', () => {
  it('reports the pressed tag', () => {
    const { onTagPress } = renderReadyMap({ priceTags: PRICE_TAGS });

    fireEvent.press(screen.getByLabelText('Loft, €85'), { stopPropagation: jest.fn() });

    expect(onTagPress).toHaveBeenCalledWith('b');
  });

  it('draws the selected tag last and on top', () => {
    renderReadyMap({ pin: null, priceTags: PRICE_TAGS, selectedTagId: 'a' });

    expect(screen.UNSAFE_getAllByType(Marker).at(-1)?.props).toMatchObject({
      accessibilityLabel: 'Casa, €78',
      zIndex: 2,
    });
  });
});
