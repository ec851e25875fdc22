import { useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/context';

import { api, unwrap } from './client';
import { toastError } from './error-messages';
import { queryClient } from './query-client';

const PERMISSION_KEY = ['push', 'permission'];
const REGISTRATION_KEY = ['push', 'registration'];
const REGISTRATION_STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** The phone's permission. It is read again when the user returns from the system settings. */
export function usePushPermission() {
  const { push } = useAdapters();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
  });
  return permission;
}

export function useRequestPushPermission() {
  const { push } = useAdapters();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
    onError: toastError,
  });
}

/**
 * Registers this phone for the signed-in account once push is allowed. The call is idempotent, and
 * as a query it is repeated after a failure and after each sign-in. The app works without it.
 */
export function useDeviceRegistration(): void {
  const { push } = useAdapters();
  useQuery({
    queryKey: REGISTRATION_KEY,
    async queryFn() {
      const registration = await push.getRegistration();
      if (registration) await unwrap(api.POST('/devices', { body: registration }));
      return registration;
    },
    enabled: usePushPermission() === 'granted',
    staleTime: REGISTRATION_STALE_TIME_MS,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
  });
}
