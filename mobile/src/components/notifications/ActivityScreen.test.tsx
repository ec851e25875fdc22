import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Notification } from '@/services/notifications';
import { useRoleStore } from '@/stores/role';
import { buildErrorResponse, buildPage, mockApi, pressButton, renderScreen } from '@/testing';
import { buildBadges, buildNotification } from '@/testing/notifications';

import { ActivityScreen } from './ActivityScreen';
import { NotificationBell } from './NotificationBell';

function renderActivity(...notifications: Notification[]) {
  mockApi('get', '/notifications', buildPage(notifications));
  return renderScreen(<ActivityScreen />, { url: '/activity' });
}

it('the bell shows the unread count and opens Activity', async () => {
  mockApi('get', '/badges', buildBadges({ unread_notification_count: 3 }));
  const { getPathname } = renderScreen(<NotificationBell />);

  await pressButton(/^Activity.*3/);

  expect(getPathname()).toBe('/activity');
});

it('an offer shows its place, dates and price', async () => {
  renderActivity(buildNotification({ kind: 'offer_countered', subject: { nightly_minor: 7800 } }));

  expect(await screen.findByText('Alfama Terrace sent a counter-offer')).toBeOnTheScreen();
  expect(screen.getByText(/^Lisbon · 10–13 Jul.* · €78 a night$/)).toBeOnTheScreen();
});

it.each([
  [{ kind: 'booking_cancelled', role: 'host' }, 'Maya cancelled their booking'],
  [{ kind: 'booking_cancelled', role: 'traveller' }, 'Alfama Terrace cancelled your booking'],
  [{ kind: 'offer_accepted', place_count: 3 }, 'Alfama Terrace and 2 more accepted your price'],
  [
    { kind: 'place_unavailable', subject: { place_name: null } },
    'A place you asked has been booked by someone else',
  ],
] as const)('%j reads "%s"', async (fields, title) => {
  renderActivity(buildNotification(fields));

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it('a kind from a newer server is left out', async () => {
  const unknown = { ...buildNotification({ id: 'unknown' }), kind: 'price_alert' };
  mockApi('get', '/notifications', buildPage([unknown, buildNotification()]));
  renderScreen(<ActivityScreen />, { url: '/activity' });

  expect(await screen.findAllByRole('button', { name: /Lisbon/ })).toHaveLength(1);
});

it('unread notifications are marked as read and stay highlighted', async () => {
  const calls = mockApi('post', '/notifications/read');
  renderActivity(
    buildNotification({ id: 'newest', read_at: null }),
    buildNotification({ id: 'older', read_at: null }),
    buildNotification({ id: 'read' }),
  );

  await waitFor(() => expect(calls.map((call) => call.body)).toEqual([{ newest_id: 'newest' }]));
  expect(screen.getAllByRole('button', { name: /^New · / })).toHaveLength(2);
});

it('a host notification opens its request in the host role', async () => {
  const { getPathname } = renderActivity(
    buildNotification({ kind: 'request_received', role: 'host' }),
  );

  await pressButton(/New request from Maya/);

  expect(getPathname()).toBe('/respond/request-1');
  expect(useRoleStore.getState().role).toBe('host');
});

it('an empty list offers the notification settings', async () => {
  const { getPathname } = renderActivity();

  await pressButton('Choose your notifications');

  expect(getPathname()).toBe('/settings/notifications');
});

it('a failed load offers a retry', async () => {
  mockApi('get', '/notifications', buildErrorResponse(400, { code: 'invalid_cursor' }));
  renderScreen(<ActivityScreen />, { url: '/activity' });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockApi('get', '/notifications', buildPage([buildNotification()]));

  await userEvent.press(retryButton);

  expect(await screen.findByText('Alfama Terrace accepted your price')).toBeOnTheScreen();
});
