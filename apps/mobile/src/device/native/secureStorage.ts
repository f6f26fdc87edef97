import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStorage } from '../secureStorage';
import { getInstallationId } from './installationId';

/** The iOS keychain outlives an uninstall, so an entry's username is the installation's id. */
export const secureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    if (credentials === false) {
      return null;
    }
    // Version 1.0.0 wrote the key as the username.
    const isOwnEntry =
      credentials.username === key || credentials.username === (await getInstallationId());
    return isOwnEntry ? credentials.password : null;
  },
  async setItem(key, value) {
    await setGenericPassword(await getInstallationId(), value, {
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
