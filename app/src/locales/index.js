import './pluralRules';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  ns: Object.keys(en),
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
  // A browser journey fails on a console error, and so on any text that is missing.
  saveMissing: true,
  missingKeyHandler: (languages, namespace, key) => console.error(`Missing text ${namespace}:${key}`),
});
