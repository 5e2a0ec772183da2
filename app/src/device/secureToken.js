import * as SecureStore from 'expo-secure-store';

export const TOKEN_KEY = 'hawser.token';

export const secureToken = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY),
  write: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  erase: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
