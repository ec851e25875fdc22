import { focusManager, QueryObserver } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { queryClient } from '@/services/query-client';
import { useAuthStore } from '@/stores/auth';
import { FakeWebSocket, getLatestSocket } from '@/testing/socket';

import { useLiveUpdates } from './use-live-updates';

const FETCH_DURATION_MS = 100;

let serverOfferCount: number;
let fetchCount: number;
let unsubscribe: () => void;

async function fetchOfferCount(): Promise<number> {
  fetchCount += 1;
  const offerCount = serverOfferCount;
  await new Promise((resolve) => setTimeout(resolve, FETCH_DURATION_MS));
  return offerCount;
}

function publishOffer(): void {
  serverOfferCount += 1;
  getLatestSocket().receive({ type: 'response:changed' });
}

beforeEach(async () => {
  jest.useFakeTimers();
  serverOfferCount = 0;
  useAuthStore.setState({ token: 'secret' });
  const observer = new QueryObserver(queryClient, {
    queryKey: ['responses'],
    queryFn: fetchOfferCount,
  });
  unsubscribe = observer.subscribe(() => {});
  renderHook(useLiveUpdates);
  getLatestSocket().accept();
  await jest.advanceTimersByTimeAsync(1000);
  fetchCount = 0;
});

afterEach(() => {
  unsubscribe();
  act(() => focusManager.setFocused(undefined));
  jest.useRealTimers();
});

it('2,000 offers in 10 seconds cause 7 refetches and end with the last one', async () => {
  for (let index = 0; index < 2000; index += 1) {
    publishOffer();
    await jest.advanceTimersByTimeAsync(5);
  }
  await jest.advanceTimersByTimeAsync(10_000);

  expect(fetchCount).toBe(7);
  expect(queryClient.getQueryData(['responses'])).toBe(2000);
});

it('an event during a first load is not lost', async () => {
  void queryClient.resetQueries();

  publishOffer();
  await jest.advanceTimersByTimeAsync(1000);

  expect(queryClient.getQueryData(['responses'])).toBe(1);
});

it('a reconnect refetches what changed while the socket was down', async () => {
  getLatestSocket().drop();
  serverOfferCount = 3;

  await jest.advanceTimersByTimeAsync(1000);
  getLatestSocket().accept();
  await jest.advanceTimersByTimeAsync(1000);

  expect(queryClient.getQueryData(['responses'])).toBe(3);
});

it('the socket closes in the background and reopens at once in the foreground', () => {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));

  expect(FakeWebSocket.instances.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it('the socket closes on sign-out', () => {
  act(() => useAuthStore.setState({ token: null }));

  expect(getLatestSocket().isClosed).toBe(true);
});
