import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { createAccountStore } from '@/stores/account-store';
import { useAuthStore } from '@/stores/auth';
import { useRoleStore } from '@/stores/role';
import { createTokenStorage } from '@/testing/adapters';
import { API_URL, buildErrorResponse, mockApi } from '@/testing/api-server';
import { buildCurrentUser } from '@/testing/users';

import { persistOfflineCache } from './offline-cache';
import { queryClient } from './query-client';
import { configureSession, endSession, restoreSession, startSession } from './session';

const CACHE_KEY = 'account/query-cache';

const useDraftStore = createAccountStore('test-draft', () => ({ text: '' }));

function configureStoredToken(token: string | null) {
  const tokenStorage = createTokenStorage(token);
  configureSession(API_URL, tokenStorage);
  return tokenStorage;
}

/** Runs `fillCache`, waits until the cache is saved, then loses the memory as a restart does. */
async function saveCacheAndQuit(fillCache: () => unknown) {
  await fillCache();
  const stopPersisting = persistOfflineCache();
  queryClient.setQueryData(['me'], { id: 'saved-user' });
  await waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain('saved-user'));
  stopPersisting();
  queryClient.clear();
}

describe('startSession', () => {
  it('starts a user who has a place in the host role', async () => {
    configureStoredToken(null);
    mockApi('get', '/me', buildCurrentUser({ is_country_locked: true }));

    await startSession('new-token');

    expect(useRoleStore.getState().role).toBe('host');
  });

  it('stores the token', async () => {
    const tokenStorage = configureStoredToken(null);
    mockApi('get', '/me', buildCurrentUser());

    await startSession('new-token');

    expect(await tokenStorage.readToken()).toBe('new-token');
  });

  it('gives the next account none of the cache and drafts of the previous one', async () => {
    queryClient.setQueryData(['requests'], ['request-1']);
    useDraftStore.setState({ text: 'See you at six' });
    mockApi('get', '/me', buildCurrentUser({ id: 'user-2' }));

    await startSession('new-token');

    expect(queryClient.getQueryData(['requests'])).toBeUndefined();
    expect(useDraftStore.getState().text).toBe('');
  });

  it('stays signed out when the account cannot be loaded', async () => {
    mockApi('get', '/me', buildErrorResponse(500));

    await expect(startSession('new-token')).rejects.toMatchObject({ status: 500 });

    expect(useAuthStore.getState().token).toBeNull();
  });
});

describe('endSession', () => {
  it('deletes the token', async () => {
    const tokenStorage = configureStoredToken('stored-token');

    await endSession();

    expect(await tokenStorage.readToken()).toBeNull();
  });

  it('deletes the stored account data and keeps device settings', async () => {
    await AsyncStorage.multiSet([
      ['account/unloaded-store', '{}'],
      ['device-setting', 'on'],
    ]);

    await endSession();

    expect(await AsyncStorage.getAllKeys()).toEqual(['device-setting']);
  });
});

describe('restoreSession', () => {
  beforeEach(() => configureStoredToken('stored-token'));

  it('signs in with the saved cache and no request', async () => {
    await saveCacheAndQuit(() => queryClient.setQueryData(['requests'], ['request-1']));

    await restoreSession();

    expect(useAuthStore.getState().token).toBe('stored-token');
    expect(queryClient.getQueryData(['requests'])).toEqual(['request-1']);
  });

  it('keeps data whose last refetch failed', async () => {
    await saveCacheAndQuit(async () => {
      queryClient.setQueryData(['requests'], ['request-1']);
      const queryFn = () => Promise.reject(new Error('No signal'));
      await queryClient.prefetchQuery({ queryKey: ['requests'], queryFn, staleTime: 0 });
    });

    await restoreSession();

    expect(queryClient.getQueryData(['requests'])).toEqual(['request-1']);
  });

  it('leaves out queries that are not under a resource root', async () => {
    await saveCacheAndQuit(() => queryClient.setQueryData(['reach'], { reach_count: 2 }));

    await restoreSession();

    expect(queryClient.getQueryData(['reach'])).toBeUndefined();
  });

  it('discards a cache that another app version saved', async () => {
    await saveCacheAndQuit(() => {});
    const savedCache = JSON.parse((await AsyncStorage.getItem(CACHE_KEY)) ?? '');
    await AsyncStorage.setItem(CACHE_KEY, JSON.stringify({ ...savedCache, buster: '0.9.0/1' }));

    await restoreSession();

    expect(queryClient.getQueryData(['me'])).toBeUndefined();
  });

  it('deletes the cache when the token cannot be read', async () => {
    await saveCacheAndQuit(() => {});
    configureStoredToken(null).readToken = () => Promise.reject(new Error('Cannot decrypt'));

    await restoreSession();

    expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
  });
});
