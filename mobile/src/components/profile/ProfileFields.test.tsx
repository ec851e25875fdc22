import { screen, userEvent } from '@testing-library/react-native';

import { useRoleStore } from '@/stores/role';
import { buildCurrentUser, buildErrorResponse, mockApi, renderScreen } from '@/testing';

import { PersonalDetailsScreen } from './PersonalDetailsScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-PT', languageCode: 'en', regionCode: 'PT' }],
}));

beforeEach(() => {
  mockApi('get', '/countries', [
    { code: 'PT', name: 'Portugal', currency: 'EUR', calling_code: 351, example_phone: '' },
  ]);
});

describe('profile setup', () => {
  it('preselects the country of the device', async () => {
    renderScreen(<ProfileSetupScreen />);

    expect(await screen.findByRole('button', { name: 'Country: Portugal' })).toBeOnTheScreen();
  });

  it('lets a new user start as a host', async () => {
    renderScreen(<ProfileSetupScreen />);
    await screen.findByLabelText('Display name');

    await userEvent.press(screen.getByRole('radio', { name: /^Hosting/ }));

    expect(useRoleStore.getState().role).toBe('host');
  });

  it('shows the server’s phone error and keeps the input', async () => {
    mockApi('patch', '/me', buildErrorResponse(400, { code: 'invalid_phone', attr: 'phone' }));
    renderScreen(<ProfileSetupScreen />);

    await userEvent.paste(await screen.findByLabelText('Display name'), 'Maya');
    await userEvent.paste(screen.getByLabelText('Phone'), '12');
    await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByText(/Check the number/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Maya');
  });
});

describe('personal details', () => {
  it('locks the country of a host, and says why', async () => {
    renderScreen(<PersonalDetailsScreen />, {
      user: buildCurrentUser({ is_country_locked: true }),
    });

    expect(await screen.findByRole('button', { name: 'Country: Portugal' })).toBeDisabled();
    expect(
      screen.getByText('Your places use EUR, so your country can’t change.'),
    ).toBeOnTheScreen();
  });
});
