// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { I18N_OPTIONS, LANGUAGES } from './options';

const preferredLocale = getLocales().find(({ languageCode }) =>
  LANGUAGES.some((language) => language === languageCode),
);

// `i18n.language` keeps the region ("fr-BE") for Intl formats; `i18n.resolvedLanguage` is "en" or "fr".
void i18next.use(initReactI18next).init({ ...I18N_OPTIONS, lng: preferredLocale?.languageTag ?? 'en-GB' });
