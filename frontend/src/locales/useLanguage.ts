import { useTranslation } from 'react-i18next';

import { LANGUAGES, type Language } from './options';

/** The language of the app's strings, without a region. */
export function useLanguage(): Language {
  const { resolvedLanguage } = useTranslation().i18n;
  return LANGUAGES.find((language) => language === resolvedLanguage) ?? 'en';
}
