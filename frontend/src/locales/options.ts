import type { InitOptions } from 'i18next';

import { en } from './en';
import { fr } from './fr';

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const I18N_OPTIONS: InitOptions = {
  resources: { en: { translation: en }, fr: { translation: fr } },
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React renders translations as text nodes, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
