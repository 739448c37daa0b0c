// Hermes has no Intl.PluralRules, without which i18next applies English plural rules to Chinese.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';
import zhHans from './zh-Hans';

export type Language = 'en' | 'zh-Hans';
export type LanguageSetting = Language | 'system';

export function resolveLanguage(setting: LanguageSetting): Language {
  if (setting !== 'system') return setting;
  return getLocales()[0].languageCode === 'zh' ? 'zh-Hans' : 'en';
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, 'zh-Hans': { translation: zhHans } },
  lng: resolveLanguage('system'),
  fallbackLng: 'en',
  // Messages are rendered as React Native text, never as markup.
  interpolation: { escapeValue: false },
});

export default i18next;
