import { tokenStore } from '../token-store';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => void mockKeychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

test("the token is kept in this phone's keychain alone, until it is cleared", async () => {
  await tokenStore.write('secret');
  expect(await tokenStore.read()).toBe('secret');
  expect([...mockKeychain.values()]).toMatchObject([{ keychainAccessible: 'this device only' }]);

  await tokenStore.clear();
  expect(await tokenStore.read()).toBeNull();
});
