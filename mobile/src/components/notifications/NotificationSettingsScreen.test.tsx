import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { NotificationPreferences } from '@/services/notification-preferences';
import {
  buildErrorResponse,
  createAdapters,
  mockApi,
  pressButton,
  renderScreen,
  setOnline,
} from '@/testing';
import { buildPreferences } from '@/testing/notifications';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [{ timeZone: 'America/New_York' }],
}));

const PATH = '/notifications/preferences';

function renderSettings(saved: Partial<NotificationPreferences> = {}, adapters = createAdapters()) {
  mockApi('get', PATH, buildPreferences(saved));
  const updates = mockApi('patch', PATH, ({ body }) =>
    buildPreferences({ ...saved, ...(body as Partial<NotificationPreferences>) }),
  );
  renderScreen(<NotificationSettingsScreen />, { url: '/settings/notifications', adapters });
  return { getChanges: () => updates.map((update) => update.body) };
}

async function saveMinimumBudget(text: string) {
  await pressButton(/Minimum budget/);
  const field = await screen.findByLabelText('Price per night');
  await userEvent.clear(field);
  if (text) await userEvent.paste(field, text);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('switching a category off saves only that category', async () => {
  const { getChanges } = renderSettings();

  await userEvent.press(await screen.findByRole('switch', { name: 'Reviews' }));

  await waitFor(() => expect(getChanges()).toEqual([{ push_reviews: false }]));
  expect(screen.getByRole('switch', { name: 'Reviews' })).not.toBeChecked();
});

it('a failed change is reported and its switch returns', async () => {
  renderSettings();
  mockApi('patch', PATH, buildErrorResponse(400, { code: 'refused', detail: 'Not saved.' }));

  await userEvent.press(await screen.findByRole('switch', { name: 'Reviews' }));

  expect(await screen.findByText('Not saved.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Reviews' })).toBeChecked());
});

it('quiet hours are saved with the time zone of the phone', async () => {
  const { getChanges } = renderSettings({ quiet_hours_enabled: true });

  await pressButton('From: 22:00');
  await userEvent.press(await screen.findByRole('radio', { name: '21:00' }));

  expect(await screen.findByText(/^New York time/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(getChanges()).toEqual([
      { quiet_hours_start: '21:00:00', time_zone: 'America/New_York' },
    ]),
  );
});

it('a minimum budget is saved in minor units', async () => {
  const { getChanges } = renderSettings();

  await saveMinimumBudget('60,50');

  expect(await screen.findByText('From €60.50 a night')).toBeOnTheScreen();
  expect(getChanges()).toEqual([{ minimum_budget_minor: 6050 }]);
});

it('an empty minimum budget removes the minimum', async () => {
  const { getChanges } = renderSettings({ minimum_budget_minor: 6000 });

  await saveMinimumBudget('');

  expect(await screen.findByText('Any price')).toBeOnTheScreen();
  expect(getChanges()).toEqual([{ minimum_budget_minor: null }]);
});

it('offline, the settings are disabled with the reason', async () => {
  renderSettings();
  await screen.findByRole('switch', { name: 'Offers' });

  setOnline(false);

  expect(screen.getByRole('switch', { name: 'Offers' })).toBeDisabled();
  expect(screen.getByText(/Reconnect to change these settings/)).toBeOnTheScreen();
});

it('granting the permission removes the notice', async () => {
  renderSettings();

  await pressButton('Turn on notifications');

  await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull());
});

it('a denied permission links to the system settings', async () => {
  const adapters = createAdapters();
  jest.mocked(adapters.push.getPermission).mockResolvedValue('denied');
  renderSettings({}, adapters);

  await pressButton('Open settings');

  expect(adapters.push.openSettings).toHaveBeenCalled();
});
