import { queryClient } from '@/services/query-client';
import { pressButton, renderScreen } from '@/testing';

import { CrashScreen } from './CrashScreen';

const QUERY_KEY = ['bookings', 'booking-1'];

async function retryAfterCrash({ isOnline }: { isOnline: boolean }) {
  renderScreen(<CrashScreen error={new Error('Render failed')} retry={jest.fn()} />, { isOnline });
  queryClient.setQueryData(QUERY_KEY, { id: 'booking-1' });
  await pressButton('Try again');
}

it('drops the cached data before a retry', async () => {
  await retryAfterCrash({ isOnline: true });

  expect(queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
});

it('keeps the cached data while offline', async () => {
  await retryAfterCrash({ isOnline: false });

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual({ id: 'booking-1' });
});
