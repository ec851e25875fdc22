import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { LocationAdapter } from '@/adapters/location/types';
import { CitySearch } from '@/components/map/CitySearch';
import type { Coordinate } from '@/lib/geo';
import { resetRequestDraft, useRequestDraft } from '@/stores/request-draft';
import { buildErrorResponse, createAdapters, mockApi, pressButton, renderScreen } from '@/testing';
import { buildPinDetails, buildReach, LISBON_PIN } from '@/testing/request-drafts';
import { haptics } from '@/theme';

import { RequestMapScreen } from './RequestMapScreen';

// Counts the renders of the screen's toolbar.
jest.mock('@/components/map/CitySearch', () => ({
  CitySearch: jest.fn(jest.requireActual('@/components/map/CitySearch').CitySearch),
}));

const PORTO_PIN = { lat: 41.15, lng: -8.61 };

function renderMapStep(location: Partial<LocationAdapter> = {}, isOnline = true) {
  return renderScreen(<RequestMapScreen />, {
    url: '/requests/new/map',
    isOnline,
    adapters: { location: { ...createAdapters().location, ...location } },
  });
}

async function renderWithoutPermission(location: Partial<LocationAdapter> = {}) {
  mockApi('get', '/geo/ip-city', { city: { name: 'Porto', ...PORTO_PIN } });
  const view = renderMapStep({ getPermission: async () => 'requestable', ...location });
  await waitFor(() => expect(getMap().props.camera.center).toEqual(PORTO_PIN));
  return view;
}

async function renderCountedStep() {
  const view = renderMapStep();
  await screen.findByText('31 places in range');
  return view;
}

function getMap() {
  return screen.getByTestId('map');
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

/** Drags along a track on which `x - 14` is the position in percent. */
async function dragSlider(...xValues: number[]) {
  fireEvent(screen.getByRole('adjustable'), 'layout', { nativeEvent: { layout: { width: 128 } } });
  const events = [
    { state: State.BEGAN, x: xValues[0] },
    ...xValues.map((x) => ({ state: State.ACTIVE, x })),
  ];
  await act(async () => fireGestureHandler(getByGestureTestId('radius-drag'), events));
}

let reachCalls: ReturnType<typeof mockApi>;

beforeEach(() => {
  jest.clearAllMocks();
  mockApi('get', '/geo/pin', buildPinDetails());
  reachCalls = mockApi('post', '/requests/reach', buildReach(31));
});

describe('where the map starts', () => {
  it('drops the pin at the device and names its city', async () => {
    await renderCountedStep();

    expect(getMap().props.pin).toEqual(LISBON_PIN);
    expect(screen.getByText('Near Lisbon')).toBeOnTheScreen();
  });

  it('centres on the IP city without a pin or a prompt when location is not granted', async () => {
    const { adapters } = await renderWithoutPermission();

    expect(getMap().props.pin).toBeNull();
    expect(getButton('Next')).toBeDisabled();
    expect(adapters.location.requestPermission).not.toHaveBeenCalled();
  });

  it('centres on the IP city when the device is slow', async () => {
    mockApi('get', '/geo/ip-city', { city: { name: 'Porto', ...PORTO_PIN } });

    renderMapStep({ getCoordinate: () => new Promise(() => {}) });

    await waitFor(() => expect(getMap().props.camera.center).toEqual(PORTO_PIN));
  });

  it('shows the world when the IP lookup fails too', async () => {
    const lookups = mockApi('get', '/geo/ip-city', buildErrorResponse(500));

    renderMapStep({ getPermission: async () => 'blocked' });

    await waitFor(() => expect(lookups).toHaveLength(1));
    expect(getMap().props.camera.radiusKm).toBe(6000);
  });

  it("keeps a draft's pin", async () => {
    resetRequestDraft({ pin: PORTO_PIN });

    await renderCountedStep();

    expect(getMap().props.pin).toEqual(PORTO_PIN);
  });

  it('keeps a pin dropped while the device was being located', async () => {
    let resolveFix = (_pin: Coordinate) => {};
    renderMapStep({ getCoordinate: () => new Promise((resolve) => (resolveFix = resolve)) });
    fireEvent(await screen.findByTestId('map'), 'pinChange', PORTO_PIN);

    await act(async () => resolveFix(LISBON_PIN));

    await screen.findByText('31 places in range');
    expect(getMap().props.pin).toEqual(PORTO_PIN);
  });
});

describe('my location', () => {
  it('explains the permission before asking for it', async () => {
    const { adapters } = await renderWithoutPermission();

    await userEvent.press(getButton('Use my location'));

    expect(await screen.findByText('Start from where you are?')).toBeOnTheScreen();
    expect(adapters.location.requestPermission).not.toHaveBeenCalled();
  });

  it('drops the pin once permission is granted', async () => {
    await renderWithoutPermission();
    await userEvent.press(getButton('Use my location'));

    await pressButton('Continue');

    await screen.findByText('31 places in range');
    expect(getMap().props.pin).toEqual(LISBON_PIN);
  });

  it('offers Settings after a denial', async () => {
    const { adapters } = await renderWithoutPermission({
      requestPermission: async () => 'blocked',
    });
    await userEvent.press(getButton('Use my location'));
    await pressButton('Continue');

    await pressButton('Open Settings');

    expect(adapters.location.openSettings).toHaveBeenCalledTimes(1);
  });

  it('says so when the device cannot be located', async () => {
    await renderWithoutPermission({
      getPermission: async () => 'granted',
      getCoordinate: () => Promise.reject(new Error('Services disabled')),
    });

    await userEvent.press(getButton('Use my location'));

    expect(await screen.findByText(/We couldn’t find you/)).toBeOnTheScreen();
  });
});

describe('the radius slider', () => {
  it('resizes the circle and keeps it in view', async () => {
    await renderCountedStep();

    await dragSlider(44, 84);

    expect(getMap().props).toMatchObject({ radiusKm: 25, camera: { radiusKm: 35 } });
  });

  it('gives one haptic step per new value', async () => {
    await renderCountedStep();
    const select = jest.spyOn(haptics, 'select');

    await dragSlider(64, 64.2, 84);

    expect(select).toHaveBeenCalledTimes(2);
  });

  it('has screen reader actions', async () => {
    await renderCountedStep();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '6 km' });
  });

  it('does not re-render the screen around it', async () => {
    await renderCountedStep();
    jest.mocked(CitySearch).mockClear();

    await dragSlider(44, 64, 84);

    expect(screen.getByText('25 km')).toBeOnTheScreen();
    expect(CitySearch).not.toHaveBeenCalled();
  });
});

describe('the count', () => {
  it('updates after a tap on the map', async () => {
    await renderCountedStep();
    const calls = mockApi('post', '/requests/reach', buildReach(1));

    fireEvent(getMap(), 'pinChange', PORTO_PIN);

    await screen.findByText('1 place in range');
    expect(calls.map((call) => call.body)).toEqual([{ ...PORTO_PIN, radius_km: 5 }]);
  });

  it('is requested once for a run of changes', async () => {
    await renderCountedStep();

    await dragSlider(64);
    await dragSlider(84);

    await waitFor(() => expect(reachCalls).toHaveLength(2));
    expect(reachCalls[1]?.body).toMatchObject({ radius_km: 25 });
  });

  it('is announced to screen readers', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    await renderCountedStep();

    expect(announce.mock.calls).toEqual([['31 places in range']]);
  });

  it('applies the suggested radius with one tap', async () => {
    mockApi('post', '/requests/reach', buildReach(0, 12));
    renderMapStep();

    await pressButton('Widen to 12 km');

    expect(useRequestDraft.getState().radiusKm).toBe(12);
  });

  it('says that it needs a connection while offline', async () => {
    renderMapStep({}, false);

    expect(await screen.findByText('The count returns when you reconnect')).toBeOnTheScreen();
  });
});

describe('city search', () => {
  async function searchFor(query: string) {
    await renderCountedStep();
    await userEvent.press(getButton('Jump to a city'));
    fireEvent.changeText(await screen.findByLabelText('City name'), query);
  }

  it('moves the pin to the chosen city', async () => {
    const porto = { id: 1, name: 'Porto', region: '', country: 'PT', country_name: 'Portugal' };
    mockApi('get', '/geo/cities', [{ ...porto, ...PORTO_PIN }]);
    await searchFor('oporto');

    await pressButton('Porto, Portugal');

    expect(useRequestDraft.getState().pin).toEqual(PORTO_PIN);
  });

  it('suggests a larger city when nothing matches', async () => {
    mockApi('get', '/geo/cities', []);

    await searchFor('Monsaraz');

    expect(await screen.findByText(/No city called “Monsaraz”/)).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    mockApi('get', '/geo/cities', buildErrorResponse(500));

    await searchFor('Porto');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
