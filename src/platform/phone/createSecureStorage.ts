import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../secureStorage';

export function createSecureStorage(): SecureStorage {
  // The background task reads the API key while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (name) => SecureStore.getItemAsync(name, options),
    setItem: (name, value) => SecureStore.setItemAsync(name, value, options),
    removeItem: (name) => SecureStore.deleteItemAsync(name, options),
  };
}
