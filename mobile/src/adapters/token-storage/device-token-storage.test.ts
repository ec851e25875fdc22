import * as SecureStore from 'expo-secure-store';

import { deviceTokenStorageAdapter } from './device-token-storage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

it('reads the token that it wrote', async () => {
  await deviceTokenStorageAdapter.writeToken('secret');

  expect(await deviceTokenStorageAdapter.readToken()).toBe('secret');
});

it('reads null after the token is deleted', async () => {
  await deviceTokenStorageAdapter.writeToken('secret');

  await deviceTokenStorageAdapter.deleteToken();

  expect(await deviceTokenStorageAdapter.readToken()).toBeNull();
});

it('rejects when the keychain fails, instead of using unencrypted storage', async () => {
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('Keychain locked'));

  await expect(deviceTokenStorageAdapter.writeToken('secret')).rejects.toThrow('Keychain locked');
});
