import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { OwnPlace } from '@/services/places';
import { buildPage, mockApi, pressButton, renderScreen } from '@/testing';
import { buildBadges } from '@/testing/notifications';
import { buildOwnPlace } from '@/testing/places';

import { MyPlacesScreen } from './MyPlacesScreen';

function renderPlaces(places: OwnPlace[], activeCount = places.length) {
  mockApi('get', '/badges', buildBadges());
  mockApi('get', '/places/counts', { active_count: activeCount, paused_count: 0 });
  const listCalls = mockApi('get', '/places', buildPage(places));
  return { listCalls, ...renderScreen(<MyPlacesScreen />, { role: 'host' }) };
}

it('the empty state opens the editor for a new place', async () => {
  const { getPathname } = renderPlaces([]);

  await pressButton('Add a place');

  expect(getPathname()).toBe('/places/new');
});

it('a place opens its editor', async () => {
  const { getPathname } = renderPlaces([buildOwnPlace()]);

  await userEvent.press(await screen.findByText('Apartment · sleeps 4 · Lisbon'));

  expect(getPathname()).toBe('/places/place-1');
});

it.each([
  [{ active: true }, 'Active'],
  [{ active: false }, 'Paused'],
  [{ active: false, is_hidden: true }, 'Hidden'],
])('a place with %o is marked %s', async (fields, expectedLabel) => {
  renderPlaces([buildOwnPlace(fields)]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it('a host with many places searches and filters on the server', async () => {
  const { listCalls } = renderPlaces([buildOwnPlace()], 359);

  await userEvent.paste(await screen.findByLabelText('Search by name or address'), ' loft ');
  await userEvent.press(screen.getByRole('radio', { name: 'Paused' }));

  await waitFor(() => expect(listCalls.at(-1)?.query).toEqual({ search: 'loft', active: 'false' }));
});
