import { screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import type { CalendarFeed } from '@/services/place-calendar';
import { buildErrorResponse, mockApi, pressButton, renderScreen } from '@/testing';
import { buildCalendarFeed, buildOwnPlace } from '@/testing/places';

import { CalendarSyncScreen } from './CalendarSyncScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const EXPORT_URL = 'https://staycall.example/calendar.ics?token=first';

function buildSync(feeds: CalendarFeed[] = []) {
  return { export_url: EXPORT_URL, feeds };
}

function renderSync(feeds: CalendarFeed[] = []) {
  mockApi('get', '/places/:id', buildOwnPlace());
  mockApi('get', '/places/:id/calendar-sync', buildSync(feeds));
  const options = { route: 'places/[id]/calendar-sync', url: '/places/place-1/calendar-sync' };
  renderScreen(<CalendarSyncScreen />, options);
}

async function connectFeed(url: string) {
  await pressButton('Connect a calendar');
  await userEvent.paste(await screen.findByLabelText('Calendar link'), url);
  await pressButton('Connect');
}

it('a webcal link is connected over HTTPS', async () => {
  const calls = mockApi('post', '/places/:id/calendar-feeds', buildSync([buildCalendarFeed()]));
  renderSync();

  await connectFeed(' webcal://rentals.example/1.ics ');

  await screen.findByText('rentals.example');
  expect(calls[0]?.body).toEqual({ url: 'https://rentals.example/1.ics' });
});

it('a refused link shows the reason beside the field', async () => {
  const refusal = buildErrorResponse(400, { code: 'feed_duplicate', attr: 'url' });
  mockApi('post', '/places/:id/calendar-feeds', refusal);
  renderSync();

  await connectFeed('https://rentals.example/1.ics');

  expect(await screen.findByHintText('This calendar is already connected.')).toBeOnTheScreen();
});

it('a failed feed says why, and that its nights stay blocked', async () => {
  renderSync([buildCalendarFeed({ last_error: 'invalid_calendar' })]);

  expect(await screen.findByText(/^This link didn’t give us a calendar/)).toBeOnTheScreen();
  expect(screen.getByText('The 3 nights from the last good sync stay blocked.')).toBeOnTheScreen();
});

it('a requested sync shows its result when the worker has finished', async () => {
  renderSync([buildCalendarFeed({ is_sync_requested: true })]);
  await screen.findByText('Syncing…');

  mockApi('get', '/places/:id/calendar-sync', buildSync([buildCalendarFeed({ night_count: 5 })]));

  expect(await screen.findByText(/5 nights blocked/, {}, { timeout: 10_000 })).toBeOnTheScreen();
});

it('the export link is copied', async () => {
  renderSync();

  await pressButton('Copy link');

  await screen.findByText('Link copied.');
  expect(setStringAsync).toHaveBeenCalledWith(EXPORT_URL);
});

it('a confirmed reset shows the new export link', async () => {
  const newSync = { ...buildSync(), export_url: 'https://staycall.example/calendar.ics?token=new' };
  mockApi('post', '/places/:id/calendar-sync/reset-export', newSync);
  renderSync();

  await pressButton('Reset link');
  await pressButton('Reset');

  expect(await screen.findByText(/token=new$/)).toBeOnTheScreen();
});
