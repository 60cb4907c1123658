import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import bg from './bg';
import en from './en';

export const DEFAULT_LANGUAGE = 'bg';
export const LANGUAGE_NAMES = { bg: 'Български', en: 'English' };

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { bg: { translation: bg }, en: { translation: en } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native draws text, not markup.
  interpolation: { escapeValue: false },
});

export default i18n;
