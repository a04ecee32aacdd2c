import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, TokenStorage } from '@/core/adapters/storage';

const TOKEN_KEY = 'session-token';
/** The default refuses a read while the device is locked. */
const TOKEN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
  writeToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, TOKEN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
};

export const keyValueStorage: KeyValueStorage = {
  readItem: (key) => AsyncStorage.getItem(key),
  writeItem: (key, value) => AsyncStorage.setItem(key, value),
  deleteItem: (key) => AsyncStorage.removeItem(key),
  listKeys: async (prefix) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
