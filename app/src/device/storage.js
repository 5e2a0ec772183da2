import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createShelf } from '../offline/shelf';

// Android writes a larger row without complaint and then cannot read it back.
const ANDROID_ROW_BYTES = 2_000_000;

const isTooLarge = (text) => Platform.OS === 'android' && new TextEncoder().encode(text).length > ANDROID_ROW_BYTES;

/** Cached reads, which the server can give again. */
export const cacheShelf = (userId) => createShelf(AsyncStorage, `cache:${userId}`);

/** Storage for what exists nowhere else. When the device is full, the cached reads make room for it. */
export const workStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),

  async setItem(key, text) {
    if (isTooLarge(text)) throw new RangeError('The value is too large for one row');
    try {
      await AsyncStorage.setItem(key, text);
    } catch {
      await createShelf(AsyncStorage, 'cache').clear();
      await AsyncStorage.setItem(key, text);
    }
  },
};
