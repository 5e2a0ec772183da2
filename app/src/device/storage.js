import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createChunkedStorage } from '../offline/chunkedStorage';
import { createJsonStore } from '../offline/jsonStore';

// Android accepts a row larger than 2 MB, and then fails to read it.
const storage = Platform.OS === 'android' ? createChunkedStorage(AsyncStorage) : AsyncStorage;

/** The total length of the cached reads, in characters. A browser's localStorage holds about 5 million. */
export const MAX_CACHE_LENGTH = Platform.OS === 'web' ? 2_000_000 : 8_000_000;

/** Cached reads, which the server can give again. */
export const createCacheStore = (userId) => createJsonStore(storage, `cache:${userId}`);

/** Storage for what exists nowhere else. When the device is full, the cached reads make room for it. */
export const workStorage = {
  getAllKeys: () => storage.getAllKeys(),
  getItem: (key) => storage.getItem(key),
  removeItem: (key) => storage.removeItem(key),

  async setItem(key, text) {
    try {
      await storage.setItem(key, text);
    } catch {
      await createJsonStore(storage, 'cache').clear();
      await storage.setItem(key, text);
    }
  },
};
