// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import type {Language} from '../models/language';
import {en} from './resources/en';
import {es} from './resources/es';
import {fr} from './resources/fr';
import {ty} from './resources/ty';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  ty: 'Reo Tahiti',
};

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    resources: {
      en: {translation: en},
      fr: {translation: fr},
      es: {translation: es},
      ty: {translation: ty},
    },
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    returnEmptyString: false,
    // React Native renders strings as text, never as markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
