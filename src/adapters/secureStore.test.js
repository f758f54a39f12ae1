import * as SecureStore from 'expo-secure-store';
import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => valuesByKey.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => valuesByKey.set(key, value)),
    deleteItemAsync: async (key) => valuesByKey.delete(key),
  };
});

it('returns a stored value', async () => {
  await secureStore.setItem('credentials', 'token');

  expect(await secureStore.getItem('credentials')).toBe('token');
});

it('returns null for a deleted value', async () => {
  await secureStore.setItem('credentials', 'token');

  await secureStore.deleteItem('credentials');

  expect(await secureStore.getItem('credentials')).toBeNull();
});

it('keeps a value accessible while the phone is locked, on this device only', async () => {
  await secureStore.setItem('credentials', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('credentials', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
