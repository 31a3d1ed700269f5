import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStorage } from '../../storage';

export const secureStorage: SecureStorage = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setSecret(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // Sync must read the token while the phone is locked, without a biometric prompt.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain did not store the secret for key ${key}`);
    }
  },

  async removeSecret(key) {
    await resetGenericPassword({ service: key });
  },
};
