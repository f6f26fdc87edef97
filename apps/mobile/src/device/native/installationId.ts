import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

import { generateUuid } from '@/lib/uuid';

const STORAGE_KEY = 'installationId';

const mutex = new Mutex();

/** A random id that lasts until the app is uninstalled. */
export function getInstallationId(): Promise<string> {
  return mutex.runExclusive(async () => {
    const storedId = await AsyncStorage.getItem(STORAGE_KEY);
    if (storedId !== null) {
      return storedId;
    }
    const installationId = generateUuid();
    await AsyncStorage.setItem(STORAGE_KEY, installationId);
    return installationId;
  });
}
