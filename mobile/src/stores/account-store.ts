import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StateCreator } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const ACCOUNT_KEY_PREFIX = 'account/';

const storeResetters = new Set<() => void>();

/** Returns an AsyncStorage key that `clearAccountStorage` removes. */
export function getAccountStorageKey(name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${name}`;
}

/** Creates a zustand store that survives a restart and is reset when the session ends. */
export function createAccountStore<State>(name: string, createState: StateCreator<State>) {
  const store = create<State>()(
    persist((...parameters) => createState(...parameters), {
      name: getAccountStorageKey(name),
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
  storeResetters.add(() => store.setState(store.getInitialState(), true));
  return store;
}

export async function clearAccountStorage(): Promise<void> {
  storeResetters.forEach((resetStore) => resetStore());
  // A store whose module has not been loaded yet has no resetter, but may have stored state.
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX)));
}
