import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';

import type { SecureStorage } from '../storage';

// The library's default access control would prompt for biometrics on every read.
const options = { service: 'app.sanpoint', accessControl: 'none' } as const;

export const secureStorage: SecureStorage = {
  getItem: async key => (await getItem(key, options))?.value ?? null,
  async setItem(key, value) {
    await setItem(key, value, options);
  },
  async removeItem(key) {
    await deleteItem(key, options);
  },
};
