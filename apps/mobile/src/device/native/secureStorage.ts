import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStorage } from '../secureStorage';

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials === false ? null : credentials.password;
  },
  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: key,
      // A token can be refreshed while the phone is locked, and must not move to another phone with a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
