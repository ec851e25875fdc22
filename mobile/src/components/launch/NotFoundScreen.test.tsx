import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/testing';

import { NotFoundScreen } from './NotFoundScreen';

it('leads home', async () => {
  const { getPathname } = renderScreen(<NotFoundScreen />, { url: '/nowhere' });

  await userEvent.press(screen.getByRole('button', { name: 'Go to Staycall' }));

  expect(getPathname()).toBe('/');
});
