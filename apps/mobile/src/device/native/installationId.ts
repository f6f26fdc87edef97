import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

import { getOrCreateUuid } from '@/lib/storedUuid';

const STORAGE_KEY = 'installationId';

const mutex = new Mutex();

/** A random id that lasts until the app is uninstalled. */
export function getInstallationId(): Promise<string> {
  return mutex.runExclusive(() => getOrCreateUuid(AsyncStorage, STORAGE_KEY));
}
