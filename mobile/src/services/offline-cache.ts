import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getAccountStorageKey } from '@/stores/account-store';

import { serializeCache } from './offline-cache-serializer';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';

/** Increase this when the shape of a cached query changes without a new app version. */
const CACHE_FORMAT_VERSION = 1;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: getAccountStorageKey('query-cache'),
  serialize: serializeCache,
});

const buster = `${Constants.expoConfig?.version}/${CACHE_FORMAT_VERSION}`;

// The library's default keeps successful queries only, and so drops data whose refetch failed.
function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  return state.data !== undefined && String(queryKey[0]) in queryKeys;
}

export async function restoreOfflineCache(): Promise<void> {
  try {
    // A booking can be months ahead, so the cache is bounded by size and not by age.
    await persistQueryClientRestore({ queryClient, persister, buster, maxAge: Infinity });
  } catch {
    // The library has deleted the unreadable cache, and the app refetches.
  }
  // Socket events were missed while the app was closed.
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Saves the cache after each change. Returns the function that stops saving. */
export function persistOfflineCache(): () => void {
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    buster,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  });
}
