import type { TokenStorageAdapter } from '@/adapters/token-storage/types';
import { toast } from '@/lib/toast';
import { i18n } from '@/locales/i18n';
import { clearAccountStorage } from '@/stores/account-store';
import { useAuthStore } from '@/stores/auth';
import { useRoleStore } from '@/stores/role';

import { configureClient } from './client';
import { type CurrentUser, fetchUserByToken, setCurrentUser } from './me';
import { restoreOfflineCache } from './offline-cache';
import { queryClient } from './query-client';

let tokenStorage: TokenStorageAdapter;

export function configureSession(apiUrl: string, storage: TokenStorageAdapter): void {
  tokenStorage = storage;
  configureClient({ apiUrl, onSessionExpired: () => void expireSession() });
}

async function clearAccountData(): Promise<void> {
  queryClient.clear();
  await clearAccountStorage();
}

/** Loads the stored token with its account's cache and role. It needs no network. */
export async function restoreSession(): Promise<void> {
  // An unreadable keychain entry, as after a restore to another phone, means signing in again.
  const token = await tokenStorage.readToken().catch(() => null);
  if (token === null) {
    await clearAccountData();
    return;
  }
  await Promise.all([restoreOfflineCache(), useRoleStore.persist.rehydrate()]);
  useAuthStore.setState({ token });
}

/** Signs in with a token from the API, replacing any current session. The router follows. */
export async function startSession(token: string): Promise<CurrentUser> {
  const user = await fetchUserByToken(token);
  // This also drops whatever a late response to the previous account wrote after its sign-out.
  await endSession();
  await tokenStorage.writeToken(token);
  setCurrentUser(user);
  // Only having a place locks the country, and its requests must not wait behind a role switch.
  if (user.is_country_locked) useRoleStore.getState().setRole('host');
  useAuthStore.setState({ token });
  return user;
}

/** Removes the token, cache and drafts from the device. It does not call the API. */
export async function endSession(): Promise<void> {
  // The signed-in screens unmount first, so that none refetches into the cleared cache.
  useAuthStore.setState({ token: null });
  try {
    await tokenStorage.deleteToken();
  } finally {
    await clearAccountData();
  }
}

async function expireSession(): Promise<void> {
  await endSession();
  toast.info(i18n.t('sessionExpired', { ns: 'app' }));
}
