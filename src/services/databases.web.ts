// In a browser AsyncStorage is IndexedDB.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Databases } from '../types/storage';

export const databases: Databases = {
  open: async name => createAsyncStorage(name),
  destroy: name => createAsyncStorage(name).clear(),
};
