import * as SecureStore from 'expo-secure-store';

import type { TokenStorageAdapter } from './types';

const TOKEN_KEY = 'session-token';

// The token stays out of backups, and is readable when a push launches the app on a locked phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStorageAdapter: TokenStorageAdapter = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
