import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import type { InboxRequest } from '@/services/inbox';
import { buildPage, mockApi, pressButton, renderScreen } from '@/testing';
import { buildHostResponse, buildInboxRequest } from '@/testing/inbox';
import { buildBadges } from '@/testing/notifications';

import { InboxScreen } from './InboxScreen';

const PLACE_COUNTS = { active_count: 2, paused_count: 0 };
const PLACES = [
  { id: 'place-1', name: 'Attic' },
  { id: 'place-2', name: 'Garden Studio' },
];

function renderInbox(entries: InboxRequest[], { counts = PLACE_COUNTS, url = '/inbox' } = {}) {
  mockApi('get', '/badges', buildBadges({ new_request_count: entries.length }));
  mockApi('get', '/inbox/places', PLACES);
  mockApi('get', '/places/counts', counts);
  const calls = mockApi('get', '/inbox', buildPage(entries));
  return { calls, ...renderScreen(<InboxScreen />, { route: 'inbox', url, role: 'host' }) };
}

it('shows a request with its budget, distance and the traveller’s rating', async () => {
  renderInbox([buildInboxRequest()]);

  const card = await screen.findByRole('button', { name: /Tomás/ });

  expect(card).toHaveTextContent(/4\.8 · 6 stays.*€85.*€255 total.*2 adults.*1\.5 km.*Room 1/);
});

it('opens Respond from a card', async () => {
  const { getPathname } = renderInbox([buildInboxRequest()]);

  await pressButton(/Tomás/);

  expect(getPathname()).toBe('/respond/request-1');
});

it('sums the unread messages of a request’s places', async () => {
  const responses = [1, 2].map((number) => buildHostResponse(number, { unread_count: number }));
  renderInbox([buildInboxRequest({ responses })]);

  expect(await screen.findByText('3 messages')).toBeOnTheScreen();
});

it('shows the counter on an answered card', async () => {
  const responses = [buildHostResponse(1, { state: 'countered', nightly_minor: 9500 })];
  renderInbox([buildInboxRequest({ responses })], { url: '/inbox?tab=answered' });

  expect(await screen.findByText('Countered €95')).toBeOnTheScreen();
});

it('asks the server for the chosen sort', async () => {
  const { calls } = renderInbox([buildInboxRequest()]);

  await pressButton('Sort by: Newest');
  await userEvent.press(await screen.findByRole('radio', { name: 'Highest budget' }));

  await waitFor(() => expect(calls.at(-1)?.query).toEqual({ status: 'new', sort: 'budget' }));
});

it('asks the server for the chosen place', async () => {
  const { calls } = renderInbox([buildInboxRequest()]);

  await pressButton(/All places/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Garden Studio' }));

  await waitFor(() => expect(calls.at(-1)?.query.place_id).toBe('place-2'));
});

it('passes only the selected requests', async () => {
  const passCalls = mockApi('post', '/inbox/pass');
  renderInbox([
    buildInboxRequest({ id: 'request-1', travellerName: 'Tomás' }),
    buildInboxRequest({ id: 'request-2', travellerName: 'Anika' }),
  ]);

  await pressButton('Select');
  await userEvent.press(screen.getByRole('checkbox', { name: /Anika/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Pass 1 request' }));
  await pressButton('Yes, pass');

  expect(await screen.findByText('Passed 1 request')).toBeOnTheScreen();
  expect(passCalls.map((call) => call.body)).toEqual([{ request_ids: ['request-2'] }]);
});

it('leaves the selection on Android Back', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderInbox([buildInboxRequest()]);
  await pressButton('Select');

  act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
  platform.restore();

  expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

it('says why nothing arrives when every place is paused', async () => {
  renderInbox([], { counts: { active_count: 0, paused_count: 2 } });

  expect(await screen.findByText('Your places are paused')).toBeOnTheScreen();
});

it('leads a host without places to add one', async () => {
  const { getPathname } = renderInbox([], { counts: { active_count: 0, paused_count: 0 } });

  await pressButton('Add a place');

  expect(getPathname()).toBe('/places/new');
});
