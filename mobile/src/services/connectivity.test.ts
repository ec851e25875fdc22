import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { MutationObserver, onlineManager } from '@tanstack/react-query';

import { monitorConnectivity } from './connectivity';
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

it('fails an offline mutation at once instead of queueing it', async () => {
  onlineManager.setOnline(false);
  const mutationFn = () => Promise.reject(new Error('No signal'));

  await expect(new MutationObserver(queryClient, { mutationFn }).mutate()).rejects.toThrow(
    'No signal',
  );
});
