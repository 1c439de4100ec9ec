import type { KeyValueStorage } from '../native/storage';
import type { ThemeColor } from '../themes/palettes';
import { createStoredValue } from './storedValue';

export interface Preferences {
  language: 'system' | 'en' | 'ja';
  colorMode: 'system' | 'light' | 'dark';
  themeColor: ThemeColor;
  hasSeenPermissions: boolean;
}

export function createPreferencesStore(storage: KeyValueStorage) {
  return createStoredValue<Preferences>(storage, 'preferences', {
    language: 'system',
    colorMode: 'system',
    themeColor: 'blue',
    hasSeenPermissions: false,
  });
}
