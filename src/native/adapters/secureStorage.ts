import {
  deleteItem,
  getItem,
  isIntegrityViolationError,
  setItem,
} from 'react-native-sensitive-info';

import type { SecureStorage } from '../storage';

// The library's default access control would prompt for biometrics on every read.
const options = { service: 'app.sanpoint', accessControl: 'none' } as const;

export const secureStorage: SecureStorage = {
  async getItem(key) {
    try {
      return (await getItem(key, options))?.value ?? null;
    } catch (error) {
      // An iPhone restored from another one receives the items but not the key that verifies
      // them. They stay unreadable, also after a reinstall, so they count as absent.
      if (isIntegrityViolationError(error)) {
        return null;
      }
      throw error;
    }
  },
  async setItem(key, value) {
    await setItem(key, value, options);
  },
  async removeItem(key) {
    await deleteItem(key, options);
  },
};
