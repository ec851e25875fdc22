import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, MutationObserver, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { NetworkError } from './api-error';
import { monitorConnectivity, monitorForeground } from './connectivity';
import { queryClient } from './query-client';

it.each([
  { isConnected: false, isInternetReachable: false, expected: false },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: true, isInternetReachable: null, expected: true },
])(
  'is online: $expected when connected: $isConnected and reachable: $isInternetReachable',
  async ({ expected, ...state }) => {
    jest.mocked(NetInfo.fetch).mockResolvedValueOnce(state as NetInfoState);

    await monitorConnectivity('https://api.example.com');

    expect(onlineManager.isOnline()).toBe(expected);
  },
);

it('checks reachability against our own server', async () => {
  await monitorConnectivity('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
  );
});

it('checks reachability again when a request gets no response', async () => {
  await monitorConnectivity('https://api.example.com');
  jest.mocked(NetInfo.refresh).mockClear();
  const queryFn = () => Promise.reject(new NetworkError(true, null));

  await queryClient.prefetchQuery({ queryKey: ['requests'], queryFn, retry: 1, retryDelay: 0 });

  expect(NetInfo.refresh).toHaveBeenCalled();
});

it('reports the return to the foreground, which refetches the mounted queries', () => {
  monitorForeground();
  const handleStateChange = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  handleStateChange?.('background');
  expect(focusManager.isFocused()).toBe(false);

  handleStateChange?.('active');

  expect(focusManager.isFocused()).toBe(true);
});

it('fails an offline mutation at once instead of queueing it', async () => {
  onlineManager.setOnline(false);
  const mutationFn = () => Promise.reject(new Error('No signal'));

  await expect(new MutationObserver(queryClient, { mutationFn }).mutate()).rejects.toThrow(
    'No signal',
  );
});
