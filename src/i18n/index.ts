import { createInstance, type i18n } from 'i18next';

import { en } from './locales/en';
import { ja } from './locales/ja';

export type Language = 'en' | 'ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

// The type makes a missing Japanese key a compile error. That includes the `_one` plural
// forms, which i18next selects for every language on Hermes, as it has no Intl.PluralRules.
const resources: Record<Language, typeof en> = { en, ja };

export function resolveLanguage(
  preference: Language | 'system',
  phoneLanguageTag: string,
): Language {
  if (preference !== 'system') {
    return preference;
  }
  return phoneLanguageTag.startsWith('ja') ? 'ja' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
