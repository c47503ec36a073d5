import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from '@/sync/storage/storage';
import { asyncStorageAdapter } from './asyncStorageAdapter';

export const storage: Storage = asyncStorageAdapter(AsyncStorage);
